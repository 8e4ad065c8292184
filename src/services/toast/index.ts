import { t } from 'i18next';
import { create } from 'zustand';
import { getRefusalReason, isConnectionError } from '../backend/BackendError';
import { errorsTranslations } from './translations';

export interface ToastMessage {
  message: string;
  tone: 'error' | 'success' | 'info';
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: ToastMessage['tone'] = 'info'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

function isSharedReason(reason: string): reason is keyof typeof errorsTranslations.reasons {
  return reason in errorsTranslations.reasons;
}

/** `messagesByReason` adds a feature's own refusals to the ones that all features share. */
export function getErrorMessage(error: unknown, messagesByReason: Record<string, string> = {}): string {
  const reason = getRefusalReason(error) ?? '';
  const sharedMessage = isSharedReason(reason) ? t(`errors.reasons.${reason}`) : undefined;
  return (
    messagesByReason[reason] ??
    sharedMessage ??
    t(isConnectionError(error) ? 'errors.connection' : 'errors.general')
  );
}

export function showErrorToast(error: unknown, messagesByReason?: Record<string, string>): void {
  showToast(getErrorMessage(error, messagesByReason), 'error');
}

export function showRefusedChangeToast(): void {
  showToast(t('errors.changeRefused'), 'error');
}
