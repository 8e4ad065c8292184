import { getReminderTime, type AgendaEvent } from '@domain/agenda';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/design-system';
import { useSession } from '@/services/session';
import { useDocument } from '@/services/store';
import { showToast } from '@/services/toast';
import { formatDayAndTime } from '../formatEventTime';
import { addReminder, remindersCollection, removeReminder } from '../reminders';

/** The button changes its action after a tap, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface ReminderControl {
  isSet: boolean;
  toggleReminder: () => Promise<void>;
  /** Explains a denied permission. The caller renders it. */
  dialog: ReactElement;
}

export function useReminder(event: AgendaEvent): ReminderControl {
  const { t } = useTranslation();
  const session = useSession();
  const isSet = useDocument(remindersCollection, event.id) !== null;
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const lastAddTime = useRef(0);

  async function enableReminder(): Promise<void> {
    lastAddTime.current = Date.now();
    const outcome = await addReminder(session, event);
    if (outcome === 'denied') setIsDialogVisible(true);
    else if (outcome === 'tooLate') showToast(t('agenda.reminder.tooLate'));
    else
      showToast(t('agenda.reminder.setFor', { time: formatDayAndTime(getReminderTime(event)) }), 'success');
  }

  async function disableReminder(): Promise<void> {
    if (Date.now() - lastAddTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    await removeReminder(session, event.id);
    showToast(t('agenda.reminder.removed'));
  }

  async function toggleReminder(): Promise<void> {
    try {
      await (isSet ? disableReminder() : enableReminder());
    } catch (error) {
      session.services.crashReporter.reportError(error);
      showToast(t('agenda.reminder.failed'), 'error');
    }
  }

  function openSettings(): Promise<void> {
    setIsDialogVisible(false);
    return session.services.openSettings();
  }

  const dialog = (
    <ConfirmDialog
      isVisible={isDialogVisible}
      title={t('agenda.reminder.deniedTitle')}
      message={t('agenda.reminder.deniedMessage')}
      confirmLabel={t('agenda.reminder.openSettings')}
      onConfirm={openSettings}
      onCancel={() => setIsDialogVisible(false)}
    />
  );
  return { isSet, toggleReminder, dialog };
}
