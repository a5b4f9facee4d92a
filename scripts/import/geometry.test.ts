import { locateGeometry } from './geometry';

function buildSquare(west, south, size) {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

it('takes a point outside the hole of a polygon', () => {
  const { lat, lng } = locateGeometry([
    buildSquare(10, 50, 0.01),
    buildSquare(10.002, 50.002, 0.006),
  ]);

  const offset = Math.max(Math.abs(lng - 10.005), Math.abs(lat - 50.005));
  expect(offset).toBeGreaterThan(0.003);
  expect(offset).toBeLessThan(0.005);
});

it('takes the largest polygon of a multipolygon', () => {
  const location = locateGeometry([[buildSquare(10, 50, 0.001)], [buildSquare(11, 51, 0.01)]]);

  expect(location).toEqual({ lat: 51.005, lng: 11.005 });
});

it.each([
  ['an altitude', [10, 50, 120]],
  ['numbers as text', ['10', '50']],
])('reads a point with %s', (_name, coordinates) => {
  expect(locateGeometry(coordinates)).toEqual({ lat: 50, lng: 10 });
});

it.each([
  ['a latitude above 90', [10, 91]],
  ['projected coordinates', [buildSquare(430000, 433000, 500)]],
  ['the origin', [0, 0]],
  ['a null longitude', [null, 50]],
  ['an empty polygon', [[]]],
  ['no geometry', undefined],
])('reports %s', (_name, coordinates) => {
  expect(locateGeometry(coordinates)).toMatchObject({ reason: 'invalid_coordinates' });
});
