import { convertRow } from './convert-row';

const VET = { amenity: 'veterinary' };

function convertTags(tags, options = {}, osmId = null) {
  const location = { lat: 51.5, lng: -0.1 };
  const row = { rowNumber: 1, osmId, tags: { name: 'Elm', ...tags }, location };
  return convertRow(row, { now: 0, ...options });
}

it.each([
  [VET, 'vet'],
  [{ shop: 'pet_grooming', amenity: 'animal_boarding' }, 'groomer'],
  [{ amenity: 'animal_training' }, 'trainer'],
  [{ leisure: 'dog_park' }, 'park'],
  [{ shop: 'garden_centre; pet' }, 'store'],
  [{ amenity: 'pub', dog: 'yes' }, 'cafe'],
  [{ amenity: 'animal_shelter' }, 'other'],
  [{ category: 'CAFÉS' }, 'cafe'],
  [{ category: 'Veterinary clinic' }, 'vet'],
])('classifies %j as %s', (tags, category) => {
  expect(convertTags(tags).place.category).toBe(category);
});

it('applies the default category to a row without one', () => {
  expect(convertTags({}, { category: 'park' }).place.category).toBe('park');
});

it.each([
  [{ amenity: 'cafe' }, 'unknown_category'],
  [{ amenity: 'bank' }, 'unknown_category'],
  [{ category: 'Car park' }, 'unknown_category'],
  [{ access: 'private' }, 'private_access'],
  [{ dog: 'no' }, 'dogs_not_allowed'],
  [{ dog: '0' }, 'dogs_not_allowed'],
  [{ dog: 'ask first' }, 'invalid_value'],
  [{ name: 'x'.repeat(500) }, 'invalid_value'],
  [{ name: undefined }, 'missing_name'],
  [{ name: undefined, leisure: 'dog_park', access: 'customers' }, 'missing_name'],
])('skips case %# as a problem, despite a default category', (tags, reason) => {
  expect(convertTags(tags, { category: 'park' }).reason).toBe(reason);
});

it('names an unnamed public dog park', () => {
  expect(convertTags({ name: undefined, leisure: 'dog_park' }).place.name).toBe('Dog park');
});

it.each([
  [{ leisure: 'park', dog: 'yes' }, []],
  [{ leisure: 'dog_park', barrier: 'fence' }, ['off_lead', 'fenced']],
  [{ leisure: 'dog_park', dog: 'leashed' }, []],
  [{ leisure: 'park', leashed: '0' }, ['off_lead']],
  [{ leisure: 'park', leashed: '0', restrictions: '1' }, []],
  [{ amenity: 'pub', dog: 'yes' }, ['pets_inside']],
  [{ amenity: 'pub', dog: 'outside', outdoor_seating: 'yes' }, ['outdoor_seating']],
  [{ ...VET, emergency: 'yes', wheelchair: 'limited' }, ['emergency_care']],
  [{ ...VET, opening_hours: '24/7' }, []],
])('takes from %j the features %j', (tags, knownFor) => {
  expect(convertTags(tags).place.knownFor).toEqual(knownFor);
});

it('composes the address from its tags', () => {
  const address = { 'addr:housenumber': '4', 'addr:street': 'Elm Row', 'addr:city': 'Ely' };

  const { place } = convertTags({ ...VET, ...address, 'addr:postcode': 'CB7 4AA' });

  expect(place.address).toBe('4 Elm Row, Ely, CB7 4AA');
});

it('leaves out a website that is not http or https, with a warning', () => {
  expect(convertTags({ ...VET, website: 'javascript:alert(1)' })).toMatchObject({
    place: { website: '' },
    warnings: [expect.stringContaining('javascript:alert(1)')],
  });
});

it.each([
  ['node/7', '© OpenStreetMap contributors'],
  [null, 'City of Ely'],
])('credits the row with OpenStreetMap id %s to %s', (osmId, attribution) => {
  const { place } = convertTags(VET, { attribution: 'City of Ely' }, osmId);

  expect(place.attribution).toBe(attribution);
});

it('derives the same id for a row without one after its other values change', () => {
  const { place } = convertTags({ ...VET, name: 'ELM', phone: '01353 496000' });

  expect(place.id).toBe(convertTags(VET).place.id);
});

it('reads the id 17.0 as 17', () => {
  expect(convertTags({ ...VET, id: '17.0' }).place.externalId).toBe('17');
});
