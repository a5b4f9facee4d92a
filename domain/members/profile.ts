import { round } from 'es-toolkit';
import { z } from 'zod';

import { displayNameSchema, type MemberSettings } from './schemas';
import { describeIssue } from '../core/schemas';
import { coordinatesSchema } from '../geo/coordinates';

/** 0.01°, or about a kilometre. */
const HOME_DECIMAL_COUNT = 2;

export type Preferences = Pick<MemberSettings, 'reminderMinutes' | 'isVisibleToNeighbors'>;

export const homeSchema = coordinatesSchema.extend({ name: z.string() });
export type Home = z.infer<typeof homeSchema>;

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  home: homeSchema
    .nullable()
    .refine(home => home !== null, describeIssue('home_required'))
    .pipe(homeSchema),
});
export type ProfileDraft = z.input<typeof profileFormSchema>;
export type ProfileInput = z.output<typeof profileFormSchema>;

export function roundHome({ name, lat, lng }: Home): Home {
  return { name, lat: round(lat, HOME_DECIMAL_COUNT), lng: round(lng, HOME_DECIMAL_COUNT) };
}
