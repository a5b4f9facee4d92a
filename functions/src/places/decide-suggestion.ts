import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import { toValidationError } from '@/domain/core/validation';
import { approveSuggestionContract, rejectSuggestionContract } from '@/domain/places/contracts';
import { getChangedFields, type PlaceChanges, placeDraftSchema } from '@/domain/places/draft';
import type { PlaceSuggestion } from '@/domain/places/suggestion';

import { writeNewPlace, writePlaceEdit } from './catalog';
import { getPlaceSuggestions } from './collections';
import { readListedPlace } from './read-place';
import { type CallContext, defineCallable } from '../core/callable';
import { getPlaces } from '../core/collections';
import { logModeration } from '../core/moderation-log';

async function readSuggestion(
  db: Firestore,
  transaction: Transaction,
  suggestionId: string
): Promise<PlaceSuggestion> {
  const suggestion = (await transaction.get(getPlaceSuggestions(db).doc(suggestionId))).data();
  if (!suggestion) throw new AppError('not_found', `Suggestion ${suggestionId} does not exist`);
  return suggestion;
}

function assertPending({ id, status }: PlaceSuggestion): void {
  if (status !== 'pending') throw new AppError('already_decided', `Suggestion ${id} is ${status}`);
}

/** False when another moderator approved other values, so that `changes` are not silently lost. */
async function isRepeatedApproval(
  db: Firestore,
  transaction: Transaction,
  suggestion: PlaceSuggestion,
  changes: PlaceChanges
): Promise<boolean> {
  const placeId = suggestion.placeId ?? suggestion.addedPlaceId;
  if (suggestion.status !== 'approved' || !placeId) return false;
  const place = (await transaction.get(getPlaces(db).doc(placeId))).data();
  return place !== undefined && getChangedFields(place, { ...place, ...changes }).length === 0;
}

function writeDecision(
  context: CallContext<'moderator'>,
  transaction: Transaction,
  suggestion: PlaceSuggestion,
  action: 'approve' | 'reject'
): void {
  const status = action === 'approve' ? 'approved' : 'rejected';
  transaction.update(getPlaceSuggestions(context.db).doc(suggestion.id), { status });
  logModeration(context, transaction, {
    action,
    targetType: 'suggestion',
    targetId: suggestion.id,
    targetOwnerId: suggestion.authorId,
    summary: suggestion.placeName,
  });
}

export const approveSuggestion = defineCallable(
  approveSuggestionContract,
  { access: 'moderator' },
  async (context, { suggestionId, changes }) => {
    const { db } = context;
    await db.runTransaction(async transaction => {
      const suggestion = await readSuggestion(db, transaction, suggestionId);
      if (await isRepeatedApproval(db, transaction, suggestion, changes)) return;
      assertPending(suggestion);
      if (suggestion.placeId === null) {
        const draft = placeDraftSchema.safeParse(changes);
        if (!draft.success) {
          throw toValidationError(draft.error, `changes for ${suggestionId} lack required fields`);
        }
        // A member chose `suggestionId`, so as a place id it could overwrite an existing place.
        const addedPlaceId = getPlaces(db).doc().id;
        await writeNewPlace(context, transaction, addedPlaceId, draft.data);
        transaction.update(getPlaceSuggestions(db).doc(suggestionId), { addedPlaceId });
      } else if (Object.keys(changes).length > 0) {
        const place = await readListedPlace(db, transaction, suggestion.placeId);
        await writePlaceEdit(context, transaction, place, changes);
      }
      writeDecision(context, transaction, suggestion, 'approve');
    });
    return {};
  }
);

export const rejectSuggestion = defineCallable(
  rejectSuggestionContract,
  { access: 'moderator' },
  async (context, { suggestionId }) => {
    await context.db.runTransaction(async transaction => {
      const suggestion = await readSuggestion(context.db, transaction, suggestionId);
      if (suggestion.status === 'rejected') return;
      assertPending(suggestion);
      writeDecision(context, transaction, suggestion, 'reject');
    });
    return {};
  }
);
