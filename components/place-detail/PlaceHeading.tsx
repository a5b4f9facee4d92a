import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceFacts } from '@/components/places/PlaceFacts';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import type { Place } from '@/domain/places/schemas';
import { useRecentCheckInCount } from '@/hooks/check-ins/use-check-ins';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { PlaceHours } from './PlaceHours';

export function PlaceHeading({ place }: { place: Place }): ReactNode {
  const count = useRecentCheckInCount(place.id) ?? 0;

  return (
    <View style={styles.heading}>
      <AppText variant="title">{place.name}</AppText>
      <PlaceFacts place={place} />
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
  checkIns: { marginTop: SPACE.sm },
});
