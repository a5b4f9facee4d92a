// Signs of an emergency, as comma-separated phrases. A false alarm costs less than a missed one.
import { PET_WORDS } from './need-vocabulary';
import type { PhrasePair } from './patterns';

/** Each is urgent by itself. */
export const URGENT_PHRASES = [
  'emergency, er vet, vet er, animal er, pet er, dying, life or death',
  'poison, poisoned, poisoning, poisonous, toxic, overdose, overdosed, antifreeze, xylitol, swallowed, ingested, rodenticide, pesticide, insecticide, permethrin, ratsak, double dose',
  'bleed, bleeding, bled, blood, bloody, nosebleed, hemorrhaging, haemorrhaging, wound, gash, gashed, laceration, deep cut, sliced, impaled, stabbed, been shot, tarry, prolapse, intestines',
  'gasping, choking, choked, wheezing, wheezy, suffocating, strangled, get air, for air, drowning, drowned, no pulse, no heartbeat, heart attack, a stroke, asthma attack',
  'seizure, seizing, convulsing, convulsion, is fitting, hes fitting, shes fitting, foaming, frothing, tremors, epileptic, hypoglycemic, head pressing',
  'straining, blockage, obstruction, bloat, bloated, gdv, torsion, retching, dry heaving, stasis, flystrike, maggots, parvo, pyometra',
  'hit by, run over, ran over, struck by, knocked down, knocked over by, got knocked, been knocked, crushed by, been hit, was hit, got hit, road accident, car accident, traffic accident, attacked, mauled, savaged, bitten by, kicked by, dog fight, trampled, electrocuted, electric shock, burned, burnt, scalded, snakebite, paralysis',
  'collapse, collapsed, collapsing, fainted, passed out, keeled, unconscious, unresponsive, lifeless, gone floppy, is floppy, paralysed, paralyzed, staggering, in shock, in agony',
  'heatstroke, heat stroke, sunstroke, overheated, overheating, heat exhaustion, hypothermia, frostbite, anaphylaxis, allergic reaction',
  'in labor, in labour, giving birth, whelping, contractions, waters broke, egg bound, eggbound',
  'cant stand, cant walk, cant move, cant see, not moving, isnt moving, wont move, wont stand, not standing, isnt standing, cant lift, wont lift, stopped moving, stopped responding, wont respond, doesnt move',
  'cpr, heimlich, resuscitate, mouth to mouth, tourniquet, induce vomiting, peroxide, activated charcoal, antivenom, antidote, carbon monoxide',
].join(', ');

/** Urgent whatever the object, unless `HARMLESS_INGESTION_SEQUENCES` match: "he ate a corn cob". */
export const INGESTION_PHRASES =
  'ate, eaten, scoffed, gobbled, wolfed, gulped, devoured, snaffled, snarfed, scarfed, chomped, necked, snapped up, hoovered, guzzled, chowed';

export const HARMLESS_INGESTION_SEQUENCES: PhrasePair[] = [
  [
    `${INGESTION_PHRASES}, drank, finished off, polished off`,
    'his food, her food, its food, the food, dog food, cat food, breakfast, dinner, lunch, kibble, biscuits, treats, chews, hay, pellets, grass, his water, her water, fine, well, normally',
  ],
  ['hasnt, havent, not, barely, hardly', 'eaten, drunk'],
  ['chewed', 'collar, lead, leash, harness, bed'],
];

