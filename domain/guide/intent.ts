import { type Modifier, type Term, toTerms } from './lexicon';
import { findLocationPhrase, isUnmistakableCity, type LocationPhrase } from './location-phrase';
import { findNamePhrase } from './name-phrase';
import { hasPhrase } from './patterns';
import { extractRadius } from './radius-phrase';
import { MAX_QUESTION_LENGTH, type TimeWindow } from './schemas';
import {
  dropSettings,
  findFeatures,
  findSubject,
  isOffTopic,
  isRequest,
  type Subject,
} from './subject';
import { toCorrectedStem } from './typos';
import { assessUrgency } from './urgency';
import { DOG_PARK_PHRASES } from './vocabulary';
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
  /** Words that may be the name of a stored place. */
  placeName?: string;
  prefersOffLead: boolean;
  isUrgent: boolean;
  /** Not urgent as far as the vocabulary knows, but it could describe an ill or injured pet. */
  mayBeUrgent: boolean;
  /** It only narrows or changes the previous question, as "what about Sunday?" does. */
  isRefinement: boolean;
}

/** "And a vet?" and "a pub there" continue the previous question; "what is there?" does not. */
const CONTINUATION_PATTERN = /^and |(?<!\b(?:is|are|whats|out)) there$/;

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

/** One keyword does not rule out a health problem: "her nail is ripped" is not for a groomer. */
function canConcernHealth({ target, category }: Subject, terms: Term[], stemText: string): boolean {
  if (!target) return !isOffTopic(stemText);
  return category === 'vet' || !isRequest(terms, stemText);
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
  const requestTerms = dropSettings(terms);
  const request = findSubject(requestTerms, stemText);
  const subject = request.category || request.eventType ? request : findSubject(terms, stemText);
  const urgency = assessUrgency(stemText);
  const isHealthRelated = canConcernHealth(request, requestTerms, stemText);
  const isUrgent = urgency === 'certain' || (urgency === 'possible' && isHealthRelated);
  const location = phrase && isUrgent && !canRelocateEmergency(phrase, terms) ? null : phrase;
  const hasConstraint =
    Boolean(timeWindow ?? location ?? radiusM) || hasKind('modifier') || hasKind('feature');
  const hasOtherContent = isUrgent || SUBJECT_KINDS.some(hasKind) || hasKind('unknown');
  const isRefinement = hasConstraint && !hasOtherContent;

  return {
    ...(isUrgent ? { target: 'place', category: 'vet' } : subject),
    timeWindow,
    locationName: location?.name,
    cities: location?.cities ?? [],
    radiusM,
    features: findFeatures(terms, subject.category),
    placeName: isUrgent || subject.target === 'event' ? undefined : findNamePhrase(terms),
    prefersOffLead:
      !isUrgent && subject.category === 'park' && hasPhrase(stemText, DOG_PARK_PHRASES),
    isUrgent,
    mayBeUrgent: isHealthRelated && !isUrgent && !isRefinement,
    isRefinement,
    isFollowUp: hasModifier('isFollowUp') || CONTINUATION_PATTERN.test(words.join(' ')),
    isOpen: hasModifier('isOpen'),
    isBestRated: hasModifier('isBestRated'),
    isWider: hasModifier('isWider'),
    isNearMe: hasModifier('isNearMe'),
    isAnyTime: hasModifier('isAnyTime'),
  };
}
