import { captureScreen } from '../support/captureScreen';
import { createAccount, createChild, expect, test } from '../support/playwright';

test('child setup', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount());
  await page.getByRole('button', { name: 'Start the route' }).click();
  await expect(page.getByText('Enter your child’s name.')).toBeVisible();
  await captureScreen(page, 'child-setup-error');

  await page.getByLabel('Name', { exact: true }).fill('Mila');
  await page.getByRole('button', { name: /^Birth date/ }).click();
  await page.locator('input[type=date]').fill('2024-09-12');
  await captureScreen(page, 'child-setup-date');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'child-setup', { allSizes: true });
});

test('switcher, list and form', async ({ openDevice }) => {
  const account = await createAccount();
  for (const name of ['Maximiliana Wilhelmina van der Westhuize', 'Teun', 'ليلى']) {
    await createChild(account, { name, birthDate: name === 'Teun' ? null : '2024-09-12' });
  }
  const { page } = await openDevice(account);
  await page.getByRole('button', { name: /switch child$/ }).click();
  await captureScreen(page, 'child-switcher');

  await page.getByRole('button', { name: 'Manage children' }).click();
  await captureScreen(page, 'children', { allSizes: true });
  await page.getByRole('button', { name: /^Teun/ }).click();
  await captureScreen(page, 'child-edit');
  await page.getByRole('button', { name: 'Delete child' }).click();
  await captureScreen(page, 'child-delete');
});
