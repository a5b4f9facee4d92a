import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventCover } from '@/components/events/EventCover';
import { PinMap } from '@/components/hosting/PinMap';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BAR_FONT_SCALE_LIMIT, FontScaleLimitContext } from '@/components/ui/font-scale';
import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { Tag } from '@/components/ui/Tag';
import type { PetEvent } from '@/domain/events/schemas';
import { hasPinMoved } from '@/domain/hosting/pin';
import type { MenuItem } from '@/hooks/core/menu-item';
import { useRemoveEvent } from '@/hooks/hosting/use-remove-event';
import { useMember } from '@/hooks/members/use-member';
import { useEventReview, useHostRecord } from '@/hooks/moderation/use-event-queue';
import { usePhoto } from '@/hooks/photos/use-photos';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { EventSummary } from './EventSummary';
import { RejectEventSheet } from './RejectEventSheet';

export const EVENT_PICTURES_HEIGHT = 150;

function EventPictures({ event }: { event: PetEvent }): ReactNode {
  const cover = usePhoto(event.coverPhotoId).data;
  return (
    <View style={styles.pictures}>
      <View style={styles.cover}>
        <EventCover type={event.type} url={cover?.thumbnailUrl ?? null} illustrationSize={84} />
        {cover?.status === 'pending' && (
          <View style={styles.coverTag}>
            <Tag tone="caution" label={t('eventQueue.coverPending')} />
          </View>
        )}
      </View>
      <PinMap position={event} style={styles.map} />
    </View>
  );
}

function HostRow({ hostId, menu }: { hostId: string | null; menu: ReactNode }): ReactNode {
  const host = useMember(hostId).data;
  const record = useHostRecord(hostId);
  const name = useMemberName(hostId);

  function formatRecord(): string | undefined {
    if (!record) return undefined;
    if (record.rejected !== '0') return t('eventQueue.hostRecord', { ...record });
    if (record.approved === '0') return t('eventQueue.hostFirstEvent');
    return t('eventQueue.hostCleanRecord', { ...record });
  }

  return (
    <ListRow
      leading={<Avatar name={host?.displayName ?? ''} url={host?.avatarUrl ?? null} size={40} />}
      title={name}
      subtitle={formatRecord()}
      trailing={menu}
    />
  );
}

export function EventQueueCard({ latestEvent }: { latestEvent: PetEvent }): ReactNode {
  const { event, hasNewRevision, showNewRevision, approval, rejection } =
    useEventReview(latestEvent);
  const removal = useRemoveEvent(event);
  // A new revision closes the sheet, so that the moderator reads it first.
  const [sheetRevision, setSheetRevision] = useState<number | null>(null);
  const { title, approvedContent } = event;
  const isBusy = approval.isPending || rejection.isPending || removal.isPending;
  // A live event cannot be rejected, so its refusal is a removal.
  const refusal = event.status === 'live' ? 'remove' : 'reject';

  const menuItems: MenuItem[] = [
    {
      title: t('eventQueue.open'),
      icon: 'open-in-new',
      onPress: () => router.push(`/event/${event.id}`),
    },
    {
      title: t('eventActions.remove'),
      icon: 'shield-remove-outline',
      isDestructive: true,
      onPress: removal.start,
    },
  ];

  async function submitRejection(reason: string): Promise<void> {
    if (await rejection.run(reason)) setSheetRevision(null);
  }

  return (
    <Card>
      {(!approvedContent || hasPinMoved(approvedContent, event)) && <EventPictures event={event} />}
      <View style={styles.body}>
        <EventSummary event={event} />
        <HostRow hostId={event.hostId} menu={<MenuButton title={title} items={menuItems} />} />
        {hasNewRevision && (
          <Banner
            icon="pencil-outline"
            message={t('eventQueue.newRevision')}
            action={{ label: t('eventQueue.showRevision'), onPress: showNewRevision }}
          />
        )}
        <FontScaleLimitContext value={BAR_FONT_SCALE_LIMIT}>
          <View style={styles.actions}>
            <Button
              variant="outline"
              label={t(`eventQueue.${refusal}`)}
              accessibilityLabel={t(`eventQueue.${refusal}Label`, { title })}
              isBusy={removal.isPending}
              isDisabled={isBusy}
              onPress={
                refusal === 'remove' ? removal.start : () => setSheetRevision(event.revision)
              }
              style={styles.action}
            />
            <Button
              label={t('eventQueue.approve')}
              accessibilityLabel={t('eventQueue.approveLabel', { title })}
              isBusy={approval.isPending}
              isDisabled={isBusy && !approval.isPending}
              onPress={approval.run}
              style={styles.action}
            />
          </View>
        </FontScaleLimitContext>
      </View>
      <RejectEventSheet
        isOpen={sheetRevision === event.revision}
        isBusy={rejection.isPending}
        onReject={submitRejection}
        onClose={() => setSheetRevision(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pictures: { height: EVENT_PICTURES_HEIGHT, flexDirection: 'row', gap: 2 },
  cover: { flex: 3 },
  coverTag: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, bottom: SPACE.sm },
  map: { flex: 2 },
  body: { gap: SPACE.sm, padding: SPACE.lg },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1, paddingHorizontal: SPACE.sm },
});
