import { createRoot } from 'react-dom/client';
import type { AuthService } from '@/services/auth/authService';
import { LoginPicker } from './LoginPicker';

/** Renders the picker in its own root, outside the app. */
export function mountLoginPicker(auth: AuthService): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(<LoginPicker auth={auth} />);
}
