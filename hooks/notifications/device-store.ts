import { z } from 'zod';

import { idSchema } from '@/domain/core/schemas';
import { deviceSchema } from '@/domain/notifications/schemas';
import { createPersistedStore } from '@/lib/persisted-store';

const registrationSchema = deviceSchema
  .pick({ platform: true, pushToken: true })
  .extend({ deviceId: idSchema });
export type Registration = z.infer<typeof registrationSchema>;

export const useDeviceStore = createPersistedStore({
  name: 'device',
  version: 1,
  schema: z.object({
    /** Whose reminders and registration these are. */
    userId: idSchema.nullable(),
    /** It outlasts a sign-out until the server has released its token. */
    registration: registrationSchema.nullable(),
    localReminders: z.array(z.string()),
  }),
  initialState: { userId: null, registration: null, localReminders: [] },
});
