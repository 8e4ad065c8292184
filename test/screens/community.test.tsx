import type { CreateCommentRequest, CreatePostRequest, Post, PostComment } from '@domain/community';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { BackendError } from '@/services/backend/BackendError';
import { USER_ID } from '../support/builders';
import { buildComment, buildPost, getContributionPath } from '../support/communityBuilders';
import { renderApp, type TestApp } from '../support/renderApp';

const POST = buildPost({ id: 'kicking' });
const BLOCK_PATH = `users/${USER_ID}/blockedMembers/jonas`;

async function renderFeed(contributions: (Post | PostComment)[] = [POST]): Promise<TestApp> {
  const app = await renderApp();
  const { server } = app;
  const store = (contribution: Post | PostComment) =>
    server.set(getContributionPath(contribution), contribution);
  contributions.forEach(store);
  server.functions.createPost = ({ postId, text, photoId }: CreatePostRequest) => {
    const path = `posts/${postId}`;
    if (!server.get(path)) store(buildPost({ id: postId, userId: USER_ID, text, photoId: photoId ?? null }));
    return server.get(path);
  };
  server.functions.createComment = ({ commentId, text }: CreateCommentRequest) => {
    const comment = buildComment(POST, { id: commentId, userId: USER_ID, text });
    store(comment);
    return comment;
  };
  server.functions.deleteContribution = ({ postId }: { postId: string }) => server.delete(`posts/${postId}`);
  await app.navigate('Tabs', { screen: 'Community' });
  return app;
}

async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }));
}

async function writePost(text: string): Promise<void> {
  await pressButtons('Write a post');
  fireEvent.changeText(await screen.findByLabelText('Your post'), text);
}

async function commentOnLongThread(text: string): Promise<TestApp> {
  const earlierComments = Array.from({ length: 60 }, () =>
    buildComment(POST, { displayName: 'Tess', createdAt: 1 }),
  );
  const app = await renderFeed([POST, ...earlierComments]);
  await app.navigate('Post', { postId: POST.id });
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), text);
  await pressButtons('Send comment');
  return app;
}

