import type { EventType } from '@/domain/events/schemas';
import type { WEEKDAYS } from '@/domain/time/local-time';

import type { SeedUserId } from './members';
import type { SeedImage } from './photos';

/** Hours from now, a local hour some days from today, or a local hour on the next such weekday. */
export type SeedStart =
  | { inHours: number }
  | { inDays: number; hour: number }
  | { weekday: (typeof WEEKDAYS)[number]; inWeeks?: number; hour: number };

export interface EventRow {
  id: string;
  title: string;
  type: EventType;
  hostId: SeedUserId;
  placeId: string;
  start: SeedStart;
  goingCount: number;
  description: string;
  meetingPoint?: string;
  capacity?: number;
  cover?: SeedImage;
  seriesId?: string;
}

// prettier-ignore
export const EVENT_ROWS: EventRow[] = [
  { id: 'retriever-meetup', title: 'Retriever meetup', type: 'meetup', hostId: 'priya', placeId: 'wiggly-field', start: { inHours: -0.5 }, goingCount: 9, cover: 'dog-golden-retriever', meetingPoint: 'Inside the double gate', description: 'Goldens, Labs and honorary retrievers. Bring a ball you won’t miss and a towel for the ride home.' },
  { id: 'loose-leash-clinic', title: 'Loose-leash clinic', type: 'class', hostId: 'jamal', placeId: 'slack-leash-school', start: { inHours: 1.5 }, goingCount: 5, capacity: 8, description: 'An hour on walking without the tug of war. Reward-based, all ages. Bring a six-foot leash and very good treats.' },
  { id: 'yappy-hour', title: 'Yappy hour', type: 'other', hostId: 'tom', placeId: 'the-sleeping-lurcher', start: { inHours: 4 }, goingCount: 7, description: 'We have the back room, water bowls and a jar of biscuits. Calm dogs on leashes, please.' },
  { id: 'lakefront-loop', title: 'Lakefront loop', type: 'walk', hostId: 'priya', placeId: 'lincoln-park', start: { weekday: 'saturday', hour: 9.5 }, goingCount: 9, capacity: 12, cover: 'park-meadow-and-hills', seriesId: 'lakefront-loop', meetingPoint: 'By the conservatory steps', description: 'An easy, flat three miles on leashes, with a coffee stop half way. Nervous dogs are welcome at the back.' },
  { id: 'lakefront-loop-2', title: 'Lakefront loop', type: 'walk', hostId: 'priya', placeId: 'lincoln-park', start: { weekday: 'saturday', inWeeks: 1, hour: 9.5 }, goingCount: 2, capacity: 12, seriesId: 'lakefront-loop', meetingPoint: 'By the conservatory steps', description: 'An easy, flat three miles on leashes, with a coffee stop half way. Nervous dogs are welcome at the back.' },
  { id: 'pup-parade', title: 'Best-dressed pup parade', type: 'contest', hostId: 'rosa', placeId: 'oz-park', start: { weekday: 'saturday', hour: 14 }, goingCount: 11, meetingPoint: 'At the Tin Man statue', description: 'Ribbons for best costume, best duo and best refusal to wear a costume. Outfits must let your dog see, breathe and sit.' },
  { id: 'rescue-cats', title: 'Meet the rescue cats', type: 'adoption', hostId: 'lena', placeId: 'sunbeam-cat-lounge', start: { weekday: 'sunday', hour: 15 }, goingCount: 6, cover: 'cat-close-up', description: 'Fourteen cats are looking for homes, including two bonded pairs. Fosters will be there to tell you who is who. Please leave your own pets at home.' },
  { id: 'sniffari', title: 'Slow Sunday sniffari', type: 'walk', hostId: 'aiko', placeId: 'humboldt-park', start: { weekday: 'sunday', hour: 16 }, goingCount: 4, cover: 'park-woodland-stream', meetingPoint: 'The boathouse', description: 'The dogs set the pace and we follow. We rarely cover a mile, and nobody minds.' },
  { id: 'puppy-social', title: 'Puppy social hour', type: 'meetup', hostId: 'sam', placeId: 'oz-park', start: { inDays: 1, hour: 10 }, goingCount: 6, capacity: 6, description: 'For vaccinated puppies under six months. Short bursts of play with plenty of breaks.' },
  { id: 'first-aid', title: 'Pet first aid basics', type: 'class', hostId: 'nina', placeId: 'oz-park', start: { inDays: 3, hour: 17 }, goingCount: 3, capacity: 10, meetingPoint: 'The picnic tables', description: 'Bandaging, heatstroke, choking and what to keep in the car. We practice on stuffed toys, so pets can stay home.' },
  { id: 'sunrise-606', title: 'Sunrise on the 606', type: 'walk', hostId: 'jamal', placeId: 'walsh-park', start: { inDays: 2, hour: 6.5 }, goingCount: 4, meetingPoint: 'The trailhead ramp', description: 'A brisk out-and-back before work. Short leashes, because we share the trail with bikes.' },
  { id: 'small-dog-club', title: 'Small dog club', type: 'meetup', hostId: 'rosa', placeId: 'wicker-park', start: { inDays: 2, hour: 17.5 }, goingCount: 8, description: 'A playdate for dogs under twenty pounds, where nobody gets stepped on.' },
  { id: 'harness-cats', title: 'Harness training for cats', type: 'class', hostId: 'omar', placeId: 'nine-lives-mercantile', start: { inDays: 4, hour: 18 }, goingCount: 3, capacity: 6, cover: 'cat-tabby', description: 'How to choose a harness and introduce it over two weeks. Saffron will demonstrate, if she feels like it.' },
  { id: 'parrot-social', title: 'Parrot people social', type: 'meetup', hostId: 'grace', placeId: 'perch-bird-supply', start: { inDays: 5, hour: 17 }, goingCount: 4, cover: 'bird-lorikeet', description: 'Swap foraging toys and stories. Birds are welcome in a carrier or on a harness.' },
  { id: 'bunny-dating', title: 'Bunny speed dating', type: 'adoption', hostId: 'felix', placeId: 'burrow-nest-rescue', start: { weekday: 'saturday', hour: 11 }, goingCount: 3, capacity: 5, description: 'Bring your spayed or neutered rabbit to meet three possible companions, with a volunteer watching each date.' },
  { id: 'greyhound-stroll', title: 'Greyhound stroll', type: 'walk', hostId: 'tom', placeId: 'wrightwood-park', start: { inDays: 3, hour: 8 }, goingCount: 5, description: 'Long dogs, short walk. Whippets and other pointy friends are welcome.' },
  { id: 'coffee-dogs', title: 'Coffee and dogs', type: 'meetup', hostId: 'sam', placeId: 'the-muddy-boot', start: { inDays: 4, hour: 8 }, goingCount: 5, cover: 'cafe-espresso', description: 'New to the neighborhood? Start here. Look for the beagle under the big table.' },
  { id: 'trick-off', title: 'The great trick-off', type: 'contest', hostId: 'jamal', placeId: 'hamlin-park', start: { inDays: 6, hour: 15 }, goingCount: 6, description: 'One minute each to show your best trick. A good sit counts. The crowd picks the winner.' },
  { id: 'senior-dogs', title: 'Gray muzzle adoption day', type: 'adoption', hostId: 'lena', placeId: 'open-door-animal-rescue', start: { inDays: 5, hour: 12 }, goingCount: 4, description: 'Meet dogs aged seven and up: house-trained, past the chewing stage and expert at sofas.' },
  { id: 'beach-zoomies', title: 'Beach zoomies', type: 'meetup', hostId: 'nina', placeId: 'belmont-harbor-dog-beach', start: { weekday: 'sunday', hour: 9 }, goingCount: 10, description: 'An hour of sand and sprinting. You will need a dog-friendly area tag and an old towel.' },
  { id: 'recall-games', title: 'Recall games', type: 'class', hostId: 'jamal', placeId: 'open-field-recall-co', start: { inDays: 8, hour: 11 }, goingCount: 2, capacity: 8, description: 'Five games that make coming back more fun than the squirrel. We supply the long lines.' },
  { id: 'portrait-day', title: 'Pet portrait day', type: 'other', hostId: 'grace', placeId: 'head-tilt-photo-studio', start: { inDays: 10, hour: 13 }, goingCount: 7, capacity: 12, description: 'Ten-minute sittings for any species that fits through the door. Donations go to Open Door.' },
  { id: 'lookalike', title: 'Owner and pet lookalike contest', type: 'contest', hostId: 'rosa', placeId: 'palmer-square-park', start: { inDays: 12, hour: 14 }, goingCount: 3, description: 'You know who you are. Matching outfits are encouraged and matching haircuts admired.' },
  { id: 'park-cleanup', title: 'Dog park clean-up', type: 'other', hostId: 'theo', placeId: 'churchill-field-park', start: { inDays: 9, hour: 9 }, goingCount: 0, description: 'An hour with gloves and rakes, then doughnuts. Dogs supervise.' },
  { id: 'husky-howl', title: 'Husky howl', type: 'meetup', hostId: 'nina', placeId: 'jonquil-park', start: { inHours: -5 }, goingCount: 8, description: 'Northern breeds and the people who vacuum after them.' },
  { id: 'old-town-wander', title: 'Old Town wander', type: 'walk', hostId: 'sam', placeId: 'washington-square-park', start: { inDays: -6, hour: 10 }, goingCount: 10, description: 'Two miles of side streets and front gardens, ending at a bakery.' },
  { id: 'pond-walk', title: 'North Pond walk', type: 'walk', hostId: 'priya', placeId: 'lincoln-park', start: { inDays: -13, hour: 9.5 }, goingCount: 7, description: 'Twice round the pond, with a pause to be ignored by the geese.' },
  { id: 'downs-walk', title: 'Downs pack walk', type: 'walk', hostId: 'tom', placeId: 'the-downs', start: { weekday: 'sunday', hour: 10 }, goingCount: 3, meetingPoint: 'The water tower', description: 'Out to the Sea Walls and back. Wellies advised.' },
  { id: 'brandon-puppies', title: 'Puppies on the hill', type: 'class', hostId: 'felix', placeId: 'brandon-hill', start: { weekday: 'saturday', hour: 11 }, goingCount: 2, capacity: 8, description: 'First lessons outdoors: name, sit and ignoring pigeons.' },
  { id: 'river-walk', title: 'Riverside dawn walk', type: 'walk', hostId: 'aiko', placeId: 'orleigh-park', start: { weekday: 'saturday', hour: 6 }, goingCount: 4, description: 'Four shady kilometres before the footpath heats up.' },
  { id: 'new-farm-picnic', title: 'Paws picnic', type: 'meetup', hostId: 'grace', placeId: 'new-farm-park', start: { inDays: 3, hour: 16 }, goingCount: 5, description: 'Bring a rug and something to share. We’ll be under the fig trees.' },
];
