import { AppError } from '@/domain/core/errors';
import { t } from '@/locales/translate';

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError
    ? t(`errors.${error.reason}`, error.params)
    : t('errors.unknown');
}
