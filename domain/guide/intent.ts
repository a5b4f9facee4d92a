import { type Modifier, type Term, toTerms } from './lexicon';
import { findLocationPhrase, isUnmistakableCity, type LocationPhrase } from './location-phrase';
import { extractRadius } from './radius-phrase';
import { MAX_QUESTION_LENGTH, type TimeWindow } from './schemas';
import { dropSettings, findFeatures, findSubject, isOffTopic, type Subject } from './subject';
import { toCorrectedStem } from './typos';
import { assessUrgency } from './urgency';
import { splitWords } from './words';
import type { City } from '../cities/catalog';
import type { PlaceFeature } from '../places/schemas';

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

function isEmergency(stemText: string, { target, category }: Subject): boolean {
  const urgency = assessUrgency(stemText);
  if (urgency === 'possible') return target ? category === 'vet' : !isOffTopic(stemText);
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

  const [timeWindow] = terms.flatMap(term => (term.kind === 'time' ? term.value : []));
  const stemText = words.map(toCorrectedStem).join(' ');
  const request = findSubject(dropSettings(terms), stemText);
  const subject = request.category || request.eventType ? request : findSubject(terms, stemText);
  const isUrgent = isEmergency(stemText, request);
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
    features: findFeatures(terms, subject.category),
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