describe('the feed', () => {
  test('prompts for the first post when it is empty', async () => {
    await renderFeed([]);

    expect(await screen.findByRole('button', { name: 'Write the first post' })).toBeOnTheScreen();
  });

  test('shows a new post after a pull', async () => {
    const { server } = await renderFeed();
    await screen.findByText(POST.text);
    server.set('posts/new', buildPost({ text: 'First dip!' }));

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('First dip!')).toBeOnTheScreen();
  });

  test('loads past a page that holds only blocked members', async () => {
    const blockedPosts = Array.from({ length: 15 }, () => buildPost());
    await renderFeed([...blockedPosts, buildPost({ userId: 'tess', text: 'An older post', createdAt: 1 })]);
    fireEvent.press((await screen.findAllByRole('button', { name: /^Options for/ }))[0]);

    await pressButtons('Block Jonas', 'Block', 'Show more');

    expect(await screen.findByText('An older post')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  test('shares a post with its photo and returns to the updated feed', async () => {
    const { services } = await renderFeed([]);
    await writePost('First bubbles!');
    await pressButtons('Add a photo', 'Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo' });

    await pressButtons('Share post');

    expect(await screen.findByRole('button', { name: /^Photo by/ })).toBeOnTheScreen();
    expect(services.mediaStore.objects.size).toBe(1);
  });

  test('keeps text and photo that changed after a send whose response was lost', async () => {
    const { server } = await renderFeed([]);
    const { createPost } = server.functions;
    server.functions.createPost = jest.fn(createPost).mockImplementationOnce((...parameters) => {
      createPost(...parameters);
      throw new BackendError('deadline-exceeded', 'No response');
    });
    await writePost('First bubbles!');
    await pressButtons('Add a photo', 'Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButtons('Share post');
    await screen.findByText(/We can’t reach Paddlekin/);
    fireEvent.changeText(screen.getByLabelText('Your post'), 'First dive!');

    await pressButtons('Share post');
    await screen.findByText(/^Your earlier version is already in the feed/);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Share post' })).not.toBeBusy());
    await pressButtons('Share post');

    await screen.findByText('Your post is in the feed.');
    const post = server.query<Post>({ path: 'posts' }).find(({ text }) => text === 'First dive!');
    expect(post?.photoId).toContain(`/posts/${post?.id}/`);
  });

  test('asks before leaving while a photo is being prepared', async () => {
    const { services } = await renderFeed();
    services.mediaPicker.pick = () => new Promise(() => {});
    await pressButtons('Write a post', 'Add a photo', 'Choose a photo', 'Close');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Add a photo' })).toBeBusy());

    await pressButtons('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks for text before sharing', async () => {
    await renderFeed();
    await writePost('  ');

    await pressButtons('Share post');

    expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
  });

  test('keeps the draft after a failed send and a restart', async () => {
    const app = await renderFeed();
    await writePost('First bubbles!');
    await app.setOnline(false);
    await pressButtons('Share post');
    await screen.findByText(/We can’t reach Paddlekin/);

    await app.relaunch();
    await app.navigate('NewPost');

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('First bubbles!');
  });
});

describe('a post', () => {
  test('shows a sent comment and empties the input', async () => {
    await (await renderFeed()).navigate('Post', { postId: POST.id });
    fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Go Finn!');

    await pressButtons('Send comment');

    expect(await screen.findByRole('button', { name: 'Options for the comment by Jonas' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
  });

  test('shows a sent comment that belongs to a page that is not loaded', async () => {
    await commentOnLongThread('Go Finn!');

    expect(await screen.findByText('Go Finn!')).toBeOnTheScreen();
  });

  test('removes a deleted comment that belongs to a page that is not loaded', async () => {
    const { server } = await commentOnLongThread('Go Finn!');
    server.functions.deleteContribution = jest.fn();

    await pressButtons('Options for the comment by Jonas', 'Delete comment', 'Delete');

    await waitFor(() => expect(screen.queryByText('Go Finn!')).toBeNull());
  });

  test('says so when it has been hidden', async () => {
    const app = await renderFeed([{ ...POST, hidden: true }]);

    await app.navigate('Post', { postId: POST.id });

    expect(await screen.findByText('This post is no longer here')).toBeOnTheScreen();
  });

  test('leaves the feed when its author deletes it', async () => {
    await renderFeed([{ ...POST, userId: USER_ID }]);

    await pressButtons(/^Options for/, 'Delete post', 'Delete');

    expect(await screen.findByText('Calm waters here')).toBeOnTheScreen();
  });

  test('leaves the feed when a report reveals that it was deleted', async () => {
    const { server } = await renderFeed();
    server.functions.reportContribution = () => {
      server.delete(getContributionPath(POST));
      throw new BackendError('not-found', 'The post does not exist', 'contributionUnavailable');
    };

    await pressButtons(/^Options for/, 'Report post', 'Unsafe advice');

    expect(await screen.findByText('Calm waters here')).toBeOnTheScreen();
  });

  test('closes no other screen when its deletion finishes after the member has left', async () => {
    const app = await renderFeed([]);
    app.server.set(getContributionPath(POST), { ...POST, userId: USER_ID });
    let finishDeletion = () => {};
    app.server.functions.deleteContribution = () =>
      new Promise<void>((resolve) => (finishDeletion = resolve));
    await app.navigate('Post', { postId: POST.id });
    await pressButtons(/^Options for/, 'Delete post', 'Delete', 'Cancel', 'Back');
    await app.navigate('NewPost');

    await act(async () => finishDeletion());

    expect(app.getRouteName()).toBe('NewPost');
  });

  test('is reported with the chosen reason', async () => {
    const { server } = await renderFeed();
    const reportContribution = (server.functions.reportContribution = jest.fn());

    await pressButtons(/^Options for/, 'Report post', 'Unsafe advice');

    await screen.findByText('Thank you. Our team will take a look.');
    expect(reportContribution).toHaveBeenCalledWith({ postId: POST.id, reason: 'unsafeAdvice' }, USER_ID);
  });
});

describe('blocking', () => {
  test('hides the member at once offline and syncs later', async () => {
    const app = await renderFeed();
    await screen.findByText(POST.text);
    await app.setOnline(false);

    await pressButtons(/^Options for/, 'Block Jonas', 'Block');

    await waitFor(() => expect(screen.queryByText(POST.text)).toBeNull());
    await app.setOnline(true);
    await waitFor(() => expect(app.server.get(BLOCK_PATH)).not.toBeNull());
  });

  test('is undone from the list of blocked members', async () => {
    await renderFeed();
    await pressButtons(/^Options for/, 'Block Jonas', 'Block');

    await pressButtons('1 blocked member', 'Unblock Jonas', 'Back');

    expect(await screen.findByText(POST.text)).toBeOnTheScreen();
  });
});

test('staff restore a hidden post from the queue', async () => {
  const app = await renderApp({ profile: { role: 'staff' } });
  const hiddenPost = { ...POST, hidden: true, reportCount: 3, reportReasons: ['spam'], flaggedAt: 1 };
  const moderateContribution = (app.server.functions.moderateContribution = jest.fn());
  app.server.functions.listModerationQueue = jest.fn().mockReturnValueOnce([hiddenPost]).mockReturnValue([]);
  await app.navigate('Staff');
  fireEvent.press(screen.getByRole('tab', { name: 'Reports' }));

  await pressButtons('Restore');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(moderateContribution).toHaveBeenCalledWith({ postId: POST.id, verdict: 'restore' }, USER_ID);
});
