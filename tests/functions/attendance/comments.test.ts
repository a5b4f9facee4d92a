import { insertComment, insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember } from '@/dev/inserts';
import { deleteComment, postComment } from '@/functions/src/attendance/comments';
import { getComments } from '@/functions/src/core/collections';
import { getRateLimits } from '@/functions/src/core/rate-limit';
import { sendUnsentEventNotices } from '@/functions/src/events/notices';
import { callAs, server } from '@/tests/support/server';

import { readInboxKinds, setAccess } from './support';

const COMMENT_ID = 'draft';

let host;
let member;
let event;

beforeEach(async () => {
  [host, member] = await Promise.all([insertMember(server), insertMember(server)]);
  event = await insertEvent(server, { hostId: host.id });
});

function postText(author, text = 'Hello') {
  return callAs(author, postComment, { eventId: event.id, commentId: COMMENT_ID, text });
}

function requestDeletion(caller) {
  return callAs(caller, deleteComment, { eventId: event.id, commentId: COMMENT_ID });
}

async function readTexts() {
  return (await getComments(server.db, event.id).get()).docs.map(doc => doc.data().text);
}

describe('postComment', () => {
  it('stores one trimmed comment for a repeated request', async () => {
    await postText(member, ' Hello\n');
    await postText(member, ' Hello\n');

    expect(await readTexts()).toEqual(['Hello']);
  });

  it('keeps the edited text of a retry', async () => {
    await postText(member, 'Helo');
    await postText(member, 'Hello');

    expect(await readTexts()).toEqual(['Hello']);
  });

  it.each([{ isHidden: true }, { status: 'removed' }])('keeps a comment with %j', async fields => {
    const path = { id: COMMENT_ID, eventId: event.id, authorId: member.id };
    await insertComment(server, { ...path, ...fields, text: 'Reported' });

    await postText(member, 'Harmless');

    expect(await readTexts()).toEqual(['Reported']);
  });

  it("refuses the id of another member's comment", async () => {
    await postText(host);

    await expect(postText(member)).rejects.toMatchObject({ reason: 'not_owner' });
  });

  it.each([
    ['required', '  '],
    ['text_too_long', 'a'.repeat(501)],
  ])('refuses invalid text with %s', async (reason, text) => {
    await expect(postText(member, text)).rejects.toMatchObject({ reason });
  });

  it.each([
    { status: 'pending' },
    { status: 'removed' },
    { status: 'cancelled', wasLiveWhenCancelled: false },
    { isHidden: true },
  ])('refuses an event with %j', async fields => {
    event = await insertEvent(server, fields);

    await expect(postText(member)).rejects.toMatchObject({ reason: 'comments_closed' });
  });

  it('accepts an RSVP holder while the event is back in screening', async () => {
    event = await insertEvent(server, { status: 'pending' });
    await insertRsvp(server, event, member.id);

    await postText(member);

    expect(await readTexts()).toEqual(['Hello']);
  });

  it('refuses a blocked member with a neutral reason', async () => {
    await setAccess(member, { hiddenUserIds: [host.id] });

    await expect(postText(member)).rejects.toMatchObject({ reason: 'event_unavailable' });
  });

  it('refuses the 61st comment in an hour', async () => {
    const counter = { subject: member.id, usedAts: Array(60).fill(server.now), expiresAt: 0 };
    await getRateLimits(server.db).doc(`comments:${member.id}`).set(counter);

    await expect(postText(member)).rejects.toMatchObject({ reason: 'limit_comments' });
  });

  it('notifies the host once for a repeated request', async () => {
    await postText(member);
    await postText(member);

    expect(await readInboxKinds(host)).toEqual(['comment']);
  });

  it.each([
    ['going', ['host_comment']],
    ['interested', []],
  ])(
    'tells a member who is %s %j for a repeated comment by the host',
    async (state, expectedKinds) => {
      await insertRsvp(server, event, member.id, { state });

      await postText(host);
      server.now += 1;
      await postText(host);
      await sendUnsentEventNotices.run(server);

      expect(await readInboxKinds(member)).toEqual(expectedKinds);
    }
  );

  it('does not notify the host of their own comment', async () => {
    await postText(host);

    expect(await readInboxKinds(host)).toEqual([]);
  });
});

describe('deleteComment', () => {
  it('deletes the comment of a suspended author', async () => {
    await postText(member);
    await setAccess(member, { isSuspended: true });

    await requestDeletion(member);

    expect(await readTexts()).toEqual([]);
  });

  it('succeeds for a comment that is already deleted', async () => {
    await expect(requestDeletion(member)).resolves.toEqual({});
  });

  it('refuses anyone but the author', async () => {
    await postText(member);

    await expect(requestDeletion(host)).rejects.toMatchObject({ reason: 'not_owner' });
  });
});
