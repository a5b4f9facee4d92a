import { insertEvent } from '@/dev/inserts';
import { DAY_MS } from '@/domain/time/durations';
import { postComment } from '@/functions/src/attendance/comments';
import { setRsvp } from '@/functions/src/attendance/rsvps';
import { blockMember, unblockMember } from '@/functions/src/safety/blocks';
import { callAs, server } from '@/tests/support/server';

import { insertMembers, readCollection, readDocument } from './support';

let blocker;
let blocked;

beforeEach(async () => {
  [blocker, blocked] = await insertMembers(2);
});

function requestBlock(member = blocker, other = blocked, overrides = {}) {
  return callAs(member, blockMember, { userId: other.id }, overrides);
}

function readHiddenUserIds() {
  return Promise.all(
    [blocker, blocked].map(
      async ({ id }) => (await readDocument(`users/${id}/private/access`)).hiddenUserIds
    )
  );
}

async function insertJoinedEvent(host, attendee) {
  const event = await insertEvent(server, { hostId: host.id });
  await callAs(attendee, setRsvp, { eventId: event.id, state: 'going' });
  return event;
}

describe('blockMember', () => {
  it('hides each member from the other, once for a repeated request', async () => {
    await requestBlock();
    await requestBlock();

    expect(await readHiddenUserIds()).toEqual([[blocked.id], [blocker.id]]);
  });

  it("removes upcoming RSVPs to each other's events", async () => {
    await insertJoinedEvent(blocker, blocked);
    await insertJoinedEvent(blocked, blocker);

    await requestBlock();

    const expected = { goingCount: 0, attendeePreviews: [] };
    expect(await readCollection('events')).toMatchObject([expected, expected]);
    expect((await server.db.collectionGroup('rsvps').get()).size).toBe(0);
  });

  it('keeps an RSVP to an event that has ended', async () => {
    const event = await insertJoinedEvent(blocker, blocked);

    await requestBlock(blocker, blocked, { now: event.endAt + DAY_MS });

    expect(await readCollection(`events/${event.id}/rsvps`)).toHaveLength(1);
  });

  it.each([
    ['an RSVP', setRsvp, { state: 'going' }],
    ['a comment', postComment, { commentId: 'comment', text: 'Hello' }],
  ])('makes the server refuse %s in both directions', async (_name, callable, input) => {
    await requestBlock();

    for (const [host, visitor] of [
      [blocker, blocked],
      [blocked, blocker],
    ]) {
      const event = await insertEvent(server, { hostId: host.id });
      const request = callAs(visitor, callable, { ...input, eventId: event.id });
      await expect(request).rejects.toMatchObject({ reason: 'event_unavailable' });
    }
  });

  it('refuses to block oneself', async () => {
    await expect(requestBlock(blocker, blocker)).rejects.toMatchObject({
      reason: 'cannot_block_self',
    });
  });

  it('refuses an unknown member', async () => {
    await expect(requestBlock(blocker, { id: 'unknown' })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('unblockMember', () => {
  it('shows each member to the other again', async () => {
    await requestBlock();

    await callAs(blocker, unblockMember, { userId: blocked.id });

    expect(await readHiddenUserIds()).toEqual([[], []]);
  });

  it('keeps both hidden while the other member still blocks', async () => {
    await requestBlock();
    await requestBlock(blocked, blocker);

    await callAs(blocker, unblockMember, { userId: blocked.id });

    expect(await readHiddenUserIds()).toEqual([[blocked.id], [blocker.id]]);
    expect(await readCollection(`users/${blocker.id}/blocks`)).toEqual([]);
  });

  it('does not let the blocked member lift the block', async () => {
    await requestBlock();

    await callAs(blocked, unblockMember, { userId: blocker.id });

    expect(await readHiddenUserIds()).toEqual([[blocked.id], [blocker.id]]);
  });
});
