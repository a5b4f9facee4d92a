import { readFileSync } from 'node:fs';

import { tzOffset } from '@date-fns/tz';
import { range, uniq } from 'es-toolkit';
import Papa from 'papaparse';

import { DAY_MS, MINUTE_MS } from './durations';
import { getOffsetMs } from './local-time';
import { getTimeZoneAt } from '../geo/time-zone';

// Past instants, on which Node's zone rules agree with those of any later release.
const INSTANTS = [Date.UTC(2024, 0, 15), Date.UTC(2024, 6, 15)];

function listMismatchedZones(timeZones) {
  return uniq(timeZones).filter(timeZone =>
    INSTANTS.some(
      instant =>
        getOffsetMs(instant, timeZone) / MINUTE_MS - tzOffset(timeZone, new Date(instant)) !== 0
    )
  );
}

it('agrees with Node on the zone of every city', () => {
  const { data: cities } = Papa.parse(readFileSync('data/cities.tsv', 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });

  expect(listMismatchedZones(cities.map(city => city.time_zone))).toEqual([]);
});

it('agrees with Node on the zone at every degree of latitude and longitude', () => {
  const timeZones = range(-90, 91).flatMap(lat =>
    range(-180, 181).map(lng => getTimeZoneAt({ lat, lng }))
  );

  expect(listMismatchedZones(timeZones)).toEqual([]);
});

// When this fails, update moment-timezone.
it('still has clock changes two years from now', () => {
  const offsets = [730, 820, 910, 1000].map(dayCount =>
    getOffsetMs(Date.now() + dayCount * DAY_MS, 'Europe/London')
  );

  expect(uniq(offsets)).toHaveLength(2);
});
