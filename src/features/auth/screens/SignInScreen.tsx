import { signInSchema } from '@domain/account';
import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  FormTextField,
  HeroScreen,
  illustrations,
  Pressable,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useServices } from '@/services/services';
import { CreateAccountLink } from '../components/CreateAccountLink';
import { Wordmark } from '../components/Wordmark';
import { EMAIL_INPUT_PROPS } from '../emailInputProps';
import { showSubmitError, translateFieldError } from '../formErrors';

/** The illustration takes the height that the form leaves, within these bounds. */
const FORM_HEIGHT = 490;
const MIN_IMAGE_HEIGHT = 160;
const MAX_IMAGE_HEIGHT = 420;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const windowHeight = useWindowDimensions().height;
  const imageHeight = Math.min(Math.max(windowHeight - FORM_HEIGHT, MIN_IMAGE_HEIGHT), MAX_IMAGE_HEIGHT);
  const { control, handleSubmit, getValues, setError, setFocus, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const signIn = handleSubmit(async ({ email, password }) => {
    try {
      await auth.signIn(email, password);
    } catch (error) {
      showSubmitError(error, (message) => setError('password', { message }));
    }
  });

  return (
    <HeroScreen image={illustrations.signIn} imageHeight={imageHeight}>
      <Wordmark />
      <Stack gap="md" style={styles.form}>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('auth.email')}
          errorMessage={translateFieldError}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <Stack>
          <FormTextField
            control={control}
            name="password"
            label={t('auth.password')}
            errorMessage={translateFieldError}
            icon={Lock}
            secureTextEntry
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => void signIn()}
          />
          <Pressable
            onPress={() => navigation.navigate('RequestResetCode', { email: getValues('email') })}
            style={styles.forgotPassword}
          >
            <Text variant="label" color="primary">
              {t('auth.forgotPassword')}
            </Text>
          </Pressable>
          <Button label={t('auth.signIn')} isLoading={formState.isSubmitting} onPress={signIn} />
        </Stack>
      </Stack>
      <CreateAccountLink />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  form: { marginTop: spacing.xs },
  forgotPassword: { alignSelf: 'flex-end' },
});
