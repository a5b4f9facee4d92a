import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { buildPlace } from '@/dev/builders';
import { insertEvent, insertMember, insertPlace, insertPlaces } from '@/dev/inserts';
import { RATE_LIMITS } from '@/domain/core/rate-limits';
import { getDistanceM } from '@/domain/geo/coordinates';
import { getReplyId } from '@/domain/guide/schemas';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { getAccessRef, getPlaces } from '@/functions/src/core/collections';
import { getRateLimits } from '@/functions/src/core/rate-limit';
import { askGuide, clearGuideHistory, getGuideMessages } from '@/functions/src/guide/ask-guide';
import { callAs, server } from '@/tests/support/server';

const CENTER = { lat: 41.92, lng: -87.65 };
const WEDNESDAY_NOON = Date.parse('2030-06-05T12:00:00-05:00');
const SATURDAY_NOON = WEDNESDAY_NOON + 3 * DAY_MS;
const OPEN_HOURS = Array(7).fill('09:00-17:00');
const CLOSED_HOURS = Array(7).fill('18:00-20:00');

let member;

beforeEach(async () => {
  server.now = WEDNESDAY_NOON;
  member = await insertMember(server);
});

function getPointNorth(distanceKm) {
  return { ...CENTER, lat: CENTER.lat + distanceKm / 111.2 };
}

async function askQuestion(text, overrides = {}) {
  const question = {
    questionId: randomUUID(),
    text,
    center: CENTER,
    locationName: null,
    usesMiles: false,
    ...overrides,
  };
  server.now += SECOND_MS;
  await callAs(member, askGuide, question);
  const reply = await getGuideMessages(server.db, member.id)
    .doc(getReplyId(question.questionId))
    .get();
  return { ...reply.data(), ids: reply.data().resultRefs.map(ref => ref.id) };
}

async function countMessages(userId) {
  return (await getGuideMessages(server.db, userId).get()).size;
}

describe('a place name', () => {
  it.each([
    ['is Muddy Paws open', 'Muddy Paws Café'],
    ['Petco', 'Petco Animal Supplies'],
    ['where is fluff and fold?', 'Fluff & Fold'],
    ['Wagtail', 'The Wagtail'],
  ])('in "%s" finds only %s', async (text, name) => {
    await insertPlace(server, { ...CENTER, category: 'store' });
    const place = await insertPlace(server, { ...getPointNorth(1), name, category: 'cafe' });

    expect((await askQuestion(text)).ids).toEqual([place.id]);
  });

  it('is not read from one keyword', async () => {
    await insertPlace(server, { ...CENTER, name: 'Elm Grooming', category: 'groomer' });
    await insertPlace(server, { ...CENTER, name: 'Tidy Tails', category: 'groomer' });

    expect((await askQuestion('dog grooming')).ids).toHaveLength(2);
  });

  it('that no place has is not understood', async () => {
    await insertPlace(server, CENTER);

    expect(await askQuestion('Wagtail')).toMatchObject({ ids: [], search: null });
  });
});

describe('places', () => {
  it('lists off-lead parks for "dog park"', async () => {
    await insertPlace(server, CENTER);
    const dogPark = await insertPlace(server, { ...getPointNorth(1), knownFor: ['off_lead'] });

    expect((await askQuestion('dog park')).ids).toEqual([dogPark.id]);
  });

  it('lists every park for "dog park" where none is off-lead', async () => {
    const park = await insertPlace(server, CENTER);

    expect((await askQuestion('dog park')).ids).toEqual([park.id]);
  });

  it('widens until it finds an open vet', async () => {
    const vet = await insertPlace(server, {
      ...getPointNorth(8),
      category: 'vet',
      hours: OPEN_HOURS,
    });

    expect((await askQuestion('vet open now')).ids).toEqual([vet.id]);
  });

  it('counts the places that a time filter left out for unknown hours', async () => {
    await insertPlace(server, { ...CENTER, category: 'groomer', hours: [] });

    expect((await askQuestion('groomer open now')).text).toContain(
      '1 other doesn’t list its hours'
    );
  });

  it('returns only stored places that meet every constraint', async () => {
    const places = range(120).map(index =>
      buildPlace({
        ...getPointNorth(index / 20),
        category: ['park', 'vet'][index % 2],
        hours: [OPEN_HOURS, CLOSED_HOURS, []][index % 3],
        knownFor: index % 5 === 0 ? ['fenced'] : [],
        isRemoved: index === 0,
      })
    );
    await insertPlaces(server, places);

    const { ids } = await askQuestion('fenced parks open now within 4 km');

    expect(ids).toHaveLength(2);
    for (const id of ids) {
      const place = (await getPlaces(server.db).doc(id).get()).data();
      expect(place).toMatchObject({
        category: 'park',
        hours: OPEN_HOURS,
        knownFor: ['fenced'],
        isRemoved: false,
      });
      expect(getDistanceM(CENTER, place)).toBeLessThanOrEqual(4000);
    }
  });

  it('lists the five closest and counts them all', async () => {
    const places = range(7).map(index => buildPlace(getPointNorth(index / 2)));
    await insertPlaces(server, places);

    expect(await askQuestion('parks')).toMatchObject({
      text: 'I found 7 parks within 5 km. These are the closest.',
      ids: places.slice(0, 5).map(place => place.id),
    });
  });

  it('lists the best rated first on request', async () => {
    const near = await insertPlace(server, { ...CENTER, externalRating: 3 });
    const far = await insertPlace(server, { ...getPointNorth(2), externalRating: 5 });

    expect((await askQuestion('best park')).ids).toEqual([far.id, near.id]);
  });

  it('does not list a shelter as a kennel', async () => {
    const kennel = await insertPlace(server, { category: 'other', knownFor: ['boarding'] });
    await insertPlace(server, { category: 'other', knownFor: ['adoption'] });

    expect((await askQuestion('kennels')).ids).toEqual([kennel.id]);
  });

  it('refines the last search across a question that was not understood', async () => {
    const park = await insertPlace(server, getPointNorth(10));
    await askQuestion('parks');
    await askQuestion('hmm');

    expect((await askQuestion('search wider')).ids).toEqual([park.id]);
  });
});

