import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { askGuideContract, clearGuideHistoryContract } from '@/domain/guide/contracts';
import {
  getReplyId,
  type GuideMessage,
  guideMessageSchema,
  type GuideSearch,
} from '@/domain/guide/schemas';

import { answerQuestion } from './answer-question';
import { defineCallable } from '../core/callable';
import { createConverter } from '../core/converter';
import { consumeRateLimits } from '../core/rate-limit';

/** Two replies, so that one question that was not understood does not end the conversation. */
const CONTEXT_MESSAGE_COUNT = 4;

export function getGuideMessages(db: Firestore, userId: string): CollectionReference<GuideMessage> {
  return db
    .collection(`users/${userId}/guideMessages`)
    .withConverter(createConverter(guideMessageSchema));
}

async function readPreviousSearch(
  messages: CollectionReference<GuideMessage>
): Promise<GuideSearch | null> {
  const { docs } = await messages.orderBy('createdAt', 'desc').limit(CONTEXT_MESSAGE_COUNT).get();
  return docs.map(doc => doc.data().search).find(Boolean) ?? null;
}

export const askGuide = defineCallable(
  askGuideContract,
  { access: 'member' },
  async (context, question) => {
    const { db, now, caller } = context;
    const { userId } = caller;
    const messages = getGuideMessages(db, userId);
    const questionRef = messages.doc(question.questionId);
    const replyRef = messages.doc(getReplyId(question.questionId));
    if ((await replyRef.get()).exists) return {};

    // The limit is counted first, because it is the search that costs reads.
    await db.runTransaction(transaction =>
      consumeRateLimits(context, transaction, [{ name: 'guide_questions', subject: userId }])
    );
    const reply = await answerQuestion(context, question, await readPreviousSearch(messages));

    await db
      .batch()
      .set(questionRef, {
        id: questionRef.id,
        userId,
        role: 'user',
        text: question.text,
        resultRefs: [],
        search: null,
        createdAt: now,
      })
      .set(replyRef, { id: replyRef.id, userId, role: 'guide', ...reply, createdAt: now + 1 })
      .commit();
    return {};
  }
);

export const clearGuideHistory = defineCallable(
  clearGuideHistoryContract,
  { access: 'account' },
  async ({ db, caller }) => {
    await db.recursiveDelete(getGuideMessages(db, caller.userId));
    return {};
  }
);
