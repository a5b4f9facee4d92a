// What members say, as comma-separated phrases. Plurals, case and punctuation need no entries.
import type { EventType } from '../events/schemas';
import type { PlaceCategory, PlaceFeature } from '../places/schemas';
import type { TimeWindow } from './schemas';

export const CATEGORY_NOUNS: Record<PlaceCategory, string> = {
  vet: 'vet, veterinarian, veterinary, animal hospital, pet hospital, animal clinic, pet clinic, clinic, doctor, surgery, dentist',
  groomer: 'groomer, salon, parlour, parlor, spa, dog wash, pet wash, barber, hairdresser, stylist',
  trainer:
    'trainer, behaviourist, behaviorist, dog school, obedience school, training school, dog whisperer, coach',
  park: 'park, dogpark, dog run, meadow, forest, nature reserve, open space, open field, open area, field, green space, beach, trail, woods, playground, paddock, play area',
  store:
    'store, shop, petshop, petstore, supplies, supplier, boutique, petco, petsmart, pets at home',
  cafe: 'cafe, coffee shop, coffeehouse, pub, bar, restaurant, brewery, taproom, beer garden, bakery, diner, tearoom, tea room, bistro',
  other: 'shelter, rescue centre, rescue center, humane society',
};

/** A need that a category meets. A noun elsewhere in the question takes precedence. */
export const CATEGORY_NEEDS: Record<PlaceCategory, string> = {
  vet: 'vaccine, vaccination, vaccinated, vaccinate, jab, shots, booster, rabies, checkup, check up, check ups, exam, checked, microchip, microchipped, chipped, microchipping, spay, spayed, spaying, neuter, neutered, neutering, castrated, castration, sterilised, sterilized, desexed, desexing, put down, put to sleep, euthanasia, not well, not drinking, lethargic, losing weight, allergy, arthritis, sore, swollen, constipated, upset stomach, blood work, bloodwork, blood test, bad breath, off his food, off her food, off its food, appetite, health, passport, check over, looked at, discharge, gunky, weepy, scab, bump, bald, hair loss, mites, parasite, heartworm, titer, scan, ultrasound, stitches, operation, pregnant, diabetic, diabetes, kidney, lame, not himself, not herself, under the weather, puking, puked, threw up, vomited, loose stool, flea treatment, sick, ill, unwell, poorly, limp, limping, vomit, vomiting, throwing up, diarrhea, diarrhoea, not eating, wont eat, stopped eating, flea, tick, worm, worming, dewormer, infection, infected, cough, coughing, sneezing, itchy, itching, scratching, rash, lump, injured, injury, hurt, pain, dental, teeth, tooth, x ray, xray, prescription, medicine, medication, fever',
  groomer:
    'groom, groomed, grooming, nail, claw, clip, clipped, clipping, trim, trimmed, trimming, haircut, hair cut, fur cut, bath, bathe, bathed, bathing, wash, washed, washing, brushing, deshed, knots, tangled, overgrown, tidy up, a cut, puppy cut, summer cut, shaggy, fringe, bangs, fur, fluffy, dreadlocks, burrs, scruffy, muddy, filthy, dirty, smells, reeks, skunked, blow dry, hand stripping, pedicure, manicure, shear, moulting, molting, furminate, makeover, pamper, matted, mats, shave, shaved, shedding, deshedding, brushed, smelly, stinks, shampooed',
  trainer:
    'train my, train a, train him, train her, train our, to train, training, trained, obedience, growls, growling, lunges, lunging, chewing, digging, guarding, wont listen, potty, crate training, litter training, toy guarding, reactivity, dominance, timid, scared of, afraid of, nipping, nips, snaps at, destroys, destructive, fearful, nervous, commands, tricks, heel, come back when, comes back, come when, naughty, misbehaving, behave, out of control, house train, doesnt listen, behaviour, behavior, barking, barks, pulls, pulling, reactive, aggressive, aggression, biting, bites, recall, anxiety, teach, manners, jumping, jumps, housebreaking, agility',
  park: 'walk my, walk the, walk our, walk him, walk her, to walk, go on a walk, hiking, sniff, let off steam, energy, tire him, tire her, tire out, wear him out, wear her out, stretch his legs, stretch her legs, frisbee, throw a stick, throw the ball, roam, romp, sprint, to play, walkies, fresh air, outdoors, for a walk, run around, to run, run free, fetch, burn off, zoomies, throw a ball, picnic, exercise, run, grass',
  store:
    'buy, buying, purchase, sells, shopping, kibble, dog food, cat food, pet food, puppy food, rabbit food, bird seed, litter, toy, treat, collar, harness, new lead, new leash, crate, cage, hay, poop bag, poo bag, dog bed, cat bed, carrier, bowl, scratching post, aquarium, chew, raw food, biscuits, supplements, accessories, cat tree, dog coat, jumper, sweater, booties, wet food, dry food, kitten food, stocks, sell, pick up some, pet bed, muzzle, id tag, leash for, lead for, puppy pad, bedding, shampoo, bird food, hutch, fish food',
  cafe: 'coffee, latte, espresso, tea, brunch, lunch, breakfast, dinner, beer, pint, a drink, cake, eat out, to eat, eat with, a bite, puppuccino, pup cup, flat white, caffeine, mocha, croissant, pastry, tacos, supper, americano, cuppa, sandwich, burger, ice cream, roast, meal, dine, dining, drinks with, hungry, happy hour, cappuccino, pizza, wine, cocktail',
  other: '',
};

