import { range } from 'es-toolkit';

import { buildPlace } from '@/dev/builders';

import { placeSummarySchema } from './schemas';
import { decodeTile, decodeTilesInTasks, encodeTileEntry } from './tile';

it.each([{}, { hours: Array(7).fill('09:00-17:00'), starCounts: [0, 0, 1, 0, 2] }])(
  'decodes the summary of a place with %j',
  overrides => {
    const place = buildPlace(overrides);

    const places = decodeTile(
      { id: '0_0', entries: { [place.id]: encodeTileEntry(place) } },
      jest.fn()
    );

    expect(places).toEqual([placeSummarySchema.parse(place)]);
  }
);

it.each(['{', '{"category":"spaceport"}', 7, null])(
  'skips the entry %s and keeps the others',
  entry => {
    const entries = { invalid: entry, valid: encodeTileEntry(buildPlace()) };

    expect(decodeTile({ id: '0_0', entries }, jest.fn()).map(place => place.id)).toEqual(['valid']);
  }
);

describe('decoding a large tile in tasks', () => {
  const entry = encodeTileEntry(buildPlace());
  const tile = {
    id: '0_0',
    entries: Object.fromEntries(range(2000).map(index => [`place${index}`, entry])),
  };

  it('returns every place', async () => {
    const placesByTileId = await decodeTilesInTasks([tile], jest.fn());

    expect(placesByTileId.get('0_0')).toEqual(decodeTile(tile, jest.fn()));
  });

  it('lets a waiting task run before it ends', async () => {
    const waitingTask = jest.fn();
    setTimeout(waitingTask, 0);

    await decodeTilesInTasks([tile], jest.fn());

    expect(waitingTask).toHaveBeenCalled();
  });
});
