// What members say, as comma-separated phrases. Plurals, case and punctuation need no entries.
import type { EventType } from '../events/schemas';
import type { PlaceCategory, PlaceFeature } from '../places/schemas';
import type { TimeWindow } from './schemas';

export const CATEGORY_NOUNS: Record<PlaceCategory, string> = {
  vet: 'vet, veterinarian, veterinary, animal hospital, pet hospital, animal clinic, pet clinic, clinic, doctor, surgery, dentist',
  groomer: 'groomer, salon, parlour, parlor, spa, dog wash, pet wash, barber, hairdresser, stylist',
  trainer:
    'trainer, behaviourist, behaviorist, dog school, obedience school, training school, dog whisperer, coach',
  park: 'park, dog run, field, green space, beach, trail, woods, playground, paddock, play area',
  store:
    'store, shop, petshop, petstore, supplies, supplier, boutique, petco, petsmart, pets at home',
  cafe: 'cafe, coffee shop, coffeehouse, pub, bar, restaurant, brewery, taproom, beer garden, bakery, diner, tearoom, tea room, bistro',
  other:
    'kennel, cattery, daycare, day care, pet hotel, dog hotel, cat hotel, shelter, rescue centre, rescue center, sitter, petsitter',
};

/** A need that a category meets. A noun elsewhere in the question takes precedence. */
export const CATEGORY_NEEDS: Record<PlaceCategory, string> = {
  vet: 'vaccine, vaccination, vaccinated, vaccinate, jab, shots, booster, rabies, checkup, check up, checked, microchip, microchipped, chipped, spay, spayed, neuter, neutered, desexed, sick, ill, unwell, poorly, limp, limping, vomit, vomiting, throwing up, diarrhea, diarrhoea, not eating, wont eat, stopped eating, flea, tick, worm, worming, dewormer, infection, infected, cough, coughing, sneezing, itchy, itching, scratching, rash, lump, injured, injury, hurt, pain, dental, teeth, tooth, x ray, xray, prescription, medicine, medication, fever',
  groomer:
    'groom, groomed, grooming, nail, claw, clip, clipped, clipping, trim, trimmed, trimming, haircut, hair cut, fur cut, bath, bathe, bathed, wash, washed, matted, mats, shave, shaved, shedding, deshedding, brushed, smelly, stinks, shampooed',
  trainer:
    'train, training, trained, obedience, behaviour, behavior, barking, barks, pulls, pulling, reactive, aggressive, aggression, biting, bites, recall, anxiety, teach, manners, jumping, jumps, housebreaking, agility',
  park: 'walk my, walk the, walk our, walk him, walk her, to walk, for a walk, run around, to run, run free, fetch, burn off, zoomies, throw a ball, picnic, exercise, run, grass',
  store:
    'buy, buying, purchase, sells, shopping, kibble, dog food, cat food, pet food, puppy food, rabbit food, bird seed, litter, toy, treat, collar, harness, new lead, new leash, crate, cage, hay, poop bag, poo bag',
  cafe: 'coffee, latte, espresso, tea, brunch, lunch, breakfast, dinner, beer, pint, a drink, cake, eat out, to eat, eat with, a bite, puppuccino',
  other: 'look after, watch my, on holiday, on vacation',
};

export const EVENT_NOUNS: Record<EventType, string> = {
  meetup:
    'meetup, meet up, playdate, play date, playgroup, play group, social, socialise, socialize, gathering, get together, meet other, make friends, mixer',
  walk: 'walk, pack walk, group walk, social walk, walking group, walking club, hike, stroll, ramble',
  adoption:
    'adopt, adopting, adoption, rehome, rehoming, foster, fostering, rescue a, rescue event, get a puppy, get a kitten',
  class: 'class, lesson, course, workshop, seminar, puppy school, kindergarten, training session',
  contest:
    'contest, competition, costume, fancy dress, dress up, parade, dog show, cat show, pet show, pageant, tournament',
  other: 'fundraiser, festival, fair, yappy hour',
};

/** Asks for events without naming a type. */
export const EVENT_PHRASES =
  'event, to do, we do, i do, happening, going on, whats on, what is on, anything on, activity, plans, anything fun, something fun';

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
  boarding: 'boarding, board, overnight stay',
  adoption: '',
};

/** The category that a feature suggests when the question names none. */
export const FEATURE_CATEGORIES: Partial<Record<PlaceFeature, PlaceCategory>> = {
  off_lead: 'park',
  fenced: 'park',
  water: 'park',
  outdoor_seating: 'cafe',
  emergency_care: 'vet',
  boarding: 'other',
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
    'best, top, top rated, highest rated, highly rated, well rated, good reviews, well reviewed, rating, recommended',
  isWider: 'wider, widen, further, farther, expand, bigger area, larger area, broader',
  isNearMe:
    'near me, nearby, near here, around here, around me, close to me, close by, nearest, closest',
  isAnyTime: 'any time, anytime, any day, whenever',
};

