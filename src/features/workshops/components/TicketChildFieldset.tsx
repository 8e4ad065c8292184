import { SWIM_LEVELS, type TicketChild } from '@domain/workshops';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError, FormTextField, RadioCard, Row, Stack, Text, TextField } from '@/design-system';
import { formatFieldError } from '../format';
import type { TicketChildFields } from '../ticketChildForm';

const AGE_UNITS = ['years', 'months'] as const;

interface FieldsetProps {
  control: Control<TicketChildFields, unknown, TicketChild>;
}

export function TicketChildFieldset({ control }: FieldsetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={t('workshops.details.name')}
        icon={Smile}
        errorMessage={formatFieldError}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <AgeFields control={control} />
      <SwimLevelField control={control} />
    </Stack>
  );
}

function AgeFields({ control }: FieldsetProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'ageMonths' });

  return (
    <Stack gap="xs">
      <Row gap="md" align="flex-end">
        {AGE_UNITS.map((unit) => (
          <Stack key={unit} flex={1}>
            <TextField
              label={t(`workshops.details.${unit}`)}
              value={value[unit]}
              onChangeText={(text) => onChange({ ...value, [unit]: text })}
              inputMode="numeric"
              maxLength={2}
              selectTextOnFocus
            />
          </Stack>
        ))}
      </Row>
      {error ? (
        <FieldError message={formatFieldError(error.message)} />
      ) : (
        <Text variant="small" color="textSecondary">
          {t('workshops.details.ageHint')}
        </Text>
      )}
    </Stack>
  );
}

function SwimLevelField({ control }: FieldsetProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'swimLevel' });

  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('workshops.details.level')}>
      <Text variant="label">{t('workshops.details.level')}</Text>
      <FieldError message={error && formatFieldError(error.message)} />
      {SWIM_LEVELS.map((level) => (
        <RadioCard
          key={level}
          title={t(`workshops.levels.${level}.title`)}
          description={t(`workshops.levels.${level}.description`)}
          isSelected={value === level}
          onPress={() => onChange(level)}
        />
      ))}
    </Stack>
  );
}
