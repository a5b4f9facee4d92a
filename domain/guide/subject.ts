// Decides what a question asks for: a category of place, or a type of event.
import { uniq } from 'es-toolkit';

import type { Term } from './lexicon';
import {
  EVENT_SEQUENCES,
  NEED_SEQUENCES,
  OFF_TOPIC_PHRASES,
  PET_WORDS,
  PURCHASE_PHRASES,
  SETTING_PREFIXES,
} from './need-vocabulary';
import { hasPhrase, hasSequence } from './patterns';
import { REQUEST_PHRASES } from './urgent-vocabulary';
import { FEATURE_CATEGORIES } from './vocabulary';
import { isPrecededBy } from './words';
import type { EventType } from '../events/schemas';
import type { PlaceCategory, PlaceFeature } from '../places/schemas';

export interface Subject {
  /** Absent when the question names nothing to search for. */
  target?: 'place' | 'event';
  category?: PlaceCategory;
  eventType?: EventType;
}

const SERVICE_CATEGORIES: (PlaceCategory | undefined)[] = ['vet', 'groomer', 'trainer'];
const SETTING_KINDS: Term['kind'][] = ['category', 'eventType', 'need', 'feature'];
const OUTING_FEATURES: PlaceFeature[] = ['off_lead', 'fenced', 'water', 'lit', 'pets_inside'];

/** The position of the first term of one of `kinds`, or Infinity. */
function findKindIndex(terms: Term[], ...kinds: Term['kind'][]): number {
  const index = terms.findIndex(term => kinds.includes(term.kind));
  return index === -1 ? Infinity : index;
}

/** Drops terms that say where something happens: "he lunges at dogs in the park". */
export function dropSettings(terms: Term[]): Term[] {
  return terms.filter((term, index) => {
    if (!SETTING_KINDS.includes(term.kind)) return true;
    const precedingWords = terms.slice(0, index).flatMap(({ words }) => words);
    return !isPrecededBy(SETTING_PREFIXES, precedingWords, precedingWords.length);
  });
}

/** "Water" in a question for a vet or a shop describes the need, so it is no feature there. */
export function findFeatures(terms: Term[], category?: PlaceCategory): PlaceFeature[] {
  const features = uniq(terms.flatMap(term => (term.kind === 'feature' ? term.value : [])));
  const isErrand = category === 'store' || SERVICE_CATEGORIES.includes(category);
  return isErrand ? features.filter(feature => !OUTING_FEATURES.includes(feature)) : features;
}

/** A sequence is better evidence than one keyword, and a symptom outranks other keywords. */
function findNeed(terms: Term[], stemText: string): PlaceCategory | undefined {
  if (hasPhrase(stemText, PURCHASE_PHRASES)) return 'store';
  const [category] = NEED_SEQUENCES.find(([, sequences]) => hasSequence(stemText, sequences)) ?? [];
  const needs = terms.flatMap(term => (term.kind === 'need' ? term.value : []));
  return category ?? (needs.includes('vet') ? 'vet' : needs[0]);
}

/** "Socialisation class" is a class, although its first word names a meetup. */
function findEventType(terms: Term[]): EventType | undefined {
  const types = terms.flatMap(term => (term.kind === 'eventType' ? term.value : []));
  return types.includes('class') ? 'class' : types[0];
}

export function isOffTopic(stemText: string): boolean {
  return hasPhrase(stemText, OFF_TOPIC_PHRASES) && !hasPhrase(stemText, PET_WORDS);
}

/** Whether the question names what it wants, asks for something, or describes a known need. */
export function isRequest(terms: Term[], stemText: string): boolean {
  return (
    findKindIndex(terms, 'category', 'eventType', 'events') !== Infinity ||
    hasPhrase(stemText, REQUEST_PHRASES) ||
    NEED_SEQUENCES.some(([, sequences]) => hasSequence(stemText, sequences))
  );
}

/** The subject of a question that names neither a place nor an event. */
function findImpliedSubject(terms: Term[], stemText: string): Subject {
  if (isOffTopic(stemText)) return {};
  const features = findFeatures(terms);
  // Kennels, vets and groomers can all board a pet.
  if (features.includes('boarding')) return { target: 'place' };

  const need = findNeed(terms, stemText);
  const isErrand = need === 'store' || SERVICE_CATEGORIES.includes(need);
  const [eventType] = EVENT_SEQUENCES.find(([, pairs]) => hasSequence(stemText, pairs)) ?? [];
  if (eventType && !isErrand) return { target: 'event', eventType };

  const category = need ?? features.map(feature => FEATURE_CATEGORIES[feature]).find(Boolean);
  const hasHint = terms.some(term => term.kind === 'eventHint');
  if (hasHint && !isErrand) return { target: 'event' };
  if (category) return { target: 'place', category };
  if (terms.some(term => term.kind === 'bodyPart')) return { target: 'place', category: 'vet' };
  return terms.some(term => term.kind === 'places') ? { target: 'place' } : {};
}

export function findSubject(terms: Term[], stemText: string): Subject {
  const [category] = terms.flatMap(term => (term.kind === 'category' ? term.value : []));
  const nounIndex = findKindIndex(terms, 'category');

  // The first noun is the subject, unless the next word makes it an event: "dog park meetup".
  if (findKindIndex(terms, 'eventType', 'events') < nounIndex + 2) {
    return { target: 'event', eventType: findEventType(terms) };
  }
  if (!category) return findImpliedSubject(terms, stemText);
  const hasEarlierHint = findKindIndex(terms, 'eventHint') < nounIndex;
  if (hasEarlierHint && !SERVICE_CATEGORIES.includes(category)) return { target: 'event' };
  return { target: 'place', category };
}
