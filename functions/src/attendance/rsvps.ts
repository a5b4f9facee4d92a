import { uniq } from 'es-toolkit';

import { deleteRsvpContract, setRsvpContract } from '@/domain/rsvps/contracts';
import { assertRsvpChange } from '@/domain/rsvps/rules';

import { removeRsvp, updateAttendance } from './apply-rsvp';
import { readEventForCaller } from './read-event';
import { runRsvpTransaction } from './rsvp-transaction';
import { type CallContext, defineCallable } from '../core/callable';
import { getPets, getRsvps } from '../core/collections';
import { getRsvpCopies } from '../events/rsvp-copies';

/** Drops an id instead of refusing it, since the pet may have been deleted on another device. */
async function filterOwnPetIds({ db, caller }: CallContext, petIds: string[]): Promise<string[]> {
  const pets = await Promise.all(uniq(petIds).map(petId => getPets(db).doc(petId).get()));
  return pets.filter(pet => pet.data()?.ownerId === caller.userId).map(pet => pet.id);
}

export const setRsvp = defineCallable(
  setRsvpContract,
  { access: 'member' },
  async (context, { eventId, state, petIds }) => {
    const { db, now } = context;
    const { userId, profile } = context.caller;
    const ownPetIds = petIds && (await filterOwnPetIds(context, petIds));

    await runRsvpTransaction(db, eventId, async transaction => {
      const event = await readEventForCaller(context, transaction, eventId);
      const rsvpRef = getRsvps(db, eventId).doc(userId);
      const rsvp = (await transaction.get(rsvpRef)).data();
      const change = { userId, profile, previousState: rsvp?.state ?? null, nextState: state };
      assertRsvpChange(event, change, now);

      await updateAttendance(context, transaction, event, change);
      transaction.set(rsvpRef, {
        eventId,
        userId,
        state,
        petIds: state === 'going' ? (ownPetIds ?? rsvp?.petIds ?? []) : [],
        ...getRsvpCopies(event),
        updatedAt: rsvp?.state === state ? rsvp.updatedAt : now,
      });
    });
    return {};
  }
);

export const deleteRsvp = defineCallable(
  deleteRsvpContract,
  { access: 'account' },
  async (context, { eventId }) => {
    await removeRsvp(context, eventId, context.caller.userId);
    return {};
  }
);
