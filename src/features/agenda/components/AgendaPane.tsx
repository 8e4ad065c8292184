import { filterEventsByDay, hasEventEnded, type AgendaEvent, type EventType } from '@domain/agenda';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, QueryView, Row, spacing, Stack, Text } from '@/design-system';
import { useSetting, useSyncedDocuments, type Setting } from '@/services/store';
import { eventsCollection } from '../events';
import { formatDay } from '../formatEventTime';
import { useAgendaClock } from '../hooks/useAgendaClock';
import { AgendaCalendar } from './AgendaCalendar';
import { AgendaEventCard } from './AgendaEventCard';
import { AgendaFilters } from './AgendaFilters';
import { AgendaSkeleton } from './AgendaSkeleton';
import { EventList } from './EventList';

const calendarVisibilitySetting: Setting<boolean> = { name: 'isAgendaCalendarVisible', defaultValue: true };

export function AgendaPane(): ReactElement {
  const eventsQuery = useSyncedDocuments(eventsCollection);

  return (
    <QueryView query={eventsQuery} skeleton={<AgendaSkeleton />}>
      {(events) => <Agenda events={events} />}
    </QueryView>
  );
}

function Agenda({ events }: { events: AgendaEvent[] }): ReactElement {
  const { t } = useTranslation();
  const now = useAgendaClock(events);
  const [selectedType, setSelectedType] = useState<EventType | null>(null);
  const [selectedDay, setSelectedDay] = useState<Date | null>(null);
  const [isCalendarVisible, setIsCalendarVisible] = useSetting(calendarVisibilitySetting);

  const eventsOfType = events.filter((event) => selectedType === null || event.type === selectedType);
  const listedEvents = selectedDay
    ? filterEventsByDay(eventsOfType, selectedDay)
    : eventsOfType.filter((event) => !hasEventEnded(event, now));

  function clearFilters(): void {
    setSelectedType(null);
    setSelectedDay(null);
  }

  const header = (
    <Stack gap="xs">
      {isCalendarVisible && events.length > 0 && (
        <AgendaCalendar
          events={eventsOfType}
          now={now}
          selectedDay={selectedDay}
          onSelectDay={setSelectedDay}
        />
      )}
      {selectedDay && (
        <Row style={styles.dayHeading}>
          <Text role="heading" variant="subheading" style={styles.fill}>
            {formatDay(selectedDay)}
          </Text>
          <Button variant="plain" label={t('agenda.showAll')} onPress={() => setSelectedDay(null)} />
        </Row>
      )}
    </Stack>
  );
  const emptyState =
    selectedType || selectedDay ? (
      <EmptyState
        isCompact
        title={t('agenda.noMatchTitle')}
        message={t('agenda.noMatchMessage')}
        action={{ label: t('agenda.noMatchAction'), variant: 'tonal', onPress: clearFilters }}
      />
    ) : (
      <EmptyState title={t('agenda.emptyTitle')} message={t('agenda.emptyMessage')} />
    );

  return (
    <Stack flex={1}>
      {events.length > 0 && (
        <AgendaFilters
          selectedType={selectedType}
          onSelectType={setSelectedType}
          isCalendarVisible={isCalendarVisible}
          onToggleCalendar={() => setIsCalendarVisible(!isCalendarVisible)}
        />
      )}
      <EventList
        events={listedEvents}
        now={now}
        hasHeadings={selectedDay === null}
        header={header}
        emptyState={emptyState}
        renderEvent={(event) => <AgendaEventCard event={event} now={now} />}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dayHeading: { marginBottom: -spacing.sm, paddingLeft: spacing.md },
});
