import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinDisc, PositionDot } from '@/components/map/PinDisc';
import { StaticMap, type StaticMapPin } from '@/components/map/StaticMap';
import { AttributionNote } from '@/components/places/AttributionNote';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { GuideSearch, ResultRef } from '@/domain/guide/schemas';
import { isEvent, type MapItem } from '@/domain/map/pins';
import { useGuideResults } from '@/hooks/guide/use-guide-results';
import { t } from '@/locales/translate';
import { CATEGORY_FILLS, FIXED_COLORS } from '@/theme/themes';
import { SPACE } from '@/theme/tokens';

import { ResultRow } from './ResultRow';

interface ResultCardProps {
  resultRefs: ResultRef[];
  search: GuideSearch;
  /** When given, a button replaces the map. */
  onShowMap?: () => void;
}

function createNumberPin(item: MapItem, number: number): StaticMapPin {
  return {
    position: item,
    content: (
      <PinDisc size={32} color={isEvent(item) ? FIXED_COLORS.black : CATEGORY_FILLS[item.category]}>
        <AppText variant="captionStrong" allowFontScaling={false} style={styles.number}>
          {number}
        </AppText>
      </PinDisc>
    ),
  };
}

/** A reply's numbered results under a map of the same pins. */
export function ResultCard({ resultRefs, search, onShowMap }: ResultCardProps): ReactNode {
  const results = useGuideResults(resultRefs);
  const isLoading = results.some(result => result.isLoading);
  // Reversed, so that the first result draws on top.
  const pins = results
    .flatMap(({ item }, index) => (item ? createNumberPin(item, index + 1) : []))
    .reverse();
  const ownPins = search.locationName
    ? []
    : [{ position: search.center, content: <PositionDot /> }];
  const places = results.flatMap(({ item }) => (item && !isEvent(item) ? item : []));

  function renderMap(): ReactNode {
    if (!isLoading && pins.length === 0) return null;
    if (onShowMap) {
      return (
        <Button variant="link" icon="map-outline" label={t('guide.showMap')} onPress={onShowMap} />
      );
    }
    if (isLoading) return <View style={styles.map} />;
    return <StaticMap pins={[...ownPins, ...pins]} style={styles.map} />;
  }

  return (
    <Card>
      {!search.isUrgent && renderMap()}
      <View style={styles.rows}>
        {results.map((result, index) => (
          <View key={result.id}>
            {index > 0 && <Divider />}
            <ResultRow result={result} number={String(index + 1)} search={search} />
          </View>
        ))}
        <AttributionNote places={places} />
      </View>
      {/* In an emergency the Call buttons matter more than the map. */}
      {search.isUrgent && renderMap()}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
  rows: { paddingHorizontal: 14, paddingVertical: SPACE.xs },
  number: { color: FIXED_COLORS.white },
});
