import type { Member } from '@/domain/members/schemas';
import type { Species } from '@/domain/pets/schemas';
import { DAY_MS } from '@/domain/time/durations';
import type { ServerContext } from '@/functions/src/core/context';

import { insertMember, insertPet } from '../inserts';
import { type SeedImage, seedPhoto } from './photos';

const MEMBER_NAMES = {
  priya: 'Priya Nair',
  sam: 'Sam Okafor',
  aiko: 'Aiko Tanaka',
  tom: 'Tom Brennan',
  lena: 'Lena Kowalski',
  omar: 'Omar Haddad',
  rosa: 'Rosa Delgado',
  jamal: 'Jamal Wright',
  grace: 'Grace Liu',
  felix: 'Felix Bauer',
  nina: 'Nina Petrova',
  theo: 'Theo Marsh',
  morgan: 'Morgan Reyes',
};
export type SeedUserId = keyof typeof MEMBER_NAMES;
export const SEED_USER_IDS = Object.keys(MEMBER_NAMES) as SeedUserId[];

const AVATARS: Partial<Record<SeedUserId, SeedImage>> = {
  priya: 'dog-golden-retriever',
  omar: 'cat-close-up',
  grace: 'bird-lorikeet',
  lena: 'cat-tabby',
};

type PetRow = [
  owner: SeedUserId,
  name: string,
  Species,
  breed: string,
  tags: string,
  bio: string,
  SeedImage?,
];

// prettier-ignore
const PETS: PetRow[] = [
  ['priya', 'Koda', 'dog', 'Golden Retriever', 'Friendly,Playful,Loves water', 'Carries one sock everywhere. Will swim in any weather.', 'dog-golden-retriever'],
  ['priya', 'Miso', 'cat', 'Tabby', 'Curious,Vocal', 'Supervises the street from the kitchen window.', 'cat-tabby'],
  ['sam', 'Biscuit', 'dog', 'Beagle', 'Foodie,Friendly', 'Follows his nose first and instructions second.'],
  ['aiko', 'Mochi', 'dog', 'Shiba Inu', 'Independent,Calm', 'Likes other dogs from a polite distance.'],
  ['tom', 'Duke', 'dog', 'Greyhound', 'Gentle,Sleepy', 'A retired racer who now runs once a day, for ten seconds.'],
  ['lena', 'Pierogi', 'cat', 'Domestic Shorthair', 'Cuddly,Shy', 'Came for a week of fostering three years ago.', 'cat-tabby'],
  ['omar', 'Saffron', 'cat', 'Ginger tabby', 'Bold,Curious', 'Walks on a harness, mostly where she chooses.', 'cat-close-up'],
  ['rosa', 'Churro', 'dog', 'Chihuahua', 'Bold,Cuddly', 'Five pounds of confidence.'],
  ['jamal', 'Blue', 'dog', 'Border Collie', 'Energetic,Clever', 'Knows forty words and pretends not to know “bath”.'],
  ['grace', 'Kiwi', 'bird', 'Rainbow Lorikeet', 'Vocal,Playful', 'Does a perfect microwave.', 'bird-lorikeet'],
  ['felix', 'Clover', 'rabbit', 'Holland Lop', 'Gentle,Foodie', 'Would trade any of us for cilantro.'],
  ['nina', 'Juno', 'dog', 'Siberian Husky', 'Vocal,Energetic', 'Counts the days until it snows.'],
  ['theo', 'Pip', 'other', 'Syrian hamster', 'Shy', 'Works nights.'],
];

export function getSeedPetIds(userId: SeedUserId): string[] {
  return PETS.filter(([ownerId]) => ownerId === userId).map(([, name]) => name.toLowerCase());
}

async function seedMember(context: ServerContext, id: SeedUserId, index: number): Promise<Member> {
  const image = AVATARS[id];
  const avatar =
    image && (await seedPhoto(context, image, { ownerId: id, context: 'avatar', contextId: id }));
  return insertMember(context, {
    id,
    displayName: MEMBER_NAMES[id],
    avatarUrl: avatar?.thumbnailUrl ?? null,
    role: id === 'morgan' ? 'moderator' : 'member',
    createdAt: context.now - (400 - index * 25) * DAY_MS,
  });
}

async function seedPet(context: ServerContext, row: PetRow, index: number): Promise<void> {
  const [ownerId, name, species, breed, tags, bio, image] = row;
  const id = name.toLowerCase();
  const photo =
    image && (await seedPhoto(context, image, { ownerId, context: 'pet', contextId: id }));
  await insertPet(context, {
    ...{ id, ownerId, name, species, breed, bio },
    personality: tags.split(','),
    photoIds: photo ? [photo.id] : [],
    createdAt: context.now - (90 - index) * DAY_MS,
  });
}

export async function seedMembers(context: ServerContext): Promise<void> {
  await Promise.all(SEED_USER_IDS.map((id, index) => seedMember(context, id, index)));
  await Promise.all(PETS.map((row, index) => seedPet(context, row, index)));
}