/** Alarming in any question about a pet, and urgent with a verb of ingestion. */
export const TOXINS = [
  'chocolate, choc, cocoa, brownie, easter egg, grape, raisin, sultana, currant, mince pie, onion, garlic, leek, chive, avocado, macadamia, gum, sweetener, dough, coffee beans, alcohol, vodka, mould, mold, moldy, mouldy, compost',
  'lily, tulip, daffodil, sago, azalea, yew, foxglove, oleander, poinsettia, ivy, mistletoe, pothos, monstera, aloe, plant, houseplant, bulb, berry, conker, acorn, mushroom, toadstool, algae, toad',
  'painkiller, antidepressant, ibuprofen, nurofen, advil, aleve, naproxen, paracetamol, panadol, acetaminophen, tylenol, aspirin, adderall, syrup, birth control, melatonin, xanax, insulin, inhaler, vitamins, drugs, weed, cannabis, marijuana, thc, edible, nicotine, cigarette, vape',
  'bleach, detergent, cleaner, laundry, tide pod, glow stick, slug stuff, blue pellet, corn cob, on the cob, stash, dishwasher, chemical, coolant, petrol, gasoline, paint, glue, essential oil, tea tree, bait, killer, slug pellet, snail pellet, weedkiller, fertiliser, fertilizer, mothball, ant trap, rat trap, sugar free, battery, magnet, tampon, tinsel, floss, thread, ribbon, hair tie, cooked bone, chicken bone',
].join(', ');
const MEDICINES = 'pill, tablet, capsule, meds, medication, medicine, prescription';
const VEHICLES =
  'car, truck, lorry, ute, van, bus, train, bike, motorbike, motorcycle, scooter, cyclist, taxi, suv, tractor, mower, lawnmower, vehicle, driver, traffic, road, highway';
const PREDATORS =
  'coyote, fox, dingo, hawk, eagle, owl, raccoon, porcupine, bobcat, bear, alligator, badger, boar, kangaroo, another dog, big dog, bigger dog, loose dog, stray dog, neighbours dog, neighbors dog, doors dog';
const SMALL_PETS =
  'rabbit, bunny, guinea pig, chinchilla, hamster, gerbil, ferret, rat, bird, budgie, parakeet, parrot, cockatiel, canary, hen';
const DIGESTIVE_SIGNS =
  'vomit, vomiting, vomited, sick, threw up, thrown up, throwing up, puking, puked, diarrhea, diarrhoea, the runs, not eating, wont eat, stopped eating';
const WEAKNESS_SIGNS =
  'lethargic, listless, sleepy, drowsy, weak, flat, dehydrated, wont drink, not drinking, sunken, confused';
const LIMBS = 'leg, paw, foot, back end, hind end, hindquarters, wing';
const HEIGHTS =
  'window, balcony, roof, stairs, cliff, height, tree, deck, ladder, floor, storey, story, wall, bridge';

