import { displayNameRequestSchema, MAX_DISPLAY_NAME_LENGTH } from '@domain/account';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, DiscardChangesDialog, FormTextField } from '@/design-system';
import { useProfile } from '@/features/profile';
import { useServices } from '@/services/services';
import { showErrorToast, showToast } from '@/services/toast';

export function DisplayNameForm(): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { displayName } = useProfile();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(displayNameRequestSchema),
    values: { displayName },
  });

  const saveName = handleSubmit(async (request) => {
    try {
      await backend.callFunction('updateDisplayName', request);
      reset(request);
      showToast(t('account.nameSaved'), 'success');
    } catch (error) {
      showErrorToast(error);
    }
  });

  function translateError(key: string): string {
    if (key === 'nameTooLong') return t('account.nameTooLong', { length: MAX_DISPLAY_NAME_LENGTH });
    return t('account.nameRequired');
  }

  return (
    <Card radius="row" gap="md">
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        errorMessage={translateError}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void saveName()}
      />
      {formState.isDirty && (
        <Button
          label={t('account.saveName')}
          size="medium"
          isLoading={formState.isSubmitting}
          onPress={saveName}
        />
      )}
      <DiscardChangesDialog hasChanges={formState.isDirty && !formState.isSubmitting} />
    </Card>
  );
}
