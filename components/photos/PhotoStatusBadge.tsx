import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useStatusFill } from '@/components/ui/Tag';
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

/** A pill that is readable over any photo. It renders nothing for a public photo. */
export function PhotoStatusBadge({ photo }: { photo: PhotoStatusFields }): ReactNode {
  const status = getPrivateStatus(photo);
  if (!status) return null;
  return (
    <View style={styles.badge}>
      <Icon name={STATUS_ICONS[status]} size={14} color={FIXED_COLORS.black} />
      <AppText variant="micro" maxFontSizeMultiplier={1.3} style={styles.badgeLabel}>
        {t(`photos.statuses.${status}`)}
      </AppText>
    </View>
  );
}

/** The status along the bottom edge of a tile, which is too narrow for the pill. */
export function PhotoStatusStrip({ photo }: { photo: PhotoStatusFields }): ReactNode {
  const status = getPrivateStatus(photo);
  const tone = status === 'rejected' ? 'negative' : 'caution';
  const backgroundColor = useStatusFill(tone);
  if (!status) return null;
  return (
    <View style={[styles.strip, { backgroundColor }]}>
      <AppText
        variant="micro"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.stripLabel}
      >
        {t(`photos.tileStatuses.${status}`)}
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
  badgeLabel: { flexShrink: 1, color: FIXED_COLORS.black },
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: SPACE.xs },
  stripLabel: { textAlign: 'center', letterSpacing: -0.3 },
});
