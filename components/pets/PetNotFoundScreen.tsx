import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/ui/MessageScreen';
import { t } from '@/locales/translate';

export function PetNotFoundScreen(): ReactNode {
  return <NotFoundScreen title={t('pets.notFoundTitle')} message={t('pets.notFoundMessage')} />;
}
