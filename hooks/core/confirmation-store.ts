import { create } from 'zustand';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Shows the confirmation sheet and resolves with the member's choice. */
export function confirmAction(request: ConfirmationRequest): Promise<boolean> {
  answerConfirmation(false);
  return new Promise(resolve =>
    useConfirmationStore.setState({ request: { ...request, resolve } })
  );
}
