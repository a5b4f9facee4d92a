// Signs of an emergency, as comma-separated phrases. A false alarm costs less than a missed one.

/** Each is urgent by itself. */
export const URGENT_PHRASES = [
  'emergency, urgent, urgently, er vet, vet er, animal er, pet er, dying, life or death',
  'poison, poisoned, poisoning, poisonous, toxic, overdose, overdosed, antifreeze, xylitol, swallowed, ingested',
  'bleed, bleeding, bled, blood, bloody, hemorrhaging, haemorrhaging, wound, gash, deep cut, cut open, sliced, impaled, stabbed, been shot',
  'gasping, choking, choked, choke, wheezing, suffocating, strangled, turning blue, going blue, get air, for air, drowning, drowned, no pulse, no heartbeat, heart attack, a stroke',
  'seizure, seizing, convulsing, convulsion, having a fit, had a fit, has a fit, having fits, fitting, foaming, frothing, tremors, shaking uncontrollably, twitching',
  'straining, blocked bladder, blockage, bloat, bloated, retching, dry heaving',
  'hit by, run over, ran over, struck by, knocked down, knocked over, road accident, car accident, car crash, attacked, mauled, bitten by, dog fight, trampled, crushed, electrocuted, burned, burnt, scalded',
  'collapse, collapsed, collapsing, fainted, passed out, unconscious, unresponsive, not responding, lifeless, gone limp, went limp, floppy, paralysed, paralyzed, staggering, in shock, in agony, screaming',
  'heatstroke, heat stroke, sunstroke, overheated, overheating, hot car, hypothermia, anaphylaxis, allergic reaction, snakebite, nosebleed, bleeds, prolapse, heat exhaustion, frostbite, electric shock, asthma attack, epileptic, hypoglycemic, parvo, nothing coming out, nothing comes out, rodenticide, pesticide, insecticide, permethrin, slug killer, rat killer, ant killer, weed killer',
  'in labor, in labour, giving birth, cant stop vomiting, wont stop vomiting, keeps vomiting',
].join(', ');

/** A phrase from each side, anywhere in one question, is urgent. */
export const URGENT_PAIRS: [string, string][] = [
  [
    'ate, eat, eaten, eating, licked, licking, chewed, chewing, drank, drunk, drinking, swallow, swallowing, had, got, gotten, stole, gave, given, fed, took, nibbled',
    'chocolate, cocoa, brownie, grape, raisin, sultana, onion, garlic, gum, bleach, detergent, cleaner, lily, tulip, daffodil, mushroom, pill, tablet, meds, painkiller, ibuprofen, advil, paracetamol, acetaminophen, tylenol, aspirin, battery, bait, slug pellet, fertiliser, fertilizer, weedkiller, weed, cannabis, marijuana, edible, alcohol, macadamia, cigarette, vape, algae, toad, medication, medicine, prescription, insulin, vitamins, nicotine, drugs, coolant, petrol, gasoline, paint, glue, dough, mould, mold, moldy, mouldy, conker, acorn, sago, azalea, yew, foxglove, oleander, houseplant, essential oil, magnet, tampon',
  ],
  [
    'breathe, breathing, breath, panting',
    'cant, cannot, not, isnt, wont, unable, barely, hardly, stopped, struggling, struggle, trouble, difficulty, problem, hard, heavy, heavily, fast, rapid, rapidly, shallow, labored, laboured, weird, funny, strange, strangely, noisy, short, open mouth, mouth open',
  ],
  [
    'pee, peed, peeing, wee, weed, weeing, urinate, urinated, urinating, urine',
    'cant, cannot, not, no, isnt, hasnt, wont, unable, stopped, struggling, trouble, difficulty, trying, nothing, crying, cries',
  ],
  [
    'car, truck, lorry, van, bus, bike, motorbike, motorcycle, scooter, cyclist, taxi, suv, tractor, vehicle, driver, traffic',
    'hit, struck, knocked, clipped, accident, crash, reversed, backed, ran into, ran in front, ran out, went under, dragged',
  ],
  [
    'belly, stomach, tummy, abdomen, face, muzzle, throat, tongue, eye',
    'swollen, swelling, swelled, distended, bulging, popped',
  ],
  ['gums, tongue, lips', 'blue, pale, white, grey, gray, purple'],
  [
    'leg, paw, bone, jaw, hip, spine, wing',
    'broke, broken, fractured, snapped, dangling, dragging, stopped working, not working, gave out, gave way',
  ],
  ['fell, fallen, fall, jumped', 'window, balcony, roof, stairs, cliff, height, tree'],
  [
    'snake, rattlesnake, adder, scorpion, spider, bee, wasp, hornet',
    'bit, bite, bitten, stung, sting',
  ],
  [
    'coyote, fox, hawk, eagle, owl, raccoon, bobcat, bear, alligator, badger, boar, another dog, big dog, bigger dog',
    'grabbed, snatched, shook, attack, bit, bitten, got my, got him, got her, went for',
  ],
  ['stuck, lodged, caught', 'throat, mouth, windpipe'],
];

