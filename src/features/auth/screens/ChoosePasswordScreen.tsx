import { MIN_PASSWORD_LENGTH } from '@domain/account';
import { resetPasswordSchema } from '@domain/passwordReset';
import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { getRefusalReason } from '@/services/backend/BackendError';
import { useServices } from '@/services/services';
import { showErrorToast, showToast } from '@/services/toast';
import { ResetStep } from '../components/ResetStep';
import { translateFieldError } from '../formErrors';

export function ChoosePasswordScreen({ navigation, route }: ScreenProps<'ChoosePassword'>): ReactElement {
  const { t } = useTranslation();
  const { auth, backend } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { ...route.params, password: '' },
  });

  const savePassword = handleSubmit(async (request) => {
    try {
      await backend.callFunction('resetPassword', request);
    } catch (error) {
      showErrorToast(error, { codeExpired: t('auth.reset.tokenExpired') });
      if (getRefusalReason(error) === 'codeExpired') navigation.goBack();
      return;
    }
    showToast(t('auth.reset.passwordSaved'), 'success');
    // The token is used up, so a failed sign-in continues on the sign-in screen.
    await auth.signIn(request.email, request.password).catch(() => navigation.popToTop());
  });

  return (
    <ResetStep
      step={3}
      icon={LockKeyholeOpen}
      title={t('auth.reset.passwordTitle')}
      message={t('auth.reset.passwordMessage')}
    >
      <FormTextField
        control={control}
        name="password"
        label={t('auth.reset.newPassword')}
        hint={t('auth.reset.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        errorMessage={translateFieldError}
        icon={Lock}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="new-password"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void savePassword()}
      />
      <Button
        label={t('auth.reset.savePassword')}
        isLoading={formState.isSubmitting}
        onPress={savePassword}
      />
    </ResetStep>
  );
}
