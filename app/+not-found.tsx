import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/ui/MessageScreen';
import { t } from '@/locales/translate';

export default function UnknownRouteScreen(): ReactNode {
  return <NotFoundScreen title={t('common.notFoundTitle')} message={t('common.notFoundMessage')} />;
}
