import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { parseGuideIntent } from '@/domain/guide/intent';
import { showNearbyVets } from '@/hooks/guide/show-nearby-vets';
import type { PendingQuestion } from '@/hooks/guide/use-guide-thread';
import { getErrorMessage } from '@/lib/error-message';
import { t } from '@/locales/translate';

import { GuideLine } from './Bubbles';
import { HealthPrompt } from './HealthPrompt';
import { UrgentAdvice } from './UrgentAdvice';

export function PendingReply({ text, error, retry }: PendingQuestion): ReactNode {
  const vetsButton = error && (
    <Button isCompact variant="danger" label={t('guide.showVets')} onPress={showNearbyVets} />
  );
  return (
    <>
      {/* The advice to phone a vet must not wait for the server. */}
      {parseGuideIntent(text).isUrgent && <UrgentAdvice action={vetsButton} />}
      {error && (
        <HealthPrompt
          question={text}
          action={{ label: t('guide.showVets'), onPress: showNearbyVets }}
        />
      )}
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
