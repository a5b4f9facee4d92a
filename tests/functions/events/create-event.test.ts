import { range } from 'es-toolkit';

import { insertEvent, insertMember, insertPhoto, insertPlace } from '@/dev/inserts';
import { approveEvent } from '@/functions/src/events/moderate-event';
import { callAs, server } from '@/tests/support/server';

import { buildDraft, NOW, readAllEvents, readStoredEvent, START_AT, submitEvent } from './support';

let host;
beforeEach(async () => {
  server.now = NOW;
  host = await insertMember(server);
});

function insertCover(overrides) {
  return insertPhoto(server, {
    ownerId: host.id,
    context: 'event',
    contextId: 'submitted',
    ...overrides,
  });
}

it('stores a pending event with the zone, city and instant of its pin', async () => {
  await submitEvent(host, { pin: { lat: 51.51, lng: -0.13 } });

  expect(await readStoredEvent()).toMatchObject({
    hostId: host.id,
    status: 'pending',
    isAwaitingReview: true,
    timeZone: 'Europe/London',
    city: 'London',
    startAt: Date.parse('2027-06-03T17:00Z'),
  });
});

it('refuses a guest', async () => {
  await expect(submitEvent(null)).rejects.toMatchObject({ reason: 'sign_in_required' });
});

it('refuses an end before the start', async () => {
  const { start, end } = buildDraft();

  await expect(submitEvent(host, { start: end, end: start })).rejects.toMatchObject({
    reason: 'end_before_start',
  });
});

it('stores one event for the same request sent twice', async () => {
  await Promise.all([submitEvent(host), submitEvent(host)]);

  expect(await readAllEvents()).toMatchObject([{ revision: 1 }]);
});

it('replaces a series with the edited draft of a retry', async () => {
  await submitEvent(host, { occurrenceCount: 3 });

  await submitEvent(host, { occurrenceCount: 2, title: 'Edited' });

  expect(await readAllEvents()).toMatchObject([
    { title: 'Edited', revision: 2 },
    { title: 'Edited', revision: 2 },
  ]);
});

it('refuses an edited retry after the approval', async () => {
  await submitEvent(host);
  const moderator = await insertMember(server, { role: 'moderator' });
  await callAs(moderator, approveEvent, { eventId: 'submitted', revision: 1 });

  await expect(submitEvent(host, { title: 'Edited' })).rejects.toMatchObject({
    reason: 'event_already_submitted',
  });
});

it.each(['submitted', 'submitted_2'])('does not overwrite event %s of another host', async id => {
  await insertEvent(server, { id, startAt: START_AT });

  await expect(submitEvent(host, { occurrenceCount: 2 })).rejects.toMatchObject({
    reason: 'not_owner',
  });
});

it('refuses the 21st submission of a day', async () => {
  for (const index of range(20)) await submitEvent(host, { title: `Attempt ${index}` });

  await expect(submitEvent(host)).rejects.toMatchObject({ reason: 'limit_event_submissions' });
});

it.each([
  [0.001, 'Corner Park'],
  [0.01, null],
])('names a place %d degrees from the pin as %j', async (latOffset, placeName) => {
  const place = await insertPlace(server);

  await submitEvent(host, {
    placeId: place.id,
    pin: { lat: place.lat + latOffset, lng: place.lng },
  });

  expect(await readStoredEvent()).toMatchObject({ placeName });
});

it('copies the URLs of an approved cover', async () => {
  const cover = await insertCover();

  await submitEvent(host, { coverPhotoId: cover.id });

  expect(await readStoredEvent()).toMatchObject({
    coverUrl: cover.url,
    coverThumbnailUrl: cover.thumbnailUrl,
  });
});

it.each([{ status: 'pending' }, { isHidden: true }])(
  'withholds the URLs of a cover with %j',
  async fields => {
    const cover = await insertCover(fields);

    await submitEvent(host, { coverPhotoId: cover.id });

    expect(await readStoredEvent()).toMatchObject({
      coverPhotoId: cover.id,
      coverUrl: null,
      coverThumbnailUrl: null,
    });
  }
);

it.each([{ ownerId: 'other' }, { context: 'pet' }, { status: 'rejected' }])(
  'refuses a cover with %j',
  async fields => {
    const cover = await insertCover(fields);

    await expect(submitEvent(host, { coverPhotoId: cover.id })).rejects.toMatchObject({
      reason: 'cover_unavailable',
    });
  }
);
