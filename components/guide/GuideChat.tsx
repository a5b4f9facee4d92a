import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SearchAreaButton } from '@/components/places/SearchAreaButton';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ErrorView } from '@/components/ui/ErrorView';
import { MenuButton } from '@/components/ui/MenuButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { listFollowUps } from '@/domain/guide/follow-ups';
import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useGuideThread } from '@/hooks/guide/use-guide-thread';
import type { SearchCenter } from '@/hooks/location/use-search-center';
import { useUserId } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { Composer } from './Composer';
import { GuideWelcome } from './GuideWelcome';
import { ThreadList } from './ThreadList';
import { ThreadSkeleton } from './ThreadSkeleton';

export function GuideChat({ center }: { center: SearchCenter }): ReactNode {
  const thread = useGuideThread(center);
  const { messages, pendingQuestion, askQuestion } = thread;
  const { usesMiles } = useFormatContext();
  const bottomInset = useBottomInset();
  const isGuest = useUserId() === null;
  const [latestReply] = messages.items;
  const clearItem = {
    title: t('guide.clearHistory'),
    icon: 'delete-outline',
    isDestructive: true,
    onPress: thread.clearHistory,
  } as const;

  function renderThread(): ReactNode {
    if (latestReply || pendingQuestion) return <ThreadList thread={thread} />;
    if (isGuest || !(messages.isPending || messages.error))
      return <GuideWelcome onAsk={askQuestion} />;
    return (
      <ScrollView contentContainerStyle={styles.status}>
        {messages.error ? (
          <ErrorView error={messages.error} onRetry={messages.refetch} />
        ) : (
          <ThreadSkeleton />
        )}
      </ScrollView>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <TabScreen
        title={t('tabs.guide')}
        headerAction={<MenuButton title={t('tabs.guide')} items={latestReply ? [clearItem] : []} />}
      >
        <View style={styles.area}>
          <SearchAreaButton center={center} />
        </View>
        <View style={styles.fill}>{renderThread()}</View>
        <View style={{ paddingBottom: bottomInset }}>
          {latestReply && !pendingQuestion && (
            <ChipRow>
              {listFollowUps(latestReply, usesMiles).map(question => (
                <Chip key={question} label={question} onPress={() => askQuestion(question)} />
              ))}
            </ChipRow>
          )}
          <Composer askQuestion={askQuestion} isAsking={thread.isAsking} />
        </View>
      </TabScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { paddingHorizontal: SPACE.edge, paddingBottom: SPACE.xs },
  status: { flexGrow: 1, paddingHorizontal: SPACE.edge },
});
