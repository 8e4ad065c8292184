import type { RoleRequest } from '@domain/account';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackendError } from '@/services/backend/BackendError';
import { buildProfile, USER_ID } from '../support/builders';
import { renderApp, type TestApp } from '../support/renderApp';

const colleague = buildProfile({ id: 'nora', email: 'nora@example.com', displayName: 'Nora' });

async function openTeam(colleagueRole: RoleRequest['role']): Promise<TestApp> {
  const app = await renderApp({ profile: { role: 'staff' } });
  const { server } = app;
  server.set(`users/${colleague.id}`, { ...colleague, role: colleagueRole });
  server.functions.listStaff = () => server.query({ path: 'users', where: [['role', '==', 'staff']] });
  server.functions.setRole = ({ email, role }: RoleRequest) => {
    if (email !== colleague.email)
      throw new BackendError('not-found', 'No member has the email', 'memberNotFound');
    server.set(`users/${colleague.id}`, { ...colleague, role });
  };
  await app.navigate('Staff');
  fireEvent.press(screen.getByRole('tab', { name: 'Team' }));
  await screen.findByText('You');
  return app;
}

function submitEmail(email: string): void {
  fireEvent.changeText(screen.getByLabelText('Their account’s email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Make staff' }));
}

test('lists a member who was made staff', async () => {
  await openTeam('parent');

  submitEmail('Nora@Example.com');

  expect(await screen.findByText('Nora')).toBeOnTheScreen();
});

test('shows an unknown address at the field', async () => {
  await openTeam('parent');

  submitEmail('unknown@example.com');

  expect(await screen.findByText(/No member has that address/)).toBeOnTheScreen();
});

test('removes a colleague after a confirmation', async () => {
  await openTeam('staff');

  fireEvent.press(screen.getByRole('button', { name: 'Remove Nora from the team' }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  await waitFor(() => expect(screen.queryByText('nora@example.com')).toBeNull());
});

test('closes the staff tools when the role is removed', async () => {
  const { server } = await openTeam('parent');

  server.set(`users/${USER_ID}`, buildProfile({ role: 'parent' }));

  expect(await screen.findByText('For staff only')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Team' })).toBeNull();
});
