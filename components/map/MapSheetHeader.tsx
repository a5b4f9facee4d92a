import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { includesPlaces } from '@/domain/map/filters';
import { useIsLocating } from '@/hooks/location/position-store';
import { useMapFilterStore } from '@/hooks/map/filter-store';
import { useContentInView } from '@/hooks/map/use-content-in-view';
import { formatMapCounts, formatMapTitle } from '@/lib/format/map-summary';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface MapSheetHeaderProps {
  isExpanded: boolean;
  onExpand: (isEmpty: boolean) => void;
  onCollapse: () => void;
}

/** Says what is in view. A tap opens or closes the list, so that no drag is needed. */
export function MapSheetHeader({
  isExpanded,
  onExpand,
  onCollapse,
}: MapSheetHeaderProps): ReactNode {
  const styles = useStyles();
  const content = useContentInView();
  const eventCount = content.events.length;
  const placeCount = content.places.length;
  const isEmpty = eventCount + placeCount === 0 && !content.isPending;
  const filters = useMapFilterStore();
  const isLocating = useIsLocating();

  function describeView(): string {
    if (content.detail === 'nothing') return t(isLocating ? 'map.locating' : 'map.chooseArea');
    const counts = formatMapCounts(eventCount, placeCount);
    if (content.detail === 'events' && includesPlaces(filters))
      return joinFacts(counts, t('map.zoomForPlaces'));
    if (!content.hasAllEvents) return joinFacts(counts, t('map.zoomForEvents'));
    if (counts) return t('map.inArea', { counts });
    if (content.error) return t('map.loadFailed');
    return t(content.isPending ? 'map.loading' : 'map.nothing');
  }

  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t(isExpanded ? 'map.hideList' : 'map.showList')}
      onPress={() => (isExpanded ? onCollapse() : onExpand(isEmpty))}
      style={styles.header}
    >
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {formatMapTitle(filters)}
        </AppText>
        <AppText
          variant="secondary"
          tone="secondary"
          numberOfLines={isExpanded ? 2 : 1}
          maxFontSizeMultiplier={1.2}
          aria-live="polite"
        >
          {describeView()}
        </AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={26} tone="secondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(() => ({
  header: {
    paddingHorizontal: SPACE.edge,
    paddingBottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1 },
}));
