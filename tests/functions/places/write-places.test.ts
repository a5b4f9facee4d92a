import { buildPlace } from '@/dev/builders';
import { insertPlace, insertPlaces } from '@/dev/inserts';
import { getTileId } from '@/domain/geo/tiles';
import { getPlaces, getPlaceTiles } from '@/functions/src/core/collections';
import { writePlaces } from '@/functions/src/places/write-places';
import { server } from '@/tests/support/server';

function updatePlace(before, changes) {
  return server.db.runTransaction(transaction =>
    writePlaces(server.db, transaction, [{ before, after: { ...before, ...changes } }])
  );
}

async function readPlaceIdsByTile() {
  const { docs } = await getPlaceTiles(server.db).get();
  return Object.fromEntries(docs.map(doc => [doc.id, Object.keys(doc.data().entries)]));
}

it('moves the entry with its place', async () => {
  const place = await insertPlace(server);

  await updatePlace(place, { lat: 10, lng: 10 });

  expect(await readPlaceIdsByTile()).toEqual({ [getTileId({ lat: 10, lng: 10 })]: [place.id] });
});

it('drops the entry of a removed place and keeps the others', async () => {
  const [removed, kept] = [buildPlace(), buildPlace()];
  await insertPlaces(server, [removed, kept]);

  await updatePlace(removed, { isRemoved: true });

  expect(await readPlaceIdsByTile()).toEqual({ [getTileId(kept)]: [kept.id] });
});

it('writes nothing when a tile would pass the size limit', async () => {
  const places = [1, 2].map(() => buildPlace({ name: 'x'.repeat(600_000) }));

  await expect(insertPlaces(server, places)).rejects.toMatchObject({ reason: 'tile_full' });
  expect((await getPlaces(server.db).get()).empty).toBe(true);
});
