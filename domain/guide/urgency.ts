// Reads the whole question apart from the search terms, so that neither a negator ("doesn't stop
// bleeding") nor a location ("in shock") can hide a sign.
import { hasPair, hasPhrase, hasSequence, removePhrases, removeSequences } from './patterns';
import {
  ALARMING_PAIRS,
  ALARMING_PHRASES,
  HARMLESS_PHRASES,
  INGESTION_PHRASES,
  HARMLESS_INGESTION_SEQUENCES,
  URGENT_PAIRS,
  URGENT_PHRASES,
  URGENT_SEQUENCES,
} from './urgent-vocabulary';

/** `possible` is an emergency unless the question is a request for something other than a vet. */
type Urgency = 'certain' | 'possible' | 'none';

export function assessUrgency(stemText: string): Urgency {
  const text = removePhrases(stemText, HARMLESS_PHRASES);
  // Pairs still see meals, so that "ate his dinner and some grapes" is urgent.
  const filteredText = removeSequences(text, HARMLESS_INGESTION_SEQUENCES);
  const hasSign =
    hasPhrase(text, URGENT_PHRASES) ||
    hasPair(text, URGENT_PAIRS) ||
    hasSequence(text, URGENT_SEQUENCES) ||
    hasPhrase(filteredText, INGESTION_PHRASES);
  if (hasSign) return 'certain';
  const isAlarming = hasPhrase(filteredText, ALARMING_PHRASES) || hasPair(text, ALARMING_PAIRS);
  return isAlarming ? 'possible' : 'none';
}
