import { canScheduleReminder, isLiveWindowOpen, isWatchable, type AgendaEvent } from '@domain/agenda';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconButton } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useReminder } from '../hooks/useReminder';

function ReminderButton({ event }: { event: AgendaEvent }): ReactElement {
  const { t } = useTranslation();
  const { isSet, toggle, dialog } = useReminder(event);

  return (
    <>
      <IconButton
        icon={isSet ? BellRing : Bell}
        variant={isSet ? 'primary' : 'tonal'}
        label={t(isSet ? 'agenda.reminder.removeFor' : 'agenda.reminder.addFor', { title: event.title })}
        onPress={toggle}
      />
      {dialog}
    </>
  );
}

/** The shortcut on an event's card: to the stream while it is open, and before that to the reminder. */
export function EventAction({ event, now }: { event: AgendaEvent; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (isWatchable(event) && isLiveWindowOpen(event, now)) {
    return (
      <IconButton
        icon={Play}
        variant="accent"
        label={t('agenda.live.watchEvent', { title: event.title })}
        onPress={() => navigation.navigate('LiveStream', { eventId: event.id })}
      />
    );
  }
  if (canScheduleReminder(event, now)) return <ReminderButton event={event} />;
  return <Icon icon={ChevronRight} color="textSecondary" size={20} />;
}
