import { uniq } from 'es-toolkit';

import type { City } from '../cities/catalog';
import type { EventType } from '../events/schemas';
import { METERS_PER_MILE } from '../geo/coordinates';
import type { PlaceCategory, PlaceFeature } from '../places/schemas';
import { type Modifier, splitWords, type Term, toTerms } from './lexicon';
import { findLocationPhrase } from './location-phrase';
import { MAX_QUESTION_LENGTH, type TimeWindow } from './schemas';
import { FEATURE_CATEGORIES } from './vocabulary';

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

const NUMBER_WORDS: Record<string, number> = {
  'half a': 0.5,
  a: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  ten: 10,
  twenty: 20,
};
const RADIUS_PATTERN = new RegExp(
  `(\\d*[.,]?\\d+|\\b(?:${Object.keys(NUMBER_WORDS).join('|')}) )[ -]*(miles?|mi|kms?|kilomet(?:er|re)s?|met(?:er|re)s?|m)\\b`,
  'i'
);
/** How many terms a negator reaches: "don't need a big park". */
const NEGATION_REACH = 4;
const NEGATABLE_KINDS: Term['kind'][] = [
  'category',
  'need',
  'eventType',
  'feature',
  'time',
  'events',
  'urgent',
];

function parseRadiusM(text: string): number | undefined {
  const [, amount, unit = ''] = RADIUS_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!amount) return undefined;
  const value =
    NUMBER_WORDS[amount.trim()] ?? Number(amount.replace(/,(?=\d{3}$)/, '').replace(',', '.'));
  const unitM = unit.startsWith('mi') ? METERS_PER_MILE : unit.startsWith('k') ? 1000 : 1;
  return Math.round(value * unitM) || undefined;
}

function dropNegatedTerms(terms: Term[]): Term[] {
  let reach = 0;
  return terms.filter((term, index) => {
    const isNegated = reach > 0 && NEGATABLE_KINDS.includes(term.kind);
    const continuesList = ['or', 'nor'].includes(terms[index + 1]?.words[0] ?? '');
    if (term.kind === 'negator' || (isNegated && continuesList)) reach = NEGATION_REACH;
    else reach = isNegated || term.kind === 'break' ? 0 : reach - 1;
    return !isNegated;
  });
}

function findSubject(terms: Term[], features: PlaceFeature[]): Subject {
  const eventType = terms.flatMap(term => (term.kind === 'eventType' ? term.value : []))[0];
  const category = terms.flatMap(term => (term.kind === 'category' ? term.value : []))[0];
  const need = terms.flatMap(term => (term.kind === 'need' ? term.value : []))[0];
  const eventIndex = terms.findIndex(term => term.kind === 'eventType' || term.kind === 'events');
  const categoryIndex = terms.findIndex(term => term.kind === 'category');

  // The first noun is the subject, unless the next word makes it an event: "dog park meetup".
  if (eventIndex >= 0 && (categoryIndex < 0 || eventIndex <= categoryIndex + 1)) {
    return { target: 'event', eventType };
  }
  const impliedCategory =
    category ?? need ?? features.map(feature => FEATURE_CATEGORIES[feature]).find(Boolean);
  if (impliedCategory) return { target: 'place', category: impliedCategory };
  return terms.some(term => term.kind === 'places') ? { target: 'place' } : {};
}

export function parseGuideIntent(text: string): GuideIntent {
  const question = text.slice(0, MAX_QUESTION_LENGTH);
  const radiusM = parseRadiusM(question);
  const words = splitWords(question.replace(RADIUS_PATTERN, ' '));
  const location = findLocationPhrase(words);
  const otherWords = words.filter(
    (_word, index) => !location || index < location.start || index >= location.end
  );
  const terms = dropNegatedTerms(toTerms(otherWords, { correctsTypos: true }));

  function hasKind(kind: Term['kind']): boolean {
    return terms.some(term => term.kind === kind);
  }
  function hasModifier(modifier: Modifier): boolean {
    return terms.some(term => term.kind === 'modifier' && term.value === modifier);
  }

  const isUrgent = hasKind('urgent') || (hasKind('ingestion') && hasKind('toxin'));
  const features = uniq(terms.flatMap(term => (term.kind === 'feature' ? term.value : [])));
  const timeWindow = terms.flatMap(term => (term.kind === 'time' ? term.value : []))[0];
  const hasConstraint =
    Boolean(timeWindow ?? location ?? radiusM) || hasKind('modifier') || hasKind('feature');
  const hasSubjectTerm = (['category', 'need', 'eventType', 'events', 'places'] as const).some(
    hasKind
  );

  return {
    ...(isUrgent ? { target: 'place', category: 'vet' } : findSubject(terms, features)),
    timeWindow,
    locationName: location?.name,
    cities: location?.cities ?? [],
    radiusM,
    features,
    isUrgent,
    isRefinement: hasConstraint && !hasSubjectTerm && !isUrgent && !hasKind('unknown'),
    isOpen: hasModifier('isOpen'),
    isBestRated: hasModifier('isBestRated'),
    isWider: hasModifier('isWider'),
    isNearMe: hasModifier('isNearMe'),
    isAnyTime: hasModifier('isAnyTime'),
  };
}
