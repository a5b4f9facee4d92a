import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';

import { AppError, type ErrorReason } from '@/domain/core/errors';
import { getErrorMessage } from '@/lib/error-message';

/**
 * Returns an `onError` that shows a refusal under the field that it concerns. Any other error
 * becomes the form's `root` error, which `SubmitFooter` shows.
 */
export function createFormErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldsByReason: Partial<Record<ErrorReason, Path<Values>>>
): (error: Error) => void {
  return function showFormError(error) {
    const field = error instanceof AppError ? fieldsByReason[error.reason] : undefined;
    setError(field ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: true });
  };
}
