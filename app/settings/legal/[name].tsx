import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isLegalDocumentName, LegalDocument } from '@/components/settings/LegalDocument';
import { NotFoundScreen } from '@/components/ui/MessageScreen';
import { t } from '@/locales/translate';

export default function LegalDocumentScreen(): ReactNode {
  const { name } = useLocalSearchParams<{ name: string }>();
  if (isLegalDocumentName(name)) return <LegalDocument name={name} />;
  return <NotFoundScreen title={t('common.notFoundTitle')} message={t('common.notFoundMessage')} />;
}
