import { hasEventEnded, isWatchable, type AgendaEvent } from '@domain/agenda';
import Plus from 'lucide-react-native/icons/plus';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, QueryView } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useSyncedDocuments } from '@/services/store';
import { eventsCollection } from '../events';
import { formatEventSpan } from '../formatEventTime';
import { useAgendaClock } from '../hooks/useAgendaClock';
import { AgendaSkeleton } from './AgendaSkeleton';
import { EventCard } from './EventCard';
import { EventList } from './EventList';

export function AgendaEditorPane(): ReactElement {
  const eventsQuery = useSyncedDocuments(eventsCollection);

  return (
    <QueryView query={eventsQuery} skeleton={<AgendaSkeleton />}>
      {(events) => <AgendaEditor events={events} />}
    </QueryView>
  );
}

function AgendaEditor({ events }: { events: AgendaEvent[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useAgendaClock(events);
  const remainingEvents = events.filter((event) => !hasEventEnded(event, now));
  const newEventAction = {
    label: t('agenda.editor.newEvent'),
    icon: Plus,
    onPress: () => navigation.navigate('EventForm', {}),
  };

  function renderEvent(event: AgendaEvent): ReactElement {
    const lacksStream = isWatchable(event) && !event.streamPlaybackId;
    return (
      <EventCard
        event={event}
        subtitle={`${t(`agenda.types.${event.type}`)} · ${formatEventSpan(event)}`}
        badge={lacksStream && <Badge tone="warning" icon={VideoOff} label={t('agenda.editor.noStream')} />}
        onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
      />
    );
  }

  return (
    <EventList
      events={remainingEvents}
      now={now}
      header={remainingEvents.length > 0 ? <Button {...newEventAction} variant="tonal" /> : undefined}
      emptyState={
        <EmptyState
          title={t('agenda.emptyTitle')}
          message={t('agenda.editor.emptyMessage')}
          action={newEventAction}
        />
      }
      renderEvent={renderEvent}
    />
  );
}
