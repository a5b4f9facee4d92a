import type { ReportReason } from '@/domain/safety/reports';
import type { IconName } from '@/theme/icons';

export const REASON_ICONS: Record<ReportReason, IconName> = {
  not_pet: 'paw-off-outline',
  abuse: 'alert-octagon-outline',
  spam: 'bullhorn-outline',
  other: 'help-circle-outline',
};
