import { t } from '../../locales/translate';
import type { GuideSearch } from './schemas';
import { getWiderRadiusM } from './search-plan';

export const STARTER_QUESTIONS = (['weekend', 'groomer', 'park', 'vet'] as const).map(key =>
  t(`guide.starters.${key}`)
);

/** Questions that would change the result of `search`, then other things to ask. */
export function listFollowUps(search: GuideSearch | null, usesMiles: boolean): string[] {
  if (!search) return STARTER_QUESTIONS;
  const isEventSearch = search.target === 'event';
  const canFilterPlaces = !isEventSearch && !search.isUrgent;
  return [
    canFilterPlaces && !search.isOpen && t('guide.followUps.open'),
    getWiderRadiusM(search.radiusM, usesMiles) !== null && t('guide.followUps.wider'),
    canFilterPlaces && !search.isBestRated && t('guide.followUps.best'),
    isEventSearch && search.timeWindow !== 'tomorrow' && t('guide.followUps.tomorrow'),
    isEventSearch && search.timeWindow !== 'weekend' && t('guide.followUps.weekend'),
    search.timeWindow !== null && t('guide.followUps.anyTime'),
    canFilterPlaces && t('guide.starters.weekend'),
  ].filter(question => question !== false);
}