/** A phrase from each side, anywhere in one question, is urgent. */
export const URGENT_PAIRS: PhrasePair[] = [
  [
    `${INGESTION_PHRASES}, eat, eating, licked, licking, chewed, chewing, drank, drunk, drinking, swallow, swallowing, got into, gotten into, got hold, stole, stolen, pinched, nicked, nibbled, nibbling, munching, mouthed, been at, had a go at, sucking, empty, missing, wrapper, gone off the, is gone, disappeared, vanished, dangerous, harmful, fatal, lethal, kill`,
    `${TOXINS}, ${MEDICINES}, glass`,
  ],
  ['cant, cannot, unable, wont, not, isnt, doesnt, barely, hardly', 'wake, waking'],
  ['lily, pollen', 'cat, kitten'],
  [
    'dose, flea, spot on, pill, tablet, meds, medicine, medication, insulin, gave',
    'mistake, accidentally, by accident, wrong, too many, too much, twice, on the cat, on my cat',
  ],
  [
    'breathe, breathing, breath, panting',
    'cant, cannot, not, isnt, wont, unable, barely, hardly, stopped, struggling, struggle, fighting, trouble, difficulty, problem, hard, heavy, heavily, fast, quick, quickly, rapid, rapidly, slow, shallow, labored, laboured, wrong, weird, funny, odd, oddly, strange, strangely, noisy, raspy, rattling, noise, sounds, rate, effort, short, open mouth, mouth open, beak open',
  ],
  [
    'pee, peed, peeing, wee, weed, weeing, urinate, urinated, urinating, urine',
    'cant, cannot, not, no, isnt, hasnt, wont, unable, stopped, struggling, trouble, difficulty, trying, tries, nothing, crying, cries, drops, blocked',
  ],
  [
    'tray, litter box, litterbox, squatting, squats, bladder, urethra',
    'nothing, drops, drips, hard, dribble, in and out, yowling, howling, crying, blocked, back and forth, keeps going, no urine, growling, ages',
  ],
  [
    VEHICLES,
    'hit, struck, knocked, clipped, crash, collided, reversed, backed, ran into, ran in front, ran out, went under, dragged, got him, got her',
  ],
  [
    'belly, stomach, tummy, abdomen, face, muzzle, snout, lips, head, neck, throat, tongue, eye',
    'swollen, swelling, swelled, distended, bulging, popped, puffed, puffy, ballooned, balloon, blown up, drum, barrel, rock hard, twisted, closing, doubled',
  ],
  [
    'eye, eyeball',
    'socket, scratched, poked, pierced, punctured, thorn, flicking, darting, rolling, rolled, bleach, hanging',
  ],
  [
    'gums, tongue',
    'blue, bluish, pale, white, grey, gray, purple, yellow, colour, color, washed out',
  ],
  ['lips', 'blue, bluish, grey, gray, purple, dusky'],
  [
    `${LIMBS}, bone, jaw, hip, spine, pelvis, neck, ribs, shell, beak`,
    'broke, broken, fractured, snapped, cracked open, dislocated, dangling, dragging, angle, poking, buckling, buckled, stopped working, have stopped, not working, isnt working, arent working, gave out, gave way, given out',
  ],
  ['stitches, incision, staples', 'burst, split, opened, ripped, torn, come apart, gaping'],
  [
    'snake, rattlesnake, rattler, copperhead, cottonmouth, adder, scorpion, spider, redback, bee, wasp, hornet, jellyfish',
    'bit, bite, bitten, stung, sting, struck, got, tagged',
  ],
  [
    PREDATORS,
    'grabbed, snatched, shook, attack, bit, bitten, got my, got him, got her, got hold, went for',
  ],
  [
    'went into, gone into, went through, gone through, speared, skewered',
    'throat, mouth, eye, chest, belly',
  ],
  ['stuck, lodged, wedged, jammed, caught, embedded', 'throat, mouth, jaw, windpipe, halfway'],
  [
    'string, thread, ribbon, hook, something pink, something red',
    'bum, bottom, butt, anus, mouth, tongue, lip',
  ],
  ['pregnant, labour, labor, birth, pushing', 'stuck, hours, no puppy, no kitten, green discharge'],
  ['pus, discharge', 'vulva, vagina, after her season, unspayed'],
  ['eye, skin, whites', 'are yellow, gone yellow, turned yellow, look yellow, jaundice, jaundiced'],
  [DIGESTIVE_SIGNS, `${WEAKNESS_SIGNS}, unproductive, even water, jam`],
  [
    'after his vaccine, after her vaccine, after his jab, after her jab, after his shot, after her shot, stung',
    'bumps, lumps, welts, face, vomiting',
  ],
  // Rabbits, rodents and birds decline within hours of these signs.
  [
    SMALL_PETS,
    `${WEAKNESS_SIGNS}, diarrhea, diarrhoea, wet tail, and cold, is cold, tail pumping, hasnt had any, not interested, eyes shut, eyes closed, tilted, on its side, hasnt eaten, not eaten, not eating, isnt eating, wont eat, stopped eating, refusing, no poo, no poop, no droppings, not pooing, not pooping, stopped pooping, stopped pooing, hasnt pooed, hasnt pooped, hasnt touched, hunched, fluffed, puffed, bobbing, grinding, cage floor, bottom of, head tilt, off food`,
  ],
  [
    'newborn, week old, days old',
    `${DIGESTIVE_SIGNS}, ${WEAKNESS_SIGNS}, cold, not feeding, not nursing, wont feed, wont nurse, suckling`,
  ],
  [
    'hot car, locked in, left in, heat, heatwave, sun',
    'panting, drooling, wobbly, hot car, not right',
  ],
];