export const URGENT_PHRASES =
  'emergency, urgent, urgently, poison, poisoned, poisoning, toxic, overdose, bleeding, blood, not breathing, isnt breathing, cant breathe, cannot breathe, can not breathe, can barely breathe, stopped breathing, trouble breathing, difficulty breathing, breathing trouble, breathing problem, breathing fast, breathing heavily, struggling to breathe, gasping, choking, seizure, seizing, convulsing, convulsion, having a fit, fitting, cant pee, cannot pee, cant wee, cant urinate, cannot urinate, can not urinate, not peeing, not urinating, hasnt peed, unable to pee, unable to urinate, straining to, hit by, run over, struck by, collapsed, unconscious, unresponsive, not moving, wont wake, cant stand, cant walk, heatstroke, heat stroke, bloat, bloated, snake bite, bitten by, attacked, broken leg, swallowed, dying, drowning';

/** A verb and a toxin in one question make it urgent. */
export const INGESTION_VERBS =
  'ate, eaten, eating, eats, licked, chewed, drank, drunk, ingested, got into, gotten into, has had, just had';
export const TOXINS =
  'chocolate, cocoa, brownie, grape, raisin, sultana, onion, garlic, xylitol, gum, antifreeze, bleach, detergent, lily, mushroom, pill, tablet, ibuprofen, advil, paracetamol, tylenol, aspirin, battery, bait, pellets, weed, cannabis, edible, alcohol, macadamia, sock, glass, string, cigarette, vape';

export const NEGATORS =
  'not, no, dont, doesnt, isnt, without, except, instead of, rather than, other than, apart from, already have, forget';

/** Ends the reach of a negator, as punctuation does. */
export const CLAUSE_BREAKS = 'but, just, so, i need, i want';

/** Phrases that contain a keyword and mean nothing to the search. */
export const NEUTRAL_PHRASES =
  'not sure, no idea, dont know, not far, not too, dont have, dont mind, chocolate lab, chocolate labrador, hot chocolate, walking distance, best friend, car park, next week';

/** Words that a follow-up such as "what about Sunday?" can contain. */
export const FILLER_WORDS =
  'a, about, actually, all, also, an, and, any, anything, are, area, around, at, away, bit, by, can, close, could, day, do, dog, cat, else, even, find, for, friendly, give, good, have, how, i, in, instead, is, it, like, list, little, look, make, maybe, me, more, morning, afternoon, evening, night, my, near, next, of, ok, okay, on, one, only, or, out, pet, please, rated, really, search, show, some, something, still, that, the, them, then, there, these, this, those, to, try, want, we, what, whats, where, which, with, within, you';

/** Real words that are one typo away from a keyword. */
export const UNCORRECTED_WORDS =
  'breeding, breeder, cooking, chasing, baking, parking, backing, banking, story, stare, stone, storm, score, shore, sport, cater, later, watch, fight, right, night, share, shape, slave, paint, point, flood, blond, bloom, brood, clash, glass, close, cause, source, curse, trial, trait, brain, tread, threat, great, sitting, sister, sitter, little, letter, listen, dollar, color, colour, create, cheese, teach, beach, bench, reach, would, could, tough, touch, couch, never, field, filed, water, waiter, winter, rider, wiser, sunny, money, monkey, trainee, talking, context, content, custom, plant, plane, every, filling, sitting, lying, trying, drying, posting, boring, broad, beard, bored, father, weather, raining, adapt, faster, poster, clean, launch, diver, social, collect, stroller';

/** Cities that count as a location only after a word such as "in". */
export const AMBIGUOUS_CITY_NAMES =
  'nice, reading, mobile, bath, split, male, buffalo, sale, surprise, independence, orange, salt, hull, cork, derby, providence, enterprise, paradise, aurora, phoenix, centennial, concord, springs, vista, meridian, sunrise, gap, batman, tours, angers, brest, sherman, madison, charlotte, austin, jackson, lincoln, cary, eugene, gilbert, chandler, tyler, elizabeth, victoria, sofia, regina, mary, kobe, nancy, preston, bengal, chihuahua, samba, mango, cash, tank, bar, pest, gent, metro, cancer, puma, toy, along, same, mine, most, much, young, normal, best, tire, wedding, federal, university, lakewood, chinchilla, hamilton';
