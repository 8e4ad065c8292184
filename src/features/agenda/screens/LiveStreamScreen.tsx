import { buildStreamUrl, type AgendaEvent } from '@domain/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useServices } from '@/services/services';
import { EventLoader } from '../components/EventLoader';
import { EventSummary } from '../components/EventSummary';
import { StreamMessage } from '../components/StreamMessage';
import { StreamPlayer } from '../components/StreamPlayer';
import { useAgendaClock } from '../hooks/useAgendaClock';

/** Opens only during the live window, and then stays open, so that a session that overruns is not cut off. */
export function LiveStreamScreen({ route }: ScreenProps<'LiveStream'>): ReactElement {
  return <EventLoader eventId={route.params.eventId}>{(event) => <LiveStream event={event} />}</EventLoader>;
}

function LiveStream({ event }: { event: AgendaEvent }): ReactElement {
  const { t } = useTranslation();
  const { config } = useServices();
  const now = useAgendaClock([event]);

  return (
    <Screen title={t('agenda.live.watch')}>
      {event.streamPlaybackId ? (
        <StreamPlayer
          key={event.streamPlaybackId}
          url={buildStreamUrl(config.streamUrlTemplate, event.streamPlaybackId)}
          label={t('agenda.live.playerLabel', { title: event.title })}
        />
      ) : (
        <StreamMessage title={t('agenda.live.notReadyTitle')} message={t('agenda.live.notReadyMessage')} />
      )}
      <EventSummary event={event} now={now} />
    </Screen>
  );
}
