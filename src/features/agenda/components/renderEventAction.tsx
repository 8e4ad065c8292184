import { canScheduleReminder, isLiveWindowOpen, isWatchable, type AgendaEvent } from '@domain/agenda';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useReminder } from '../hooks/useReminder';

function ReminderButton({ event }: { event: AgendaEvent }): ReactElement {
  const { t } = useTranslation();
  const { isSet, toggleReminder, dialog } = useReminder(event);

  return (
    <>
      <IconButton
        icon={isSet ? BellRing : Bell}
        variant={isSet ? 'primary' : 'tonal'}
        label={t(isSet ? 'agenda.reminder.removeFor' : 'agenda.reminder.addFor', { title: event.title })}
        onPress={toggleReminder}
      />
      {dialog}
    </>
  );
}

function WatchButton({ event }: { event: AgendaEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      icon={Play}
      isIconFilled
      variant="accent"
      label={t('agenda.live.watchEvent', { title: event.title })}
      onPress={() => navigation.navigate('LiveStream', { eventId: event.id })}
    />
  );
}

/** Returns the shortcut for an event's card: to the stream while it is open, and before that to the reminder. */
export function renderEventAction(event: AgendaEvent, now: number): ReactElement | null {
  if (isWatchable(event) && isLiveWindowOpen(event, now)) return <WatchButton event={event} />;
  return canScheduleReminder(event, now) ? <ReminderButton event={event} /> : null;
}
