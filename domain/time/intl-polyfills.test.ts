import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { tzOffset } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { range, uniq } from 'es-toolkit';
import { buildSync } from 'esbuild';
import Papa from 'papaparse';

const HERMES_INTL_SOURCE =
  'Intl = { Collator: Intl.Collator, DateTimeFormat: Intl.DateTimeFormat, ' +
  'NumberFormat: Intl.NumberFormat, getCanonicalLocales: Intl.getCanonicalLocales };';

// Past instants, on which Node's zone rules agree with those of any later release.
const INSTANTS = [Date.UTC(2024, 0, 15), Date.UTC(2024, 6, 15)];

/** Loads the polyfills into a separate realm whose `Intl` has only what Hermes has. */
function loadPolyfilledTzOffset() {
  const { outputFiles } = buildSync({
    stdin: {
      contents: "import './intl-polyfills'; export { tzOffset } from '@date-fns/tz';",
      resolveDir: __dirname,
    },
    banner: { js: HERMES_INTL_SOURCE },
    bundle: true,
    globalName: 'bundle',
    write: false,
  });
  return runInNewContext(`${outputFiles[0].text}; bundle.tzOffset`);
}

const polyfilledTzOffset = loadPolyfilledTzOffset();

function listMismatchedZones(timeZones) {
  return uniq(timeZones).filter(timeZone =>
    INSTANTS.map(instant => new Date(instant)).some(
      date => polyfilledTzOffset(timeZone, date) !== tzOffset(timeZone, date)
    )
  );
}

it.each([
  ['Asia/Kolkata', 330],
  ['Asia/Kathmandu', 345],
  ['America/St_Johns', -210],
  ['Australia/Lord_Howe', 660],
  ['Pacific/Chatham', 825],
  ['UTC', 0],
])('gives %s an offset of %i minutes in January', (timeZone, expectedMinutes) => {
  expect(polyfilledTzOffset(timeZone, new Date(INSTANTS[0]))).toBeCloseTo(expectedMinutes);
});

it('agrees with Node on the zone of every city', () => {
  const { data: cities } = Papa.parse(readFileSync('data/cities.tsv', 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });

  expect(listMismatchedZones(cities.map(city => city.time_zone))).toEqual([]);
});

it('agrees with Node on the zone at every degree of latitude and longitude', () => {
  const timeZones = range(-90, 91).flatMap(lat =>
    range(-180, 181).map(lng => lookUpTimeZone(lat, lng))
  );

  expect(listMismatchedZones(timeZones)).toEqual([]);
});
