import { hasEventEnded, isWatchable, type AgendaEvent } from '@domain/agenda';
import { Image } from 'expo-image';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, radii, Screen } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { useDocument } from '@/services/store';
import { challengeJoinsCollection, joinChallenge, leaveChallenge } from '../challengeJoins';
import { EventLoader } from '../components/EventLoader';
import { EventSummary } from '../components/EventSummary';
import { ReminderCard } from '../components/ReminderCard';
import { WatchLiveButton } from '../components/WatchLiveButton';
import { EVENT_APPEARANCES } from '../eventAppearance';
import { useAgendaClock } from '../hooks/useAgendaClock';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  return <EventLoader eventId={route.params.eventId}>{(event) => <EventDetail event={event} />}</EventLoader>;
}

function EventDetail({ event }: { event: AgendaEvent }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const now = useAgendaClock([event]);
  const hasJoined = useDocument(challengeJoinsCollection, event.id) !== null;
  const isOpenChallenge = event.type === 'challenge' && !hasEventEnded(event, now);

  const footer = (isOpenChallenge || isWatchable(event)) && (
    <>
      {isOpenChallenge && !hasJoined && (
        <Button
          icon={Flag}
          label={t('agenda.challenge.join')}
          onPress={() => joinChallenge(session, event.id)}
        />
      )}
      {isOpenChallenge && hasJoined && (
        <Button
          variant="plain"
          size="large"
          label={t('agenda.challenge.leave')}
          onPress={() => leaveChallenge(session, event.id)}
        />
      )}
      {isWatchable(event) && <WatchLiveButton event={event} now={now} />}
    </>
  );

  return (
    <Screen title={t('agenda.detail.title')} footer={footer}>
      <Image
        source={EVENT_APPEARANCES[event.type].illustration}
        accessibilityLabel=""
        contentPosition="top"
        style={styles.illustration}
      />
      {isOpenChallenge && hasJoined && (
        <Notice
          tone="success"
          title={t('agenda.challenge.joinedTitle')}
          message={t('agenda.challenge.joinedMessage')}
        />
      )}
      <EventSummary event={event} now={now} />
      <ReminderCard event={event} now={now} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: 2, borderRadius: radii.card },
});
