// Needs that two parts of a question state together, as comma-separated phrases.
import type { PhrasePair } from './patterns';
import { BODY_PARTS } from './vocabulary';
import type { EventType } from '../events/schemas';
import type { PlaceCategory } from '../places/schemas';

const GOODS =
  'food, pouches, tins, kibble, litter, treats, toy, ball, bed, lead, leash, collar, harness, crate, cage, tank, bowl, fountain, feeder, brush, shampoo, jacket, raincoat, tag, hay, seed, millet, pellets, bags, pads, perch, wheel, flap, gate, clippers, cone, nappies, diapers, scratcher, goodies, crickets, wipes, ramp, present, gift';
const HABITS =
  'keeps, stop, always, constantly, every time, whenever, when i, when we, when the, again, problem';
const HOUSEHOLD =
  'house, indoors, inside, sofa, couch, furniture, carpet, rug, shoes, counter, curtains, garden, yard, crate, door, doorbell';
const STRANGERS =
  'other dogs, people, strangers, visitors, guests, kids, children, men, postman, mailman, postie, bikes, cars, joggers, squirrels, sheep, the cat, fireworks, thunder, left alone';

/** Both sides in order and close together. The first category that matches is the need. */
export const NEED_SEQUENCES: [PlaceCategory, PhrasePair[]][] = [
  [
    'groomer',
    [
      [
        'coat, fur, hair, fluff, beard',
        'mess, long, ridiculous, wild, out of control, everywhere, all over, over his eyes, over her eyes, sorted, done, thick, clumps, knotted, greasy, cut, tidying',
      ],
      [
        'needs, could do with, could use, due',
        'brush, tidy, tidying, scrub, cut, clean up, freshen up',
      ],
      ['looks like, smells like, smells of', 'mop, sheep, yeti, bear, wookie, swamp, fish, drain'],
    ],
  ],
  [
    'vet',
    [
      [
        BODY_PARTS,
        'red, sore, swollen, smell, smelly, stinks, awful, runny, watery, cloudy, crusty, flaky, oozing, loose, inflamed, infected, hurts',
      ],
      [
        'licking, scratching, rubbing, biting his, biting her, biting at, chewing, holding up, favouring, favoring, wrong with, plucking, runny, watery, smelly',
        BODY_PARTS,
      ],
      [
        'drinks, drinking, peeing, weeing, sleeping, eating',
        'more than, less than, a lot, loads, so much',
      ],
      ['put on, putting on, gained, gaining, lost, lose, losing', 'weight, fur, hair'],
      ['get, getting, need, have', 'fixed, snipped, seen, examined'],
      [
        'not, isnt, doesnt seem, hasnt been, seems',
        'himself, herself, eating, feeling, off colour',
      ],
      ['can, to, should, could', 'look at, see him, see her, examine'],
    ],
  ],
  [
    'trainer',
    [
      [
        'pees, peeing, wees, weeing, poos, pooing, poops, pooping, marking, spraying, accidents, chews, chewed, eating, shredded, destroyed, wrecks, digs, scratching, steals, cries, crying, whines, howls',
        `${HOUSEHOLD}, ${HABITS}, when left, all night, all day`,
      ],
      [
        'hates, chases, chasing, terrified, scared, frightened, anxious, goes for, nips, snapped, bad with, not good with, cant stand, fights with',
        STRANGERS,
      ],
      [
        HABITS,
        'stealing, chasing, escaping, begging, humping, howling, whining, meowing, screaming, running off, running away, fighting, mouthing',
      ],
      ['goes, going', 'mental, crazy, nuts, mad, berserk, ballistic, bonkers'],
      [
        'wont, doesnt, never, refuses, learn, how to, get him to, get her to',
        'sit, stay, drop, listen, come back, settle, obey, nicely, on the lead, on a leash, on the leash',
      ],
      ['bit, bitten, snapped at', 'neighbour, neighbor, me, someone, child, postman, visitor'],
      [
        'nightmare, terrible, awful, bad, impossible',
        'on the lead, on lead, on the leash, on leash, on a leash',
      ],
      ['wont go, wont use, not using, isnt using, stopped using', 'crate, litter, tray'],
      ['drags, yanks', 'me, us'],
      ['steals, nicks, pinches, takes', 'food, the table, the counter'],
    ],
  ],
  ['cafe', [['food, eat, drink', 'with my dog, with the dog, with my pup, with the pup']]],
  [
    'store',
    [
      [
        'out of, low on, a new, need new, bigger, outgrown, pick up, stock up, need a, need dog, need cat, need some, with some, need more, i get, where to get, to get a, to get some, i find, who has, birthday, christmas',
        GOODS,
      ],
      [GOODS, 'falling apart, worn out, too small, left for, run out'],
    ],
  ],
];

/** Requests for an event that do not name it, matched as `NEED_SEQUENCES` are. */
export const EVENT_SEQUENCES: [EventType, PhrasePair[]][] = [
  [
    'walk',
    [
      [
        'walk, walkies, walking, hiking',
        'with other, with others, with people, together, in a group',
      ],
      [
        'anyone, people, others, someone, company, join, buddy, group',
        'to walk, for a walk, walking, hiking, walkies',
      ],
    ],
  ],
  [
    'meetup',
    [
      [
        'meet, know, connect with, hang out, play with, chat with, introduce',
        'dogs, pups, puppies, owners, people, parents, lovers, others',
      ],
      ['dogs, pups, puppies, owners', 'to play with, meeting, hanging out'],
      ['need, find, make, want, looking for', 'friends, buddies, pals, mates'],
    ],
  ],
  [
    'adoption',
    [
      [
        'need, needing, looking for, waiting for, give, offer',
        'a home, new home, good home, loving home, family member',
      ],
      [
        'want, like, love, ready, thinking, looking',
        'getting a dog, getting a cat, getting a puppy, getting a kitten, get a cat, get a rabbit, to rescue, new pet',
      ],
      [
        'dogs, cats, puppies, kittens, rabbits, pets, animals, rescue',
        'available, need homes, need a family, to take home',
      ],
    ],
  ],
];

/** Asks for a store whatever the goods: "where can I buy flea treatment?" */
export const PURCHASE_PHRASES =
  'buy, buying, purchase, sell, selling, stocks, stockist, replace, replacement';

/** A term after one of these is the subject only when the question has no other. */
export const SETTING_PREFIXES =
  'at the, done the, tried the, mid, on a, from a, piece of, in the, on the, from the, after the, after a, by the, near the, near a, my, our, on, every, during, wont';

/** Put a question out of scope, unless it names a place, an event or one of `PET_WORDS`. */
export const OFF_TOPIC_PHRASES =
  'how many, who invented, who wrote, history of, meaning of, recipe, cook, bake, phone, iphone, laptop, computer, wifi, tv, movie, song, tickets, flight, car, weather, forecast, password, account, app, bank, tax, shares, bitcoin, homework, gym, marathon, myself, my hair, my nails, my tooth, my teeth, my back, husband, wife';
export const PET_WORDS =
  'pet, animal, dog, doggy, doggo, pup, puppy, pooch, cat, kitten, kitty, rabbit, bunny, bird, he, hes, him, his, she, shes, her';
