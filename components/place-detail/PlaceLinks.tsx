import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTextWidth } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { toPhoneUrl, toWebsiteUrl } from '@/domain/places/links';
import type { Place } from '@/domain/places/schemas';
import { useLinks } from '@/hooks/core/use-links';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import type { IconName } from '@/theme/icons';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface LinkTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Below this width, at the default text size, four labels do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 350;

function LinkTile({ icon, label, onPress }: LinkTileProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useTextWidth() < MIN_SINGLE_ROW_WIDTH;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.halfTile]}
    >
      <Icon name={icon} size={24} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PlaceLinks({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const { openUrl, openDirections, shareRoute } = useLinks();
  const phoneUrl = toPhoneUrl(place.phone);
  const websiteUrl = toWebsiteUrl(place.website);

  return (
    <View style={styles.row}>
      <LinkTile
        icon="directions"
        label={t('common.directions')}
        onPress={() => openDirections(place)}
      />
      {phoneUrl && (
        <LinkTile
          icon="phone-outline"
          label={t('placeDetail.call')}
          onPress={() => openUrl(phoneUrl)}
        />
      )}
      {websiteUrl && (
        <LinkTile icon="web" label={t('placeDetail.website')} onPress={() => openUrl(websiteUrl)} />
      )}
      <LinkTile
        icon="export-variant"
        label={t('common.share')}
        onPress={() => shareRoute(joinFacts(place.name, place.address), `/place/${place.id}`)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm + 2,
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  halfTile: { flexBasis: '40%', flexDirection: 'row', gap: SPACE.sm },
}));
