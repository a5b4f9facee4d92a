import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { range } from 'es-toolkit';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';

import { MAJOR_ROAD_CLASSES, PARK_CLASSES } from '../browser/map-classes';

const TILE_DIRECTORY = 'node_modules/@mapbox/mvt-fixtures/real-world/chicago';
const OUTPUT_DIRECTORY = 'dev/browser/public/map';

function readOverviewFeatures(fileName: string): Feature[] {
  const [z = 0, x = 0, y = 0] = path.basename(fileName, '.mvt').split('-').map(Number);
  const { layers } = new VectorTile(
    new PbfReader(readFileSync(path.join(TILE_DIRECTORY, fileName)))
  );
  const keptClasses = ['water', ...PARK_CLASSES, ...MAJOR_ROAD_CLASSES];

  return ['landuse', 'water', 'road'].flatMap(layerName => {
    const layer = layers[layerName];
    if (!layer) return [];
    return range(layer.length)
      .map(index => layer.feature(index).toGeoJSON(x, y, z))
      .map(feature => ({
        ...feature,
        properties: { class: feature.properties?.class ?? layerName },
      }))
      .filter(feature => keptClasses.includes(feature.properties.class));
  });
}

/** Writes what the browser's stand-in map loads: its worker, the tiles, and an overview of them. */
export function writeMapFiles(): void {
  cpSync(TILE_DIRECTORY, OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']) {
    cpSync(`node_modules/maplibre-gl/dist/${fileName}`, path.join(OUTPUT_DIRECTORY, fileName));
  }
  const features = readdirSync(TILE_DIRECTORY).flatMap(readOverviewFeatures);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'overview.json'),
    JSON.stringify({ type: 'FeatureCollection', features })
  );
}
