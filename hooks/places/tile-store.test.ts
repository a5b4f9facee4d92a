import { buildPlace } from '@/dev/builders';

import { expireEmptyTiles, getExpiredTileIds, storeTiles, useTileStore } from './tile-store';

const NOW = Date.UTC(2027, 0, 1);

it('expires empty tiles and keeps those with places', () => {
  storeTiles([
    ['empty', { places: [], fetchedAt: NOW }],
    ['filled', { places: [buildPlace()], fetchedAt: NOW }],
  ]);

  expireEmptyTiles();

  expect(getExpiredTileIds(useTileStore.getState().tiles, ['empty', 'filled'], NOW)).toEqual([
    'empty',
  ]);
});