/** Suggests a vet when nothing else in the question names a subject. */
export const BODY_PARTS =
  'eye, ear, nose, mouth, gums, throat, neck, chest, belly, tummy, stomach, skin, leg, paw, hip, knee, tail, bum, bladder, heart, poop, poo, stool';

export const EVENT_NOUNS: Record<EventType, string> = {
  meetup:
    'meetup, meet up, meet ups, meet dogs, meet some, meet more, meet local, meet owners, play with other, new friends, mingle, socialisation, socialization, club, meet people, meet new, socialising, socializing, playmate, hangout, party, playdate, play date, playgroup, play group, social, socialise, socialize, gathering, get together, meet other, make friends, mixer',
  walk: 'walk, pack walk, group walk, social walk, walking group, walking club, walking together, walk together, anyone walking, people walking, walking buddy, hike, stroll, ramble',
  adoption:
    'adopt, adopting, adoption, rehome, rehoming, foster, fostering, adoptable, rescue a, rescue event, rescue dog, rescue cat, rescue puppy, rescue kitten, forever home, need a home, looking for homes, looking for a home, needing homes, give a home, shelter dog, shelter cat, get a puppy, get a kitten',
  class:
    'class, lesson, course, workshop, seminar, puppy school, kindergarten, training session, training event',
  contest:
    'contest, competition, costume, fancy dress, dress up, parade, dog show, cat show, pet show, pageant, tournament, race, racing, championship, in a show, enter my, trial, prize, rosette, talent show, compete',
  other: 'fundraiser, festival, fair, yappy hour',
};

/** Asks for events without naming a type. */
export const EVENT_PHRASES = 'event, activity';

/** Asks for events, unless a service is needed: "he keeps coughing, what do I do?" */
export const EVENT_HINTS =
  'to do, we do, i do, happening, going on, whats on, what is on, anything on, plans, ideas, bored, fun, day out, outing';

/** Asks for places without naming a category. */
export const PLACE_PHRASES = 'place, spot, somewhere, anywhere, venue';

