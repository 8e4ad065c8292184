import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { childrenCollection } from '@/features/children/children';
import { markLessonDone } from '@/features/progress';
import { BackendError } from '@/services/backend/BackendError';
import { FAKE_PASSWORD } from '../fakes/createFakeAuth';
import { buildCatalog, buildProfile, CHILD_ID, USER_ID } from '../support/builders';
import { renderApp, type TestApp } from '../support/renderApp';

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openAccount(): Promise<TestApp> {
  const app = await renderApp();
  await app.navigate('Account');
  return app;
}

describe('More', () => {
  test('has no Staff row for a parent', async () => {
    const app = await renderApp();

    await app.navigate('More');

    expect(screen.queryByText('Staff')).toBeNull();
  });

  test('adds the Staff row when the role is granted', async () => {
    const app = await renderApp();
    await app.navigate('More');

    app.server.set(`users/${USER_ID}`, buildProfile({ role: 'staff' }));

    expect(await screen.findByText('Staff')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('signs out at once when everything is sent', async () => {
    const app = await openAccount();

    await pressButton('Sign out');

    await waitFor(() => expect(app.getRouteName()).toBe('SignIn'));
  });

  test('asks first when a change is unsent', async () => {
    const app = await renderApp();
    await app.setOnline(false);
    const catalog = buildCatalog();
    markLessonDone(app.session, CHILD_ID, catalog.lessons[0], catalog);
    await app.navigate('Account');

    await pressButton('Sign out');

    expect(await screen.findByText(/One change is only on this device/)).toBeOnTheScreen();
    expect(app.services.auth.getUser()).not.toBeNull();
  });
});

describe('display name', () => {
  test('saves the trimmed name', async () => {
    const { server } = await openAccount();
    server.functions.updateDisplayName = jest.fn();

    fireEvent.changeText(screen.getByLabelText('Display name'), ' Sanne de Wit ');
    await pressButton('Save name');

    await screen.findByText('Your name is saved.');
    expect(server.functions.updateDisplayName).toHaveBeenCalledWith({ displayName: 'Sanne de Wit' }, USER_ID);
  });

  test('keeps the typed name after a failed save', async () => {
    const app = await openAccount();
    await app.setOnline(false);

    fireEvent.changeText(screen.getByLabelText('Display name'), 'Sanne de Wit');
    await pressButton('Save name');

    await screen.findByText(/can’t reach Paddlekin/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sanne de Wit');
  });

  test('asks before discarding a typed name', async () => {
    await openAccount();

    fireEvent.changeText(screen.getByLabelText('Display name'), 'Sanne de Wit');
    await screen.findByText('Save name');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion(password: string): Promise<void> {
    await pressButton('Delete account');
    fireEvent.changeText(screen.getByLabelText('Your password'), password);
    await pressButton('Delete for good');
  }

  test('deletes nothing with a wrong password', async () => {
    const { server } = await openAccount();
    server.functions.deleteAccount = jest.fn();

    await confirmDeletion('wrong-password');

    await screen.findByText('That password isn’t right.');
    expect(server.functions.deleteAccount).not.toHaveBeenCalled();
  });

  test('removes the local rows and files', async () => {
    const { server, services, session } = await openAccount();
    server.functions.deleteAccount = jest.fn();
    const removeFiles = jest.spyOn(services.fileStorage, 'remove');

    await confirmDeletion(FAKE_PASSWORD);

    await screen.findByText('Your account is deleted.');
    expect(session.store.list(childrenCollection)).toEqual([]);
    expect(removeFiles).toHaveBeenCalledWith(USER_ID);
  });

  test('keeps the sign-in when the server fails', async () => {
    const { server, services } = await openAccount();
    server.functions.deleteAccount = () => Promise.reject(new BackendError('unavailable', 'No response'));

    await confirmDeletion(FAKE_PASSWORD);

    await screen.findByText(/can’t reach Paddlekin/);
    expect(services.auth.getUser()).not.toBeNull();
  });
});
