import { placeFormSchema, toPlaceFormValues, toPlaceSubmission } from './form';

const DRAFT = {
  name: 'Fluff & Fold',
  category: 'groomer',
  lat: 41.9,
  lng: -87.6,
  address: '',
  hours: [],
  hoursNote: '',
  knownFor: ['Nail trims', 'cat_friendly'],
  phone: '',
  website: '',
};

function submitChanges(edits) {
  const values = placeFormSchema.parse({ ...toPlaceFormValues(DRAFT), ...edits });
  return toPlaceSubmission(DRAFT, values).changes;
}

it('finds no changes in an untouched form', () => {
  expect(submitChanges({})).toEqual({});
});

it('reports both coordinates when one changes', () => {
  expect(submitChanges({ pin: { lat: 42, lng: -87.6 } })).toEqual({ lat: 42, lng: -87.6 });
});

it('splits free text at commas, without blanks or duplicates', () => {
  expect(submitChanges({ otherKnownFor: ' Baths,, Baths ,Nail trims,' })).toEqual({
    knownFor: ['cat_friendly', 'Baths', 'Nail trims'],
  });
});

it('names each missing field of an empty form', () => {
  const { issues } = placeFormSchema.safeParse(toPlaceFormValues(null)).error;

  expect(issues.map(issue => issue.params.reason)).toEqual([
    'required',
    'place_category_required',
    'place_pin_required',
  ]);
});
