// What members say, as comma-separated phrases. Plurals, case and punctuation need no entries.
import type { TimeWindow } from './schemas';
import type { EventType } from '../events/schemas';
import type { PlaceCategory, PlaceFeature } from '../places/schemas';

export const STORE_BRANDS = 'petco, petsmart, pets at home, petbarn';

export const CATEGORY_NOUNS: Record<PlaceCategory, string> = {
  vet: 'vet, veterinarian, veterinary, animal hospital, pet hospital, animal clinic, pet clinic, clinic, doctor, surgery, dentist',
  groomer: 'groomer, salon, parlour, parlor, spa, dog wash, pet wash, barber, hairdresser, stylist',
  trainer:
    'trainer, behaviourist, behaviorist, dog school, obedience school, training school, dog whisperer, coach',
  park: 'park, dogpark, dog run, meadow, forest, nature reserve, open space, open field, open area, field, green space, beach, trail, woods, playground, paddock, play area, oval, reserve, woodland, heath, greenway, dog area, bark park',
  store: `store, shop, petshop, petstore, supplies, supplier, boutique, retailer, ${STORE_BRANDS}`,
  cafe: 'cafe, coffee shop, coffeehouse, pub, bar, restaurant, brewery, taproom, beer garden, bakery, diner, tearoom, tea room, bistro, winery, eatery, cidery, tavern, gastropub, brewpub, deli',
  other: 'shelter, rescue centre, rescue center, humane society',
};

/** A need that a category meets. A noun elsewhere in the question takes precedence. */
export const CATEGORY_NEEDS: Record<PlaceCategory, string> = {
  vet: 'kennel cough, hot spot, scooting, c3, c5, f3, the snip, no energy, low energy, listless, stiff, overweight, abscess, uti, ringworm, mange, dandruff, thyroid, cancer, tumour, tumor, antibiotics, wormer, wormed, crook, hobbling, the runs, grass seed, foxtail, physio, hydrotherapy, vax, immunisation, immunization, wellness, vaccine, vaccination, vaccinated, vaccinate, jab, shots, booster, rabies, checkup, check up, check ups, exam, checked, microchip, microchipped, chipped, microchipping, spay, spayed, spaying, neuter, neutered, neutering, castrated, castration, sterilised, sterilized, desexed, desexing, put down, put to sleep, euthanasia, not well, not drinking, lethargic, losing weight, allergy, arthritis, sore, swollen, constipated, upset stomach, blood work, bloodwork, blood test, bad breath, off his food, off her food, off its food, appetite, health, passport, check over, looked at, discharge, gunky, weepy, scab, bump, bald, hair loss, mites, parasite, heartworm, titer, scan, ultrasound, stitches, operation, pregnant, diabetic, diabetes, kidney, lame, not himself, not herself, under the weather, puking, puked, threw up, vomited, loose stool, flea treatment, sick, ill, unwell, poorly, limp, limping, vomit, vomiting, throwing up, diarrhea, diarrhoea, not eating, wont eat, stopped eating, flea, tick, worm, worming, dewormer, infection, infected, cough, coughing, sneezing, itchy, itching, scratching, rash, lump, injured, injury, hurt, pain, dental, teeth, tooth, x ray, xray, prescription, medicine, medication, fever, vaccinating, hairball, refill, checking, injection, growth, cyst, wart, hiding, seems down, seems off, say goodbye, sniffles, ache, aching, symptoms, eating grass, first check, once over, tablets, pills, meds, throws up, overgrooming, shaking his head, shaking her head, slowing down, getting fat, anal glands, second opinion, register, in season, her season, his records, her records, who sees, who treats',
  groomer:
    'groom, groomed, grooming, nail, claw, clip, clipped, clipping, trim, trimmed, trimming, haircut, hair cut, fur cut, bath, bathe, bathed, bathing, wash, washed, washing, brushing, deshed, knots, tangled, overgrown, tidy up, a cut, puppy cut, summer cut, shaggy, fringe, bangs, fur, fluffy, dreadlocks, burrs, scruffy, muddy, filthy, dirty, smells, reeks, skunked, blow dry, hand stripping, pedicure, manicure, shear, moulting, molting, furminate, makeover, pamper, matted, mats, shave, shaved, shedding, deshedding, brushed, smelly, stinks, shampooed, pedi, mud, presentable, spruce, demat, dematting, hydrobath, clipper cut, lion cut, teddy cut, undercoat, stinky, pongs, cleaned up, tidied, skunk, hairy, woolly, look smart, needs doing, that hair, de shed',
  trainer:
    'runs off, runs away, bolts, unruly, stubborn, disobedient, hyper, sit and stay, loose lead, loose leash, train my, train a, train him, train her, train our, to train, training, trained, obedience, growls, growling, lunges, lunging, chewing, digging, guarding, wont listen, potty, crate training, litter training, toy guarding, reactivity, dominance, timid, scared of, afraid of, nipping, nips, snaps at, destroys, destructive, fearful, nervous, commands, tricks, heel, come back when, comes back, come when, naughty, misbehaving, behave, out of control, house train, doesnt listen, behaviour, behavior, barking, barks, pulls, pulling, reactive, aggressive, aggression, biting, bites, recall, anxiety, teach, manners, jumping, jumps, housebreaking, agility, possessive, territorial, socially awkward, house training, toilet training, counter surfing, guards, get along, lunge, barked, growled, bad habit, destroying, ignores, whining, humping, begs, dont get on, dont get along, separation, leave him alone, leave her alone, teenage, adolescent',
  park: 'walk my, walk the, walk our, walk him, walk her, to walk, go on a walk, hiking, sniff, let off steam, energy, tire him, tire her, tire out, wear him out, wear her out, stretch his legs, stretch her legs, frisbee, throw a stick, throw the ball, roam, romp, sprint, to play, walkies, fresh air, outdoors, for a walk, run around, to run, run free, fetch, burn off, zoomies, throw a ball, picnic, exercise, run, grass, chuck a ball, play ball, tennis ball, wiggles, leg stretch, run about, runaround, nature walk, bushwalk, scenic, wander, grassy, stretch our legs, stretch my legs, somewhere green, big space, off the walls, his business, her business, take their dogs',
  store:
    'shopping, kibble, dog food, cat food, pet food, puppy food, rabbit food, bird seed, litter, toy, treat, collar, harness, new lead, new leash, crate, cage, hay, poop bag, poo bag, dog bed, cat bed, carrier, bowl, scratching post, aquarium, chew, raw food, biscuits, supplements, accessories, cat tree, dog coat, jumper, sweater, booties, wet food, dry food, kitten food, pick up some, pet bed, muzzle, id tag, leash for, lead for, puppy pad, bedding, shampoo, bird food, hutch, fish food, winter coat, kong, flea collar, stuff for a',
  cafe: 'coffee, latte, espresso, tea, brunch, lunch, breakfast, dinner, beer, pint, a drink, cake, eat out, to eat, eat with, a bite, puppuccino, pup cup, flat white, caffeine, mocha, croissant, pastry, tacos, supper, americano, cuppa, sandwich, burger, ice cream, roast, meal, dine, dining, drinks with, hungry, happy hour, cappuccino, pizza, wine, cocktail, brekkie, smoothie, scone, bagel, puppaccino, grab food, get food, starving, peckish, thirsty, date night, sit down with, on my laptop',
  other: '',
};