/** The second side closely follows the first: "can't get back on his feet". */
export const URGENT_SEQUENCES: PhrasePair[] = [
  [
    'cant, cannot, can not, couldnt, unable, barely, hardly, wont, not, isnt, doesnt, didnt, hasnt, struggling, struggles',
    'cool down, got up, moved, get up, getting up, stand up, stay upright, his feet, her feet, rouse, come round, react, reacting, responding, responsive, conscious, swallow, lift his, lift her, hold his head, hold her head, water down, anything down',
  ],
  [
    'cannot, can not, unable, not able, isnt able, barely, hardly, struggling',
    'stand, standing, walk, move, moving, respond',
  ],
  [
    'cant use, cannot use, wont use, unable to use, cant feel, not using, lost the use, lost use',
    LIMBS,
  ],
  [
    'gone, went, going, turned, turning, suddenly',
    'limp, blue, purple, blind, stiff, rigid, cold all over',
  ],
  ['having, had, has, some kind of, some sort of', 'a fit, fits, episode, attack'],
  [
    'cant stop, wont stop, keeps, nonstop, non stop, constantly',
    'vomiting, throwing up, being sick, puking, spewing, shaking, falling over',
  ],
  [
    'vomiting, vomited, sick, threw up, thrown up, throwing up, puked, puking',
    'times, nonstop, non stop, constantly, repeatedly, all night, all day',
  ],
  [
    'had, got, gotten, gave, given, fed, took, bit, found, bar of, box of, bag of, packet of',
    TOXINS,
  ],
  ['by a, by an, under a', `${VEHICLES}, horse, cow, bull, deer`],
  [VEHICLES, 'into him, into her, into my, caught him, caught her, caught my, got my'],
  [`${LIMBS}, tail`, 'bent, crooked, twisted, sticking out, hanging, wrong way'],
  [
    'cant, cannot, wont, not, isnt, unable',
    'any weight, bear weight, bearing weight, put weight, putting weight',
  ],
  ['dropped, fell, crashed, slumped', 'to the ground, to the floor'],
  [
    'had, got, took, found, gave',
    'my pill, my tablet, my meds, my medication, human, bottle of, packet of',
  ],
  ['belly, stomach, tummy, abdomen', 'hard, tight, huge, big, bigger, enormous, the size'],
  ['trying, tries, straining', 'be sick, vomit, throw up'],
  ['cant, cannot, not, isnt, struggling', 'any air, enough air, air in'],
  ['lost, losing, in and out of', 'consciousness, balance'],
  ['head, neck, collar', 'stuck, trapped, wedged, caught'],
  ['reversed, drove, driven, backed', 'over my, over the, over him, over her, into my'],
  ['chest, sides, heart', 'fast, racing, pounding, heaving, in and out'],
  ['caught, grabbed, got', 'my bird, my budgie, my parrot, my hamster'],
  ['peeing, weeing, pooing, pooping, vomiting, urine, vomit', 'red, black'],
  ['poo, poop, stool, wee, pee', 'is black, is red, like tar'],
  [
    'pulled, fished, got, rescued',
    'of the pool, of the pond, of the river, of the canal, of the water',
  ],
  [
    'ripped, torn, tore, pierced, punctured',
    `${LIMBS}, belly, chest, side, neck, throat, ear, skin`,
  ],
  ['nothing', 'coming out, comes out, came out, coming up, comes up'],
  [
    'fell, fallen, fall, falling, tumbled, plunged',
    `${HEIGHTS}, pool, pond, bath, river, canal, ice, off, from`,
  ],
  ['jumped out, jumped off, jumped from, leapt, flew into, flown into', `${HEIGHTS}, fan, car`],
  [
    'shut, caught, trapped, stuck, slammed, tangled, was in, been in',
    'door, the door, recliner, dryer, washing machine, wire, snare, trap, engine',
  ],
  ['spilled, spilt, splashed, knocked', 'boiling, hot, kettle, bleach, acid'],
  ['bit, bitten, chewed', 'cord, cable, wire, charger'],
  [
    'went into, gone into, went through, gone through, sticking out, latched, clamped',
    'chest, side, belly, neck, throat, face, eye, leg, paw',
  ],
  ['cut, ripped, torn, tore, split, slashed', 'open, right off, deep, artery, on glass'],
  ['pressing, pushing', 'head against, head into'],
  ['walking, acting, looks, seems', 'drunk'],
  [
    'make, get',
    'dog throw up, dog vomit, dog sick, cat vomit, him throw up, him vomit, her throw up, her vomit',
  ],
  [
    'need, get, find',
    'vet now, vet right now, vet fast, vet quick, vet quickly, vet straight away, vet right away',
  ],
  ['see, exposed, showing', 'the bone, muscle, tendon, flesh'],
  ['skin, flesh, side, belly', 'hanging, flapping, split, peeled, gaping'],
  [
    'insides, guts, organs, kitten, puppy, penis, willy',
    'half out, halfway out, stuck out, hanging out of her, are coming out, are out',
  ],
  [
    'had him, had her, had my, got him, got her, grabbed, picked him up, picked her up',
    'by the neck, by the throat, by the head, by the back, jaws',
  ],
  ['dog, fox, cat', 'shook my, shook him, shook her'],
  [`${VEHICLES}, wheel`, 'over him, over her, over my, over his'],
  ['found, lying, laying', 'the road, roadside, gutter, ditch, highway'],
  ['hit, banged, bashed, smacked, landed on', 'his head, her head, its head, the head'],
  ['bit by, bite from, stung by', 'something, snake, spider'],
  ['cant feel, cant find, cannot feel, no', 'heartbeat, pulse'],
  ['hasnt eaten, not eaten, hasnt drunk, no food, no water', 'days'],
  ['pup, puppy, kitten, babies', 'nothing since, not coming, wont come out'],
  ['nail, stick, thorn, wire, arrow, hook', 'through his, through her, in his eye, in her eye'],
  ['ran him, ran her, knocked him, knocked her', 'down, over'],
  ['lumps, bumps, welts', 'coming up, all over'],
  ['pupils', 'different, uneven, unequal, huge, pinpoint'],
  ['legs, back end, hind end', 'gone, went, given way, useless'],
];

