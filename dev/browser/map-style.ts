import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { Theme } from '@/theme/themes';

/** The sample tiles cover Chicago at zoom 13. Elsewhere the preview shows plain land. */
const TILE_BOUNDS: [number, number, number, number] = [-87.802, 41.772, -87.584, 41.967];
const TILE_ZOOM = 13;

export function getMapStyle({ map, colors }: Theme): StyleSpecification {
  const source = 'chicago';
  const isMajorRoad = [
    'match',
    ['get', 'class'],
    ['motorway', 'trunk', 'primary', 'secondary'],
    true,
    false,
  ];
  const layers = [
    { id: 'land', type: 'background', paint: { 'background-color': map.land } },
    {
      id: 'parks',
      type: 'fill',
      source,
      'source-layer': 'landuse',
      filter: [
        'match',
        ['get', 'class'],
        ['park', 'pitch', 'grass', 'wood', 'cemetery'],
        true,
        false,
      ],
      paint: { 'fill-color': map.park },
    },
    {
      id: 'water',
      type: 'fill',
      source,
      'source-layer': 'water',
      paint: { 'fill-color': map.water },
    },
    {
      id: 'roads',
      type: 'line',
      source,
      'source-layer': 'road',
      paint: {
        'line-color': map.road,
        'line-width': [
          'interpolate',
          ['exponential', 1.6],
          ['zoom'],
          11,
          ['case', isMajorRoad, 1.5, 0.5],
          17,
          ['case', isMajorRoad, 18, 10],
        ],
      },
    },
    {
      id: 'districts',
      type: 'symbol',
      source,
      'source-layer': 'place_label',
      maxzoom: 14.5,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['Inter'],
        'text-size': 11,
        'text-padding': 40,
      },
      paint: { 'text-color': colors.secondary, 'text-opacity': 0.7 },
    },
  ] as LayerSpecification[];

  return {
    version: 8,
    layers,
    sources: {
      [source]: {
        type: 'vector',
        tiles: [`${location.origin}/map/{z}-{x}-{y}.mvt`],
        bounds: TILE_BOUNDS,
        minzoom: TILE_ZOOM,
        maxzoom: TILE_ZOOM,
      },
    },
  };
}
