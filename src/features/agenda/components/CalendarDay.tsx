import { EVENT_TYPES, filterEventsByDay, type AgendaEvent } from '@domain/agenda';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { createThemedStyles, Pressable, radii, Row, Text, useTheme } from '@/design-system';
import { EVENT_APPEARANCES } from '../eventAppearance';
import { formatDay } from '../formatEventTime';

const MAX_DAY_FONT_SCALE = 1.4;

export interface CalendarSelection {
  events: AgendaEvent[];
  now: number;
  selectedDay: Date | null;
  onSelectDay: (day: Date | null) => void;
}

/** The calendar passes a custom day component only its date, so the rest comes from this context. */
export const CalendarSelectionContext = createContext<CalendarSelection | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const selection = useContext(CalendarSelectionContext);
  if (!date || !selection) return null;

  const day = parseISO(date.dateString);
  const dayEvents = filterEventsByDay(selection.events, day);
  const dayTypes = EVENT_TYPES.filter((type) => dayEvents.some((event) => event.type === type));
  const isToday = isSameDay(day, selection.now);
  const isSelected = selection.selectedDay !== null && isSameDay(day, selection.selectedDay);
  const labelParts = [
    formatDay(day),
    isToday && t('agenda.calendar.today'),
    dayEvents.length > 0 && t('agenda.calendar.eventCount', { count: dayEvents.length }),
    isSelected && t('agenda.calendar.selected'),
  ];

  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => selection.onSelectDay(isSelected ? null : day)}
      style={styles.day}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={dayEvents.length > 0 ? 'label' : 'small'}
          color={isSelected ? 'onPrimary' : dayEvents.length > 0 ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
      <Row style={styles.dots}>
        {dayTypes.map((type) => (
          <View
            key={type}
            style={[styles.dot, { backgroundColor: colors[EVENT_APPEARANCES[type].markColor] }]}
          />
        ))}
      </Row>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven columns of 48 points need a screen 386 points wide. On a narrower one, a day fills its column.
  day: { minWidth: 0, alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  circle: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  today: { borderWidth: 2, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  dots: { height: 6, gap: 3 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
}));
