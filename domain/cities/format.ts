// The format of `data/cities.json`. It is three strings of lines, so start-up parses nothing and a
// search is a native `indexOf`. Lines refer to each other by offset.
//
//   rows   `|key|other_key|`, a tab, four packed numbers, then the name unless the key implies it.
//          Largest city first. The numbers are lat, lng, population and the offset of the area.
//   areas  The country code, then the region.
//   cells  `|lat,lng` of a one-degree cell, a tab, then the packed row offset of each of its cities.
//
// Text is percent-encoded, because Hermes stores only an ASCII string in one byte per character.

const RADIX = 36;
export const PACKED_WIDTH = 4;
export const ROW_NUMBER_COUNT = 4;

/** Coordinates are stored in thousandths of a degree from the south pole and the antimeridian. */
export const UNITS_PER_DEGREE = 1000;
export const PEOPLE_PER_UNIT = 100;

export function packNumbers(values: number[]): string {
  return values
    .map(value => {
      const digits = Math.round(value).toString(RADIX);
      if (digits.length > PACKED_WIDTH)
        throw new RangeError(`${value} needs more than ${PACKED_WIDTH} digits`);
      return digits.padStart(PACKED_WIDTH, '0');
    })
    .join('');
}

export function unpackNumbers(packed: string): number[] {
  const values: number[] = [];
  for (let offset = 0; offset < packed.length; offset += PACKED_WIDTH) {
    values.push(parseInt(packed.slice(offset, offset + PACKED_WIDTH), RADIX));
  }
  return values;
}

/** The first key of `|new_haven|` implies the name "New Haven". */
export function getImpliedName(keys: string): string {
  const words = keys.slice(1, keys.indexOf('|', 1)).split('_');
  return words.map(word => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}
