import Mail from 'lucide-react-native/icons/mail';
import type { TextFieldProps } from '@/design-system';

export const EMAIL_INPUT_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  // Password managers store the email address as the login's username.
  autoComplete: 'username',
} satisfies Partial<TextFieldProps>;
