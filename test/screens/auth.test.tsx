import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { App } from '@/app/App';
import { BackendError } from '@/services/backend/BackendError';
import { FAKE_PASSWORD } from '../fakes/createFakeAuth';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFamilyServer, USER_ID } from '../support/builders';
import { renderApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const email = 'sanne@example.com';

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitSignIn(emailText: string, password: string): void {
  fireEvent.changeText(screen.getByLabelText('Email'), emailText);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  pressButton('Sign in');
}

function createRefusingFunction(reason: string) {
  return () => Promise.reject(new BackendError('failed-precondition', reason, reason));
}

describe('sign-in', () => {
  test('trims the email and ignores its case', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    submitSignIn(' Sanne@Example.com ', FAKE_PASSWORD);

    await waitFor(() => expect(services.auth.getUser()?.id).toBe(USER_ID));
  });

  test('names each missing field', async () => {
    await renderApp({ isSignedIn: false });

    pressButton('Sign in');

    expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test('shows a wrong password at the field', async () => {
    await renderApp({ isSignedIn: false });

    submitSignIn(email, 'wrong-password');

    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  });

  test('shows a toast and keeps the input when the service is unreachable', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    services.auth.signIn = () => Promise.reject(new BackendError('unavailable', 'No response'));

    submitSignIn(email, FAKE_PASSWORD);

    expect(await screen.findByText(/can’t reach Paddlekin/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(FAKE_PASSWORD);
  });

  test("opens the website's sign-up page", async () => {
    await renderApp({ isSignedIn: false });

    fireEvent.press(screen.getByRole('link', { name: /Create an account/ }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.example.com/account/new');
  });

  test('shows a user without a user document the link to the website', async () => {
    const services = await createFakeServices(createFamilyServer(), {
      id: 'stranger',
      email: 'new@example.com',
    });

    render(<App services={services} />);

    expect(await screen.findByText('No membership yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create an account on the website' })).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  test('shows the rate limit at the email field', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.server.functions.requestResetCode = createRefusingFunction('tooManyRequests');
    await app.navigate('RequestResetCode', { email });

    pressButton('Send code');

    expect(await screen.findByText(/That’s a lot of codes/)).toBeOnTheScreen();
  });

  test('shows a wrong code at the code field', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.server.functions.verifyResetCode = createRefusingFunction('codeIncorrect');
    await app.navigate('EnterResetCode', { email });

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456');
    pressButton('Continue');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('rejects a short password before sending it', async () => {
    const app = await renderApp({ isSignedIn: false });
    await app.navigate('ChoosePassword', { email, resetToken: 'token' });

    fireEvent.changeText(screen.getByLabelText('New password'), 'short');
    pressButton('Save and sign in');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('returns to the code request when the token has expired', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.server.functions.resetPassword = createRefusingFunction('codeExpired');
    await app.navigate('RequestResetCode', { email });
    await app.navigate('ChoosePassword', { email, resetToken: 'token' });

    fireEvent.changeText(screen.getByLabelText('New password'), 'a-new-password');
    pressButton('Save and sign in');

    await waitFor(() => expect(app.getRouteName()).toBe('RequestResetCode'));
  });
});
