import type { AgendaEvent } from '@domain/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Row, spacing, Stack, Text } from '@/design-system';
import { EVENT_APPEARANCES } from '../eventAppearance';
import {
  formatDay,
  formatDayAndTime,
  formatEventSpan,
  formatTime,
  isSingleDayEvent,
} from '../formatEventTime';
import { DateTile } from './DateTile';
import { renderStatusBadge } from './renderStatusBadge';

export function EventSummary({ event, now }: { event: AgendaEvent; now: number }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = EVENT_APPEARANCES[event.type];
  const timeText = isSingleDayEvent(event)
    ? t('agenda.detail.localTime', { time: formatEventSpan(event) })
    : t('agenda.detail.localSpan', {
        start: formatTime(event.startsAt),
        end: formatDayAndTime(event.endsAt),
      });

  return (
    <Stack gap="md">
      <Stack gap="sm" style={styles.titles}>
        <Row gap="sm" wrap>
          <Badge icon={icon} tone={tone} label={t(`agenda.types.${event.type}`)} />
          {renderStatusBadge(event, now)}
        </Row>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
        {event.description ? <Text color="textSecondary">{event.description}</Text> : null}
      </Stack>
      <Card radius="row" padding="md">
        <Row gap="md">
          <DateTile time={event.startsAt} tone={tone} />
          <Stack flex={1}>
            <Text variant="subheading">{formatDay(event.startsAt)}</Text>
            <Text variant="small" color="textSecondary">
              {timeText}
            </Text>
          </Stack>
        </Row>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ titles: { paddingVertical: spacing.xs } });