describe('events', () => {
  it('returns only visible events of the type, day and area', async () => {
    const match = { ...CENTER, type: 'walk', startAt: SATURDAY_NOON };
    const event = await insertEvent(server, match);
    const differences = [
      { type: 'class' },
      { startAt: SATURDAY_NOON + DAY_MS },
      { lat: CENTER.lat + 0.04, lng: CENTER.lng + 0.05 },
      { isHidden: true },
      ...['pending', 'rejected', 'cancelled', 'removed'].map(status => ({ status })),
    ];
    await Promise.all(
      differences.map(difference => insertEvent(server, { ...match, ...difference }))
    );

    expect((await askQuestion('walks on Saturday')).ids).toEqual([event.id]);
  });

  it('includes a running event and omits an ended one', async () => {
    const running = await insertEvent(server, { startAt: WEDNESDAY_NOON - HOUR_MS });
    await insertEvent(server, { startAt: WEDNESDAY_NOON - 3 * HOUR_MS });

    expect((await askQuestion('what’s on today')).ids).toEqual([running.id]);
  });

  it('reads past a page of a blocked host’s events', async () => {
    await getAccessRef(server.db, member.id).set({
      isSuspended: false,
      hiddenUserIds: ['blocked'],
    });
    await Promise.all(
      range(21).map(() => insertEvent(server, { hostId: 'blocked', startAt: SATURDAY_NOON }))
    );
    const event = await insertEvent(server, { startAt: SATURDAY_NOON + HOUR_MS });

    expect((await askQuestion('something to do this weekend')).ids).toEqual([event.id]);
  });
});

describe('locations', () => {
  it.each([
    [{ lat: 44, lng: -70.2 }, 43.7],
    [CENTER, 45.5],
  ])('from %j, finds the Portland at latitude %d', async (center, lat) => {
    const { search } = await askQuestion('vets in Portland', { center });

    expect(search.center.lat).toBeCloseTo(lat, 0);
  });

  it('searches around a stored place', async () => {
    await insertPlace(server, { ...getPointNorth(9), name: 'Quillow Park' });
    const cafe = await insertPlace(server, { ...getPointNorth(10), category: 'cafe' });

    expect((await askQuestion('cafe near quillow park')).ids).toEqual([cafe.id]);
  });

  it('does not take part of a word for a place’s name', async () => {
    await insertPlace(server, { name: 'Quillow Park' });

    expect((await askQuestion('cafe near quill')).text).toMatch(/^I don’t know where “quill” is/);
  });
});

describe('an urgent question', () => {
  it('widens the radius until a vet is open, and lists closed vets last', async () => {
    const closed = await insertPlace(server, { ...CENTER, category: 'vet', hours: CLOSED_HOURS });
    const unknown = await insertPlace(server, { ...getPointNorth(1), category: 'vet' });
    const open = await insertPlace(server, {
      ...getPointNorth(25),
      category: 'vet',
      hours: OPEN_HOURS,
    });

    expect(await askQuestion('my dog ate chocolate')).toMatchObject({
      ids: [open.id, unknown.id, closed.id],
      search: { isUrgent: true, radiusM: 40_000 },
    });
  });

  it('says whom to phone when no vet is listed', async () => {
    expect((await askQuestion('she is bleeding')).text).toContain('Phone your own vet');
  });

  it('stops widening at an emergency vet without hours', async () => {
    await insertPlace(server, { ...CENTER, category: 'vet', knownFor: ['emergency_care'] });

    expect((await askQuestion('she is bleeding')).search.radiusM).toBe(5000);
  });
});

it('gives examples for a question that it does not understand', async () => {
  await insertPlace(server);

  expect(await askQuestion('what is the capital of France')).toMatchObject({
    text: expect.stringContaining('groomer near me'),
    ids: [],
  });
});

it('answers a repeated request once', async () => {
  const questionId = randomUUID();
  const first = await askQuestion('parks', { questionId });

  expect(await askQuestion('parks', { questionId })).toEqual(first);
  expect(await countMessages(member.id)).toBe(2);
});

it('refuses a question over the hourly limit', async () => {
  const usedAts = Array(RATE_LIMITS.guide_questions.maxCount - 1).fill(server.now);
  await getRateLimits(server.db)
    .doc(`guide_questions:${member.id}`)
    .set({ subject: member.id, usedAts, expiresAt: server.now + HOUR_MS });
  await askQuestion('parks');

  await expect(askQuestion('parks')).rejects.toMatchObject({ reason: 'limit_guide_questions' });
});

it.each([' ', 'a'.repeat(301)])('stores nothing for the invalid text %#', async text => {
  await expect(askQuestion(text)).rejects.toThrow();

  expect(await countMessages(member.id)).toBe(0);
});

it('clears only the caller’s history', async () => {
  const otherMember = member;
  await askQuestion('parks');
  member = await insertMember(server);
  await askQuestion('parks');

  await callAs(member, clearGuideHistory, {});

  expect(await countMessages(member.id)).toBe(0);
  expect(await countMessages(otherMember.id)).toBe(2);
});
