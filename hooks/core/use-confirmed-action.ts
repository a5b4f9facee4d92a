import type { QueryKey } from '@tanstack/react-query';

import { showToast } from '@/lib/toast';

import { confirmAction, type ConfirmationRequest } from './confirmation-store';
import { useAction } from './use-action';

interface ConfirmedActionOptions {
  confirmation: ConfirmationRequest;
  perform: () => Promise<unknown>;
  invalidates: QueryKey[];
  successMessage: string;
}

export interface ConfirmedAction {
  start: () => Promise<void>;
  isPending: boolean;
}

/** An action that asks first and reports its success in a toast. */
export function useConfirmedAction({
  confirmation,
  successMessage,
  ...options
}: ConfirmedActionOptions): ConfirmedAction {
  const action = useAction({ ...options, onSuccess: () => showToast(successMessage) });
  return {
    async start() {
      if (await confirmAction(confirmation)) await action.run();
    },
    isPending: action.isPending,
  };
}
