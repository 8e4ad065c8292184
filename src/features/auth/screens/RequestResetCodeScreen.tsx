import { requestResetCodeSchema } from '@domain/passwordReset';
import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Stack } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useServices } from '@/services/services';
import { ResetStep } from '../components/ResetStep';
import { EMAIL_INPUT_PROPS } from '../emailInputProps';
import { showSubmitError, translateFieldError } from '../formErrors';

export function RequestResetCodeScreen({ navigation, route }: ScreenProps<'RequestResetCode'>): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(requestResetCodeSchema),
    defaultValues: { email: route.params.email },
  });

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await backend.callFunction('requestResetCode', { email });
      navigation.navigate('EnterResetCode', { email });
    } catch (error) {
      showSubmitError(error, (message) => setError('email', { message }));
    }
  });
  const enterExistingCode = handleSubmit(({ email }) => navigation.navigate('EnterResetCode', { email }));

  return (
    <ResetStep
      step={1}
      icon={KeyRound}
      title={t('auth.reset.requestTitle')}
      message={t('auth.reset.requestMessage')}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        errorMessage={translateFieldError}
        enterKeyHint="send"
        onSubmitEditing={() => void requestCode()}
      />
      <Stack gap="xs">
        <Button label={t('auth.reset.sendCode')} isLoading={formState.isSubmitting} onPress={requestCode} />
        <Button label={t('auth.reset.haveCode')} variant="plain" onPress={enterExistingCode} />
      </Stack>
    </ResetStep>
  );
}
