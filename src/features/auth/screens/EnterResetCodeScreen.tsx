import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  verifyResetCodeSchema,
  type VerifyResetCodeResponse,
} from '@domain/passwordReset';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import MailOpen from 'lucide-react-native/icons/mail-open';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Stack } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';
import { ResetStep } from '../components/ResetStep';
import { showSubmitError, translateFieldError } from '../formErrors';

export function EnterResetCodeScreen({ navigation, route }: ScreenProps<'EnterResetCode'>): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { email } = route.params;
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(verifyResetCodeSchema),
    defaultValues: { email, code: '' },
  });

  function showError(error: unknown): void {
    showSubmitError(error, (message) => setError('code', { message }));
  }

  const verifyCode = handleSubmit(async (request) => {
    try {
      const { resetToken } = await backend.callFunction<VerifyResetCodeResponse>('verifyResetCode', request);
      navigation.replace('ChoosePassword', { email, resetToken });
    } catch (error) {
      showError(error);
    }
  });

  const resendMutation = useMutation({
    mutationFn: () => backend.callFunction('requestResetCode', { email }),
    onSuccess: () => {
      reset();
      showToast(t('auth.reset.codeResent'), 'success');
    },
    onError: showError,
  });

  return (
    <ResetStep
      step={2}
      icon={MailOpen}
      title={t('auth.reset.codeTitle')}
      message={t('auth.reset.codeMessage', { email, minutes: RESET_CODE_LIFETIME_MINUTES })}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('auth.reset.code', { length: RESET_CODE_LENGTH })}
        errorMessage={translateFieldError}
        icon={RectangleEllipsis}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void verifyCode()}
      />
      <Stack gap="xs">
        <Button label={t('common.continue')} isLoading={formState.isSubmitting} onPress={verifyCode} />
        <Button
          label={t('auth.reset.resendCode')}
          variant="plain"
          isLoading={resendMutation.isPending}
          onPress={() => resendMutation.mutate()}
        />
      </Stack>
    </ResetStep>
  );
}
