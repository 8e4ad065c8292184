import {
  diplomaNameSchema,
  MAX_DIPLOMA_NAME_LENGTH,
  type CheckDiplomaNameResponse,
  type DiplomaNameFields,
} from '@domain/finalTest';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, FormTextField } from '@/design-system';
import { useServices } from '@/services/services';
import { getErrorMessage } from '@/services/toast';

interface DiplomaNameDialogProps {
  initialName: string;
  /** Receives a name that the diploma can print. */
  onConfirm: (diplomaName: string) => void;
  onCancel: () => void;
}

export function DiplomaNameDialog({
  initialName,
  onConfirm,
  onCancel,
}: DiplomaNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { control, handleSubmit, setError } = useForm<DiplomaNameFields>({
    resolver: zodResolver(diplomaNameSchema),
    defaultValues: { diplomaName: initialName },
  });
  const { mutate: checkName, isPending } = useMutation({
    mutationFn: (fields: DiplomaNameFields) =>
      backend.callFunction<CheckDiplomaNameResponse>('checkDiplomaName', fields),
  });

  // Callbacks that are passed to `checkName` do not run after unmounting, so cancelling stops the submission.
  function confirmName(fields: DiplomaNameFields): void {
    checkName(fields, {
      onSuccess: ({ unsupportedCharacters }) => {
        if (unsupportedCharacters.length === 0) return onConfirm(fields.diplomaName);
        const message = t('finalTest.name.unsupported', { characters: unsupportedCharacters.join(' ') });
        setError('diplomaName', { message }, { shouldFocus: true });
      },
      onError: (error) => setError('diplomaName', { message: getErrorMessage(error) }),
    });
  }

  function formatError(message: string): string {
    if (message === 'nameRequired') return t('finalTest.name.required');
    return message === 'nameTooLong'
      ? t('finalTest.name.tooLong', { limit: MAX_DIPLOMA_NAME_LENGTH })
      : message;
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('finalTest.name.title')}
      message={t('finalTest.name.message')}
      confirmLabel={t('finalTest.name.confirm')}
      isLoading={isPending}
      onConfirm={handleSubmit(confirmName)}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="diplomaName"
        label={t('finalTest.name.label')}
        errorMessage={formatError}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
