import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import type { Place } from '@/domain/places/schemas';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { PLACE_ROW_TEXT_INSET } from './PlaceRow';
import { PlaceThumbnail } from './PlaceThumbnail';

interface PlaceReferenceRowProps {
  placeId: string;
  /** Undefined or null when reading it failed. */
  place: Place | null | undefined;
  detail?: string;
  trailing?: ReactNode;
}

/** A place in a member's history, where it may have been removed since. */
export function PlaceReferenceRow({
  placeId,
  place,
  detail,
  trailing,
}: PlaceReferenceRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          leading={<PlaceThumbnail place={place} size={PLACE_ROW_TEXT_INSET - SPACE.md} />}
          title={place?.name ?? t('placeDetail.loadFailed')}
          subtitle={joinFacts(detail, place?.isRemoved && t('placeDetail.removedTag'))}
          trailing={trailing ? null : undefined}
          onPress={() => router.push(`/place/${placeId}`)}
        />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs },
  link: { flex: 1 },
});