/** Suggests a vet when nothing else in the question names a subject. */
export const BODY_PARTS =
  'eye, ear, nose, mouth, gums, throat, neck, chest, belly, tummy, stomach, skin, leg, paw, hip, knee, tail, bum, bladder, heart, poop, poo, stool, breath, foot, feet, elbow, joint, glands, feathers, wing, beak';

/** Asks for off-lead parks where there are any, and otherwise for every park. */
export const DOG_PARK_PHRASES = 'dog park, dogpark, dog run, dog area, bark park';

export const EVENT_NOUNS: Record<EventType, string> = {
  meetup:
    'meetup, meet up, meet ups, meet dogs, meet some, meet more, meet local, meet owners, play with other, new friends, mingle, socialisation, socialization, club, meet people, meet new, socialising, socializing, playmate, hangout, party, playdate, play date, playgroup, play group, social, socialise, socialize, gathering, get together, meet other, make friends, mixer, getting together, breed meet, dog meet, lonely, playtime, dog people, cat people, never met, play session, puppy hour',
  walk: 'walk, pack walk, group walk, social walk, walking group, walking club, walking together, walk together, anyone walking, people walking, walking buddy, hike, stroll, ramble',
  adoption:
    'adopt, adopting, adoption, rehome, rehoming, foster, fostering, adoptable, rescue a, rescue event, rescue dog, rescue cat, rescue puppy, rescue kitten, forever home, need a home, looking for homes, looking for a home, needing homes, give a home, shelter dog, shelter cat, get a puppy, get a kitten, adopted, shelter open day, i want a cat, i want a dog, i want a puppy, i want a kitten, rehomed, get another dog, getting a rescue, get a rescue, second dog, second cat, a companion',
  class:
    'class, lesson, course, workshop, seminar, puppy school, kindergarten, training session, training event, preschool, pre school, group training, first aid, masterclass, bootcamp, boot camp, talk on',
  contest:
    'contest, competition, costume, fancy dress, dress up, parade, dog show, cat show, pet show, pageant, tournament, race, racing, championship, in a show, enter my, trial, prize, rosette, talent show, compete, comp, show off, win anything, trophy, best in show',
  other: 'fundraiser, festival, fair, yappy hour',
};

