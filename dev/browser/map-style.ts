import type { Theme } from '@/theme/themes';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { MAJOR_ROAD_CLASSES, PARK_CLASSES } from './map-classes';

/** The sample tiles cover Chicago at zoom 13. Elsewhere the preview shows plain land. */
const TILE_BOUNDS: [number, number, number, number] = [-87.802, 41.772, -87.584, 41.967];
const TILE_ZOOM = 13;

function matchClasses(classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function getOverviewLayers({ map }: Theme): LayerSpecification[] {
  const overview = { source: 'overview', maxzoom: TILE_ZOOM };
  return [
    {
      ...overview,
      id: 'overview-parks',
      type: 'fill',
      filter: matchClasses(PARK_CLASSES),
      paint: { 'fill-color': map.park },
    },
    {
      ...overview,
      id: 'overview-water',
      type: 'fill',
      filter: matchClasses(['water']),
      paint: { 'fill-color': map.water },
    },
    {
      ...overview,
      id: 'overview-roads',
      type: 'line',
      filter: matchClasses(MAJOR_ROAD_CLASSES),
      paint: { 'line-color': map.road, 'line-width': 1.5 },
    },
  ];
}

function getStreetLayers({ map }: Theme): LayerSpecification[] {
  const source = 'streets';
  const isMajorRoad = matchClasses(MAJOR_ROAD_CLASSES);
  const roadWidth: ExpressionSpecification = [
    'interpolate',
    ['exponential', 1.6],
    ['zoom'],
    11,
    ['case', isMajorRoad, 1.5, 0.5],
    17,
    ['case', isMajorRoad, 18, 10],
  ];
  return [
    {
      source,
      id: 'parks',
      type: 'fill',
      'source-layer': 'landuse',
      filter: matchClasses(PARK_CLASSES),
      paint: { 'fill-color': map.park },
    },
    {
      source,
      id: 'water',
      type: 'fill',
      'source-layer': 'water',
      paint: { 'fill-color': map.water },
    },
    {
      source,
      id: 'roads',
      type: 'line',
      'source-layer': 'road',
      paint: { 'line-color': map.road, 'line-width': roadWidth },
    },
  ];
}

export function getMapStyle(theme: Theme): StyleSpecification {
  return {
    version: 8,
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': theme.map.land } },
      ...getOverviewLayers(theme),
      ...getStreetLayers(theme),
    ],
    sources: {
      overview: { type: 'geojson', data: `${location.origin}/map/overview.json` },
      streets: {
        type: 'vector',
        tiles: [`${location.origin}/map/{z}-{x}-{y}.mvt`],
        bounds: TILE_BOUNDS,
        minzoom: TILE_ZOOM,
        maxzoom: TILE_ZOOM,
      },
    },
  };
}