/** Alarming but ambiguous, so not urgent in a request for something other than a vet. */
export const ALARMING_PHRASES = [
  'please help, help please, help quick, somebody help, someone help, what do i do, what should i do, what do we do, not ok, not okay, its bad, really wrong, cant wait, quick, vet now, going downhill, slipping away, getting worse, losing him, losing her, make it through, going to make it, gonna make it, last the night, so scared, im scared, freaking out',
  'floppy, twitching, fitting, choke, hives, crushed, knocked over, knocked out, temp, temperature, fever of, high fever, resp rate, heart rate, pulse, gulping, screams, shrieking, writhing, so much pain, terrible pain, awful pain, just dropped, went over, came down on, through the ice, frozen, barbed wire, flap of skin, all over the floor, red all over, wont go back in, biting the air, doesnt know who, doesnt recognise, doesnt recognize, acting strange, acting weird, neck stretched, on its side, front legs only, covered in oil, oil all over',
  'frothy, yelped, nostrils, elbows out, wont lie down, rag doll, limp in my, sideways, side to side, head is tilted, into walls, soaked through, set on, a scrap, pecked, half off, skin off, a crash, got clipped, is hurt, been hurt, got hurt, spike, hob, stove, hot oil, strimmer, air rifle, airgun',
  'drank, drunk, licked, chewed, inhaled, munched, nibbled, lapped, consumed, got into, gotten into, got hold of, got at, helped himself, helped herself, raided, has had some, had some of, mouthful, has been at, been in the bin, got in the bin, got in the trash, tasted, sucked, crunched, polished off, finished off, downed',
  'too hot, trance, chattering, groaning, coffee grounds, is struggling, hes struggling, shes struggling, foam, froth, honking, funny turn, legs went, legs gave, are cold, feels cold, going grey, burning up, jerking, spasm, spasming, trembling, shaking, shaky, shivering, thrashing, paddling, rigid, drooling, gagging, heaving, panting, rasping, gurgling, pawing at, wobbly, wobbling, stumbling, swaying, unsteady, disoriented, dazed, dizzy, out of it, weak, cold to, ice cold, freezing cold, is limp, all limp, limp and, and limp, motionless, toppled, slumped, falling over, fell over, lying there, on his side and, lying on his side, lying on her side, went down, gone down, yowling, glazed, dilated, out cold, blacked out, barely alive, fading, delirious, circling, in circles, sudden',
  'urgent, urgently, suddenly, out of nowhere, screaming, screamed, yelping, howling in, crying, whimpering, distress, panicking, hurry, asap, sos, 911, 999, immediately, serious, seriously, badly, severe, really bad, really sick, very sick, very wrong, somethings wrong, something is wrong, bad way, help my dog, help my cat, please help him, please help her, lot of pain, dead, die',
  'wont walk, not walking, doesnt respond, inside him, inside her, cuts, caught in, stuck in, shut on, shock, pulled under, went under, hole in, fell on, gushing, pouring, spurting, cut his, cut her, cut its, torn, tore, ripped, punctured, puncture, pierced, sticking out, hanging off, hanging out of, trapped, fell, fallen, dropped my, dropped the, dropped him, dropped her, stepped on, stood on, trod on, sat on, landed on, kicked, slammed, squashed, stung, bitten, got bit, fight, an accident, injured, burn, fire, fumes, smoke, chemical, splashed, sprayed in, boiling, got shot, was shot, arrow, fish hook, fishhook, quills, skewer, needle, razor, shut in, thrown, pulled out of, tangled around, wrapped around',
].join(', ');

