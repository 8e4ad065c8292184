import { t } from 'i18next';
import type { agendaTranslations } from './translations';

type ErrorKey = keyof typeof agendaTranslations.editor.errors;

/** `schemaMessage` is a message of `eventDetailsSchema`. */
export function translateFormError(schemaMessage: string): string {
  return t(`agenda.editor.errors.${schemaMessage as ErrorKey}`);
}
