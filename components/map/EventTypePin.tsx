import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import type { EventType } from '@/domain/events/schemas';
import { EVENT_TYPE_ICONS } from '@/theme/icons';
import { FIXED_COLORS } from '@/theme/themes';

import { PinDisc } from './PinDisc';

export function EventTypePin({ type, size = 44 }: { type: EventType; size?: number }): ReactNode {
  return (
    <PinDisc size={size} color={FIXED_COLORS.black}>
      <Icon name={EVENT_TYPE_ICONS[type]} size={size / 2} color={FIXED_COLORS.white} />
    </PinDisc>
  );
}
