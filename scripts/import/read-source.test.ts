import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseSource, readSource } from './read-source';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './source-row';

const parseJsonRows = json => parseSource(JSON.stringify(json)).rows;

describe('CSV', () => {
  it.each([
    ['commas', 'name,lat,lng\nElm Vets,50.5,-1.25'],
    ['semicolons and decimal commas', 'name;lat;lng\r\nElm Vets;50,5;-1,25\r\n'],
    ['tabs', 'name\tlat\tlng\nElm Vets\t50.5\t-1.25'],
    ['header synonyms', ' Business Name ,LATITUDE (WGS84),Long\nElm Vets,50.5,-1.25'],
    ['a title and empty rows', 'Vets, by town\n\nname;lat;lng\n;;\nElm Vets;50.5;-1.25\n\n'],
    ['hemisphere letters', 'name,lat,lng\nElm Vets,50.5° N,1.25° W'],
    ['terminal colour codes', 'name,lat,lng\n\x1b[32mElm Vets\x1b[0m,50.5,-1.25'],
    ['a trailing delimiter', 'name,lat,lng\nElm Vets,50.5,-1.25,'],
    ['projected X and Y beside degrees', 'X,Y,name,lat,lng\n4300,4330,Elm Vets,50.5,-1.25'],
  ])('reads %s', (_name, text) => {
    expect(parseSource(text).rows).toMatchObject([
      { tags: { name: 'Elm Vets' }, location: { lat: 50.5, lng: -1.25 } },
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = parseSource('Title\nname,lat,lng\n"Two\nlines",1,1\n\nElm Vets,1,1');

    expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
  });

  it('reports a row that unquoted decimal commas have shifted', () => {
    const { rows } = parseSource('name,lat,lng,phone,website\nElm Vets,50,5,-1,25,,');

    expect(rows[0].location).toMatchObject({ reason: 'malformed_row' });
  });

  it('lists the columns that it does not read', () => {
    expect(parseSource('name,lat,lng,Ward\nElm Vets,1,1,North').ignoredColumns).toEqual(['Ward']);
  });

  it('reads the OpenStreetMap id of Overpass CSV', () => {
    const { rows } = parseSource('@type\t@id\t@lat\t@lon\tname\nway\t7\t1\t1\tElm Vets');

    expect(rows[0].osmId).toBe('way/7');
  });
});

describe('GeoJSON', () => {
  it.each([
    ['node/7', { '@id': 'node/7' }, 'Point'],
    ['node/7', { osm_id: '7' }, 'Point'],
    ['way/7', { osm_id: null, osm_way_id: '7' }, 'MultiPolygon'],
    ['relation/7', { osm_id: '7', osm_way_id: null }, 'MultiPolygon'],
    ['way/7', { osm_id: 7, osm_type: 'way' }, 'Point'],
    [null, { id: 7 }, 'Point'],
  ])('finds the OpenStreetMap id %s in %j on a %s', (osmId, properties, type) => {
    const [row] = parseJsonRows({ features: [{ properties, geometry: { type } }] });

    expect(row.osmId).toBe(osmId);
  });

  it('reads the other_tags of ogr2ogr', () => {
    const properties = { other_tags: '"addr:street"=>"The \\"Old\\" Mill, East","dog"=>"yes"' };

    const [row] = parseJsonRows({ features: [{ properties }] });

    expect(row.tags).toEqual({ 'addr:street': 'The "Old" Mill, East', dog: 'yes' });
  });

  it('reports an item that is not a feature', () => {
    expect(parseJsonRows({ features: [null] })[0].location.reason).toBe('malformed_row');
  });
});

describe('Overpass JSON', () => {
  const tags = { leisure: 'park' };
  const [a, b, c, d] = [
    { lat: 50, lon: 10 },
    { lat: 50, lon: 10.01 },
    { lat: 50.01, lon: 10.01 },
    { lat: 50.01, lon: 10 },
  ];
  const center = { lat: 50.005, lon: 10.005 };
  const cornerNodes = [a, b, c, d].map((point, index) => ({
    type: 'node',
    id: index + 1,
    ...point,
  }));
  const members = [
    { type: 'way', ref: 1, role: 'outer', geometry: [a, b, c] },
    { type: 'way', ref: 2, role: 'outer', geometry: [a, d, c] },
  ];

  it.each([
    ['a node', [{ type: 'node', id: 7, tags, ...center }]],
    ['a way with a center', [{ type: 'way', id: 7, tags, center }]],
    ['a way with geometry', [{ type: 'way', id: 7, tags, geometry: [a, b, c, d, a] }]],
    ['a way of nodes', [{ type: 'way', id: 7, tags, nodes: [1, 2, 3, 4, 1] }, ...cornerNodes]],
    ['a relation of two ways', [{ type: 'relation', id: 7, tags, members }]],
  ])('locates %s', (_name, elements) => {
    expect(parseJsonRows({ elements })).toMatchObject([
      { osmId: `${elements[0].type}/7`, location: { lat: 50.005, lng: 10.005 } },
    ]);
  });
});

it.each([
  ['', 'is empty'],
  ['name,lat,lng\n', 'no data rows'],
  ['name,lat\nElm Vets,1', 'no column for lng'],
  ['name,lat,lng,Name\nElm Vets,1,1,Oak Vets', 'Columns 1 and 4 each give name'],
  ['name,lat,lng\n"Elm Vets,1,1\nOak Vets,2,2', 'Row 2 is not valid CSV'],
  ['<osm></osm>', 'neither GeoJSON'],
  ['{"features": [', 'not valid JSON'],
  ['{"places": []}', 'neither a GeoJSON'],
  ['{"features": [{}], "crs": {"properties": {"name": "EPSG:27700"}}}', 'EPSG:27700'],
  ['{"elements": [], "remark": "runtime error: Query timed out"}', 'incomplete'],
])('rejects %j with "%s"', (text, message) => {
  expect(() => parseSource(text)).toThrow(message);
});

it('rejects more rows than the limit', () => {
  const text = `name,lat,lng\n${'a,1,1\n'.repeat(MAX_ROW_COUNT + 1)}`;

  expect(() => parseSource(text)).toThrow('200001 rows, above the limit of 200000');
});

describe('readSource', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'outpaw-import-'));
  const filePath = path.join(directory, 'places');
  afterAll(() => rmSync(directory, { recursive: true }));

  it('reads UTF-8 with a byte order mark', () => {
    writeFileSync(filePath, '\ufeff"name",lat,lng\nCafé,1,1');

    expect(readSource(filePath).rows[0].tags.name).toBe('Café');
  });

  it('rejects another encoding', () => {
    writeFileSync(filePath, 'name,lat,lng\nCafé,1,1', 'latin1');

    expect(() => readSource(filePath)).toThrow('not UTF-8');
  });

  it('rejects a file above the size limit', () => {
    writeFileSync(filePath, '');
    truncateSync(filePath, MAX_FILE_BYTES + 1);

    expect(() => readSource(filePath)).toThrow('above the limit of 50 MB');
  });
});
