import { useState } from 'react';

import { parseGuideIntent } from '@/domain/guide/intent';
import { getReplyId, type GuideMessage } from '@/domain/guide/schemas';
import { createId } from '@/lib/ids';
import { t } from '@/locales/translate';
import { askGuide, clearGuideHistory, getGuideThreadSource } from '@/services/guide';

import { showNearbyVets } from './show-nearby-vets';
import { confirmAction } from '../core/confirmation-store';
import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { useFormatContext } from '../core/use-format-context';
import { type List, useList } from '../core/use-list';
import type { SearchCenter } from '../location/use-search-center';
import { useUserId } from '../session/session-store';
import { useMemberAction } from '../session/use-member-action';

interface Question {
  questionId: string;
  userId: string | null;
  text: string;
}

/** A question whose reply is not in the thread yet. */
export interface PendingQuestion {
  text: string;
  error: Error | null;
  retry: () => void;
}

export interface GuideThread {
  messages: List<GuideMessage>;
  pendingQuestion: PendingQuestion | null;
  isAsking: boolean;
  /** `onAccepted` runs when the question enters the thread, which for a guest is after sign-in. */
  askQuestion: (text: string, onAccepted?: () => void) => void;
  clearHistory: () => void;
}

/** For an urgent question from a guest, which must not wait for sign-in. */
async function offerNearbyVets(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('guide.urgentTitle'),
    message: t('guide.urgentAdvice'),
    confirmLabel: t('guide.showVets'),
    isDestructive: true,
  });
  if (isConfirmed) showNearbyVets();
}

export function useGuideThread(center: SearchCenter): GuideThread {
  const firebase = useFirebase();
  const userId = useUserId();
  const { usesMiles } = useFormatContext();
  const source = userId ? getGuideThreadSource(firebase, userId) : null;
  const messages = useList(source, { isLive: true, isPersisted: true });
  const [lastQuestion, setLastQuestion] = useState<Question | null>(null);

  const sendAction = useAction({
    perform: ({ questionId, text }: Question) =>
      askGuide(firebase, {
        questionId,
        text,
        usesMiles,
        center: { lat: center.lat, lng: center.lng },
        locationName: center.source === 'device' ? null : center.name,
      }),
    // The thread shows the error beside the question.
    onError: () => {},
  });
  const clearAction = useAction({
    perform: () => clearGuideHistory(firebase),
    invalidates: [['guideMessages']],
    onSuccess: () => setLastQuestion(null),
  });

  function sendQuestion(text: string, onAccepted?: () => void): void {
    if (sendAction.isPending) return;
    const question = { questionId: createId(), userId, text };
    setLastQuestion(question);
    onAccepted?.();
    void sendAction.run(question);
  }
  const sendAsMember = useMemberAction(t('guide.signInPrompt'), sendQuestion);
  const sendWithHealthAdvice = useMemberAction(t('guide.healthSignInPrompt'), sendQuestion);

  function askQuestion(text: string, onAccepted?: () => void): void {
    const { isUrgent, mayBeUrgent } = parseGuideIntent(text);
    if (userId === null && isUrgent) void offerNearbyVets();
    else if (mayBeUrgent) sendWithHealthAdvice(text, onAccepted);
    else sendAsMember(text, onAccepted);
  }

  async function clearHistory(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('guide.clearTitle'),
      message: t('guide.clearMessage'),
      confirmLabel: t('guide.clearHistory'),
      isDestructive: true,
    });
    if (isConfirmed) await clearAction.run();
  }

  const isSettled =
    lastQuestion &&
    (lastQuestion.userId !== userId ||
      messages.items.some(({ id }) => id === getReplyId(lastQuestion.questionId)));
  if (isSettled) setLastQuestion(null);

  return {
    messages,
    pendingQuestion:
      lastQuestion && !isSettled
        ? {
            text: lastQuestion.text,
            error: sendAction.isPending ? null : (sendAction.error ?? messages.error),
            retry: () => void sendAction.run(lastQuestion).then(messages.refetch),
          }
        : null,
    isAsking: sendAction.isPending,
    askQuestion,
    clearHistory,
  };
}
