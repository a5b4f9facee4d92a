import { METERS_PER_MILE } from '../geo/coordinates';

const NUMBER_WORDS: Record<string, number> = {
  'half a': 0.5,
  'a couple of': 2,
  a: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
};
const AMOUNT = `\\d*[.,]?\\d+|\\b(?:${Object.keys(NUMBER_WORDS).join('|')}) `;
const UNIT = 'miles?|mi|kms?|k|kilomet(?:er|re)s?|met(?:er|re)s?|m';
const RADIUS_PATTERN = new RegExp(`(${AMOUNT})[ -]*(${UNIT})\\b( of | from )?`);

/** A comma separates thousands in "1,500" and decimals in "1,5". */
function parseAmount(amount: string): number {
  return NUMBER_WORDS[amount.trim()] ?? Number(amount.replace(/,(?=\d{3}$)/, '').replace(',', '.'));
}

function getUnitM(unit: string): number {
  if (unit.startsWith('mi')) return METERS_PER_MILE;
  return unit.startsWith('k') ? 1000 : 1;
}

/** Takes a distance such as "2 miles" out of `text`. "2 miles of Leeds" leaves "near Leeds". */
export function extractRadius(text: string): { radiusM?: number; remainingText: string } {
  const lowerCaseText = text.toLowerCase();
  const [phrase, amount, unit, preposition] = RADIUS_PATTERN.exec(lowerCaseText) ?? [];
  if (!phrase || !amount || !unit) return { remainingText: text };
  return {
    radiusM: Math.round(parseAmount(amount) * getUnitM(unit)) || undefined,
    remainingText: lowerCaseText.replace(phrase, preposition ? ' near ' : ' '),
  };
}
