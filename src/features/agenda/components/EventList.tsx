import { hasEventStarted, type AgendaEvent } from '@domain/agenda';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { listContentStyle, spacing, Stack, Text } from '@/design-system';

interface EventListProps {
  /** Sorted by `startsAt`. */
  events: AgendaEvent[];
  now: number;
  /** Groups the events under "Happening now" and their months. */
  hasHeadings?: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
  renderEvent: (event: AgendaEvent) => ReactElement;
}

export function EventList({
  events,
  now,
  hasHeadings = true,
  header,
  emptyState,
  renderEvent,
}: EventListProps): ReactElement {
  const { t } = useTranslation();

  function getHeading(event: AgendaEvent | undefined): string | null {
    if (!event || !hasHeadings) return null;
    if (hasEventStarted(event, now)) return t('agenda.happeningNow');
    return format(event.startsAt, isSameYear(event.startsAt, now) ? 'MMMM' : 'MMMM yyyy');
  }

  function renderRow(event: AgendaEvent, index: number): ReactElement {
    const heading = getHeading(event);
    return (
      <Stack gap="sm">
        {heading !== getHeading(events[index - 1]) && (
          <Text role="heading" variant="overline" color="textSecondary" style={styles.heading}>
            {heading}
          </Text>
        )}
        {renderEvent(event)}
      </Stack>
    );
  }

  return (
    <FlatList
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={6}
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs, paddingHorizontal: spacing.md } });
