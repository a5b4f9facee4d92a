import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StaleBanner } from '@/components/ui/StaleBanner';
import type { GuideMessage } from '@/domain/guide/schemas';
import type { GuideThread } from '@/hooks/guide/use-guide-thread';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { QuestionBubble } from './Bubbles';
import { GuideReply } from './GuideReply';
import { HealthPrompt } from './HealthPrompt';
import { PendingReply } from './PendingReply';

/** A native map is costly, so only the newest replies mount one, and one more on request. */
const MAPPED_REPLY_COUNT = 2;
/** A longer question scrolls partly out of view, to leave room for its reply. */
const MAX_VISIBLE_QUESTION_HEIGHT = 66;

/**
 * The loaded pages of the thread, oldest first. It scrolls to the start of the latest question,
 * because a reply can be taller than the screen and its first lines matter most.
 */
export function ThreadList({
  thread: { messages, pendingQuestion, askQuestion },
}: {
  thread: GuideThread;
}): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const earlierHeightRef = useRef(0);
  const questionHeightRef = useRef(0);
  const isFollowingRef = useRef(true);
  const latestCount = pendingQuestion ? 0 : 2;
  const [latestReply, latestQuestion] = messages.items.slice(0, latestCount);
  const earlierMessages = messages.items.slice(latestCount).reverse();
  const newestReplies = messages.items
    .filter(({ role }) => role === 'guide')
    .slice(0, MAPPED_REPLY_COUNT);
  const [expandedReplyId, setExpandedReplyId] = useState<string | null>(null);

  const emergencyQuestion = t('guide.followUps.emergency');

  useEffect(() => {
    isFollowingRef.current = true;
  }, [latestReply?.id]);

  function scrollToLatest(): void {
    if (!isFollowingRef.current) return;
    const hiddenHeight = Math.max(0, questionHeightRef.current - MAX_VISIBLE_QUESTION_HEIGHT);
    scrollRef.current?.scrollTo({ y: earlierHeightRef.current + hiddenHeight, animated: false });
  }

  function showEarlierMessages(): void {
    isFollowingRef.current = false;
    messages.fetchNextPage();
  }

  function handleEarlierLayout({ nativeEvent }: LayoutChangeEvent): void {
    earlierHeightRef.current = nativeEvent.layout.height;
    scrollToLatest();
  }

  function handleQuestionLayout({ nativeEvent }: LayoutChangeEvent): void {
    questionHeightRef.current = nativeEvent.layout.height;
    scrollToLatest();
  }

  function showMap(replyId: string): void {
    isFollowingRef.current = false;
    setExpandedReplyId(replyId);
  }

  function renderEarlierMessage(message: GuideMessage): ReactNode {
    if (message.role === 'user') return <QuestionBubble key={message.id} text={message.text} />;
    const hasMap = newestReplies.includes(message) || message.id === expandedReplyId;
    return (
      <GuideReply
        key={message.id}
        message={message}
        onShowMap={hasMap ? undefined : () => showMap(message.id)}
      />
    );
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
      <View onLayout={handleEarlierLayout} style={styles.messages}>
        {messages.hasNextPage && (
          <Button
            variant="link"
            label={t('guide.showEarlier')}
            isBusy={messages.isFetchingNextPage}
            onPress={showEarlierMessages}
          />
        )}
        {earlierMessages.map(renderEarlierMessage)}
      </View>
      <View style={styles.messages}>
        <View onLayout={handleQuestionLayout}>
          <QuestionBubble text={pendingQuestion?.text ?? latestQuestion?.text ?? ''} />
        </View>
        {pendingQuestion && <PendingReply {...pendingQuestion} />}
        {latestQuestion && (
          <HealthPrompt
            question={latestQuestion.text}
            action={{ label: emergencyQuestion, onPress: () => askQuestion(emergencyQuestion) }}
          />
        )}
        {latestReply && (
          <GuideReply key={latestReply.id} message={latestReply} onAsk={askQuestion} />
        )}
        {latestReply && messages.error && <StaleBanner onRetry={messages.refetch} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.edge, paddingBottom: SPACE.xs },
  messages: { gap: SPACE.lg, paddingVertical: SPACE.sm },
});
