import { askQuestion, openTab } from '../support/askPage';
import { createAccount, createChild, expect, test } from '../support/playwright';

test('a question is answered with a link that opens its lesson', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const { page } = await openDevice(account);
  await openTab(page, 'Ask');

  await askQuestion(page, 'how do I start floating on the back?');

  await expect(page.getByText('29 questions left today')).toBeVisible();
  await page.getByRole('link', { name: /^Head on your shoulder/ }).click();
  await page.getByRole('button', { name: /stay within reach/ }).click();
  await expect(page.getByRole('heading', { name: 'Head on your shoulder' })).toBeVisible();
});

test('an emergency gets advice and the safety page offline', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const device = await openDevice(account);
  const { page } = device;
  await openTab(page, 'Ask');
  await device.goOffline();

  await askQuestion(page, 'help baby isnt breething');

  await expect(page.getByRole('button', { name: 'Call 112' })).toBeVisible();
  await page.getByRole('button', { name: 'Water safety and first aid' }).click();
  await expect(page.getByText('Give five rescue breaths')).toBeVisible();
});
