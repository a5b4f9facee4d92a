import { compact } from 'es-toolkit';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import type { MenuItem } from '@/hooks/core/menu-item';
import type { PhotoUploads } from '@/hooks/photos/use-photo-uploads';
import type { Upload } from '@/lib/upload-queue';
import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

interface UploadTileProps {
  upload: Upload;
  uploads: PhotoUploads;
}

function formatUploadStatus({ status }: Upload): string {
  if (status === 'failed') return t('photos.uploadFailed');
  return t(status === 'slow' ? 'photos.uploadSlow' : 'photos.uploading');
}

/** An unfinished upload that fills its parent. Its menu cancels or retries it. */
export function UploadTile({ upload, uploads }: UploadTileProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasFailed = upload.status === 'failed';
  const statusLabel = formatUploadStatus(upload);
  const menuItems = compact<MenuItem | false>([
    (hasFailed || upload.status === 'slow') && {
      title: t('photos.retryUpload'),
      icon: 'refresh',
      onPress: uploads.retryUploads,
    },
    {
      title: t(hasFailed ? 'photos.discardUpload' : 'photos.cancelUpload'),
      icon: 'close',
      isDestructive: true,
      onPress: () => uploads.discardUpload(upload.photoId),
    },
  ]);

  return (
    <>
      <Touchable
        aria-label={statusLabel}
        aria-busy={!hasFailed}
        onPress={() => setIsMenuOpen(true)}
        style={styles.tile}
      >
        <Image source={upload.uri} style={styles.preview} />
        <View style={styles.overlay}>
          {hasFailed ? (
            <Icon name="refresh" size={26} color={FIXED_COLORS.white} />
          ) : (
            <ActivityIndicator color={FIXED_COLORS.white} />
          )}
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.label}>
            {hasFailed ? t('photos.retry') : statusLabel}
          </AppText>
        </View>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet title={statusLabel} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.black,
  },
  preview: { position: 'absolute', inset: 0, opacity: 0.45 },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  label: { paddingHorizontal: SPACE.xs, color: FIXED_COLORS.white, textAlign: 'center' },
});
