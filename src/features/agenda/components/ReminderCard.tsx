import { canScheduleReminder, getReminderTime, hasEventStarted, type AgendaEvent } from '@domain/agenda';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconTile, Notice, Row, Stack, Text } from '@/design-system';
import { formatDayAndTime } from '../formatEventTime';
import { useReminder } from '../hooks/useReminder';

export function ReminderCard({ event, now }: { event: AgendaEvent; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const { isSet, toggleReminder, dialog } = useReminder(event);

  if (hasEventStarted(event, now)) return null;
  if (!canScheduleReminder(event, now)) {
    return isSet ? null : <Notice icon={BellOff} message={t('agenda.reminder.tooLate')} />;
  }
  return (
    <Card radius="row" padding="md" gap="md">
      <Row gap="md">
        <IconTile icon={isSet ? BellRing : Bell} tone={isSet ? 'success' : 'primary'} size={52} />
        <Stack flex={1}>
          <Text variant="subheading">{t(isSet ? 'agenda.reminder.isSet' : 'agenda.reminder.title')}</Text>
          <Text variant="small" color="textSecondary">
            {isSet ? formatDayAndTime(getReminderTime(event)) : t('agenda.reminder.explanation')}
          </Text>
        </Stack>
      </Row>
      <Button
        variant="tonal"
        size="medium"
        label={t(isSet ? 'agenda.reminder.remove' : 'agenda.reminder.add')}
        onPress={toggleReminder}
      />
      {dialog}
    </Card>
  );
}
