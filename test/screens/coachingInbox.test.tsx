import { getThreadPath } from '@domain/coaching';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildThreadDocuments } from '../support/coachingBuilders';
import type { TestApp } from '../support/renderApp';
import { renderCoaching } from '../support/renderCoaching';

const OTHER_KEY = { userId: 'omar', childId: 'yara' };

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('staff', () => {
  async function openInbox(documents = buildThreadDocuments(OTHER_KEY, [{}])): Promise<TestApp> {
    const app = await renderCoaching(documents, { profile: { role: 'staff' }, children: [] });
    await app.navigate('Staff');
    fireEvent.press(await screen.findByRole('tab', { name: 'Coaching' }));
    return app;
  }

  test('see the longest-waiting thread first', async () => {
    await openInbox([
      ...buildThreadDocuments({ userId: 'a', childId: 'a' }, [{ text: 'Newer', createdAt: 2000 }]),
      ...buildThreadDocuments({ userId: 'b', childId: 'b' }, [{ text: 'Older', createdAt: 1000 }]),
    ]);

    const previews = await screen.findAllByText(/^Sanne: /);

    expect(previews.map((preview) => preview.props.children)).toEqual(['Sanne: Older', 'Sanne: Newer']);
  });

  test('see a new thread without refreshing', async () => {
    const app = await openInbox([]);
    await screen.findByText('All caught up');

    await act(async () =>
      buildThreadDocuments(OTHER_KEY, [{}]).forEach(([path, data]) => app.server.set(path, data)),
    );

    expect(await screen.findByText(/ years · 3 of 8 beads$/)).toBeOnTheScreen();
  });

  test('close a thread', async () => {
    const app = await openInbox();
    await pressButton(/Sanne: Message 1/);
    await pressButton('Close conversation');

    await pressButton('Close it');

    await waitFor(() => expect(app.server.get(getThreadPath(OTHER_KEY))).toMatchObject({ status: 'closed' }));
  });

  test("keep no family's messages on the device after leaving the thread", async () => {
    const app = await openInbox();
    await pressButton(/Sanne: Message 1/);
    await screen.findByText('Message 1.');

    await pressButton('Back');

    await waitFor(() => expect(app.session.store.count({ name: 'coachMessages' }, 'omar:yara')).toBe(0));
  });
});
