import type { Child } from '@domain/children';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatChildAge } from '@/features/children';
import { buildChild, CHILD_ID, USER_ID } from '../support/builders';
import { renderApp, type TestApp } from '../support/renderApp';

const TWO_CHILDREN = [buildChild(), buildChild({ id: 'teun', name: 'Teun', createdAt: 2 })];

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeName(name: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

async function pickBirthDate(date: string): Promise<void> {
  await pressButton(/^Birth date/);
  fireEvent.changeText(screen.getByTestId('date-picker'), `${date}T12:00`);
}

function listServerChildren({ server }: TestApp): Child[] {
  return server.query({ path: `users/${USER_ID}/children` });
}

describe('child setup', () => {
  test('saves the name, birth date and environment', async () => {
    const app = await renderApp({ children: [] });
    await typeName(' Zoë ');
    await pickBirthDate('2024-09-12');
    fireEvent.press(screen.getByRole('radio', { name: /^Sea/ }));

    await pressButton('Start Zoë’s route');

    await waitFor(() =>
      expect(listServerChildren(app)).toMatchObject([
        { name: 'Zoë', birthDate: '2024-09-12', environment: 'sea' },
      ]),
    );
  });

  test('leads to Home while offline', async () => {
    const app = await renderApp({ children: [] });
    await typeName('Mila');
    await app.setOnline(false);

    await pressButton('Start Mila’s route');

    expect(await screen.findByRole('button', { name: 'Mila, switch child' })).toBeOnTheScreen();
  });

  test.each([
    ['  ', 'Enter your child’s name.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
  ])('rejects the name "%s"', async (name, expectedError) => {
    await renderApp({ children: [] });
    await typeName(name);

    await pressButton(/^Start/);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('rejects a birth date in the future', async () => {
    await renderApp({ children: [] });
    await typeName('Mila');
    await pickBirthDate('2999-01-01');

    await pressButton(/^Start/);

    expect(await screen.findByText('Choose a date that isn’t in the future.')).toBeOnTheScreen();
  });
});

describe('child form', () => {
  test('adds a child and selects it', async () => {
    const app = await renderApp();
    await app.navigate('ChildForm');
    await typeName('Teun');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Teun, switch child' })).toBeOnTheScreen();
  });

  test('shows an edit in the list', async () => {
    const app = await renderApp();
    await app.navigate('Children');
    await pressButton(/^Mila/);
    await typeName('Milou');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Milou' })).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    const app = await renderApp();
    await app.navigate('ChildForm', { childId: CHILD_ID });
    await typeName('Milou');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes a child after confirmation and selects the other', async () => {
    const app = await renderApp({ children: TWO_CHILDREN });
    await app.navigate('ChildForm', { childId: CHILD_ID });
    await pressButton('Delete child');

    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Teun, switch child' })).toBeOnTheScreen();
    await waitFor(() => expect(listServerChildren(app)[0]).toHaveProperty('deletedAt'));
  });

  test('returns to setup after the last child is deleted', async () => {
    const app = await renderApp();
    await app.navigate('ChildForm', { childId: CHILD_ID });
    await pressButton('Delete child');

    await pressButton('Delete');

    expect(await screen.findByText('Who is learning to swim?')).toBeOnTheScreen();
  });
});

test('the switcher keeps the selected child across a restart', async () => {
  const app = await renderApp({ children: TWO_CHILDREN });
  await pressButton('Mila, switch child');
  fireEvent.press(screen.getByRole('radio', { name: /^Teun/ }));

  await app.relaunch();

  expect(await screen.findByRole('button', { name: 'Teun, switch child' })).toBeOnTheScreen();
});

test.each([
  [null, null],
  ['2027-01-01', 'Newborn'],
  ['2026-12-10', '1 month'],
  ['2025-01-11', '23 months'],
  ['2025-01-10', '2 years'],
])('formatChildAge formats %s as %s on 10 January 2027', (birthDate, expectedText) => {
  expect(formatChildAge(birthDate, new Date(2027, 0, 10, 12))).toBe(expectedText);
});
