import { minBy, round } from 'es-toolkit';

import { normalizeSearchText } from '@/domain/core/text';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { GuideQuestion } from '@/domain/guide/contracts';
import { type GuideIntent, parseGuideIntent } from '@/domain/guide/intent';
import { containsPhrase } from '@/domain/guide/name-phrase';
import { composeReplyText } from '@/domain/guide/reply-text';
import { type GuideMessage, type GuideSearch, MAX_RESULT_COUNT } from '@/domain/guide/schemas';
import {
  findNearbyCity,
  listPreferredSearches,
  planSearch,
  type SearchLocation,
} from '@/domain/guide/search-plan';
import { getSearchRadiiM, searchPlaces } from '@/domain/places/search';
import { t } from '@/locales/translate';

import { findEvents } from './find-events';
import { findPlaces, readPlacesAround } from './find-places';
import type { CallContext } from '../core/callable';

type Reply = Pick<GuideMessage, 'text' | 'resultRefs' | 'search'>;

const NOT_UNDERSTOOD_REPLY: Reply = {
  text: t('guide.replies.notUnderstood'),
  resultRefs: [],
  search: null,
};

/** About 100 m: the thread keeps where a search was centred, but not an exact position. */
const STORED_DECIMAL_COUNT = 3;

function toLocation({ lat, lng }: Coordinates, locationName: string | null): SearchLocation {
  return {
    center: { lat: round(lat, STORED_DECIMAL_COUNT), lng: round(lng, STORED_DECIMAL_COUNT) },
    locationName,
  };
}

/** A nearby city, else a nearby stored place, else the largest city of that name. */
async function resolveLocation(
  { db, now }: CallContext,
  { locationName: name, cities }: GuideIntent,
  { center, usesMiles }: GuideQuestion
): Promise<SearchLocation | null> {
  if (!name) return null;
  const nearbyCity = findNearbyCity(cities, center);
  if (nearbyCity) return toLocation(nearbyCity, nearbyCity.name);

  const [largestCity] = cities;
  const [defaultRadiusM, widerRadiusM] = getSearchRadiiM(usesMiles);
  const radiusM = largestCity ? defaultRadiusM : widerRadiusM;
  const nearbyPlaces = searchPlaces(
    await readPlacesAround(db, center, radiusM),
    { center, radiusM },
    now
  );
  const searchedName = normalizeSearchText(name);
  const places = nearbyPlaces
    .map(match => match.place)
    .filter(place => {
      // "Bristol" means the city, even beside a "Bristol Road Vets".
      return largestCity
        ? normalizeSearchText(place.name) === searchedName
        : containsPhrase(place.name, name);
    });
  const match = minBy(places, place => place.name.length) ?? largestCity;
  return match ? toLocation(match, match.name) : null;
}

export async function answerQuestion(
  context: CallContext,
  question: GuideQuestion,
  previousSearch: GuideSearch | null
): Promise<Reply> {
  const { usesMiles } = question;
  const intent = parseGuideIntent(question.text);
  const isOnlyName =
    intent.target === undefined && intent.placeName !== undefined && !intent.isRefinement;
  const isAnswerable = intent.target !== undefined || intent.isRefinement || isOnlyName;
  const namedLocation = isAnswerable ? await resolveLocation(context, intent, question) : null;
  const ownLocation = toLocation(question.center, question.locationName);
  const plannedSearch = planSearch({
    intent: isOnlyName ? { ...intent, target: 'place' } : intent,
    previousSearch,
    ownLocation,
    namedLocation,
    usesMiles,
  });
  if (!plannedSearch) return NOT_UNDERSTOOD_REPLY;

  const { search, ids, outcome } =
    plannedSearch.target === 'place'
      ? await findPlaces(
          context,
          plannedSearch,
          usesMiles,
          listPreferredSearches(plannedSearch, intent)
        )
      : await findEvents(context, plannedSearch);
  if (isOnlyName && !search.placeName) return NOT_UNDERSTOOD_REPLY;

  const sentences = [
    intent.locationName &&
      !namedLocation &&
      t('guide.replies.unknownLocation', { name: intent.locationName }),
    composeReplyText(search, outcome, usesMiles),
  ];
  return {
    text: sentences.filter(Boolean).join(' '),
    resultRefs: ids.slice(0, MAX_RESULT_COUNT).map(id => ({ kind: search.target, id })),
    search,
  };
}
