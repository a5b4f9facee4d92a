import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Photo } from '@/domain/photos/schemas';
import { t } from '@/locales/translate';
import type { IconName } from '@/theme/icons';
import { FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

export type PhotoStatusFields = Pick<Photo, 'status' | 'isHidden'>;

const STATUS_ICONS = {
  pending: 'clock-outline',
  rejected: 'close-circle-outline',
  hidden: 'eye-off-outline',
} satisfies Record<string, IconName>;

function getPrivateStatus({
  status,
  isHidden,
}: PhotoStatusFields): keyof typeof STATUS_ICONS | null {
  if (status !== 'approved') return status;
  return isHidden ? 'hidden' : null;
}

/** Says why only the owner sees `photo`. Null for a public photo. */
export function formatPhotoStatus(photo: PhotoStatusFields): string | null {
  const status = getPrivateStatus(photo);
  return status && t(`photos.statuses.${status}`);
}

interface PhotoStatusBadgeProps {
  photo: PhotoStatusFields;
  /** Drops the icon, to fit a thumbnail. */
  isCompact?: boolean;
}

/** A pill that is readable over any photo. It renders nothing for a public photo. */
export function PhotoStatusBadge({ photo, isCompact }: PhotoStatusBadgeProps): ReactNode {
  const status = getPrivateStatus(photo);
  if (!status) return null;
  return (
    <View style={[styles.badge, isCompact && styles.compact]}>
      {!isCompact && <Icon name={STATUS_ICONS[status]} size={14} color={FIXED_COLORS.black} />}
      <AppText variant="micro" maxFontSizeMultiplier={1.3} style={styles.label}>
        {t(`photos.statuses.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.input - SPACE.xs,
    backgroundColor: FIXED_COLORS.white,
  },
  compact: { paddingHorizontal: 6, paddingVertical: 3 },
  label: { flexShrink: 1, color: FIXED_COLORS.black },
});
