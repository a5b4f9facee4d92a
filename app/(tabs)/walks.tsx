import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/TabScreen';
import { GuestWalks } from '@/components/walks/GuestWalks';
import { WalkJournal } from '@/components/walks/WalkJournal';
import { useUserId } from '@/hooks/session/session-store';
import { useIsMember } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';

export default function WalksScreen(): ReactNode {
  const userId = useUserId();
  const isMember = useIsMember();

  if (!userId || !isMember) {
    return (
      <TabScreen title={t('tabs.walks')}>
        <GuestWalks />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('tabs.walks')}
      headerAction={
        <Button
          isCompact
          variant="outline"
          icon="plus"
          label={t('walks.add')}
          onPress={() => router.push('/walk/new')}
        />
      }
    >
      <WalkJournal key={userId} userId={userId} />
    </TabScreen>
  );
}
