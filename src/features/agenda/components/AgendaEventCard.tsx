import type { AgendaEvent } from '@domain/agenda';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useDocument } from '@/services/store';
import { challengeJoinsCollection } from '../challengeJoins';
import { formatEventSpan } from '../formatEventTime';
import { EventCard } from './EventCard';
import { renderEventAction } from './renderEventAction';
import { renderStatusBadge } from './renderStatusBadge';

export function AgendaEventCard({ event, now }: { event: AgendaEvent; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasJoined = useDocument(challengeJoinsCollection, event.id) !== null && event.type === 'challenge';

  return (
    <EventCard
      event={event}
      subtitle={`${t(`agenda.types.${event.type}`)} · ${formatEventSpan(event)}`}
      badge={
        renderStatusBadge(event, now) ??
        (hasJoined && <Badge tone="success" icon={Check} label={t('agenda.joined')} />)
      }
      action={renderEventAction(event, now)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}
