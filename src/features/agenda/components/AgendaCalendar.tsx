import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Card, IconButton, Row, spacing, Text } from '@/design-system';
import { CalendarDay, CalendarSelectionContext, type CalendarSelection } from './CalendarDay';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayNames(): ReactElement {
  const { t } = useTranslation();

  return (
    <Row aria-hidden>
      {t('agenda.calendar.weekdays')
        .split(' ')
        .map((name) => (
          <Text
            key={name}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {name}
          </Text>
        ))}
    </Row>
  );
}

export function AgendaCalendar(selection: CalendarSelection): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => startOfMonth(selection.selectedDay ?? selection.now));

  return (
    <Card padding="xs">
      <Row>
        <Text role="heading" variant="subheading" style={styles.title}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('agenda.calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('agenda.calendar.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <CalendarSelectionContext value={selection}>
        <Calendar
          initialDate={format(month, 'yyyy-MM-dd')}
          firstDay={MONDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          style={styles.calendar}
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
        />
      </CalendarSelectionContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flex: 1, paddingLeft: spacing.lg },
  // Removes the library's padding, so that the days get the card's whole width.
  calendar: { paddingLeft: 0, paddingRight: 0, paddingBottom: spacing.xs },
});
