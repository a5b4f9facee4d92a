import type translations from '../../locales/en.json';

/** A reason is valid exactly when the locale has a message for it. */
export type ErrorReason = keyof (typeof translations)['errors'];
export type ErrorParams = Record<string, string | number>;

/** An expected failure. `message` is for logs; the app shows the text for `reason`. */
export class AppError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly params: ErrorParams = {}
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function hasErrorReason(error: unknown, reason: ErrorReason): error is AppError {
  return error instanceof AppError && error.reason === reason;
}
