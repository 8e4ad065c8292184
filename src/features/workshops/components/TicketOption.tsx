import type { Ticket } from '@domain/workshops';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  createThemedStyles,
  Icon,
  Pressable,
  radii,
  spacing,
  Stack,
  Text,
  useIsLargeText,
} from '@/design-system';
import { formatAgeAndLevel, formatSlot } from '../format';

interface TicketOptionProps {
  ticket: Ticket;
  isSelected: boolean;
  onToggle: (ticketId: string) => void;
}

export const TicketOption = memo(function TicketOption({
  ticket,
  isSelected,
  onToggle,
}: TicketOptionProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const { id, child, slot } = ticket;
  const slotBadge = (
    <Badge
      tone={slot ? 'success' : 'neutral'}
      label={slot ? formatSlot(slot) : t('workshops.slots.unassigned')}
    />
  );

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(id)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
        {isSelected && <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />}
      </View>
      <Stack flex={1}>
        <Text variant="rowTitle">{child?.name ?? t('workshops.slots.noDetails')}</Text>
        <Text variant="small" color="textSecondary">
          {child ? formatAgeAndLevel(child) : t('workshops.slots.ticketId', { id })}
        </Text>
        {isLargeText && slotBadge}
      </Stack>
      {!isLargeText && <View style={styles.slot}>{slotBadge}</View>}
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors, elevation, isDark }) => ({
  option: {
    ...elevation.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: isDark ? colors.border : colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  checkedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
  slot: { maxWidth: '42%' },
}));
