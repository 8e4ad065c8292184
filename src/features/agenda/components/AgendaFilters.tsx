import { EVENT_TYPES, type EventType } from '@domain/agenda';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, IconButton, Row, sizes, spacing } from '@/design-system';

interface AgendaFiltersProps {
  /** Null selects every type. */
  selectedType: EventType | null;
  onSelectType: (type: EventType | null) => void;
  isCalendarVisible: boolean;
  onToggleCalendar: () => void;
}

export function AgendaFilters({
  selectedType,
  onSelectType,
  isCalendarVisible,
  onToggleCalendar,
}: AgendaFiltersProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {[null, ...EVENT_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            label={t(`agenda.filters.${type ?? 'all'}`)}
            isSelected={type === selectedType}
            onPress={() => onSelectType(type)}
          />
        ))}
      </ScrollView>
      <IconButton
        variant="plain"
        icon={isCalendarVisible ? List : CalendarDays}
        label={t(isCalendarVisible ? 'agenda.calendar.hide' : 'agenda.calendar.show')}
        onPress={onToggleCalendar}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: spacing.md, paddingBottom: spacing.xs },
  chips: { gap: 6, paddingLeft: sizes.screenPadding },
});
