import { insertEvent, insertMember, insertPhoto, insertPlace } from '@/dev/inserts';
import { getTileId } from '@/domain/geo/tiles';
import { getEvents, getMembers, getPhotos, getPlaceTiles } from '@/functions/src/core/collections';
import { getModerationLog } from '@/functions/src/core/moderation-log';
import { erasePhoto } from '@/functions/src/photos/delete-photo';
import { refreshPhotoCopies } from '@/functions/src/photos/photo-copies';
import { reviewPhoto } from '@/functions/src/photos/review-photo';
import { callAs, server } from '@/tests/support/server';

import { countMediaFiles, readPhoto, readServedBytes, uploadAs } from './support';

let owner;
let moderator;
beforeEach(async () => {
  owner = await insertMember(server);
  moderator = await insertMember(server, { role: 'moderator' });
});

function insertPendingPhoto(context = 'pet', contextId = 'draft') {
  return insertPhoto(server, { ownerId: owner.id, context, contextId, status: 'pending' });
}

function reviewAs(member, photo, decision) {
  return callAs(member, reviewPhoto, { photoId: photo.id, url: photo.url, decision });
}

async function readAvatarUrl() {
  return (await getMembers(server.db).doc(owner.id).get()).data().avatarUrl;
}

describe('a decision', () => {
  it.each([
    ['approve', 'approved'],
    ['reject', 'rejected'],
  ])('to %s sets the status %s', async (decision, status) => {
    const photo = await insertPendingPhoto();

    await reviewAs(moderator, photo, decision);

    expect(await readPhoto(photo.id)).toMatchObject({ status });
  });

  it('is refused for the owner', async () => {
    const request = reviewAs(owner, await insertPendingPhoto(), 'approve');

    await expect(request).rejects.toMatchObject({ reason: 'moderator_required' });
  });

  it('is refused for a second moderator', async () => {
    const photo = await insertPendingPhoto();
    await reviewAs(moderator, photo, 'reject');

    const request = reviewAs(await insertMember(server, { role: 'moderator' }), photo, 'approve');

    await expect(request).rejects.toMatchObject({ reason: 'already_decided' });
  });

  it('is refused when the image has changed since the moderator saw it', async () => {
    const photo = await insertPendingPhoto();
    await insertPhoto(server, { ...photo, url: 'https://media.invalid/other' });

    const request = reviewAs(moderator, photo, 'approve');

    await expect(request).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('is logged once when it is repeated', async () => {
    const photo = await insertPendingPhoto();

    await reviewAs(moderator, photo, 'approve');
    await reviewAs(moderator, photo, 'approve');

    expect((await getModerationLog(server.db).get()).size).toBe(1);
  });
});

describe.each([
  {
    name: 'avatarUrl',
    async arrange() {
      return { photo: await insertPendingPhoto('avatar', owner.id), readCopy: readAvatarUrl };
    },
  },
  {
    name: 'the cover of another occurrence in a series',
    async arrange() {
      const photo = await insertPendingPhoto('event', 'first-occurrence');
      const { id } = await insertEvent(server, { hostId: owner.id, coverPhotoId: photo.id });
      const ref = getEvents(server.db).doc(id);
      return { photo, readCopy: async () => (await ref.get()).data().coverThumbnailUrl };
    },
  },
  {
    name: 'the tile entry of a place',
    async arrange() {
      const place = await insertPlace(server);
      const ref = getPlaceTiles(server.db).doc(getTileId(place));
      return {
        photo: await insertPendingPhoto('place', place.id),
        readCopy: async () =>
          JSON.parse((await ref.get()).data().entries[place.id]).thumbnailUrl ?? null,
      };
    },
  },
])('$name', ({ arrange }) => {
  it('gets the thumbnail on approval', async () => {
    const { photo, readCopy } = await arrange();

    await reviewAs(moderator, photo, 'approve');

    expect(await readCopy()).toBe(photo.thumbnailUrl);
  });

  it('gets nothing on rejection', async () => {
    const { photo, readCopy } = await arrange();

    await reviewAs(moderator, photo, 'reject');

    expect(await readCopy()).toBeNull();
  });

  it('is cleared when the photo is hidden', async () => {
    const { photo, readCopy } = await arrange();
    await reviewAs(moderator, photo, 'approve');

    await getPhotos(server.db).doc(photo.id).update({ isHidden: true });
    await refreshPhotoCopies(server, photo);

    expect(await readCopy()).toBeNull();
  });

  it('is cleared when the photo is erased', async () => {
    const { photo, readCopy } = await arrange();
    await reviewAs(moderator, photo, 'approve');

    await erasePhoto(server, photo);

    expect(await readCopy()).toBeNull();
  });
});

describe.each([
  ['hidden after reports', { isHidden: true }],
  ['removed by a moderator', { status: 'rejected' }],
])('a public photo that is %s', (_description, changes) => {
  let photo;
  beforeEach(async () => {
    photo = await uploadAs(owner);
    await reviewAs(moderator, photo, 'approve');
    await getPhotos(server.db).doc(photo.id).update(changes);
    await refreshPhotoCopies(server, photo);
  });

  it('is no longer served under its public URLs', async () => {
    expect(await readServedBytes(photo.url)).toBeNull();
    expect(await readServedBytes(photo.thumbnailUrl)).toBeNull();
  });

  it('is served under the URLs in its document', async () => {
    const { url, thumbnailUrl } = await readPhoto(photo.id);

    expect(await readServedBytes(url)).not.toBeNull();
    expect(await readServedBytes(thumbnailUrl)).not.toBeNull();
  });

  it('leaves no bytes when it is erased', async () => {
    await erasePhoto(server, photo);

    expect(await countMediaFiles()).toBe(0);
  });
});

describe('a new avatar', () => {
  function uploadAvatar(offsetMs) {
    const target = { context: 'avatar', contextId: owner.id };
    return uploadAs(owner, target, { now: server.now + offsetMs });
  }

  it('leaves the approved one showing while it is pending', async () => {
    const first = await uploadAvatar(0);
    await reviewAs(moderator, first, 'approve');

    await uploadAvatar(1);

    expect(await readAvatarUrl()).toBe(first.thumbnailUrl);
  });

  it('erases an earlier pending one', async () => {
    const first = await uploadAvatar(0);

    await uploadAvatar(1);

    expect(await readPhoto(first.id)).toBeUndefined();
  });

  it('replaces the approved one once it is approved', async () => {
    const first = await uploadAvatar(0);
    await reviewAs(moderator, first, 'approve');
    const second = await uploadAvatar(1);

    await reviewAs(moderator, second, 'approve');

    expect(await readAvatarUrl()).toBe(second.thumbnailUrl);
    expect(await readPhoto(first.id)).toBeUndefined();
  });
});