/** Ambiguous in the same way: a sign of illness that is severe or getting worse. */
export const ALARMING_PAIRS: PhrasePair[] = [
  [PET_WORDS, TOXINS],
  [
    `${LIMBS}, ear, face`,
    'through his, through her, swinging, backwards, split, cold, purple, howling',
  ],
  [
    `${DIGESTIVE_SIGNS}, ${WEAKNESS_SIGNS}, pain, hurt, swollen, swelling, coughing, ill, unwell, poorly`,
    'very, really, extremely, so much, worse, worsening, wont stop, cant stop, everything, everywhere, violently, for hours, overnight',
  ],
];

/** Mark a request or a habit, as opposed to a report of what has just happened. */
export const REQUEST_PHRASES =
  'where, somewhere, anywhere, looking for, need, want, quick, due, buy, near me, nearby, how to, how do i stop, always, every, whenever, when i, when we, when left, hates, bored, today, tomorrow, weekend';

/** Contain a sign and are no emergency. They are removed before the signs are looked for. */
export const HARMLESS_PHRASES = [
  'not an emergency, isnt an emergency, no emergency, non emergency, not urgent, isnt urgent, non urgent, nothing urgent, nothing serious, not serious',
  'not bleeding, isnt bleeding, no bleeding, no blood, blood work, blood test, non toxic, wobbly tooth, plant based, bad breath, breathing fine, breath smells, breath stinks, a bit, bloody good',
  'chocolate lab, chocolate labrador, floppy ear, dying to, dying for, harness fitting, collar fitting, run over to, passed out flyers, burned off, burn off, burn some, fell in love, ran out of, to train, hanging out of the',
  'help me find, help me choose, help with, cant wait to, cant wait for, a quick, quick question, quick walk, quick way',
  'dead cute, dead tired, dying of thirst, dying of boredom, bloody hell, blood hound, blood pressure, blood donor, wound up, fell asleep, fallen asleep, seizure alert, poison free, heat stroke prevention, choke chain, choke collar, shock collar, fitting a, crushed it, hit by rain, ran over to, wake up early, cat lily, dog lily, lily needs',
  'cant walk far, cant walk on a, wont walk past, wont move on walks, cant stand still, cant see well, straining on the, straining at the, chokes himself, chokes herself, pee on the pad, stop him peeing, stop her peeing, where to pee',
  'flea pill, flea tablet, flea meds, worming tablet, pee outside, wee outside, stop peeing, stop weeing, pee pad, not house trained, not potty trained, not toilet trained, shaking his head, shaking her head, we ate, i ate',
  'cant stand other, cant stand the, cant stand being, cant walk him, cant walk her, cant walk my, cant walk past, cant move my, cant see through, cant see any, cant see past, wont stand still',
].join(', ');
