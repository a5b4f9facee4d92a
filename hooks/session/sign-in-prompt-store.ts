import { create } from 'zustand';

// A store and not a route parameter, so that a link cannot put its text on the sign-in screen.
export const useSignInPromptStore = create<{ prompt: string | null }>(() => ({ prompt: null }));

export function setSignInPrompt(prompt: string | null): void {
  useSignInPromptStore.setState({ prompt });
}
