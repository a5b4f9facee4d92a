// Reads the whole question apart from the search terms, so that neither a negator ("doesn't stop
// bleeding") nor a location ("in shock") can hide a sign.
import {
  ALARMING_PHRASES,
  HARMLESS_PHRASES,
  INABILITY_PHRASES,
  MOVEMENT_PHRASES,
  URGENT_PAIRS,
  URGENT_PHRASES,
} from './urgent-vocabulary';
import { CLAUSE_BREAK, splitPhrases, toSingularPhrase } from './words';

/** `possible` is an emergency only when the question asks for a vet or for nothing. */
export type Urgency = 'certain' | 'possible' | 'none';

const IMMOBILITY_PHRASES = splitPhrases(INABILITY_PHRASES)
  .flatMap(inability => splitPhrases(MOVEMENT_PHRASES).map(movement => `${inability} ${movement}`))
  .join(', ');

/** The surrounding spaces make `includes` match whole words only. */
function toPaddedPhrases(phrases: string): string[] {
  return splitPhrases(phrases).map(phrase => ` ${toSingularPhrase(phrase)} `);
}

export function assessUrgency(stems: string[]): Urgency {
  let text = ` ${stems.join(' ')} `;
  for (const phrase of toPaddedPhrases(HARMLESS_PHRASES)) {
    text = text.replaceAll(phrase, ` ${CLAUSE_BREAK} `);
  }

  function includesAny(phrases: string): boolean {
    return toPaddedPhrases(phrases).some(phrase => text.includes(phrase));
  }

  const hasSign =
    includesAny(URGENT_PHRASES) ||
    includesAny(IMMOBILITY_PHRASES) ||
    URGENT_PAIRS.some(pair => pair.every(includesAny));
  if (hasSign) return 'certain';
  return includesAny(ALARMING_PHRASES) ? 'possible' : 'none';
}
