import fc from 'fast-check';

import {
  getSubjectLabel,
  labelQuestion,
  TUNING_INDIRECT_QUESTIONS,
  TUNING_QUESTIONS,
} from './evaluation/labels';
import { parseGuideIntent } from './intent';

it.each([
  ['something to do this weekend', { target: 'event', timeWindow: 'weekend' }],
  ['where can I get her nails clipped', { target: 'place', category: 'groomer' }],
  ['vetinarian open now', { target: 'place', category: 'vet', isOpenNow: true }],
  [
    'off leash park within 2 miles',
    { target: 'place', category: 'park', features: ['off_lead'], radiusM: 3219 },
  ],
  ['dog park meetup tomorrow', { target: 'event', eventType: 'meetup', timeWindow: 'tomorrow' }],
  [
    'puppy classes in Bristol on Saturday',
    { target: 'event', eventType: 'class', locationName: 'Bristol', timeWindow: 'saturday' },
  ],
  ['a nice cafe', { target: 'place', category: 'cafe' }],
  ['I want to adopt a kitten', { target: 'event', eventType: 'adoption' }],
  ['not a vet, I need a trainer', { target: 'place', category: 'trainer' }],
  ['my dog ate chocolate', { target: 'place', category: 'vet', isUrgent: true }],
  ['what is the capital of France', {}],
])('parses "%s"', (text, expected) => {
  expect(labelQuestion(text)).toEqual({ text, ...expected });
});

it.each(TUNING_QUESTIONS)('parses the tuning question "$text"', question => {
  expect(labelQuestion(question.text)).toEqual(question);
});

describe('indirect tuning questions', () => {
  const { harmless, unrecognized, ...questionsByLabel } = TUNING_INDIRECT_QUESTIONS;

  it.each(Object.entries(questionsByLabel))('reads those labelled %s', (label, texts) => {
    expect(texts.filter(text => getSubjectLabel(text) !== label)).toEqual([]);
  });

  it('marks no harmless one as urgent', () => {
    expect(harmless.filter(text => parseGuideIntent(text).isUrgent)).toEqual([]);
  });

  it('sets mayBeUrgent for the emergencies that it does not recognise', () => {
    expect(unrecognized.filter(text => !parseGuideIntent(text).mayBeUrgent)).toEqual([]);
  });
});

describe('mayBeUrgent', () => {
  it.each(['he seems off', 'she is vomiting', 'vet near me'])('is set for "%s"', text => {
    expect(parseGuideIntent(text).mayBeUrgent).toBe(true);
  });

  it.each(['groomer near me', 'where can he run', 'what about Sunday?', 'Emergency vet'])(
    'is not set for "%s"',
    text => {
      expect(parseGuideIntent(text).mayBeUrgent).toBe(false);
    }
  );
});

describe('urgency', () => {
  it.each([
    'it doesn’t stop bleeding',
    'no idea why he collapsed',
    'there is blood in urine',
    'cat bleding',
    'my dog ate a corn cob',
    'she drank my hot chocolate',
  ])('is found in "%s"', text => {
    expect(parseGuideIntent(text).isUrgent).toBe(true);
  });

  it.each([
    'not urgent, a vet please',
    'he can’t stand other dogs',
    'dying for a coffee',
    'he chewed his collar',
  ])('is not found in "%s"', text => {
    expect(parseGuideIntent(text).isUrgent).toBe(false);
  });

  it.each(['dog hit by van', 'she collapsed in bath', 'Dallas ate chocolate'])(
    'does not move the search for "%s" to a city',
    text => {
      expect(parseGuideIntent(text).locationName).toBeUndefined();
    }
  );
});

it.each([
  'breeding',
  'blending',
  'cooking',
  'chocking',
  'flood',
  'prison',
  'position',
  'seizable',
  'gaping',
  'story',
  'trailer',
  'parka',
  'clasp',
  'context',
  'adaption',
  'saloon',
])('does not correct the English word "%s" into a keyword', word => {
  expect(parseGuideIntent(word).target).toBeUndefined();
});

it.each([
  ['my dog is not well need vet', 'vet'],
  ['no vets or groomers, a park', 'park'],
  ['he has not been vaccinated', 'vet'],
  ['he keeps coughing, what do I do', 'vet'],
  ['limping after our walk', 'vet'],
])('finds the category of "%s"', (text, category) => {
  expect(parseGuideIntent(text).category).toBe(category);
});

describe('locations', () => {
  it.each([
    ['vets in st. louis', 'St. Louis'],
    ['Bristol vets', 'Bristol'],
    ['dog parks leeds', 'Leeds'],
    ['mobile groomer in Mobile', 'Mobile'],
    ['cafe near Oz Park', 'oz park'],
    ['Milan needs a haircut', undefined],
    ['boston terrier meetup', undefined],
    ['vet for a dog in heat', undefined],
  ])('reads "%s" as %s', (text, locationName) => {
    expect(parseGuideIntent(text).locationName).toBe(locationName);
  });

  it('narrows a city by its region', () => {
    expect(parseGuideIntent('vets in Portland, ME').cities).toMatchObject([{ region: 'Maine' }]);
  });
});

it.each([
  ['1,5 km', 1500],
  ['1,500 m', 1500],
  ['a 2-mile radius', 3219],
  ['0 km', undefined],
])('reads the distance in "%s"', (text, radiusM) => {
  expect(parseGuideIntent(`parks within ${text}`).radiusM).toBe(radiusM);
});

it('never throws', () => {
  const words = TUNING_QUESTIONS.flatMap(({ text }) => text.split(' '));
  const sentence = fc
    .array(fc.constantFrom(...words, '|', ',', 'constructor', '__proto__'), { maxLength: 20 })
    .map(items => items.join(' '));
  const text = fc.oneof(sentence, fc.string({ unit: 'binary', maxLength: 400 }));

  fc.assert(
    fc.property(text, value => typeof parseGuideIntent(value).isUrgent === 'boolean'),
    { seed: 1, numRuns: 300 }
  );
});
