import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isLegalDocumentName, LegalDocument } from '@/components/settings/LegalDocument';
import { NotFoundScreen } from '@/components/ui/MessageScreen';

export default function LegalDocumentScreen(): ReactNode {
  const { name } = useLocalSearchParams<{ name: string }>();
  if (isLegalDocumentName(name)) return <LegalDocument name={name} />;
  return <NotFoundScreen />;
}
