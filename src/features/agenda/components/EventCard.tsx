import type { AgendaEvent } from '@domain/agenda';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Pressable, spacing, Stack, Text } from '@/design-system';
import { EVENT_APPEARANCES } from '../eventAppearance';
import { DateTile } from './DateTile';

interface EventCardProps {
  event: AgendaEvent;
  subtitle: string;
  badge?: ReactNode;
  /** A separate control on the right. */
  action?: ReactNode;
  onPress: () => void;
}

export function EventCard({ event, subtitle, badge, action, onPress }: EventCardProps): ReactElement {
  return (
    <Card padding="none" radius="row" style={styles.card}>
      <Pressable onPress={onPress} style={styles.details}>
        <DateTile time={event.startsAt} tone={EVENT_APPEARANCES[event.type].tone} />
        <Stack flex={1}>
          <Text variant="subheading">{event.title}</Text>
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
          {badge ? <View style={styles.badge}>{badge}</View> : null}
        </Stack>
      </Pressable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  badge: { marginTop: spacing.xs },
});
