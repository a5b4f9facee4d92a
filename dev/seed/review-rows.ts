import type { SeedUserId } from './members';

type ReviewRow = [author: SeedUserId, stars: number, daysAgo: number, text: string];

/** By place id. Only the invented businesses are reviewed, never a real park. */
// prettier-ignore
export const REVIEWS: Record<string, ReviewRow[]> = {
  'the-muddy-boot': [
    ['sam', 5, 2, 'Water bowl arrived before my coffee did. Biscuit now pulls towards this door from two blocks away.'],
    ['tom', 5, 6, 'Enough floor for a greyhound to lie down without tripping anyone, which is rare.'],
    ['aiko', 4, 11, 'Lovely on weekdays. Saturday mornings are a lot for a dog who likes his space.'],
    ['priya', 5, 19, 'They keep towels by the door for rainy days. The cardamom bun is worth the walk alone.'],
    ['jamal', 4, 33, 'Good espresso, and hooks under the tables for leads.'],
    ['rosa', 5, 48, 'They remembered Churro’s name on our second visit. Mine took a month.'],
    ['nina', 3, 70, 'Friendly staff, but it gets warm inside for a husky and there are no outdoor tables.'],
  ],
  'kindred-paws-veterinary': [
    ['lena', 5, 4, 'A separate waiting room for cats made all the difference. Pierogi came out of the carrier by herself.'],
    ['priya', 5, 27, 'They explained every option and its cost before doing anything, then called the next day to check on Miso.'],
    ['tom', 4, 55, 'Thorough and gentle. Book a couple of weeks ahead for routine visits.'],
    ['omar', 5, 90, ''],
  ],
  'night-owl-animal-er': [
    ['sam', 5, 15, 'Biscuit ate half a box of raisins at midnight. Seen in ten minutes, home by morning. Thank you.'],
    ['nina', 4, 41, 'A long wait for a cut paw, since sicker pets go first, but they kept us updated throughout.'],
    ['jamal', 5, 102, 'Call on your way and they meet you at the car. Calm people on a bad night.'],
  ],
  'fluff-fold': [
    ['priya', 5, 8, 'Koda went in smelling of the lake and came out looking like a calendar photo.'],
    ['rosa', 5, 22, 'The only place that can trim Churro’s nails without an argument. Walk-ins are fine.'],
    ['nina', 4, 37, 'Removed what looked like a second husky. It took three hours, so plan your day.'],
    ['lena', 5, 80, 'Cat-only hours on Tuesday mornings, with no dryers running.'],
  ],
  'kibble-cupboard': [
    ['jamal', 5, 3, 'They talked me out of the expensive food and sent us home with samples instead.'],
    ['aiko', 4, 29, 'Small but well chosen. They fitted three harnesses on Mochi before we found the one.'],
    ['sam', 4, 61, 'Treat bins are at beagle height. You have been warned.'],
  ],
  'flat-white-fetch': [
    ['aiko', 4, 5, 'A sunny patio with heaters in winter. You can order at the window, so no tying up outside.'],
    ['tom', 5, 24, 'Blankets for people and for greyhounds.'],
    ['grace', 4, 52, 'Nobody blinked at a lorikeet in a backpack.'],
  ],
  'slack-leash-school': [
    ['jamal', 5, 12, 'Six weeks, all rewards, no gadgets. Blue can now pass a skateboard without herding it.'],
    ['nina', 5, 44, 'Classes of five, so you get real attention. The homework videos help.'],
    ['rosa', 4, 75, 'Good with small dogs. Parking is tight in the evening.'],
  ],
  'the-sleeping-lurcher': [
    ['tom', 5, 9, 'A real fire, a jar of biscuits on the bar and a dog under most tables.'],
    ['omar', 3, 35, 'Great early on, but too loud for animals once quiz night starts.'],
  ],
  'nine-lives-mercantile': [
    ['omar', 5, 14, 'The best range of cat harnesses in the city, and staff who have really used them.'],
    ['lena', 4, 58, 'Single cans to try before you commit to a case.'],
  ],
  'the-squeaky-shelf': [['rosa', 4, 17, 'Coats that fit a five-pound dog. Wide aisles too.']],
  'tidy-tails-parlor': [
    ['aiko', 4, 20, 'Quiet, one dog at a time. Mochi barely screamed.'],
    ['sam', 3, 66, 'A tidy job, though pick-up ran an hour late.'],
  ],
  'whiskerfield-cat-clinic': [['omar', 5, 31, 'Warm towels, low voices and not a dog in sight.']],
  'feather-fur-exotics': [
    ['felix', 5, 7, 'They spotted Clover’s tooth problem when two other vets had missed it.'],
    ['grace', 5, 46, 'A vet who knows what a lorikeet eats. Worth crossing town for.'],
    ['theo', 5, 88, 'Took a hamster as seriously as any other patient.'],
  ],
  'hay-hop-small-pets': [['felix', 5, 10, 'Fresh hay by the bale, and they let you smell it first.']],
  'sunbeam-cat-lounge': [
    ['lena', 5, 13, 'Every cat is up for adoption and has somewhere to hide. Book the first slot, when they’re awake.'],
    ['theo', 4, 39, 'Came for a coffee and stayed two hours because someone fell asleep on my coat.'],
  ],
  'pillow-fort-pet-hotel': [['priya', 4, 64, 'Photos twice a day, and Koda slept for two days afterwards.']],
  'open-door-animal-rescue': [['tom', 5, 120, 'Honest about every animal’s quirks, and still answering our questions a year on.']],
  'the-soggy-terrier': [['tom', 5, 150, 'Found it on holiday. Harbour views and a hose by the door for muddy paws.']],
  'kelpie-crema': [['grace', 5, 200, 'Deep shade and iced water for the dogs.']],
};
