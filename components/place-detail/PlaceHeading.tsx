import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import type { Place } from '@/domain/places/schemas';
import { useRecentCheckInCount } from '@/hooks/check-ins/use-check-ins';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { formatRating } from '@/lib/format/place';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { PlaceHours } from './PlaceHours';

export function PlaceHeading({ place }: { place: Place }): ReactNode {
  const distanceLabel = useDistanceLabel(place);
  const rating = formatRating(place);
  const count = useRecentCheckInCount(place.id) ?? 0;

  return (
    <View style={styles.heading}>
      <AppText variant="title">{place.name}</AppText>
      <View style={styles.facts}>
        {rating && <Icon name="star" size={15} />}
        <AppText variant="secondary" tone="secondary" style={styles.factText}>
          {joinFacts(rating, t(`categories.${place.category}`), distanceLabel)}
        </AppText>
      </View>
      {place.address !== '' && (
        <AppText variant="secondary" tone="secondary" selectable>
          {place.address}
        </AppText>
      )}
      <PlaceHours place={place} />
      {count > 0 && (
        <View style={styles.checkIns}>
          <Tag icon="paw" tone="positive" label={t('checkIns.recentCount', { count })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  factText: { flex: 1 },
  checkIns: { marginTop: SPACE.sm },
});
