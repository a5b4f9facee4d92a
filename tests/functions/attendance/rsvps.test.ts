import { range } from 'es-toolkit';

import { insertEvent, insertMember, insertPet } from '@/dev/inserts';
import { refreshMemberPreviews } from '@/functions/src/attendance/attendee-previews';
import { deleteRsvp, setRsvp } from '@/functions/src/attendance/rsvps';
import { getMembers, getRsvps } from '@/functions/src/core/collections';
import { sendUnsentEventNotices } from '@/functions/src/events/notices';
import { callAs, server } from '@/tests/support/server';

import { readEvent, readInboxKinds, setAccess } from './support';

function requestRsvp(member, event, state = 'going', petIds = undefined) {
  server.now += 1;
  return callAs(member, setRsvp, { eventId: event.id, state, petIds });
}

function leaveEvent(member, event) {
  server.now += 1;
  return callAs(member, deleteRsvp, { eventId: event.id });
}

async function addAttendee(event, state = 'going', profile = {}) {
  const member = await insertMember(server, profile);
  await requestRsvp(member, event, state);
  return member;
}

async function readRsvps(event) {
  return (await getRsvps(server.db, event.id).get()).docs.map(doc => doc.data());
}

async function readPreviewIds(event) {
  return (await readEvent(event)).attendeePreviews.map(preview => preview.userId);
}

describe('counts', () => {
  it('admits 10 of 30 concurrent Going requests at capacity 10', async () => {
    const event = await insertEvent(server, { capacity: 10 });
    const members = await Promise.all(range(30).map(() => insertMember(server)));

    const results = await Promise.allSettled(members.map(member => requestRsvp(member, event)));

    expect(results.flatMap(result => result.reason?.reason ?? [])).toEqual(
      Array(20).fill('event_full')
    );
    expect(await readRsvps(event)).toHaveLength(10);
    expect(await readEvent(event)).toMatchObject({ goingCount: 10 });
  });

  it('counts a repeated request once', async () => {
    const event = await insertEvent(server, { capacity: 1 });
    const member = await addAttendee(event);

    await requestRsvp(member, event);

    expect(await readEvent(event)).toMatchObject({
      goingCount: 1,
      attendeePreviews: [{ userId: member.id }],
    });
  });

  it('moves a member from goingCount to interestedCount', async () => {
    const event = await insertEvent(server);

    await requestRsvp(await addAttendee(event), event, 'interested');

    expect(await readEvent(event)).toMatchObject({
      goingCount: 0,
      interestedCount: 1,
      attendeePreviews: [],
    });
  });

  it('admits another member after the only Going member leaves', async () => {
    const event = await insertEvent(server, { capacity: 1 });
    await leaveEvent(await addAttendee(event), event);

    const member = await addAttendee(event);

    expect(await readRsvps(event)).toMatchObject([{ userId: member.id, state: 'going' }]);
  });

  it('subtracts a repeated withdrawal once', async () => {
    const event = await insertEvent(server);
    await addAttendee(event);
    const member = await addAttendee(event);

    await leaveEvent(member, event);
    await leaveEvent(member, event);

    expect(await readEvent(event)).toMatchObject({ goingCount: 1 });
  });
});

describe('access', () => {
  it('refuses a blocked member with the reason of a missing event', async () => {
    const event = await insertEvent(server, { hostId: 'host' });
    const member = await insertMember(server);
    await setAccess(member, { hiddenUserIds: ['host'] });

    const expected = { reason: 'event_unavailable' };
    await expect(requestRsvp(member, event)).rejects.toMatchObject(expected);
    await expect(requestRsvp(member, { id: 'missing' })).rejects.toMatchObject(expected);
  });

  it('lets a suspended member leave', async () => {
    const event = await insertEvent(server);
    const member = await addAttendee(event);
    await setAccess(member, { isSuspended: true });

    await leaveEvent(member, event);

    expect(await readRsvps(event)).toEqual([]);
  });
});

describe('pets', () => {
  it('stores only pets that the member owns', async () => {
    const event = await insertEvent(server);
    const member = await insertMember(server);
    const ownPet = await insertPet(server, { ownerId: member.id });
    const otherPet = await insertPet(server, { ownerId: 'other' });

    await requestRsvp(member, event, 'going', [ownPet.id, ownPet.id, otherPet.id, 'deleted']);

    expect(await readRsvps(event)).toMatchObject([{ petIds: [ownPet.id] }]);
  });

  it('keeps the stored pets when petIds is omitted', async () => {
    const event = await insertEvent(server);
    const member = await insertMember(server);
    const pet = await insertPet(server, { ownerId: member.id });
    await requestRsvp(member, event, 'going', [pet.id]);

    await requestRsvp(member, event);

    expect(await readRsvps(event)).toMatchObject([{ petIds: [pet.id] }]);
  });
});

describe('previews', () => {
  it('refills from the next attendee when a listed member leaves', async () => {
    const event = await insertEvent(server);
    const members = [];
    while (members.length < 6) members.push(await addAttendee(event));

    await leaveEvent(members[0], event);

    expect(await readPreviewIds(event)).toEqual(members.slice(1).map(member => member.id));
  });

  it('omits a hidden member who joins', async () => {
    const event = await insertEvent(server);

    await addAttendee(event, 'going', { isHidden: true });

    expect(await readPreviewIds(event)).toEqual([]);
  });

  it.each([
    [{}, { displayName: 'Robin' }, [{ displayName: 'Robin' }]],
    [{ avatarUrl: 'https://media.invalid/a' }, { avatarUrl: null }, [{ avatarUrl: null }]],
    [{}, { isHidden: true }, []],
    [{ isHidden: true }, { isHidden: false }, [{ displayName: 'Alex' }]],
  ])('follows a profile change from %j to %j', async (before, after, expected) => {
    const event = await insertEvent(server);
    const member = await addAttendee(event, 'going', before);
    await getMembers(server.db).doc(member.id).update(after);

    await refreshMemberPreviews(server, member.id);

    expect((await readEvent(event)).attendeePreviews).toMatchObject(expected);
  });
});

describe('capacity notification', () => {
  it.each([
    [1, ['capacity_available']],
    [2, []],
  ])('at capacity %i sends %j when the only Going member leaves', async (capacity, expected) => {
    const event = await insertEvent(server, { capacity });
    const goingMember = await addAttendee(event);
    const interestedMember = await addAttendee(event, 'interested');

    await leaveEvent(goingMember, event);
    await sendUnsentEventNotices.run(server);

    expect(await readInboxKinds(interestedMember)).toEqual(expected);
  });

  it('sends nothing for a spot that was taken before the notice went out', async () => {
    const event = await insertEvent(server, { capacity: 1 });
    const goingMember = await addAttendee(event);
    const interestedMember = await addAttendee(event, 'interested');
    await leaveEvent(goingMember, event);
    await addAttendee(event);

    await sendUnsentEventNotices.run(server);

    expect(await readInboxKinds(interestedMember)).toEqual([]);
  });

  it('skips the member who freed the spot by becoming Interested', async () => {
    const event = await insertEvent(server, { capacity: 1 });
    const goingMember = await addAttendee(event);
    const interestedMember = await addAttendee(event, 'interested');

    await requestRsvp(goingMember, event, 'interested');
    await sendUnsentEventNotices.run(server);

    expect(await readInboxKinds(goingMember)).toEqual([]);
    expect(await readInboxKinds(interestedMember)).toEqual(['capacity_available']);
  });
});
