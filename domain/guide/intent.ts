import { uniq } from 'es-toolkit';

import type { City } from '../cities/catalog';
import type { EventType } from '../events/schemas';
import type { PlaceCategory, PlaceFeature } from '../places/schemas';
import { type Modifier, type Term, toTerms } from './lexicon';
import { findLocationPhrase, isUnmistakableCity, type LocationPhrase } from './location-phrase';
import { extractRadius } from './radius-phrase';
import { MAX_QUESTION_LENGTH, type TimeWindow } from './schemas';
import { toCorrectedStem } from './typos';
import { assessUrgency } from './urgency';
import { FEATURE_CATEGORIES } from './vocabulary';
import { splitWords } from './words';

interface Subject {
  /** Absent when the question names nothing to search for. */
  target?: 'place' | 'event';
  category?: PlaceCategory;
  eventType?: EventType;
}

export interface GuideIntent extends Subject, Record<Modifier, boolean> {
  timeWindow?: TimeWindow;
  locationName?: string;
  /** The cities that `locationName` can mean, largest first. */
  cities: City[];
  radiusM?: number;
  features: PlaceFeature[];
  isUrgent: boolean;
  /** It only narrows or changes the previous question, as "what about Sunday?" does. */
  isRefinement: boolean;
}

const NEGATABLE_KINDS: Term['kind'][] = ['category', 'eventType', 'feature', 'time', 'events'];
const SUBJECT_KINDS: Term['kind'][] = [
  'category',
  'need',
  'eventType',
  'events',
  'eventHint',
  'bodyPart',
  'places',
];
const SERVICE_CATEGORIES: (PlaceCategory | undefined)[] = ['vet', 'groomer', 'trainer'];

/** A negator passes over filler to the next term, and on through a list: "not a vet or a park". */
function dropNegatedTerms(terms: Term[]): Term[] {
  const keptTerms: Term[] = [];
  let isNegating = false;
  for (const [index, term] of terms.entries()) {
    if (isNegating && NEGATABLE_KINDS.includes(term.kind)) {
      isNegating = terms[index + 1]?.words[0] === 'or';
      continue;
    }
    if (term.kind !== 'filler') isNegating = term.kind === 'negator';
    keptTerms.push(term);
  }
  return keptTerms;
}

/** The position of the first term of one of `kinds`, or Infinity. */
function findKindIndex(terms: Term[], ...kinds: Term['kind'][]): number {
  const index = terms.findIndex(term => kinds.includes(term.kind));
  return index === -1 ? Infinity : index;
}

function findSubject(terms: Term[], features: PlaceFeature[]): Subject {
  const [eventType] = terms.flatMap(term => (term.kind === 'eventType' ? term.value : []));
  const [noun] = terms.flatMap(term => (term.kind === 'category' ? term.value : []));
  const [need] = terms.flatMap(term => (term.kind === 'need' ? term.value : []));
  const nounIndex = findKindIndex(terms, 'category');
  const eventIndex = findKindIndex(terms, 'eventType', 'events');

  // The first noun is the subject, unless the next word makes it an event: "dog park meetup".
  if (eventIndex < nounIndex + 2) return { target: 'event', eventType };
  if (findKindIndex(terms, 'eventHint') < nounIndex && !SERVICE_CATEGORIES.includes(noun ?? need)) {
    return { target: 'event' };
  }
  // Kennels, vets and groomers can all board a pet.
  if (!noun && features.includes('boarding')) return { target: 'place' };

  const category =
    noun ?? need ?? features.map(feature => FEATURE_CATEGORIES[feature]).find(Boolean);
  if (category) return { target: 'place', category };
  if (terms.some(term => term.kind === 'bodyPart')) return { target: 'place', category: 'vet' };
  return terms.some(term => term.kind === 'places') ? { target: 'place' } : {};
}

function isEmergency(words: string[], { target, category }: Subject): boolean {
  const urgency = assessUrgency(words.map(toCorrectedStem));
  if (urgency === 'possible') return target === undefined || category === 'vet';
  return urgency === 'certain';
}

/** "Collapsed in bath" must not move an emergency search to Bath; "emergency vet in Bath" does. */
function canRelocateEmergency(location: LocationPhrase, terms: Term[]): boolean {
  const namesVet = terms.some(term => term.kind === 'category' && term.value === 'vet');
  return namesVet ? location.cities.length > 0 : isUnmistakableCity(location);
}

export function parseGuideIntent(text: string): GuideIntent {
  const { radiusM, remainingText } = extractRadius(text.slice(0, MAX_QUESTION_LENGTH));
  const words = splitWords(remainingText);
  const phrase = findLocationPhrase(words);
  const otherWords = phrase ? [...words.slice(0, phrase.start), ...words.slice(phrase.end)] : words;
  const terms = dropNegatedTerms(toTerms(otherWords, toCorrectedStem));

  function hasKind(kind: Term['kind']): boolean {
    return terms.some(term => term.kind === kind);
  }
  function hasModifier(modifier: Modifier): boolean {
    return terms.some(term => term.kind === 'modifier' && term.value === modifier);
  }

  const features = uniq(terms.flatMap(term => (term.kind === 'feature' ? term.value : [])));
  const [timeWindow] = terms.flatMap(term => (term.kind === 'time' ? term.value : []));
  const subject = findSubject(terms, features);
  const isUrgent = isEmergency(words, subject);
  const location = phrase && isUrgent && !canRelocateEmergency(phrase, terms) ? null : phrase;
  const hasConstraint =
    Boolean(timeWindow ?? location ?? radiusM) || hasKind('modifier') || hasKind('feature');
  const hasOtherContent = isUrgent || SUBJECT_KINDS.some(hasKind) || hasKind('unknown');

  return {
    ...(isUrgent ? { target: 'place', category: 'vet' } : subject),
    timeWindow,
    locationName: location?.name,
    cities: location?.cities ?? [],
    radiusM,
    features,
    isUrgent,
    isRefinement: hasConstraint && !hasOtherContent,
    isFollowUp: hasModifier('isFollowUp'),
    isOpen: hasModifier('isOpen'),
    isBestRated: hasModifier('isBestRated'),
    isWider: hasModifier('isWider'),
    isNearMe: hasModifier('isNearMe'),
    isAnyTime: hasModifier('isAnyTime'),
  };
}
