import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/account';
import { RESET_CODE_LENGTH } from '@domain/passwordReset';
import { t } from 'i18next';
import { getRefusalReason } from '@/services/backend/BackendError';
import { showErrorToast } from '@/services/toast';
import { authTranslations } from './translations';

function isFieldErrorKey(key: string): key is keyof typeof authTranslations.fieldErrors {
  return key in authTranslations.fieldErrors;
}

/** `key` is a validation message of the account schemas, or the reason of a refusal. */
export function translateFieldError(key: string): string {
  if (!isFieldErrorKey(key)) return t('errors.general');
  return t(`auth.fieldErrors.${key}`, {
    minPasswordLength: MIN_PASSWORD_LENGTH,
    maxPasswordLength: MAX_PASSWORD_LENGTH,
    codeLength: RESET_CODE_LENGTH,
  });
}

/** Shows a refusal of the input beside its field, and any other failure as a toast. */
export function showSubmitError(error: unknown, setFieldError: (key: string) => void): void {
  const reason = getRefusalReason(error);
  if (reason && isFieldErrorKey(reason)) setFieldError(reason);
  else showErrorToast(error);
}
