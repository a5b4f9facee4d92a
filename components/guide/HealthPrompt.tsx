import { type ReactNode, useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { parseGuideIntent } from '@/domain/guide/intent';
import { t } from '@/locales/translate';

interface HealthPromptProps {
  question: string;
  action: { label: string; onPress: () => void };
}

/** The parser cannot recognise every emergency, so this offers help wherever it may miss one. */
export function HealthPrompt({ question, action }: HealthPromptProps): ReactNode {
  const { mayBeUrgent } = useMemo(() => parseGuideIntent(question), [question]);
  if (!mayBeUrgent) return null;
  return <Banner icon="phone-alert" message={t('guide.healthPrompt')} action={action} />;
}
