import sharp from 'sharp';

import { insertEvent, insertMember, insertPet, insertPlace } from '@/dev/inserts';
import { MAX_PHOTO_BYTES } from '@/domain/photos/limits';
import { DAY_MS } from '@/domain/time/durations';
import { getRsvps } from '@/functions/src/core/collections';
import { getRateLimits } from '@/functions/src/core/rate-limit';
import { createImage } from '@/tests/support/images';
import { server } from '@/tests/support/server';

import { countMediaFiles, readServedBytes, uploadAs } from './support';

let member;
beforeEach(async () => {
  member = await insertMember(server);
});

async function readStoredImage(url) {
  return sharp(await readServedBytes(url));
}

function uploadBytes(bytes) {
  return uploadAs(member, { base64: bytes.toString('base64') });
}

describe('the stored image', () => {
  /** Blue on the left as stored, which orientation 6 turns to the top. */
  function createRotatedJpegWithGps() {
    const blueHalf = { create: { width: 30, height: 40, channels: 3, background: 'blue' } };
    return createImage(60, 40)
      .composite([{ input: blueHalf, left: 0, top: 0 }])
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 55/1 12/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
  }

  it('is upright', async () => {
    const photo = await uploadBytes(await createRotatedJpegWithGps());

    const image = await readStoredImage(photo.url);
    const topRight = image.extract({ left: 35, top: 5, width: 1, height: 1 });
    const [red, , blue] = await topRight.raw().toBuffer();
    expect(photo).toMatchObject({ width: 40, height: 60 });
    expect(blue).toBeGreaterThan(red);
  });

  it.each(['url', 'thumbnailUrl'])('has no metadata under %s', async field => {
    const input = await createRotatedJpegWithGps();
    expect(await sharp(input).metadata()).toHaveProperty('exif');

    const photo = await uploadBytes(input);

    const { exif, xmp, orientation } = await (await readStoredImage(photo[field])).metadata();
    expect({ exif, xmp, orientation }).toEqual({});
  });

  it.each([
    ['url', 1600],
    ['thumbnailUrl', 480],
  ])('under %s is %d px on the long side', async (field, expectedWidth) => {
    const photo = await uploadBytes(await createImage(2000, 1000).jpeg().toBuffer());

    const { width } = await (await readStoredImage(photo[field])).metadata();
    expect(width).toBe(expectedWidth);
  });

  it.each([
    ['a text file', 'photo_unreadable', async () => Buffer.from('Not a cat')],
    ['an empty file', 'photo_unreadable', async () => Buffer.alloc(0)],
    ['a PNG', 'photo_unreadable', () => createImage().png().toBuffer()],
    [
      'a truncated JPEG',
      'photo_unreadable',
      async () => (await createImage().jpeg().toBuffer()).subarray(0, 200),
    ],
    ['a file above the limit', 'photo_too_large', async () => Buffer.alloc(MAX_PHOTO_BYTES + 3)],
  ])('cannot be %s', async (_description, reason, createBytes) => {
    await expect(uploadBytes(await createBytes())).rejects.toMatchObject({ reason });
  });
});

describe('the request', () => {
  it('creates a pending photo of the caller', async () => {
    const photo = await uploadAs(member);

    expect(photo).toMatchObject({ ownerId: member.id, status: 'pending', isHidden: false });
  });

  it('stores one image and one thumbnail when sent twice at once', async () => {
    await Promise.all([uploadAs(member, { photoId: 'a' }), uploadAs(member, { photoId: 'a' })]);

    expect(await countMediaFiles()).toBe(2);
  });

  it('does not reveal the URL of another member’s photo with the same id', async () => {
    await uploadAs(await insertMember(server), { photoId: 'a' });

    await expect(uploadAs(member, { photoId: 'a' })).rejects.toMatchObject({ reason: 'not_owner' });
  });

  it('refuses the 101st photo of a day', async () => {
    await getRateLimits(server.db)
      .doc(`photos:${member.id}`)
      .set({ subject: member.id, usedAts: Array(100).fill(server.now), expiresAt: server.now });

    await expect(uploadAs(member)).rejects.toMatchObject({ reason: 'limit_photos' });
  });
});

describe('the target', () => {
  async function insertGallery({ state, ...overrides }) {
    const event = await insertEvent(server, { startAt: server.now - DAY_MS, ...overrides });
    const rsvp = { eventId: event.id, userId: member.id, state, petIds: [], updatedAt: 0 };
    const dates = { eventStartAt: event.startAt, eventEndAt: event.endAt };
    if (state)
      await getRsvps(server.db, event.id)
        .doc(member.id)
        .set({ ...rsvp, ...dates });
    return event;
  }

  it.each([
    ['pet', 'the caller’s pet', () => insertPet(server, { ownerId: member.id })],
    ['event', 'an event that is not saved yet', () => ({ id: 'draft' })],
    ['event', 'the caller’s event', () => insertEvent(server, { hostId: member.id })],
    ['gallery', 'an event that the caller hosted', () => insertGallery({ hostId: member.id })],
    ['gallery', 'an event that the caller went to', () => insertGallery({ state: 'going' })],
    ['avatar', 'the caller', () => member],
    ['place', 'any place', () => insertPlace(server)],
  ])('of context %s can be %s', async (context, _description, insertTarget) => {
    const contextId = (await insertTarget()).id;

    expect(await uploadAs(member, { context, contextId })).toMatchObject({ context, contextId });
  });

  it.each([
    ['pet', 'another member’s pet', 'not_owner', () => insertPet(server, { ownerId: 'other' })],
    ['event', 'another member’s event', 'not_owner', () => insertEvent(server)],
    ['avatar', 'another member', 'not_owner', () => insertMember(server)],
    ['place', 'a missing place', 'not_found', () => ({ id: 'missing' })],
    ['place', 'a removed place', 'not_found', () => insertPlace(server, { isRemoved: true })],
    [
      'gallery',
      'a running event',
      'photo_gallery_closed',
      () => insertGallery({ state: 'going', startAt: server.now }),
    ],
    [
      'gallery',
      'an event that the caller was only interested in',
      'photo_gallery_closed',
      () => insertGallery({ state: 'interested' }),
    ],
    [
      'gallery',
      'a cancelled event',
      'photo_gallery_closed',
      () => insertGallery({ state: 'going', status: 'cancelled' }),
    ],
  ])('of context %s cannot be %s', async (context, _description, reason, insertTarget) => {
    const contextId = (await insertTarget()).id;

    await expect(uploadAs(member, { context, contextId })).rejects.toMatchObject({ reason });
  });
});
