import { getNextEvent, hasEventStarted, type AgendaEvent } from '@domain/agenda';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/features/routes';
import { useDocuments } from '@/services/store';
import { eventsCollection } from '../events';
import { formatEventSpan, formatShortDay, formatTime } from '../formatEventTime';
import { useAgendaClock } from '../hooks/useAgendaClock';
import { EventCard } from './EventCard';
import { renderEventAction } from './renderEventAction';

const DAYS_PER_WEEK = 7;

function describeEvent(event: AgendaEvent, now: number): string {
  if (hasEventStarted(event, now)) return `${t('agenda.happeningNow')} · ${formatEventSpan(event)}`;
  // The date tile has no month, which leaves no doubt only for the coming week.
  const isWithinWeek = differenceInCalendarDays(event.startsAt, now) < DAYS_PER_WEEK;
  return `${t('agenda.nextOnAgenda')} · ${(isWithinWeek ? formatTime : formatShortDay)(event.startsAt)}`;
}

export function NextEventCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const events = useDocuments(eventsCollection);
  const now = useAgendaClock(events);
  const event = getNextEvent(events, now);
  if (!event) return null;

  return (
    <EventCard
      event={event}
      subtitle={describeEvent(event, now)}
      action={renderEventAction(event, now)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}
