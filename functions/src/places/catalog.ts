import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import type { ModerationLogEntry } from '@/domain/moderation/log';
import {
  addPlaceContract,
  editPlaceContract,
  setPlaceRemovedContract,
} from '@/domain/places/contracts';
import { createPlace } from '@/domain/places/create-place';
import { getChangedFields, type PlaceChanges, type PlaceDraft } from '@/domain/places/draft';
import { applyPlaceChanges } from '@/domain/places/edit-place';
import type { Place } from '@/domain/places/schemas';

import { readListedPlace } from './read-place';
import { type PlaceChange, writePlaces } from './write-places';
import { type CallContext, defineCallable } from '../core/callable';
import { getPlaces } from '../core/collections';
import { logModeration } from '../core/moderation-log';

type ModeratorContext = CallContext<'moderator'>;

async function writeLoggedChange(
  context: ModeratorContext,
  transaction: Transaction,
  action: ModerationLogEntry['action'],
  change: PlaceChange
): Promise<void> {
  await writePlaces(context.db, transaction, [change]);
  logModeration(context, transaction, {
    action,
    targetType: 'place',
    targetId: change.after.id,
    targetOwnerId: null,
    summary: change.after.name,
  });
}

/** Writes nothing when `changes` equal the stored values, as in a repeated request. */
export async function writePlaceEdit(
  context: ModeratorContext,
  transaction: Transaction,
  before: Place,
  changes: PlaceChanges
): Promise<void> {
  const after = applyPlaceChanges(before, changes);
  if (getChangedFields(before, after).length === 0) return;
  await writeLoggedChange(context, transaction, 'edit', { before, after });
}

export function writeNewPlace(
  context: ModeratorContext,
  transaction: Transaction,
  placeId: string,
  draft: PlaceDraft
): Promise<void> {
  const after = createPlace(
    { ...draft, id: placeId, externalId: '', attribution: '', externalRating: null },
    context.now
  );
  return writeLoggedChange(context, transaction, 'add', { before: null, after });
}

export const addPlace = defineCallable(
  addPlaceContract,
  { access: 'moderator' },
  async (context, { placeId, draft }) => {
    await context.db.runTransaction(async transaction => {
      const place = (await transaction.get(getPlaces(context.db).doc(placeId))).data();
      // The place exists when the response to an earlier attempt was lost.
      if (place) await writePlaceEdit(context, transaction, place, draft);
      else await writeNewPlace(context, transaction, placeId, draft);
    });
    return {};
  }
);

export const editPlace = defineCallable(
  editPlaceContract,
  { access: 'moderator' },
  async (context, { placeId, changes }) => {
    await context.db.runTransaction(async transaction => {
      const place = await readListedPlace(context.db, transaction, placeId);
      await writePlaceEdit(context, transaction, place, changes);
    });
    return {};
  }
);

export const setPlaceRemoved = defineCallable(
  setPlaceRemovedContract,
  { access: 'moderator' },
  async (context, { placeId, isRemoved }) => {
    await context.db.runTransaction(async transaction => {
      const before = (await transaction.get(getPlaces(context.db).doc(placeId))).data();
      if (!before) throw new AppError('not_found', `Place ${placeId} does not exist`);
      if (before.isRemoved === isRemoved) return;
      const change = { before, after: { ...before, isRemoved } };
      await writeLoggedChange(context, transaction, isRemoved ? 'remove' : 'restore', change);
    });
    return {};
  }
);
