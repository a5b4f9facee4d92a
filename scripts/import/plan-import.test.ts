import { planImport } from './plan-import';
import { parseSource } from './read-source';

function planCsv(...lines) {
  const text = ['id,name,lat,lng,phone', ...lines].join('\n');
  return planImport(parseSource(text), { now: 0, category: 'vet' });
}

it('merges an object that occurs twice into one place', () => {
  const plan = planCsv('node/7,Elm Vets,50,1,', 'node/7,Elm Vets,50,1,01353 496000');

  expect(plan).toMatchObject({
    rows: [{ place: { phone: '01353 496000' } }],
    skippedRows: [{ rowNumber: 3, reason: 'duplicate' }],
  });
});

it('reports an id that two different places share', () => {
  expect(planCsv('1,Elm Vets,50,1,', '1,Oak Vets,51,1,')).toMatchObject({
    rows: [{ place: { name: 'Elm Vets' } }],
    skippedRows: [{ rowNumber: 3, name: 'Oak Vets', reason: 'id_conflict' }],
  });
});

it('keeps two branches of one name without ids apart', () => {
  expect(planCsv(',Elm Vets,50,1,', ',Elm Vets,51,1,').rows).toHaveLength(2);
});

it('skips a bad row and keeps the others', () => {
  expect(planCsv('1,Elm Vets,95,1,', '2,Oak Vets,51,1,')).toMatchObject({
    rows: [{ place: { name: 'Oak Vets' } }],
    skippedRows: [{ rowNumber: 2, message: expect.stringContaining('out of range') }],
  });
});

it('names --category when no row has a category', () => {
  const file = parseSource('name,lat,lng\nElm Vets,50,1');

  expect(() => planImport(file, { now: 0 })).toThrow('--category');
});
