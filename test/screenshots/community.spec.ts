import type { Page } from '@playwright/test';
import { openTab } from '../support/askPage';
import { captureScreen } from '../support/captureScreen';
import { buildComment, buildPost, getContributionPath } from '../support/communityBuilders';
import { pickFile } from '../support/pickFile';
import {
  createAccount,
  createChild,
  expect,
  firestore,
  test,
  type Device,
  type OpenDevice,
} from '../support/playwright';

async function openHome(openDevice: OpenDevice): Promise<Device> {
  const account = await createAccount();
  await createChild(account);
  const device = await openDevice(account);
  await expect(device.page.getByRole('tab', { name: 'Community' })).toBeVisible();
  return device;
}

async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
}

test('feed, post, report and block', async ({ openDevice }) => {
  const { page } = await openHome(openDevice);
  await openTab(page, 'Community');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'community', { allSizes: true });

  await clickButtons(page, 'Options for the post by Jonas');
  await captureScreen(page, 'community-menu');
  await clickButtons(page, 'Report post');
  await captureScreen(page, 'community-report');
  await clickButtons(page, 'Close', 'Options for the post by Jonas', 'Block Jonas');
  await captureScreen(page, 'community-block');
  await clickButtons(page, 'Block');
  await captureScreen(page, 'community-with-blocked');
  await clickButtons(page, '1 blocked member');
  await captureScreen(page, 'community-blocked-members');
  await clickButtons(page, 'Unblock Jonas');
  await captureScreen(page, 'community-blocked-members-empty');
});

test('comments with long and right-to-left names, and a removed post', async ({ openDevice }) => {
  const post = buildPost({
    displayName: 'Maximiliana Wilhelmina van der Westhuize',
    commentCount: 2,
    text: 'We floated for five whole seconds.',
  });
  const comments = [
    buildComment(post, { displayName: 'ليلى', text: 'أحسنتِ! هذا رائع' }),
    buildComment(post, { displayName: 'Nora', isStaff: true, text: 'Lovely. Keep it short and happy.' }),
  ];
  await Promise.all([post, ...comments].map((item) => firestore.doc(getContributionPath(item)).set(item)));
  const { page } = await openHome(openDevice);
  await openTab(page, 'Community');
  const commentsLink = page.getByRole('article').filter({ hasText: post.text }).getByRole('link');
  await commentsLink.click();
  await expect(page.getByText(comments[1].text)).toBeVisible();
  await captureScreen(page, 'community-post', { allSizes: true });

  await firestore.recursiveDelete(firestore.doc(getContributionPath(post)));
  await clickButtons(page, 'Back');
  await commentsLink.click();
  await expect(page.getByText('This post is no longer here')).toBeVisible();
  await captureScreen(page, 'community-post-missing');
});

test('composer', async ({ openDevice }) => {
  const { page } = await openHome(openDevice);
  await openTab(page, 'Community');
  await clickButtons(page, 'Write a post', 'Share post');
  await captureScreen(page, 'community-new-post-error');
  await page.getByLabel('Your post').fill('First real bubbles in the bath tonight!');
  await clickButtons(page, 'Add a photo');
  await pickFile(page.getByRole('button', { name: 'Choose a photo' }), 'photos/bubbles.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await captureScreen(page, 'community-new-post', { allSizes: true });
});

test('empty feed', async ({ openDevice }) => {
  const { page } = await openHome(openDevice);
  const { docs: visiblePosts } = await firestore.collection('posts').where('hidden', '==', false).get();
  const setPostsHidden = (hidden: boolean) =>
    Promise.all(visiblePosts.map(({ ref }) => ref.update({ hidden })));

  // All accounts share the feed, so the posts are hidden only until this page has loaded it.
  await setPostsHidden(true);
  try {
    await openTab(page, 'Community');
    await expect(page.getByText('Calm waters here')).toBeVisible();
  } finally {
    await setPostsHidden(false);
  }
  await captureScreen(page, 'community-empty', { allSizes: true });
});

test('feed loading', async ({ openDevice }) => {
  const device = await openHome(openDevice);
  await device.setBackendLatency(8000);
  await openTab(device.page, 'Community');
  await captureScreen(device.page, 'community-loading');
});

test('feed offline', async ({ openDevice }) => {
  const device = await openHome(openDevice);
  await device.goOffline();
  await openTab(device.page, 'Community');
  await expect(device.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(device.page, 'community-offline');
});

test('moderation queue', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccount({ role: 'staff' }));
  await clickButtons(page, 'Staff');
  await openTab(page, 'Reports');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'staff-reports', { allSizes: true });
});
