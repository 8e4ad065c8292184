import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCourseEntitlement, buildSubscription, DAY_MS, USER_ID } from '../support/builders';
import { renderApp, type RenderAppOptions, type TestApp } from '../support/renderApp';

const SUBSCRIBE_BUTTON = { name: /^Subscribe for/ };

async function openSubscription(options: RenderAppOptions = {}, courseId?: string): Promise<TestApp> {
  const app = await renderApp({ entitlements: [], ...options });
  await app.navigate('Subscription', { courseId });
  return app;
}

async function pressSubscribe(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', SUBSCRIBE_BUTTON));
}

test('buys the selected tier', async () => {
  const { services } = await openSubscription();

  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressSubscribe();

  await waitFor(() =>
    expect(services.billing.requestedProducts).toEqual([{ kind: 'subscription', tierId: 'monthly' }]),
  );
});

test("offers a locked lesson's course beside the tiers", async () => {
  const { services } = await openSubscription({}, 'pool');

  fireEvent.press(await screen.findByRole('radio', { name: /Under and up/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Buy this course/ }));

  await waitFor(() =>
    expect(services.billing.requestedProducts).toEqual([{ kind: 'course', courseId: 'pool' }]),
  );
});

test('returns to the locked lesson after the purchase', async () => {
  const app = await openSubscription({}, 'pool');

  await pressSubscribe();

  await waitFor(() => expect(app.getRouteName()).not.toBe('Subscription'));
});

test('reports a failed purchase and offers it again', async () => {
  const { services } = await openSubscription();
  services.billing.outcome = 'failed';

  await pressSubscribe();

  expect(await screen.findByText(/purchase didn’t go through/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', SUBSCRIBE_BUTTON)).toBeEnabled());
});

test('offers no second payment while the first is pending', async () => {
  const { services } = await openSubscription();
  services.billing.outcome = 'pending';

  await pressSubscribe();

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  expect(screen.queryByRole('button', SUBSCRIBE_BUTTON)).toBeNull();
});

test('shows the plan and its expiry when the entitlement arrives', async () => {
  const { server } = await openSubscription();

  server.set(`users/${USER_ID}/entitlements/subscription`, buildSubscription(new Date(2999, 2, 3).getTime()));

  expect(await screen.findByText('Paid until 3 March 2999')).toBeOnTheScreen();
  expect(screen.queryByRole('button', SUBSCRIBE_BUTTON)).toBeNull();
});

test('lists an owned course after the subscription ended', async () => {
  await openSubscription({
    entitlements: [buildSubscription(Date.now() - DAY_MS), buildCourseEntitlement('pool')],
  });

  expect(await screen.findByText(/^Ended on/)).toBeOnTheScreen();
  expect(screen.getByText('Under and up')).toBeOnTheScreen();
});

test('names the account when there is nothing to restore', async () => {
  await openSubscription();

  fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText('We found no active purchases for sanne@example.com.')).toBeOnTheScreen();
});

test('loads the tiers again after a failure', async () => {
  await openSubscription({
    prepare: ({ services }) =>
      void jest.spyOn(services.billing, 'getTiers').mockRejectedValueOnce(new Error('No response')),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', SUBSCRIBE_BUTTON)).toBeOnTheScreen();
});
