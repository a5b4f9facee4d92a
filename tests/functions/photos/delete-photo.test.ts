import { insertEvent, insertMember, insertPet, insertPhoto, insertPlace } from '@/dev/inserts';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { getEvents, getPets, getPhotos, getPlaces } from '@/functions/src/core/collections';
import { cleanUpPhotos } from '@/functions/src/photos/clean-up-photos';
import { deletePhoto } from '@/functions/src/photos/delete-photo';
import { reviewPhoto } from '@/functions/src/photos/review-photo';
import { callAs, server } from '@/tests/support/server';

import { countMediaFiles, readPhoto, uploadAs } from './support';

let owner;
beforeEach(async () => {
  owner = await insertMember(server);
});

async function insertPetWithPhoto() {
  const photo = await uploadAs(owner, { contextId: 'koda' });
  await insertPet(server, { id: 'koda', ownerId: owner.id, photoIds: [photo.id] });
  return photo;
}

describe('deletePhoto', () => {
  it('deletes the document and the bytes', async () => {
    const { id, url } = await uploadAs(owner);

    await callAs(owner, deletePhoto, { url });

    expect(await readPhoto(id)).toBeUndefined();
    expect(await countMediaFiles()).toBe(0);
  });

  it('succeeds when repeated', async () => {
    const { url } = await uploadAs(owner);
    await callAs(owner, deletePhoto, { url });

    await expect(callAs(owner, deletePhoto, { url })).resolves.toEqual({});
  });

  it('is refused for another member', async () => {
    const { url } = await uploadAs(owner);

    const request = callAs(await insertMember(server), deletePhoto, { url });

    await expect(request).rejects.toMatchObject({ reason: 'not_owner' });
  });

  it('takes the photo off its pet', async () => {
    const { url } = await insertPetWithPhoto();

    await callAs(owner, deletePhoto, { url });

    expect((await getPets(server.db).doc('koda').get()).data().photoIds).toEqual([]);
  });

  it('gives a place the thumbnail of its previous photo', async () => {
    const place = await insertPlace(server);
    const fields = { ownerId: owner.id, context: 'place', contextId: place.id };
    const previous = await insertPhoto(server, { ...fields, createdAt: 1 });
    const newest = await insertPhoto(server, { ...fields, createdAt: 2 });

    await callAs(owner, deletePhoto, { url: newest.url });

    expect((await getPlaces(server.db).doc(place.id).get()).data()).toMatchObject({
      thumbnailUrl: previous.thumbnailUrl,
      thumbnailOwnerId: owner.id,
    });
  });

  it('takes the cover off its event', async () => {
    const { id, url, thumbnailUrl } = await uploadAs(owner, { context: 'event' });
    const cover = { coverPhotoId: id, coverUrl: url, coverThumbnailUrl: thumbnailUrl };
    const event = await insertEvent(server, { hostId: owner.id, ...cover });

    await callAs(owner, deletePhoto, { url });

    expect((await getEvents(server.db).doc(event.id).get()).data()).toMatchObject({
      coverPhotoId: null,
      coverUrl: null,
      coverThumbnailUrl: null,
    });
  });
});

describe('cleanUpPhotos', () => {
  function runCleanUpAfter(durationMs) {
    return cleanUpPhotos.run({ ...server, now: server.now + durationMs });
  }

  it('deletes the bytes of a rejected photo', async () => {
    const photo = await insertPetWithPhoto();
    await getPhotos(server.db).doc(photo.id).update({ status: 'rejected' });

    await runCleanUpAfter(0);

    expect(await countMediaFiles()).toBe(0);
  });

  it.each([
    [19, 2],
    [20, 0],
  ])('%i hours after a moderator’s rejection leaves %i files', async (hourCount, expected) => {
    const { id: photoId, url } = await insertPetWithPhoto();
    const moderator = await insertMember(server, { role: 'moderator' });
    await callAs(moderator, reviewPhoto, { photoId, url, decision: 'reject' });

    await runCleanUpAfter(hourCount * HOUR_MS);

    expect(await countMediaFiles()).toBe(expected);
  });

  it('keeps an upload whose form may still be open', async () => {
    const photo = await uploadAs(owner);

    await runCleanUpAfter(23 * HOUR_MS);

    expect(await readPhoto(photo.id)).toBeDefined();
  });

  it.each(['pet', 'event'])('deletes an unused %s upload after a day', async context => {
    const photo = await uploadAs(owner, { context });

    await runCleanUpAfter(DAY_MS);

    expect(await readPhoto(photo.id)).toBeUndefined();
  });

  it('keeps a cover that only an event other than contextId uses', async () => {
    const photo = await uploadAs(owner, { context: 'event', contextId: 'first-occurrence' });
    await insertEvent(server, { hostId: owner.id, coverPhotoId: photo.id });

    await runCleanUpAfter(DAY_MS);

    expect(await readPhoto(photo.id)).toBeDefined();
  });

  it('keeps an avatar, which needs no reference', async () => {
    const photo = await uploadAs(owner, { context: 'avatar', contextId: owner.id });

    await runCleanUpAfter(60 * DAY_MS);

    expect(await readPhoto(photo.id)).toBeDefined();
  });

  it('postpones the next check of a photo in use by 30 days', async () => {
    const photo = await insertPetWithPhoto();

    await runCleanUpAfter(DAY_MS);

    expect(await readPhoto(photo.id)).toMatchObject({ orphanCheckAt: server.now + 31 * DAY_MS });
  });
});
