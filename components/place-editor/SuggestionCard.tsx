import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuButton } from '@/components/ui/MenuButton';
import { Tag } from '@/components/ui/Tag';
import { getSuggestedDraft, type PlaceSuggestion } from '@/domain/places/suggestion';
import { confirmAction } from '@/hooks/core/confirmation-store';
import type { MenuItem } from '@/hooks/core/menu-item';
import { useNow } from '@/hooks/core/use-format-context';
import { useApproveSuggestion, useRejectSuggestion } from '@/hooks/moderation/use-place-queue';
import { usePlace } from '@/hooks/places/use-place';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { SuggestedChanges } from './SuggestedChanges';

function getMenuItems({ id, placeId }: PlaceSuggestion): MenuItem[] {
  const editItem: MenuItem = {
    title: t('placeQueue.editFirst'),
    icon: 'pencil-outline',
    onPress: () => router.push(`/place/suggestion/${id}`),
  };
  const openItem: MenuItem = {
    title: t('placeQueue.openPlace'),
    icon: 'map-marker-outline',
    onPress: () => router.push(`/place/${placeId}`),
  };
  return placeId ? [editItem, openItem] : [editItem];
}

export function SuggestionCard({ suggestion }: { suggestion: PlaceSuggestion }): ReactNode {
  const { id, placeId, placeName: name, changes, note } = suggestion;
  const placeQuery = usePlace(placeId);
  const place = placeQuery.data ?? null;
  const authorName = useMemberName(suggestion.authorId);
  const timeAgo = formatTimeAgo(suggestion.createdAt, useNow());
  const approve = useApproveSuggestion(id, place);
  const reject = useRejectSuggestion(id);
  const draft = getSuggestedDraft(suggestion, place);
  const hasChanges = Object.keys(changes).length > 0;
  const approveLabel = t(hasChanges ? 'placeQueue.approve' : 'placeQueue.markDone');

  async function confirmRejection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('placeQueue.rejectTitle'),
      confirmLabel: t('placeQueue.reject'),
      isDestructive: true,
    });
    if (isConfirmed) await reject.run();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Tag
            icon={placeId ? 'pencil-outline' : 'map-marker-plus-outline'}
            label={t(placeId ? 'placeQueue.correction' : 'placeQueue.newPlace')}
          />
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" tone="secondary">
            {joinFacts(authorName, timeAgo)}
          </AppText>
        </View>
        <MenuButton title={name} items={getMenuItems(suggestion)} />
      </View>
      {note !== '' && <AppText variant="secondary">{t('placeQueue.note', { note })}</AppText>}
      {draft && <SuggestedChanges changes={changes} before={place} after={draft} />}
      {place?.isRemoved && (
        <Banner icon="map-marker-off-outline" message={t('errors.place_unavailable')} />
      )}
      {placeQuery.isLoadingError && (
        <Banner
          icon="cloud-alert-outline"
          message={t('placeDetail.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: placeQuery.refetch }}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="outline"
          isCompact
          label={t('placeQueue.reject')}
          accessibilityLabel={t('placeQueue.actionFor', { action: t('placeQueue.reject'), name })}
          isBusy={reject.isPending}
          onPress={confirmRejection}
          style={styles.action}
        />
        <Button
          isCompact
          label={approveLabel}
          accessibilityLabel={t('placeQueue.actionFor', { action: approveLabel, name })}
          isDisabled={!draft || (hasChanges && place?.isRemoved)}
          isBusy={approve.isPending}
          onPress={() => approve.run(changes)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg },
  header: { flexDirection: 'row', marginRight: -SPACE.sm },
  heading: { flex: 1, gap: SPACE.xs },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1 },
});
