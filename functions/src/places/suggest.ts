import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import { suggestCorrectionContract, suggestPlaceContract } from '@/domain/places/contracts';
import type { PlaceSuggestion } from '@/domain/places/suggestion';

import { getPlaceSuggestions } from './collections';
import { readListedPlace } from './read-place';
import { type CallContext, defineCallable } from '../core/callable';
import { consumeRateLimits } from '../core/rate-limit';

/** A repeated request replaces the pending suggestion and does not count against the limit. */
async function writeSuggestion(
  context: CallContext,
  transaction: Transaction,
  content: Omit<PlaceSuggestion, 'authorId' | 'status' | 'createdAt'>
): Promise<void> {
  const authorId = context.caller.userId;
  const ref = getPlaceSuggestions(context.db).doc(content.id);
  const stored = (await transaction.get(ref)).data();
  if (!stored) {
    await consumeRateLimits(context, transaction, [
      { name: 'place_suggestions', subject: authorId },
    ]);
  } else if (stored.authorId !== authorId) {
    throw new AppError('not_owner', `Suggestion ${content.id} is not by user ${authorId}`);
  } else if (stored.status !== 'pending') {
    throw new AppError('suggestion_decided', `Suggestion ${content.id} is ${stored.status}`);
  }
  const createdAt = stored?.createdAt ?? context.now;
  transaction.set(ref, { ...content, authorId, status: 'pending', createdAt });
}

export const suggestPlace = defineCallable(
  suggestPlaceContract,
  { access: 'member' },
  async (context, { suggestionId, draft, note }) => {
    await context.db.runTransaction(transaction =>
      writeSuggestion(context, transaction, {
        id: suggestionId,
        placeId: null,
        placeName: draft.name,
        changes: draft,
        note,
      })
    );
    return {};
  }
);

export const suggestCorrection = defineCallable(
  suggestCorrectionContract,
  { access: 'member' },
  async (context, { suggestionId, placeId, changes, note }) => {
    await context.db.runTransaction(async transaction => {
      const place = await readListedPlace(context.db, transaction, placeId);
      await writeSuggestion(context, transaction, {
        id: suggestionId,
        placeId,
        placeName: place.name,
        changes,
        note,
      });
    });
    return {};
  }
);
