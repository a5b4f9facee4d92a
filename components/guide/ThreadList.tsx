import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StaleBanner } from '@/components/ui/StaleBanner';
import type { GuideThread } from '@/hooks/guide/use-guide-thread';
import { t } from '@/lib/i18n';
import { SPACE } from '@/theme/tokens';

import { QuestionBubble } from './Bubbles';
import { GuideReply } from './GuideReply';
import { PendingReply } from './PendingReply';

/**
 * The loaded pages of the thread, oldest first. It scrolls to the start of the latest question,
 * because a reply can be taller than the screen and its first lines matter most.
 */
export function ThreadList({
  thread: { messages, pendingQuestion, ask },
}: {
  thread: GuideThread;
}): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const latestTopRef = useRef(0);
  const isFollowingRef = useRef(true);
  const latestCount = pendingQuestion ? 0 : 2;
  const [latestReply, latestQuestion] = messages.items.slice(0, latestCount);
  const earlierMessages = messages.items.slice(latestCount).reverse();

  useEffect(() => {
    isFollowingRef.current = true;
  }, [latestReply?.id]);

  function scrollToLatest(): void {
    if (isFollowingRef.current)
      scrollRef.current?.scrollTo({ y: latestTopRef.current - SPACE.md, animated: false });
  }

  function showEarlierMessages(): void {
    isFollowingRef.current = false;
    messages.fetchNextPage();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToLatest}
      onScrollBeginDrag={() => (isFollowingRef.current = false)}
      contentContainerStyle={styles.content}
    >
      {messages.hasNextPage && (
        <Button
          variant="link"
          label={t('guide.showEarlier')}
          isBusy={messages.isFetchingNextPage}
          onPress={showEarlierMessages}
        />
      )}
      {earlierMessages.map(message =>
        message.role === 'user' ? (
          <QuestionBubble key={message.id} text={message.text} />
        ) : (
          <GuideReply key={message.id} message={message} />
        )
      )}
      <View
        key={latestReply?.id}
        style={styles.latest}
        onLayout={({ nativeEvent }) => {
          latestTopRef.current = nativeEvent.layout.y;
          scrollToLatest();
        }}
      >
        <QuestionBubble text={pendingQuestion?.text ?? latestQuestion?.text ?? ''} />
        {pendingQuestion && <PendingReply {...pendingQuestion} />}
        {latestReply && <GuideReply message={latestReply} onAsk={ask} />}
        {latestReply && messages.error && <StaleBanner onRetry={messages.refetch} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.edge, paddingVertical: SPACE.md },
  latest: { gap: SPACE.lg },
});
