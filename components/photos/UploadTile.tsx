import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoUploads, Upload } from '@/hooks/photos/use-photo-uploads';
import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

interface UploadTileProps {
  upload: Upload;
  uploads: PhotoUploads;
}

/** A running or failed upload in a cell of `PhotoGrid`. A failed one offers a retry. */
export function UploadTile({ upload, uploads }: UploadTileProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasFailed = upload.status === 'failed';

  return (
    <>
      <Touchable
        aria-label={t(hasFailed ? 'photos.uploadFailed' : 'photos.uploading')}
        aria-busy={!hasFailed}
        disabled={!hasFailed}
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
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.label}>
            {t(hasFailed ? 'photos.retry' : 'photos.uploading')}
          </AppText>
        </View>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={t('photos.uploadFailed')}
          items={[
            {
              title: t('photos.retryUpload'),
              icon: 'refresh',
              onPress: () => uploads.retryUpload(upload),
            },
            {
              title: t('photos.discardUpload'),
              icon: 'close',
              isDestructive: true,
              onPress: () => uploads.discardUpload(upload),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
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
  label: { color: FIXED_COLORS.white },
});
