import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import type { Place } from '@/domain/places/schemas';
import { useRecentCheckInCount } from '@/hooks/check-ins/use-check-ins';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/lib/i18n';
import { SPACE } from '@/theme/tokens';

import { PlaceHours } from './PlaceHours';

export function PlaceHeading({ place }: { place: Place }): ReactNode {
  const distanceLabel = useDistanceLabel(place);
  const count = useRecentCheckInCount(place.id) ?? 0;

  return (
    <View style={styles.heading}>
      <AppText variant="title">{place.name}</AppText>
      <AppText variant="secondary" tone="secondary" selectable>
        {joinFacts(t(`categories.${place.category}`), place.address, distanceLabel)}
      </AppText>
      <PlaceHours place={place} />
      {count > 0 && (
        <View style={styles.checkIns}>
          <Tag icon="paw" tone="positive" label={t('checkIns.recentCount', { count })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 }, checkIns: { marginTop: SPACE.sm } });
