import { useRef, useState } from 'react';

import { logError } from '@/lib/log';
import { showErrorToast } from '@/lib/toast';

export interface LocalAction<Input> {
  run: (input: Input) => Promise<void>;
  isPending: boolean;
}

/** Like `useAction`, for a change that is stored on the device and so needs no connection. */
export function useLocalAction<Input = void>(
  perform: (input: Input) => Promise<void>
): LocalAction<Input> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(input: Input): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    await perform(input).catch(error => {
      logError('A walk action failed', error);
      showErrorToast(error);
    });
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run: runAction, isPending };
}
