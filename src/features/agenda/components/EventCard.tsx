import type { AgendaEvent } from '@domain/agenda';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Pressable, spacing, Stack, Text } from '@/design-system';
import { EVENT_APPEARANCES } from '../eventAppearance';
import { DateTile } from './DateTile';

interface EventCardProps {
  event: AgendaEvent;
  subtitle: string;
  badge?: ReactNode;
  /** A separate control on the right, in place of the chevron. */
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
        {action ? null : <Icon icon={ChevronRight} color="textSecondary" size={20} />}
      </Pressable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  badge: { marginTop: spacing.xs },
  action: { marginLeft: -spacing.sm, marginRight: spacing.md },
});
