import { createContext, use, useMemo } from 'react';

import { haveSameItems } from '@/domain/core/have-same-items';
import { filterInBounds, getRegionBounds, type Region } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';

import type { MapContent } from './use-map-content';
import { useStableValue } from '../core/use-stable-value';

export interface ContentInView extends MapContent {
  /** The view's centre when its items last changed. The list is sorted around it. */
  center: Coordinates;
}

/** `content` without the items outside `region`. A pan that changes none keeps its identity. */
export function useClippedContent(content: MapContent, region: Region): ContentInView {
  const currentItems = useMemo(() => {
    const bounds = getRegionBounds(region);
    return {
      events: filterInBounds(content.events, bounds),
      places: filterInBounds(content.places, bounds),
      center: region,
    };
  }, [content.events, content.places, region]);
  const items = useStableValue(
    currentItems,
    (a, b) => haveSameItems(a.events, b.events) && haveSameItems(a.places, b.places)
  );
  return useMemo(() => ({ ...content, ...items }), [content, items]);
}

/** Reaches the parts of the sheet that depend on the view, without rendering the sheet itself. */
export const ContentInViewContext = createContext<ContentInView | null>(null);

export function useContentInView(): ContentInView {
  const content = use(ContentInViewContext);
  if (!content) throw new Error('ContentInViewContext has no provider; render DiscoveryMap');
  return content;
}
