import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useInbox } from '@/hooks/notifications/use-inbox';
import { t } from '@/locales/translate';

import { InboxRow } from './InboxRow';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

export function InboxList(): ReactNode {
  const { list, newEntryIds } = useInbox();
  return (
    <PagedList
      list={list}
      getKey={entry => entry.id}
      renderItem={entry => <InboxRow entry={entry} isNew={newEntryIds.includes(entry.id)} />}
      header={<NotificationPermissionBanner />}
      emptyState={
        <EmptyState
          illustration="dog-face"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
          action={{ label: t('inbox.findEvents'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}
