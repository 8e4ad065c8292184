import { randomUUID } from 'node:crypto';
import { openTab } from '../support/askPage';
import { buildPost } from '../support/communityBuilders';
import { pickFile } from '../support/pickFile';
import { createAccount, createChild, expect, firestore, test, type OpenDevice } from '../support/playwright';

// The feed shows its newest page, which posts from tests that run at the same time must not fill.
const FEED_TOP_OFFSET_MS = 60 * 60 * 1000;

async function openFeed(openDevice: OpenDevice) {
  const account = await createAccount();
  await createChild(account);
  const { page } = await openDevice(account);
  await openTab(page, 'Community');
  return page;
}

test('a member shares a post with a photo', async ({ openDevice }) => {
  const text = `First bubbles ${randomUUID()}`;
  const page = await openFeed(openDevice);
  await page.getByRole('button', { name: 'Write a post' }).click();
  await page.getByLabel('Your post').fill(text);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickFile(page.getByRole('button', { name: 'Choose a photo' }), 'photos/bubbles.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await page.getByRole('button', { name: 'Share post' }).click();

  const photo = page.getByRole('article').filter({ hasText: text }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test("a comment shows under the post and in the feed's count", async ({ openDevice }) => {
  const post = buildPost({ text: `Kicking ${randomUUID()}`, createdAt: Date.now() + FEED_TOP_OFFSET_MS });
  const postRef = firestore.doc(`posts/${post.id}`);
  await postRef.set(post);
  const page = await openFeed(openDevice);
  const postCard = page.getByRole('article').filter({ hasText: post.text });
  await postCard.getByRole('link', { name: 'Add a comment' }).click();

  await page.getByLabel('Write a comment').fill('Go Finn!');
  await page.getByRole('button', { name: 'Send comment' }).click();

  await expect(page.getByRole('article').filter({ hasText: 'Go Finn!' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(postCard.getByRole('link', { name: '1 comment' })).toBeVisible();
  await firestore.recursiveDelete(postRef);
});
