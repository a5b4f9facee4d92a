import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { parseGuideIntent } from '@/domain/guide/intent';
import type { PendingQuestion } from '@/hooks/guide/use-guide-thread';
import { getErrorMessage } from '@/lib/error-message';
import { t } from '@/locales/translate';

import { GuideLine, UrgentAdvice } from './Bubbles';

export function PendingReply({ text, error, retry }: PendingQuestion): ReactNode {
  return (
    <>
      {/* The advice to phone a vet must not wait for the server. */}
      {parseGuideIntent(text).isUrgent && <UrgentAdvice />}
      {error ? (
        <Banner
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
      ) : (
        <GuideLine isMuted text={t('guide.searching')} />
      )}
    </>
  );
}
