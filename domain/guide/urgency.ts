// Reads the whole question apart from the search terms, so that neither a negator ("doesn't stop
// bleeding") nor a location ("in shock") can hide a sign.
import { PET_WORDS } from './need-vocabulary';
import { hasPair, hasPhrase, hasSequence, removePhrases, removeSequences } from './patterns';
import {
  ALARMING_PHRASES,
  HARMLESS_PHRASES,
  INGESTION_PHRASES,
  MEAL_SEQUENCES,
  TOXINS,
  URGENT_PAIRS,
  URGENT_PHRASES,
  URGENT_SEQUENCES,
} from './urgent-vocabulary';

/** `possible` is an emergency only when the question asks for a vet or for nothing. */
export type Urgency = 'certain' | 'possible' | 'none';

export function assessUrgency(stemText: string): Urgency {
  const text = removePhrases(stemText, HARMLESS_PHRASES);
  // Pairs still see meals, so that "ate his dinner and some grapes" is urgent.
  const textWithoutMeals = removeSequences(text, MEAL_SEQUENCES);
  const hasSign =
    hasPhrase(text, URGENT_PHRASES) ||
    hasPair(text, URGENT_PAIRS) ||
    hasSequence(text, URGENT_SEQUENCES) ||
    hasPhrase(textWithoutMeals, INGESTION_PHRASES);
  if (hasSign) return 'certain';
  const isAlarming =
    hasPhrase(textWithoutMeals, ALARMING_PHRASES) || hasPair(text, [[PET_WORDS, TOXINS]]);
  return isAlarming ? 'possible' : 'none';
}
