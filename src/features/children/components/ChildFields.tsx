import { formatCalendarDate } from '@domain/calendarDate';
import { ENVIRONMENTS, MAX_CHILD_NAME_LENGTH, type ChildDetails } from '@domain/children';
import { parseISO } from 'date-fns/parseISO';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, illustrations, RadioCard, Stack, Text } from '@/design-system';
import { DateField } from '@/services/date-picker/DateField';

export function ChildFields({ control }: { control: Control<ChildDetails> }): ReactElement {
  const { t } = useTranslation();
  const birthDate = useController({ control, name: 'birthDate' });
  const environment = useController({ control, name: 'environment' });

  function formatNameError(schemaMessage: string): string {
    return schemaMessage === 'nameTooLong'
      ? t('children.errors.nameTooLong', { limit: MAX_CHILD_NAME_LENGTH })
      : t('children.errors.nameRequired');
  }

  return (
    <Stack gap="md">
      <FormTextField
        control={control}
        name="name"
        label={t('children.form.name')}
        icon={Smile}
        errorMessage={formatNameError}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        label={t('children.form.birthDate')}
        placeholder={t('children.form.birthDatePlaceholder')}
        value={birthDate.field.value ? parseISO(birthDate.field.value) : null}
        maximumDate={new Date()}
        error={birthDate.fieldState.error && t('children.errors.birthDate')}
        onChange={(date) => birthDate.field.onChange(formatCalendarDate(date))}
        onClear={() => birthDate.field.onChange(null)}
      />
      <Stack gap="sm" role="radiogroup" aria-label={t('children.form.environment')}>
        <Text variant="label">{t('children.form.environment')}</Text>
        {ENVIRONMENTS.map((option) => (
          <RadioCard
            key={option}
            title={t(`children.environments.${option}.title`)}
            description={t(`children.environments.${option}.description`)}
            image={illustrations[option]}
            isSelected={environment.field.value === option}
            onPress={() => environment.field.onChange(option)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
