import { range } from 'es-toolkit';

import { insertMember, insertPlace } from '@/dev/inserts';
import { getTileId } from '@/domain/geo/tiles';
import { getPlaces, getPlaceTiles } from '@/functions/src/core/collections';
import { getModerationLog } from '@/functions/src/core/moderation-log';
import { addPlace, editPlace, setPlaceRemoved } from '@/functions/src/places/catalog';
import { getPlaceSuggestions } from '@/functions/src/places/collections';
import { approveSuggestion, rejectSuggestion } from '@/functions/src/places/decide-suggestion';
import { suggestCorrection, suggestPlace } from '@/functions/src/places/suggest';
import { callAs, server } from '@/tests/support/server';

const DRAFT = {
  name: 'Harbour Vets',
  category: 'vet',
  lat: 51.45,
  lng: -2.59,
  address: '',
  hours: [],
  hoursNote: '',
  knownFor: [],
  phone: '',
  website: '',
};

let member;
let moderator;

beforeEach(async () => {
  [member, moderator] = await Promise.all([
    insertMember(server),
    insertMember(server, { role: 'moderator' }),
  ]);
});

async function readAll(getCollection) {
  return (await getCollection(server.db).get()).docs.map(doc => doc.data());
}

function sendSuggestion({ caller = member, suggestionId = 's1', draft = DRAFT } = {}) {
  return callAs(caller, suggestPlace, { suggestionId, draft, note: '' });
}

it.each([addPlace, editPlace, setPlaceRemoved, approveSuggestion, rejectSuggestion])(
  'refuses $name to a member',
  async callable => {
    await expect(callAs(member, callable, {})).rejects.toMatchObject({
      reason: 'moderator_required',
    });
  }
);

describe('addPlace', () => {
  it('stores the place with its time zone and tile entry', async () => {
    await callAs(moderator, addPlace, { placeId: 'p1', draft: DRAFT });

    expect(await readAll(getPlaces)).toMatchObject([{ ...DRAFT, timeZone: 'Europe/London' }]);
    expect(await readAll(getPlaceTiles)).toMatchObject([{ id: getTileId(DRAFT) }]);
  });

  it('keeps the edited content of a retry in one place', async () => {
    await callAs(moderator, addPlace, { placeId: 'p1', draft: DRAFT });
    await callAs(moderator, addPlace, { placeId: 'p1', draft: { ...DRAFT, name: 'Quay Vets' } });

    expect(await readAll(getPlaces)).toMatchObject([{ name: 'Quay Vets' }]);
  });

  it.each([
    ['required', { name: '  ' }],
    ['invalid_input', { lat: 91 }],
    ['invalid_website', { website: 'javascript:alert(1)' }],
    ['invalid_place_phone', { phone: 'ask at the desk' }],
    ['invalid_hours', { hours: ['09:00-17:00'] }],
    ['invalid_hours', { hours: Array(7).fill('9 to 5') }],
  ])('refuses with %s for %j', async (reason, overrides) => {
    const request = callAs(moderator, addPlace, {
      placeId: 'p1',
      draft: { ...DRAFT, ...overrides },
    });

    await expect(request).rejects.toMatchObject({ reason });
  });
});

describe('editPlace', () => {
  it('adds only the changed fields to editedFields', async () => {
    const place = await insertPlace(server, { editedFields: ['phone'] });

    const changes = { name: 'Dog Meadow', address: place.address };
    await callAs(moderator, editPlace, { placeId: place.id, changes });

    expect(await readAll(getPlaces)).toMatchObject([
      { name: 'Dog Meadow', editedFields: ['phone', 'name'] },
    ]);
  });

  it('looks up the time zone of a moved pin', async () => {
    const place = await insertPlace(server);

    await callAs(moderator, editPlace, { placeId: place.id, changes: { lat: 51.45, lng: -2.59 } });

    expect(await readAll(getPlaces)).toMatchObject([{ timeZone: 'Europe/London' }]);
  });

  it('logs a repeated edit once', async () => {
    const input = { placeId: (await insertPlace(server)).id, changes: { name: 'Dog Meadow' } };

    await callAs(moderator, editPlace, input);
    await callAs(moderator, editPlace, input);

    expect(await readAll(getModerationLog)).toMatchObject([{ action: 'edit' }]);
  });
});

describe('setPlaceRemoved', () => {
  it('keeps the document and drops the tile entry', async () => {
    const place = await insertPlace(server);

    await callAs(moderator, setPlaceRemoved, { placeId: place.id, isRemoved: true });

    expect(await readAll(getPlaces)).toMatchObject([{ isRemoved: true }]);
    expect(await readAll(getPlaceTiles)).toEqual([]);
  });

  it('restores the tile entry', async () => {
    const place = await insertPlace(server, { isRemoved: true });

    await callAs(moderator, setPlaceRemoved, { placeId: place.id, isRemoved: false });

    expect(await readAll(getPlaceTiles)).toHaveLength(1);
  });
});

