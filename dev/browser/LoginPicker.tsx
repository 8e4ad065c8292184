import { useSyncExternalStore, type ReactElement } from 'react';
import { fontFamilies, radii, spacing, useTheme } from '@/design-system';
import type { AuthService } from '@/services/auth/authService';
import { LOGINS } from '../logins';

/** React ignores an input event unless the value was set through the prototype's setter, as typing sets it. */
function fillInput(label: string, value: string): void {
  const input = document.querySelector<HTMLInputElement>(`input[aria-label="${label}"]`);
  if (!input) return;
  Reflect.set(HTMLInputElement.prototype, 'value', value, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

function fillLogin(email: string): void {
  const login = LOGINS.find((candidate) => candidate.email === email);
  if (!login) return;
  fillInput('Email', login.email);
  fillInput('Password', login.password);
}

/** A menu over the preview's sign-in screen that types a test login into it. Automated browsers never see it. */
export function LoginPicker({ auth }: { auth: AuthService }): ReactElement | null {
  const { colors } = useTheme();
  const isSignedOut = useSyncExternalStore(auth.subscribeToUser, () => auth.getUser() === null);
  if (navigator.webdriver || !isSignedOut) return null;

  return (
    <select
      aria-label="Test logins"
      value=""
      onChange={(event) => fillLogin(event.target.value)}
      style={{
        position: 'fixed',
        top: spacing.md,
        right: spacing.md,
        width: 116,
        padding: spacing.sm,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.pill,
        background: colors.surface,
        color: colors.textSecondary,
        fontFamily: fontFamilies.bold,
      }}
    >
      <option value="">Test logins</option>
      {LOGINS.map(({ email, displayName, description }) => (
        <option key={email} value={email}>
          {displayName}: {description}
        </option>
      ))}
    </select>
  );
}
