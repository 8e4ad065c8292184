import { getLiveWindowStart, isLiveWindowOpen, type AgendaEvent } from '@domain/agenda';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { formatTime } from '../formatEventTime';

export function WatchLiveButton({ event, now }: { event: AgendaEvent; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const opensAt = getLiveWindowStart(event);

  return (
    <>
      <Button
        variant="accent"
        icon={Play}
        label={t('agenda.live.watch')}
        isDisabled={!isLiveWindowOpen(event, now)}
        onPress={() => navigation.navigate('LiveStream', { eventId: event.id })}
      />
      {now < opensAt && (
        <Text variant="small" color="textSecondary" align="center">
          {t('agenda.live.opensAt', { time: formatTime(opensAt) })}
        </Text>
      )}
    </>
  );
}
