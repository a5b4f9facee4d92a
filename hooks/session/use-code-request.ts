import { useEffect, useState } from 'react';

import { hasErrorReason } from '@/domain/core/errors';
import { RATE_LIMITS } from '@/domain/core/rate-limits';
import { SECOND_MS } from '@/domain/time/durations';
import { showErrorToast } from '@/lib/toast';
import { requestCode } from '@/services/sign-in';

import { type Action, useAction } from '../core/use-action';
import { useAdapters, useFirebase } from '../core/use-dependencies';

export interface SentCode {
  /** In E.164 form. */
  phone: string;
  resendAt: number;
}

interface CodeRequestHandlers {
  onSent: (sentCode: SentCode) => void;
  onError: (error: Error) => void;
}

export function useCodeRequest({ onSent, onError }: CodeRequestHandlers): Action<string, void> {
  const firebase = useFirebase();
  const { clock } = useAdapters();

  return useAction({
    perform: phone => requestCode(firebase, phone),
    onSuccess: (_output, phone) =>
      onSent({ phone, resendAt: clock.getNow() + RATE_LIMITS.sms_resend.windowMs }),
    onError(error, phone) {
      if (!hasErrorReason(error, 'limit_sms_resend')) return onError(error);
      // A code went out moments ago, perhaps for a request whose response was lost, and still works.
      showErrorToast(error);
      onSent({ phone, resendAt: clock.getNow() + Number(error.params.retryAfterSec) * SECOND_MS });
    },
  });
}

/** The whole seconds until `instant`, down to 0. Mount it anew for each `instant`. */
export function useRemainingSeconds(instant: number): number {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => clock.subscribe(SECOND_MS, () => setNow(clock.getNow())), [clock]);
  return Math.max(0, Math.ceil((instant - now) / SECOND_MS));
}
