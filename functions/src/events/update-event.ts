import type { PetEvent } from '@/domain/events/schemas';
import { updateEventContract } from '@/domain/hosting/contracts';
import { applyEdit } from '@/domain/hosting/edit';
import { resolveEditedTiming } from '@/domain/hosting/schedule';

import { defineCallable } from '../core/callable';
import { consumeRateLimits } from '../core/rate-limit';
import { resolveDraft } from './resolve-draft';
import { assertHost, changeEvents, readEvent } from './store';

export const updateEvent = defineCallable(
  updateEventContract,
  { access: 'member' },
  async (context, { eventId, draft }) => {
    const { db, now, caller } = context;
    const [{ status }] = await changeEvents(context, async (transaction): Promise<[PetEvent]> => {
      const event = await readEvent(db, transaction, eventId);
      assertHost(event, caller.userId);
      const timing = resolveEditedTiming(event, draft, now);
      const { details, cover } = await resolveDraft(context, transaction, draft, event);
      const edited = applyEdit(event, { ...details, ...timing }, cover, now);
      if (edited.revision !== event.revision) {
        await consumeRateLimits(context, transaction, [
          { name: 'event_submissions', subject: caller.userId },
        ]);
      }
      return [edited];
    });
    return { status };
  }
);
