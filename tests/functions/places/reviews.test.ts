import { range } from 'es-toolkit';

import { insertMember, insertPlace } from '@/dev/inserts';
import { insertReview } from '@/dev/review-inserts';
import { getTileId } from '@/domain/geo/tiles';
import { getDisplayedRating } from '@/domain/places/rating';
import { decodeTileEntry } from '@/domain/places/tile';
import { getPlaces, getPlaceTiles, getReviews } from '@/functions/src/core/collections';
import { applyReviewChange } from '@/functions/src/places/apply-review';
import { deleteReview, saveReview } from '@/functions/src/places/reviews';
import { callAs, server } from '@/tests/support/server';

let place;
let member;

beforeEach(async () => {
  [place, member] = await Promise.all([insertPlace(server), insertMember(server)]);
});

function postReview(author, stars, text = '') {
  return callAs(author, saveReview, { placeId: place.id, stars, text });
}

function deleteOwnReview(author) {
  return callAs(author, deleteReview, { placeId: place.id });
}

function moderateReview(changes) {
  return server.db.runTransaction(transaction =>
    applyReviewChange(server.db, transaction, {
      placeId: place.id,
      authorId: member.id,
      update: review => ({ ...review, ...changes }),
    })
  );
}

async function readPlace() {
  return (await getPlaces(server.db).doc(place.id).get()).data();
}

async function readReview() {
  return (await getReviews(server.db, place.id).doc(member.id).get()).data();
}

it('counts a review in the place and in its tile entry', async () => {
  await postReview(member, 4);

  const tile = (await getPlaceTiles(server.db).doc(getTileId(place)).get()).data();
  expect((await readPlace()).starCounts).toEqual([0, 0, 0, 1, 0]);
  expect(decodeTileEntry(place.id, tile.entries[place.id]).starCounts).toEqual([0, 0, 0, 1, 0]);
});

it('replaces the earlier review of the same member', async () => {
  await insertReview(server, { placeId: place.id, authorId: member.id, stars: 5, createdAt: 1 });

  await postReview(member, 2, '  Changed hands. ');

  expect(await readReview()).toMatchObject({ stars: 2, text: 'Changed hands.', createdAt: 1 });
  expect((await readPlace()).starCounts).toEqual([0, 1, 0, 0, 0]);
});

it('keeps the exact mean through concurrent reviews, edits and deletions', async () => {
  const authors = await Promise.all(range(5).map(() => insertMember(server)));

  await Promise.all(authors.map((author, index) => postReview(author, index + 1)));
  await Promise.all([
    postReview(authors[0], 5),
    postReview(authors[1], 4),
    deleteOwnReview(authors[2]),
    deleteOwnReview(authors[3]),
  ]);

  expect(getDisplayedRating(await readPlace())).toMatchObject({ average: 14 / 3, reviewCount: 3 });
}, 60_000);

it('subtracts a review once when its deletion is repeated', async () => {
  await insertReview(server, { placeId: place.id, authorId: 'other', stars: 3 });
  await postReview(member, 3);

  await deleteOwnReview(member);
  await deleteOwnReview(member);

  expect(await readReview()).toBeUndefined();
  expect((await readPlace()).starCounts).toEqual([0, 0, 1, 0, 0]);
});

it.each([
  ['stars_required', { stars: 0 }],
  ['stars_required', { stars: 6 }],
  ['stars_required', { stars: 2.5 }],
  ['text_too_long', { text: 'x'.repeat(1001) }],
  ['place_unavailable', { placeId: 'missing' }],
])('refuses invalid input with %s (%#)', async (reason, overrides) => {
  const request = callAs(member, saveReview, {
    placeId: place.id,
    stars: 5,
    text: '',
    ...overrides,
  });

  await expect(request).rejects.toMatchObject({ reason });
});

it('refuses a review of a removed place', async () => {
  place = await insertPlace(server, { isRemoved: true });

  await expect(postReview(member, 5)).rejects.toMatchObject({ reason: 'place_unavailable' });
});

describe('a hidden review', () => {
  beforeEach(async () => {
    await postReview(member, 1, 'Reported text');
    await moderateReview({ isHidden: true });
  });

  it('is not counted', async () => {
    expect((await readPlace()).starCounts).toEqual([0, 0, 0, 0, 0]);
  });

  it('is counted with its edited stars once restored', async () => {
    await postReview(member, 2);
    await moderateReview({ isHidden: false });

    expect((await readPlace()).starCounts).toEqual([0, 1, 0, 0, 0]);
  });

  it('stays hidden when its author deletes it and posts again', async () => {
    await deleteOwnReview(member);
    await postReview(member, 1);

    expect(await readReview()).toMatchObject({ status: 'visible', isHidden: true });
    expect((await readPlace()).starCounts).toEqual([0, 0, 0, 0, 0]);
  });

  it('stays deleted when its reports are dismissed', async () => {
    await deleteOwnReview(member);
    await moderateReview({ isHidden: false });

    expect(await readReview()).toMatchObject({ status: 'deleted', text: '' });
    expect((await readPlace()).starCounts).toEqual([0, 0, 0, 0, 0]);
  });
});

it('refuses a new review after the author deletes a removed one', async () => {
  await postReview(member, 1);
  await moderateReview({ status: 'removed' });

  await deleteOwnReview(member);

  await expect(postReview(member, 1)).rejects.toMatchObject({ reason: 'review_removed' });
});
