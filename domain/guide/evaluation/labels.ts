// Labelled questions. A language model wrote them and their labels; no pet owner did.
import { isEqual, pickBy } from 'es-toolkit';

import { parseGuideIntent } from '../intent';
import heldOutIndirectQuestions from './held-out-indirect-questions.json';
import heldOutQuestions from './held-out-questions.json';
import tuningIndirectQuestions from './tuning-indirect-questions.json';
import tuningQuestions from './tuning-questions.json';

/** An absent field means that the question does not state it. No `target`: out of scope. */
interface LabeledQuestion {
  text: string;
  target?: string;
  category?: string;
  eventType?: string;
  timeWindow?: string;
  locationName?: string;
  isUrgent?: boolean;
  features?: string[];
  radiusM?: number;
  isOpenNow?: boolean;
  isBestRated?: boolean;
}

export const TUNING_QUESTIONS: LabeledQuestion[] = tuningQuestions;
/** Only for scoring. A change that is made to fit one of these invalidates the score. */
export const HELD_OUT_QUESTIONS: LabeledQuestion[] = heldOutQuestions;

/**
 * Questions that describe a situation, by label: `urgent`, `harmless` (any subject, but not urgent),
 * or the expected category, event type or target. `unrecognized` lists known missed emergencies.
 */
export const TUNING_INDIRECT_QUESTIONS = tuningIndirectQuestions;
export const HELD_OUT_INDIRECT_QUESTIONS = heldOutIndirectQuestions;

export function getSubjectLabel(text: string): string | undefined {
  const { isUrgent, category, eventType, target } = parseGuideIntent(text);
  return isUrgent ? 'urgent' : (category ?? eventType ?? target);
}

/** The parser's reading of `text`, in the form of a label. */
export function labelQuestion(text: string): LabeledQuestion {
  const intent = parseGuideIntent(text);
  if (!intent.target && !intent.isRefinement) return { text };
  if (intent.isUrgent) {
    const { target, category, locationName, isUrgent } = intent;
    return { text, ...pickBy({ target, category, locationName, isUrgent }, Boolean) };
  }
  const timeWindow = intent.timeWindow ?? (intent.isOpen ? 'now' : undefined);
  const isOpenNow = intent.target === 'place' && timeWindow === 'now';
  const fields = {
    target: intent.target ?? 'refinement',
    category: intent.category,
    eventType: intent.eventType,
    timeWindow: isOpenNow ? undefined : timeWindow,
    locationName: intent.locationName,
    features: intent.features.length > 0 ? [...intent.features].sort() : undefined,
    radiusM: intent.radiusM,
    isOpenNow,
    isBestRated: intent.isBestRated,
  };
  return { text, ...pickBy(fields, Boolean) };
}

export function isParsedCorrectly(question: LabeledQuestion): boolean {
  return isEqual(labelQuestion(question.text), question);
}
