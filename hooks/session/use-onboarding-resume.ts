export function useOnboardingResume(): void {}