export const FEATURE_PHRASES: Record<PlaceFeature, string> = {
  off_lead:
    'off lead, off leash, offlead, offleash, off the lead, off the leash, leash free, unleashed, no leash, without a leash, without a lead',
  fenced: 'fenced, fence, enclosed, gated, secure',
  water: 'water, swim, swimming, pond, lake',
  pets_inside: 'inside, indoor, indoors',
  outdoor_seating: 'outdoor seating, outside seating, sit outside, patio, terrace',
  emergency_care: 'out of hours, after hours',
  cat_friendly: 'cat friendly, feline, good with cats',
  lit: 'lit, lighting, lights, floodlit',
  step_free: 'step free, wheelchair, accessible',
  boarding:
    'boarding, board, overnight stay, kennel, cattery, daycare, day care, creche, pet hotel, dog hotel, cat hotel, sitter, petsitter, dog sitting, cat sitting, pet sitting, look after, watch my, leave my',
  adoption: '',
};

/** The category that a feature suggests when the question names none. */
export const FEATURE_CATEGORIES: Partial<Record<PlaceFeature, PlaceCategory>> = {
  off_lead: 'park',
  fenced: 'park',
  water: 'park',
  outdoor_seating: 'cafe',
  emergency_care: 'vet',
};

export const TIME_PHRASES: Record<TimeWindow, string> = {
  now: 'now, right now, at the moment, currently',
  today: 'today, tonight, tonite, this morning, this afternoon, this evening',
  tomorrow: 'tomorrow, tmrw, tmr, tomoz',
  weekend: 'weekend, week end, wknd, saturday or sunday, saturday and sunday',
  week: 'week, next few days, coming days, soon',
  monday: 'monday, mon',
  tuesday: 'tuesday, tue, tues',
  wednesday: 'wednesday, wed, weds',
  thursday: 'thursday, thu, thur, thurs',
  friday: 'friday, fri',
  saturday: 'saturday, sat',
  sunday: 'sunday, on sun, this sun',
};

export const MODIFIER_PHRASES = {
  isOpen: 'open, 24 hour, 24 7, 24h, all night, not closed',
  isBestRated:
    'best, top, top rated, highest rated, highly rated, well rated, good reviews, great reviews, well reviewed, 5 star, five star, rating, recommended',
  isWider: 'wider, widen, further, farther, expand, bigger area, larger area, broader',
  isNearMe:
    'near me, nearby, near here, around here, around me, close to me, close by, nearest, closest',
  isFollowUp: 'what about, how about, instead',
  isAnyTime: 'any time, anytime, any day, whenever',
};

export const NEGATORS =
  'not, no, dont, doesnt, isnt, without, except, instead of, rather than, other than, apart from, already have, forget';

/** Ends the reach of a negator, as punctuation does. */
export const CLAUSE_BREAKS = 'but, just, so, i need, i want';

/** Phrases that contain a keyword and mean nothing to the search. */
export const NEUTRAL_PHRASES =
  'not sure, no idea, dont know, dont have, dont mind, not urgent, not an emergency, no emergency, no rush, best friend, car park, park my, next week, of course, fair price, on walks, on a walk, after a walk, our walk, his walk, her walk, my rescue dog, my rescue cat, our rescue dog, our rescue cat, sat down, all week, all weekend, last week, last weekend, for a week, a week ago, since monday, since tuesday, since wednesday, since thursday, since friday, since saturday, since sunday, best dressed, best in show, walk ins, in the water, water bowl';

/** Words that a follow-up such as "what about Sunday?" can contain. */
export const FILLER_WORDS =
  'a, about, actually, all, also, an, and, any, anything, are, area, around, at, away, bit, by, can, close, could, day, do, dog, cat, else, even, find, for, friendly, give, good, have, how, i, in, is, it, its, thats, far, too, like, list, little, look, looking, need, another, interested, not far, not too far, walking distance, make, maybe, me, more, morning, afternoon, evening, night, my, near, next, of, ok, okay, on, one, only, or, out, pet, please, rated, really, search, show, some, something, still, that, the, them, then, there, these, this, those, to, try, want, we, what, whats, where, which, with, within, you';
