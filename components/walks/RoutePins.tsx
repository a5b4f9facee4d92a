import type { ReactNode } from 'react';

import { PinDisc } from '@/components/map/PinDisc';
import { Icon } from '@/components/ui/Icon';
import { CATEGORY_FILLS, FIXED_COLORS } from '@/theme/themes';

export const ROUTE_COLOR = FIXED_COLORS.position;

export function StartPin(): ReactNode {
  return <PinDisc size={18} color={CATEGORY_FILLS.vet} />;
}

export function FinishPin(): ReactNode {
  return (
    <PinDisc size={28} color={FIXED_COLORS.black}>
      <Icon name="flag-checkered" size={14} color={FIXED_COLORS.white} />
    </PinDisc>
  );
}
