import { type GuideSearch, MAX_RESULT_COUNT } from './schemas';
import { getWiderRadiusM } from './search-plan';
import { t } from '../../locales/translate';
import { formatRadius } from '../geo/radius';

export interface SearchOutcome {
  matchCount: number;
  /** False when the search stopped early, so more can match than `matchCount`. */
  isExhaustive: boolean;
  /** For places: the first result is open, or an emergency vet. */
  isFirstOpen: boolean;
  /** For places: how many a time filter left out because they list no hours. */
  unknownHoursCount?: number;
}

/** "2 groomers open now within 3 miles of Bristol" and the like, without a number for 0. */
function describeSearch(search: GuideSearch, count: number, usesMiles: boolean): string {
  const { target, category, eventType, features, placeName, timeWindow, locationName } = search;
  const radius = formatRadius(search.radiusM, { usesMiles });
  const time = timeWindow && t(`guide.timeWindows.${timeWindow}`);
  const featureNames = features.map(feature => t(`features.${feature}`).toLowerCase());
  return [
    target === 'place'
      ? t(`guide.placeNouns.${category ?? 'any'}`, { count })
      : t(`guide.eventNouns.${eventType ?? 'any'}`, { count }),
    placeName && t('guide.replies.named', { name: placeName }),
    featureNames.length > 0 && `(${featureNames.join(', ')})`,
    time && (target === 'place' ? t('guide.replies.openAt', { time }) : time),
    locationName
      ? t('guide.replies.withinOf', { radius, locationName })
      : t('guide.replies.within', { radius }),
  ]
    .filter(Boolean)
    .join(' ');
}

function describeOrder(
  search: GuideSearch,
  { matchCount, isExhaustive, isFirstOpen }: SearchOutcome
): string | null {
  if (search.isUrgent)
    return t(isFirstOpen ? 'guide.replies.openFirst' : 'guide.replies.noneKnownOpen');
  if (search.isBestRated && matchCount > 1) return t('guide.replies.bestFirst');
  if (matchCount > MAX_RESULT_COUNT || !isExhaustive) {
    return t(search.target === 'place' ? 'guide.replies.closest' : 'guide.replies.soonest');
  }
  return isFirstOpen && !search.isOpen
    ? t('guide.replies.closestIsOpen', { count: matchCount })
    : null;
}

function suggestNextStep(search: GuideSearch, usesMiles: boolean): string {
  if (search.isUrgent) return t('guide.replies.noVetListed');
  const canWiden = getWiderRadiusM(search.radiusM, usesMiles) !== null;
  return t(canWiden ? 'guide.replies.widen' : 'guide.replies.widest');
}

/** Says what was searched and what was found. */
export function composeReplyText(
  search: GuideSearch,
  outcome: SearchOutcome,
  usesMiles: boolean
): string {
  const { matchCount, isExhaustive, unknownHoursCount = 0 } = outcome;
  const hoursNote =
    unknownHoursCount > 0 && t('guide.replies.withoutHours', { count: unknownHoursCount });
  const description = describeSearch(search, matchCount, usesMiles);
  const sentences =
    matchCount === 0
      ? [t('guide.replies.none', { description }), hoursNote, suggestNextStep(search, usesMiles)]
      : [
          t(isExhaustive ? 'guide.replies.found' : 'guide.replies.foundAtLeast', {
            matchCount,
            description,
          }),
          describeOrder(search, outcome),
          hoursNote,
        ];
  return sentences.filter(Boolean).join(' ');
}
