import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useSupport } from '@/hooks/session/use-support';
import { t } from '@/locales/translate';

export function SupportRow(): ReactNode {
  const { supportEmail, contactSupport } = useSupport();
  return (
    <ListRow
      icon="email-outline"
      title={t('settings.support')}
      subtitle={supportEmail}
      onPress={contactSupport}
    />
  );
}
