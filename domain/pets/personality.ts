import { upperFirst } from 'es-toolkit';

import { MAX_PERSONALITY_TAG_COUNT, type Species } from './schemas';

const COMMON_TRAITS = [
  'friendly',
  'playful',
  'calm',
  'curious',
  'cuddly',
  'shy',
  'foodie',
] as const;

/** The tags that the form offers. An owner can add any other word. */
export const SUGGESTED_TRAITS = {
  dog: [...COMMON_TRAITS, 'energetic', 'lovesWater', 'needsSpace'],
  cat: [...COMMON_TRAITS, 'independent', 'lapCat', 'climber', 'vocal'],
  rabbit: [...COMMON_TRAITS, 'gentle', 'digger', 'chewer'],
  bird: [...COMMON_TRAITS, 'talker', 'singer', 'handTame'],
  other: [...COMMON_TRAITS, 'gentle', 'nightOwl', 'handTame'],
} as const satisfies Record<Species, readonly string[]>;

/** Returns `tags` unchanged when they are full, or when `text` is blank or already among them. */
export function addPersonalityTag(tags: string[], text: string): string[] {
  const tag = upperFirst(text.trim().replace(/\s+/g, ' '));
  const isDuplicate = tags.some(other => other.toLowerCase() === tag.toLowerCase());
  if (!tag || isDuplicate || tags.length >= MAX_PERSONALITY_TAG_COUNT) return tags;
  return [...tags, tag];
}