/** Asks for events without naming a type. */
export const EVENT_PHRASES = 'event, activity, expo';

/** Asks for events, unless a service is needed: "he keeps coughing, what do I do?" */
export const EVENT_HINTS =
  'to do, we do, i do, happening, going on, whats on, what is on, anything on, plans, ideas, bored, fun, day out, outing, anything for, got anything, whats there, much on, coming up, upcoming, everyone up to, get up to, entertain, entertained, entertaining, calendar, scheduled, planned, anything good, stuff on, things on, something on, what have you got, what can i take';

/** Asks for places without naming a category. */
export const PLACE_PHRASES = 'place, spot, somewhere, anywhere, venue';

export const FEATURE_PHRASES: Record<PlaceFeature, string> = {
  off_lead:
    'off lead, off leash, offlead, offleash, off the lead, off the leash, leash free, unleashed, no leash, without a leash, without a lead, run loose, off his lead, off her lead, off his leash, off her leash, lead free, no lead, let him off, let her off',
  fenced: 'fenced, fence, enclosed, gated, secure, fencing, cant escape, cant get out',
  water: 'water, swim, swimming, pond, lake, paddle, splash, river, creek, stream, a dip',
  pets_inside: 'inside, indoor, indoors, can come in',
  outdoor_seating:
    'outdoor seating, outside seating, sit outside, patio, terrace, al fresco, alfresco, outdoor tables, tables outside, seating outside, sit outdoors, courtyard',
  emergency_care: 'out of hours, after hours',
  cat_friendly: 'cat friendly, feline, good with cats',
  lit: 'lit, lighting, lights, floodlit',
  step_free: 'step free, wheelchair, accessible',
  boarding:
    'boarding, board, overnight stay, kennel, cattery, daycare, day care, creche, pet hotel, dog hotel, cat hotel, sitter, petsitter, dog sitting, cat sitting, pet sitting, look after, watch my, leave my, mind my, minding, minder, cat to stay, dog to stay, take care of my, boarded, overnight care, stay overnight',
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
  now: 'now, right now, at the moment, currently, rn',
  today:
    'today, tonight, tonite, this morning, this afternoon, this evening, this arvo, later today, 2day',
  tomorrow: 'tomorrow, tmrw, tmr, tomoz, tomoro, tmw, 2moro, tommorow',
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
  isOpen: 'open, 24 hour, 24 7, 24h, 24hr, not closed',
  isBestRated:
    'best, top, top rated, highest rated, highly rated, well rated, good reviews, great reviews, well reviewed, 5 star, five star, rating, recommended, highly reviewed, top reviewed, most popular, finest',
  isWider: 'wider, widen, further, farther, expand, bigger area, larger area, broader',
  isNearMe:
    'near me, nearby, near here, around here, around me, close to me, close by, nearest, closest',
  isFollowUp: 'what about, how about, instead',
  isAnyTime: 'any time, anytime, any day, whenever',
};

export const NEGATORS =
  'not, no, dont, doesnt, isnt, without, except, instead of, rather than, other than, apart from, already have, forget, skip, never mind, nevermind, sick of, tired of, bored of';

/** Ends the reach of a negator, as punctuation does. */
export const CLAUSE_BREAKS = 'but, just, so, i need, i want';

/** Phrases that contain a keyword and mean nothing to the search. */
export const NEUTRAL_PHRASES =
  'not sure, no idea, dont know, dont have, dont mind, not urgent, not an emergency, no emergency, no rush, best friend, car park, park my, next week, of course, fair price, on walks, on a walk, after a walk, our walk, his walk, her walk, my rescue dog, my rescue cat, our rescue dog, our rescue cat, sat down, all week, all weekend, last week, last weekend, for a week, a week ago, since monday, since tuesday, since wednesday, since thursday, since friday, since saturday, since sunday, best dressed, and now, now he, now she, now hes, now shes, for now, days now, weeks now, months now, since this morning, all day, walk ins, in the water, water bowl, vet said, vet says, vet told, vet recommended, groomer said, groomer says, groomer found, trainer said, can i park, to park, car wash, nail salon, walk home, what day, what time is it, best way, bar of, whole bar, now need, now i need, now we need, dog walker, golf club, now for';

/** Words that a follow-up such as "what about Sunday?" can contain. */
export const FILLER_WORDS =
  'a, about, actually, all, also, an, and, any, anything, are, area, around, at, away, bit, by, can, close, could, day, do, dog, cat, else, even, find, for, friendly, give, good, have, how, i, in, is, it, its, thats, far, too, like, list, little, look, looking, need, another, interested, not far, not too far, walking distance, make, maybe, me, more, morning, afternoon, evening, night, my, near, next, of, ok, okay, on, one, only, or, out, pet, please, rated, really, search, show, some, something, still, that, the, them, then, there, these, this, those, to, try, want, we, what, whats, where, which, with, within, you';
