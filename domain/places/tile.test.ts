import { buildPlace } from '@/dev/builders';

import { placeSummarySchema } from './schemas';
import { decodeTile, encodeTileEntry } from './tile';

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

it.each(['{', '{"category":"spaceport"}'])('skips the entry %s and keeps the others', entry => {
  const entries = { invalid: entry, valid: encodeTileEntry(buildPlace()) };

  expect(decodeTile({ id: '0_0', entries }, jest.fn()).map(place => place.id)).toEqual(['valid']);
});
