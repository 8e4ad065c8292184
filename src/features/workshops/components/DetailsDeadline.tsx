import { getDetailsLockTime, type Workshop } from '@domain/workshops';
import { format } from 'date-fns/format';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '@/design-system';
import { formatTimeZoneNote } from '../format';

export function DetailsDeadline({
  workshop,
  isLocked,
}: {
  workshop: Workshop;
  isLocked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  // Unlike the workshop's own times, the deadline is shown in the device's time zone.
  const deadlineKey = formatTimeZoneNote(workshop)
    ? 'workshops.ticket.deviceDeadline'
    : 'workshops.ticket.deadline';
  const deadline = format(getDetailsLockTime(workshop), 'EEE d MMM, HH:mm');

  return (
    <Row gap="sm">
      <Icon icon={isLocked ? Lock : Info} size={16} color="textSecondary" />
      <Stack flex={1}>
        <Text variant="caption" color="textSecondary">
          {isLocked ? t('workshops.ticket.locked') : t(deadlineKey, { deadline })}
        </Text>
      </Stack>
    </Row>
  );
}