describe('suggestions', () => {
  it('queues a new place without publishing it', async () => {
    await sendSuggestion();

    expect(await readAll(getPlaceSuggestions)).toMatchObject([{ status: 'pending' }]);
    expect(await readAll(getPlaces)).toEqual([]);
  });

  it('keeps the edited content of a retry in one suggestion', async () => {
    await sendSuggestion();
    await sendSuggestion({ draft: { ...DRAFT, name: 'Quay Vets' } });

    expect(await readAll(getPlaceSuggestions)).toMatchObject([{ placeName: 'Quay Vets' }]);
  });

  it('refuses the id of another member’s suggestion', async () => {
    await sendSuggestion();

    await expect(sendSuggestion({ caller: moderator })).rejects.toMatchObject({
      reason: 'not_owner',
    });
  });

  it('refuses to reopen a rejected suggestion', async () => {
    await sendSuggestion();
    await callAs(moderator, rejectSuggestion, { suggestionId: 's1' });

    await expect(sendSuggestion()).rejects.toMatchObject({ reason: 'suggestion_decided' });
  });

  it('refuses the 21st suggestion of a day', async () => {
    for (const index of range(20)) await sendSuggestion({ suggestionId: `earlier-${index}` });

    await expect(sendSuggestion()).rejects.toMatchObject({ reason: 'limit_place_suggestions' });
  }, 30_000);

  it('refuses a correction without changes or a note', async () => {
    const input = { suggestionId: 's1', placeId: 'p1', changes: {}, note: ' ' };

    await expect(callAs(member, suggestCorrection, input)).rejects.toMatchObject({
      reason: 'empty_correction',
    });
  });

  it('publishes an approved place as the moderator amended it', async () => {
    await sendSuggestion();

    const changes = { ...DRAFT, address: '1 The Quay' };
    await callAs(moderator, approveSuggestion, { suggestionId: 's1', changes });

    expect(await readAll(getPlaces)).toMatchObject([changes]);
    expect(await readAll(getPlaceSuggestions)).toMatchObject([{ status: 'approved' }]);
  });

  it('links an approved suggestion to the place that it added', async () => {
    await sendSuggestion();

    await callAs(moderator, approveSuggestion, { suggestionId: 's1', changes: DRAFT });

    const [place] = await readAll(getPlaces);
    expect(await readAll(getPlaceSuggestions)).toMatchObject([{ addedPlaceId: place.id }]);
  });

  it('does not overwrite a place whose id equals the suggestion’s', async () => {
    const place = await insertPlace(server);
    await sendSuggestion({ suggestionId: place.id });

    await callAs(moderator, approveSuggestion, { suggestionId: place.id, changes: DRAFT });

    expect(await readAll(getPlaces)).toHaveLength(2);
  });

  it('applies an approved correction as a moderator’s edit', async () => {
    const place = await insertPlace(server);
    const changes = { phone: '312 555 0100' };
    await callAs(member, suggestCorrection, {
      suggestionId: 's1',
      placeId: place.id,
      changes,
      note: '',
    });

    await callAs(moderator, approveSuggestion, { suggestionId: 's1', changes });

    expect(await readAll(getPlaces)).toEqual([{ ...place, ...changes, editedFields: ['phone'] }]);
  });

  it('adds one place when an approval is repeated', async () => {
    await sendSuggestion();
    await callAs(moderator, approveSuggestion, { suggestionId: 's1', changes: DRAFT });

    await callAs(moderator, approveSuggestion, { suggestionId: 's1', changes: DRAFT });

    expect(await readAll(getPlaces)).toHaveLength(1);
  });

  it('logs one decision when a rejection is repeated', async () => {
    await sendSuggestion();
    await callAs(moderator, rejectSuggestion, { suggestionId: 's1' });

    await callAs(moderator, rejectSuggestion, { suggestionId: 's1' });

    expect(await readAll(getModerationLog)).toHaveLength(1);
  });

  it('refuses a second approval with other values', async () => {
    await sendSuggestion();
    await callAs(moderator, approveSuggestion, { suggestionId: 's1', changes: DRAFT });

    const changes = { ...DRAFT, name: 'Harbour Veterinary' };
    const request = callAs(moderator, approveSuggestion, { suggestionId: 's1', changes });

    await expect(request).rejects.toMatchObject({ reason: 'already_decided' });
  });

  it('refuses a second decision', async () => {
    await sendSuggestion();
    await callAs(moderator, rejectSuggestion, { suggestionId: 's1' });

    const request = callAs(moderator, approveSuggestion, { suggestionId: 's1', changes: DRAFT });

    await expect(request).rejects.toMatchObject({ reason: 'already_decided' });
  });
});
