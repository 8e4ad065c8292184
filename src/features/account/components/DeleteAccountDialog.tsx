import { passwordConfirmationSchema } from '@domain/account';
import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, FormTextField, Notice } from '@/design-system';
import { useHasActiveSubscription } from '@/features/catalog';
import { useSession } from '@/services/session';
import { getErrorMessage, showToast } from '@/services/toast';
import { useOpenWebsitePage } from '@/services/website/useOpenWebsitePage';
import { deleteAccount } from '../deleteAccount';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const hasActiveSubscription = useHasActiveSubscription();
  const openWebsitePage = useOpenWebsitePage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: '' },
  });

  const confirmDeletion = handleSubmit(async ({ password }) => {
    try {
      await deleteAccount(session, password);
      showToast(t('account.delete.done'), 'success');
    } catch (error) {
      // A toast would appear behind the dialog, so every failure is shown at the field.
      const message = getErrorMessage(error, {
        wrongCredentials: t('account.delete.wrongPassword'),
        tooManyAttempts: t('account.delete.tooManyAttempts'),
      });
      setError('password', { message });
    }
  });

  return (
    <ConfirmDialog
      isVisible
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      confirmLabel={t('account.delete.confirm')}
      cancelLabel={t('account.delete.cancel')}
      isDestructive
      isLoading={formState.isSubmitting}
      onConfirm={confirmDeletion}
      onCancel={() => {
        // A request that is under way cannot be cancelled.
        if (!formState.isSubmitting) onClose();
      }}
    >
      {hasActiveSubscription && (
        <Notice
          tone="warning"
          title={t('account.delete.subscriptionTitle')}
          message={t('account.delete.subscriptionMessage')}
        >
          <Button
            label={t('account.delete.manageSubscription')}
            variant="surface"
            size="medium"
            onPress={() => openWebsitePage('manageSubscription')}
          />
        </Notice>
      )}
      <FormTextField
        control={control}
        name="password"
        label={t('account.delete.password')}
        errorMessage={(message) =>
          message === 'passwordRequired' ? t('account.delete.passwordRequired') : message
        }
        icon={Lock}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
      />
    </ConfirmDialog>
  );
}
