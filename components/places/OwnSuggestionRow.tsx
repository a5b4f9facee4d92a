import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import type { PlaceSuggestion } from '@/domain/places/suggestion';
import { useNow } from '@/hooks/core/use-format-context';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';

const STATUS_TONES = { pending: 'caution', approved: 'positive', rejected: 'text' } as const;

export function OwnSuggestionRow({ suggestion }: { suggestion: PlaceSuggestion }): ReactNode {
  const { placeId, addedPlaceId, placeName, note, status, createdAt } = suggestion;
  const linkedPlaceId = placeId ?? addedPlaceId;
  return (
    <View style={styles.row}>
      <ListRow
        icon={placeId ? 'pencil-outline' : 'map-marker-plus-outline'}
        title={placeName}
        subtitle={joinFacts(
          t(placeId ? 'placeQueue.correction' : 'placeQueue.newPlace'),
          formatTimeAgo(createdAt, useNow())
        )}
        onPress={linkedPlaceId ? () => router.push(`/place/${linkedPlaceId}`) : undefined}
      />
      <View style={styles.details}>
        {note !== '' && (
          <AppText variant="secondary" numberOfLines={3}>
            {t('placeQueue.note', { note })}
          </AppText>
        )}
        <Tag tone={STATUS_TONES[status]} label={t(`suggestions.statuses.${status}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  details: { gap: SPACE.sm, paddingLeft: SIZES.touchTarget + SPACE.md },
});
