import type { ModerationLogEntry } from '@/domain/moderation/log';
import { getModerationLogSource } from '@/services/moderation';

import { useFirebase } from '../core/use-dependencies';
import { type List, useList } from '../core/use-list';

export function useModerationLog(): List<ModerationLogEntry> {
  return useList(getModerationLogSource(useFirebase()), { isLive: true });
}
