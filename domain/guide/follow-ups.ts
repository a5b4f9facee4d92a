import type { GuideMessage } from './schemas';
import { getWiderRadiusM } from './search-plan';
import { t } from '../../locales/translate';

export const STARTER_QUESTIONS = (['weekend', 'groomer', 'park', 'vet'] as const).map(key =>
  t(`guide.starters.${key}`)
);

/** Questions that would change a reply's results, then other things to ask. */
export function listFollowUps(
  { search, resultRefs }: Pick<GuideMessage, 'search' | 'resultRefs'>,
  usesMiles: boolean
): string[] {
  if (!search) return STARTER_QUESTIONS;
  const isEventSearch = search.target === 'event';
  const canFilterPlaces = !isEventSearch && !search.isUrgent;
  return [
    canFilterPlaces && resultRefs.length > 0 && !search.isOpen && t('guide.followUps.open'),
    // A reply without results has its own button for this.
    resultRefs.length > 0 &&
      getWiderRadiusM(search.radiusM, usesMiles) !== null &&
      t('guide.followUps.wider'),
    canFilterPlaces && resultRefs.length > 1 && !search.isBestRated && t('guide.followUps.best'),
    isEventSearch && search.timeWindow !== 'tomorrow' && t('guide.followUps.tomorrow'),
    isEventSearch && search.timeWindow !== 'weekend' && t('guide.followUps.weekend'),
    search.timeWindow !== null && t('guide.followUps.anyTime'),
    canFilterPlaces && t('guide.starters.weekend'),
  ].filter(question => question !== false);
}
