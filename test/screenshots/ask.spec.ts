import { DAILY_QUESTION_LIMIT } from '@domain/ask';
import { buildQuota } from '../support/askBuilders';
import { askQuestion, openTab } from '../support/askPage';
import { captureScreen } from '../support/captureScreen';
import { createAccount, createChild, expect, firestore, test } from '../support/playwright';

test('asking, answers and history', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const device = await openDevice(account);
  const { page } = device;
  await openTab(page, 'Ask');
  await captureScreen(page, 'ask-empty', { allSizes: true });
  await page.getByRole('button', { name: 'Earlier questions' }).click();
  await expect(page.getByText('No questions yet')).toBeVisible();
  await captureScreen(page, 'ask-history-empty');
  await page.getByRole('button', { name: 'Back' }).click();

  await device.setBackendLatency(6000);
  await askQuestion(page, 'He hates getting his ears wet when I lay him back');
  await captureScreen(page, 'ask-loading');
  await expect(page.getByText('From the course', { exact: true })).toBeVisible();
  await device.restoreBackend();
  await expect(page.getByText('29 questions left today')).toBeVisible();
  await captureScreen(page, 'ask', { allSizes: true });

  await askQuestion(page, 'Which car seat is best for a toddler?');
  await expect(page.getByText('Not in the course')).toBeVisible();
  await captureScreen(page, 'ask-no-match');

  await page.getByRole('button', { name: 'Earlier questions' }).click();
  await captureScreen(page, 'ask-history');
  await page.getByRole('button', { name: /^He hates/ }).click();
  await captureScreen(page, 'ask-answer');
});

test('locked, quota spent, offline and emergency', async ({ openDevice }) => {
  const account = await createAccount({ subscription: 'expired' });
  await createChild(account, { name: 'Maximiliana Wilhelmina van der Westhuize' });
  await firestore.doc(`users/${account.userId}/quotas/questions`).set(buildQuota(DAILY_QUESTION_LIMIT - 1));
  const device = await openDevice(account);
  const { page } = device;
  await openTab(page, 'Ask');
  await askQuestion(page, 'How do I start floating on the back?');
  await expect(page.getByText(/^No questions left today/)).toBeVisible();
  await captureScreen(page, 'ask-locked', { allSizes: true });

  await device.goOffline();
  await askQuestion(page, 'How warm should the pool be?');
  await expect(page.getByText(/We can’t reach Paddlekin/)).toBeVisible();
  await captureScreen(page, 'ask-offline');
  await expect(page.getByText(/We can’t reach Paddlekin/)).toBeHidden();

  await askQuestion(page, 'She went under earlier and now I can barely wake her');
  await captureScreen(page, 'ask-emergency', { allSizes: true });
  await page.getByRole('button', { name: 'Water safety and first aid' }).click();
  await captureScreen(page, 'safety', { allSizes: true });
});

test('safety before the first lesson', async ({ openDevice }) => {
  const account = await createAccount();
  await createChild(account);
  const { page } = await openDevice(account);
  await openTab(page, 'Ask');
  await page.getByRole('button', { name: 'How warm should the pool be?' }).click();
  await page.getByRole('link', { name: /^Warm, well and ready/ }).click();
  await expect(page.getByText('Before your first lesson')).toBeVisible();
  await captureScreen(page, 'safety-first-lesson', { allSizes: true });
});
