import { insertEvent, insertMember, insertPhoto } from '@/dev/inserts';
import { RATE_LIMITS } from '@/domain/core/rate-limits';
import { deleteComment } from '@/functions/src/attendance/comments';
import { setRsvp } from '@/functions/src/attendance/rsvps';
import { getRateLimits } from '@/functions/src/core/rate-limit';
import { sendUnsentEventNotices } from '@/functions/src/events/notices';
import { callAs, server } from '@/tests/support/server';

import {
  decideAs,
  insertMembers,
  insertModerator,
  insertTarget,
  readCollection,
  readDocument,
  readTargetDocument,
  reportAs,
  TARGET_FACTORIES,
} from './support';

const TARGET_TYPES = Object.keys(TARGET_FACTORIES);

async function insertHiddenTarget(type) {
  const [{ owner, target }, reporters] = await Promise.all([insertTarget(type), insertMembers(3)]);
  await reportAs(reporters, target);
  return { owner, target, reporters };
}

describe('submitReport', () => {
  it('counts three reports by one member once', async () => {
    const { target } = await insertTarget('comment');
    const member = await insertMember(server);

    await reportAs([member, member, member], target);

    expect(await readTargetDocument(target)).toMatchObject({ isHidden: false });
    expect(await readCollection('reportCases')).toMatchObject([{ openReportCount: 1 }]);
  });

  it('keeps an item with two reporters visible', async () => {
    const { target } = await insertTarget('comment');

    await reportAs(await insertMembers(2), target);

    expect(await readTargetDocument(target)).toMatchObject({ isHidden: false });
  });

  it.each(TARGET_TYPES)('hides a target of type %s at the third reporter', async type => {
    const { target } = await insertHiddenTarget(type);

    expect(await readTargetDocument(target)).toMatchObject({ isHidden: true });
  });

  it('takes a review out of the rating once for three concurrent reports', async () => {
    const { target } = await insertTarget('review');
    await server.db.doc(`places/${target.placeId}`).update({ starCounts: [2, 0, 0, 0, 0] });
    const reporters = await insertMembers(3);

    await Promise.all(reporters.map(reporter => reportAs([reporter], target)));

    expect(await readCollection('reportCases')).toMatchObject([{ openReportCount: 3 }]);
    expect((await readDocument(`places/${target.placeId}`)).starCounts).toEqual([1, 0, 0, 0, 0]);
  });

  it("clears an event's copy of a hidden cover", async () => {
    const photo = await insertPhoto(server, { ownerId: 'host', context: 'event', contextId: 'e' });
    await insertEvent(server, { id: 'e', coverPhotoId: photo.id, coverUrl: photo.url });

    await reportAs(await insertMembers(3), { type: 'photo', id: photo.id });

    expect(await readDocument('events/e')).toMatchObject({ coverUrl: null });
  });

  it('keeps the edited note of a repeated request', async () => {
    const { target } = await insertTarget('event');
    const member = await insertMember(server);
    await reportAs([member], target, { note: 'Sells' });

    await reportAs([member], target, { note: ' Sells puppies ' });

    expect(await readCollection('reports')).toMatchObject([{ note: 'Sells puppies' }]);
  });

  it("refuses a report on one's own content", async () => {
    const { owner, target } = await insertTarget('event');

    await expect(reportAs([owner], target)).rejects.toMatchObject({ reason: 'cannot_report_own' });
  });

  it.each([
    ['a missing event', async () => ({ type: 'event', id: 'missing' })],
    [
      'a pending photo',
      async () => {
        const fields = { ownerId: 'owner', context: 'pet', contextId: 'pet', status: 'pending' };
        return { type: 'photo', id: (await insertPhoto(server, fields)).id };
      },
    ],
  ])('refuses %s', async (_name, createTarget) => {
    const request = reportAs(await insertMembers(1), await createTarget());

    await expect(request).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('refuses a report past the daily limit', async () => {
    const { target } = await insertTarget('event');
    const member = await insertMember(server);
    const usedAts = Array(RATE_LIMITS.reports.maxCount).fill(server.now);
    await getRateLimits(server.db)
      .doc(`reports:${member.id}`)
      .set({ subject: member.id, usedAts, expiresAt: server.now });

    await expect(reportAs([member], target)).rejects.toMatchObject({ reason: 'limit_reports' });
  });
});

describe('dismissal', () => {
  it.each(TARGET_TYPES)('shows a hidden target of type %s again', async type => {
    const { target } = await insertHiddenTarget(type);

    await decideAs(await insertModerator(), target, 'dismiss');

    expect(await readTargetDocument(target)).toMatchObject({ isHidden: false });
  });

  it('returns a review to the rating', async () => {
    const { target } = await insertHiddenTarget('review');

    await decideAs(await insertModerator(), target, 'dismiss');

    expect((await readDocument(`places/${target.placeId}`)).starCounts).toEqual([1, 0, 0, 0, 0]);
  });

  it('lets the same reporters reopen the case but not hide the item', async () => {
    const { target, reporters } = await insertHiddenTarget('comment');
    await decideAs(await insertModerator(), target, 'dismiss');

    await reportAs(reporters, target);

    expect(await readTargetDocument(target)).toMatchObject({ isHidden: false });
    expect(await readCollection('reportCases')).toMatchObject([{ status: 'open' }]);
  });

  it('lets three new reporters hide the item again', async () => {
    const { target } = await insertHiddenTarget('comment');
    await decideAs(await insertModerator(), target, 'dismiss');

    await reportAs(await insertMembers(3), target);

    expect(await readTargetDocument(target)).toMatchObject({ isHidden: true });
  });
});

describe('removal', () => {
  async function removeReportedTarget(type) {
    const { owner, target } = await insertTarget(type);
    await reportAs(await insertMembers(1), target);
    await decideAs(await insertModerator(), target, 'remove');
    return { owner, target };
  }

  it.each([
    ['event', { status: 'removed' }],
    ['comment', { status: 'removed' }],
    ['review', { status: 'removed' }],
    ['photo', { status: 'rejected' }],
    ['user', { isHidden: true }],
  ])('leaves a target of type %s with %j', async (type, expected) => {
    const { target } = await removeReportedTarget(type);

    expect(await readTargetDocument(target)).toMatchObject(expected);
    expect(await readCollection('reports')).toMatchObject([{ status: 'actioned' }]);
  });

  it('takes a review out of the rating', async () => {
    const { target } = await removeReportedTarget('review');

    expect((await readDocument(`places/${target.placeId}`)).starCounts).toEqual([0, 0, 0, 0, 0]);
  });

  it('suspends a reported member', async () => {
    const { owner } = await removeReportedTarget('user');

    expect(await readDocument(`users/${owner.id}/private/access`)).toEqual({ isSuspended: true });
  });

  it("tells an event's RSVP holders", async () => {
    const { target } = await insertTarget('event');
    const attendee = await insertMember(server);
    await callAs(attendee, setRsvp, { eventId: target.id, state: 'going' });
    await reportAs([attendee], target);

    await decideAs(await insertModerator(), target, 'remove');
    await sendUnsentEventNotices.run(server);

    const inbox = await readCollection(`users/${attendee.id}/notifications`);
    expect(inbox).toMatchObject([{ kind: 'cancelled', eventId: target.id }]);
  });

  it('closes the case of a comment that its author deleted', async () => {
    const { owner, target } = await insertHiddenTarget('comment');
    await callAs(owner, deleteComment, { eventId: target.eventId, commentId: target.id });

    await decideAs(await insertModerator(), target, 'remove');

    expect(await readCollection('reportCases')).toMatchObject([{ status: 'actioned' }]);
  });
});

describe('decideReportCase', () => {
  it('logs who decided what, once for a repeated request', async () => {
    const { owner, target } = await insertHiddenTarget('comment');
    const moderator = await insertModerator();

    await decideAs(moderator, target, 'remove');
    await decideAs(moderator, target, 'remove');

    expect(await readCollection('moderationLog')).toMatchObject([
      {
        moderatorId: moderator.id,
        action: 'remove',
        targetOwnerId: owner.id,
        summary: 'Buy followers',
      },
    ]);
  });

  it('tells the second of two concurrent moderators', async () => {
    const { target } = await insertHiddenTarget('comment');
    const [first, second] = await Promise.all([insertModerator(), insertModerator()]);

    const results = await Promise.allSettled([
      decideAs(first, target, 'remove'),
      decideAs(second, target, 'dismiss'),
    ]);

    const refusals = results.filter(({ status }) => status === 'rejected');
    expect(refusals).toMatchObject([{ reason: { reason: 'already_decided' } }]);
  });
});
