import type { EventDetails } from '@domain/agenda';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FieldError, Row, Stack, Text } from '@/design-system';
import { DateField } from '@/services/date-picker/DateField';
import { translateFormError } from '../translateFormError';

/** At font scale 1. The time wraps below the date where both do not fit. */
const MIN_DATE_WIDTH = 210;
const MIN_TIME_WIDTH = 120;

interface InstantFieldsProps {
  dateLabel: string;
  timeLabel: string;
  value: number;
  schemaMessage?: string;
  onChange: (value: number) => void;
}

function InstantFields({
  dateLabel,
  timeLabel,
  value,
  schemaMessage,
  onChange,
}: InstantFieldsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fieldProps = { value: new Date(value), onChange: (date: Date) => onChange(date.getTime()) };

  return (
    <Stack gap="xs">
      <Row gap="sm" align="flex-start" wrap>
        <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale }}>
          <DateField label={dateLabel} {...fieldProps} />
        </View>
        <View style={{ flexGrow: 1, flexBasis: MIN_TIME_WIDTH * fontScale }}>
          <DateField mode="time" label={timeLabel} {...fieldProps} />
        </View>
      </Row>
      <FieldError message={schemaMessage && translateFormError(schemaMessage)} />
    </Stack>
  );
}

export function EventTimeFields({ control }: { control: Control<EventDetails> }): ReactElement {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });

  /** The end moves along, which keeps the duration. */
  function changeStart(startsAt: number): void {
    const durationMs = end.field.value - start.field.value;
    start.field.onChange(startsAt);
    end.field.onChange(durationMs > 0 ? startsAt + durationMs : end.field.value);
  }

  return (
    <Stack gap="md">
      <InstantFields
        dateLabel={t('agenda.editor.startDate')}
        timeLabel={t('agenda.editor.startTime')}
        value={start.field.value}
        schemaMessage={start.fieldState.error?.message}
        onChange={changeStart}
      />
      <InstantFields
        dateLabel={t('agenda.editor.endDate')}
        timeLabel={t('agenda.editor.endTime')}
        value={end.field.value}
        schemaMessage={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
      <Text variant="small" color="textSecondary">
        {t('agenda.editor.timeZoneHint')}
      </Text>
    </Stack>
  );
}
