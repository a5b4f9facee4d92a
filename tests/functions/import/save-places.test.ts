import { range } from 'es-toolkit';

import { decodeTileEntry } from '@/domain/places/tile';
import { getPlaces, getPlaceTiles } from '@/functions/src/core/collections';
import { writePlaces } from '@/functions/src/places/write-places';
import { planImport } from '@/scripts/import/plan-import';
import { parseSource } from '@/scripts/import/read-source';
import { createBatches, savePlaces } from '@/scripts/import/save-places';
import { server } from '@/tests/support/server';

const VET = { id: 'node/7', name: 'Elm Vets', amenity: 'veterinary', lat: 51.51, lng: -0.11 };

function planRows(records, options = {}) {
  const features = records.map(({ lat, lng, ...properties }) => ({
    properties,
    geometry: { type: 'Point', coordinates: [lng, lat] },
  }));
  const file = parseSource(JSON.stringify({ features }));
  return planImport(file, { now: server.now, ...options }).rows;
}

function importRecords(records, options) {
  return savePlaces(server.db, planRows(records, options));
}

async function readPlaces() {
  return (await getPlaces(server.db).get()).docs.map(doc => doc.data());
}

async function readTileEntries() {
  const { docs } = await getPlaceTiles(server.db).get();
  return docs
    .flatMap(doc => Object.entries(doc.data().entries))
    .map(([placeId, entry]) => decodeTileEntry(placeId, entry));
}

async function importAndEditVet(changes) {
  await importRecords([VET]);
  const [before] = await readPlaces();
  await server.db.runTransaction(transaction =>
    writePlaces(server.db, transaction, [{ before, after: { ...before, ...changes } }])
  );
}

it('writes a tile entry for every place, across batches', async () => {
  const records = range(320).map(index => ({ ...VET, id: `node/${index + 1}` }));

  await importRecords(records);

  expect(await readTileEntries()).toHaveLength(320);
});

it('limits a batch to eight tiles', () => {
  const rows = planRows(range(1, 11).map(lat => ({ ...VET, id: `node/${lat}`, lat })));

  expect(createBatches(rows).map(batch => batch.length)).toEqual([8, 2]);
});

it('writes nothing when the same file is imported again', async () => {
  await importRecords([VET]);
  const places = await readPlaces();

  const result = await importRecords([VET], { now: server.now + 1 });

  expect(result).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 1 });
  expect(await readPlaces()).toEqual(places);
});

it('updates a renamed and moved place, with one tile entry', async () => {
  await importRecords([VET]);

  await importRecords([{ ...VET, name: 'Oak Vets', lat: 48.85, lng: 2.35 }]);

  expect(await readTileEntries()).toMatchObject([{ name: 'Oak Vets', timeZone: 'Europe/Paris' }]);
});

it('keeps what a richer file gave', async () => {
  const details = { phone: '020 7946 0000', opening_hours: '24/7', emergency: 'yes' };
  await importRecords([{ ...VET, ...details, street: 'Elm Row', city: 'London' }]);
  const places = await readPlaces();

  await importRecords([{ ...VET, id: undefined, osm_id: '7', city: 'London' }]);

  expect(await readPlaces()).toEqual(places);
});

it('removes a feature that the file denies', async () => {
  await importRecords([{ ...VET, emergency: 'yes' }]);

  await importRecords([{ ...VET, emergency: 'no' }]);

  expect(await readPlaces()).toMatchObject([{ knownFor: [] }]);
});

it('keeps the rating and the thumbnail', async () => {
  const contributions = { starCounts: [0, 0, 0, 1, 2], thumbnailUrl: 'https://example.org/a.jpg' };
  await importAndEditVet(contributions);

  await importRecords([{ ...VET, name: 'Oak Vets' }]);

  expect(await readPlaces()).toMatchObject([{ name: 'Oak Vets', ...contributions }]);
});

it("keeps a moderator's edits and updates the other fields", async () => {
  await importAndEditVet({ name: 'Edited', lat: 51.6, editedFields: ['name', 'lat'] });

  await importRecords([{ ...VET, lng: -0.2, phone: '020 7946 0000' }]);

  expect(await readPlaces()).toMatchObject([
    { name: 'Edited', lat: 51.6, lng: VET.lng, phone: '020 7946 0000' },
  ]);
});

it('does not restore a removed place', async () => {
  await importAndEditVet({ isRemoved: true });

  await importRecords([{ ...VET, name: 'Oak Vets' }]);

  expect(await readTileEntries()).toEqual([]);
});

describe('two files that use the same id for different places', () => {
  const otherVet = { ...VET, id: 1, name: 'Oak Vets', lat: 52 };
  beforeEach(() => importRecords([{ ...VET, id: 1 }]));

  it('skips the second', async () => {
    const { skippedRows } = await importRecords([otherVet]);

    expect(skippedRows).toMatchObject([{ reason: 'id_conflict' }]);
    expect(await readPlaces()).toMatchObject([{ name: 'Elm Vets' }]);
  });

  it('adds the second under a source name', async () => {
    await importRecords([otherVet], { source: 'county' });

    expect(await readPlaces()).toHaveLength(2);
  });
});