/** One of these directly before a movement is urgent: "can't stand", "won't wake up". */
export const INABILITY_PHRASES =
  'cant, cannot, can not, barely, hardly, wont, doesnt, stopped, not, isnt, unable to';
export const MOVEMENT_PHRASES =
  'stand, standing, walk, move, moving, get up, getting up, wake, waking, respond, responding, conscious, lift, swallow, use his, use her';

/** Alarming but ambiguous, so urgent only when the question asks for a vet or for nothing. */
export const ALARMING_PHRASES = [
  'ate, eaten, drank, drunk, licked, chewed, scoffed, gobbled, wolfed, gulped, devoured, inhaled, munched, snaffled, nibbled, lapped, consumed, got into, gotten into, got hold of, got at, helped himself, helped herself, raided, has had some, had some of, mouthful, has been at, got in the bin, got in the trash, tasted, sucked, crunched, polished off, finished off, downed',
  'jerking, spasm, spasming, trembling, shaking, shivering, thrashing, paddling, stiff, rigid, drooling, gagging, heaving, panting, wobbly, wobbling, stumbling, swaying, disoriented, dazed, dizzy, weak, cold to, is limp, all limp, motionless, keeled, toppled, falling over, lying there, lying on his side, lying on her side, eyes rolling, eyes are rolling, eyes rolled, went down, gone down, yowling, howling, glazed, dilated, out cold, blacked out, barely alive, fading, delirious, circling, sudden',
  'suddenly, all of a sudden, out of nowhere, yelping, howling in, crying, whimpering, distress, hurry, asap, sos, 911, 999, immediately, serious, seriously, badly, severe, really bad, really sick, very sick, dead, die',
  'gushing, pouring, spurting, cut his, cut her, cut its, torn, tore, ripped, punctured, pierced, sticking out, hanging off, trapped, fell, fallen, dropped my, stepped on, stood on, kicked, slammed, squashed, stung, bitten, got bit, fight, injured, burn, fumes, smoke, chemical, splashed, sprayed in, boiling, savaged, got shot, was shot, arrow, fish hook, fishhook, quills, skewer, needle, razor, shut in, thrown, pulled out of, tangled around, wrapped around',
].join(', ');

/** Contain a sign and are no emergency. They are removed before the signs are looked for. */
export const HARMLESS_PHRASES = [
  'not an emergency, isnt an emergency, no emergency, non emergency, not urgent, isnt urgent, non urgent, nothing urgent',
  'not bleeding, isnt bleeding, no bleeding, no blood, blood work, blood test, non toxic, bad breath',
  'chocolate lab, chocolate labrador, floppy ear, dying to, dying for, harness fitting, collar fitting, run over to, passed out flyers',
  'flea pill, flea tablet, flea meds, worming tablet, pee outside, stop peeing, stop weeing, pee pad, hasnt eaten, not eaten, barely eaten, shaking his head, shaking her head, we ate, i ate',
  'cant stand other, cant stand the, cant stand being, cant walk him, cant walk her, cant walk my, wont walk on, not walk on',
].join(', ');
