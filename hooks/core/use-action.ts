import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { AppError, hasErrorReason } from '@/domain/core/errors';
import { logError } from '@/lib/log';
import { assertOnline } from '@/lib/query-client';
import { invalidateByPrefix } from '@/lib/query-updates';
import { showErrorToast } from '@/lib/toast';

interface ActionOptions<Input, Output> {
  perform: (input: Input) => Promise<Output>;
  /** The change is stored on the device, so it needs no connection. */
  isLocal?: boolean;
  /** Key prefixes to read again. Also after a failed request, which may have committed. */
  invalidates?: QueryKey[];
  onSuccess?: (output: Output, input: Input) => void;
  /** Replaces the error toast, for a form that shows the message under a field. */
  onError?: (error: Error, input: Input) => void;
}

export interface Action<Input, Output> {
  /** Resolves with undefined when the action failed or was already running; it never rejects. */
  run: (input: Input) => Promise<{ output: Output } | undefined>;
  isPending: boolean;
  /** The input of the current or last run. */
  input: Input | undefined;
  error: Error | null;
}

/** Every request that changes data: it fails at once offline and ignores a second tap. */
export function useAction<Input = void, Output = unknown>({
  perform,
  isLocal = false,
  invalidates = [],
  onSuccess,
  onError = showErrorToast,
}: ActionOptions<Input, Output>): Action<Input, Output> {
  const queryClient = useQueryClient();
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn: async (input: Input) => {
      if (!isLocal) assertOnline();
      return perform(input);
    },
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError: (error, input) => {
      if (!(error instanceof AppError)) logError('An action failed unexpectedly', error);
      onError(error, input);
    },
    onSettled: (_output, error) => {
      if (hasErrorReason(error, 'offline')) return;
      for (const keyPrefix of invalidates) void invalidateByPrefix(queryClient, keyPrefix);
    },
  });

  async function runAction(input: Input): Promise<{ output: Output } | undefined> {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    const result = await mutation.mutateAsync(input).then(
      output => ({ output }),
      () => undefined
    );
    isRunningRef.current = false;
    return result;
  }

  return {
    run: runAction,
    isPending: mutation.isPending,
    input: mutation.variables,
    error: mutation.error,
  };
}
