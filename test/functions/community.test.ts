import { getContributionKey, type Post, type PostComment } from '@domain/community';
import { buildUploadMediaId } from '@domain/media';
import { randomUUID } from 'node:crypto';
import { communityCleanup } from '../../functions/src/community/cleanup';
import { getObjectSize, putObject } from '../../functions/src/media/objectStorage';
import { getContributionPath } from '../support/communityBuilders';
import { callFunction, createMember, expectRefusal, firestore, type Member } from '../support/emulators';

type Contribution = Post | PostComment;

let author: Member;
let staff: Member;
let reporters: Member[];

beforeAll(async () => {
  [author, staff, ...reporters] = await Promise.all([
    createMember({ displayName: 'Jonas' }),
    createMember({ role: 'staff' }),
    createMember(),
    createMember(),
    createMember(),
  ]);
});

// The feed and the moderation queue are shared with other tests.
afterAll(() => communityCleanup.deleteAccountData!(author.userId));

async function uploadPhoto({ userId }: Member, postId: string): Promise<string> {
  const photoId = buildUploadMediaId({ purpose: 'post', userId, postId }, 'photo', 'photo');
  await putObject(photoId, new Uint8Array([1, 2, 3]), 'image/jpeg');
  return photoId;
}

function createPost(member = author, fields: object = {}): Promise<Post> {
  return callFunction(member, 'createPost', {
    postId: randomUUID(),
    text: 'First bubbles today!',
    ...fields,
  });
}

async function createPhotoPost(member = author): Promise<Post & { photoId: string }> {
  const postId = randomUUID();
  const photoId = await uploadPhoto(member, postId);
  return { ...(await createPost(member, { postId, photoId })), photoId };
}

function createComment(post: Post, member = author, commentId: string = randomUUID()): Promise<PostComment> {
  return callFunction(member, 'createComment', { postId: post.id, commentId, text: 'Well done!' });
}

async function reportBy(members: Member[], contribution: Contribution): Promise<void> {
  for (const member of members) {
    await callFunction(member, 'reportContribution', { ...getContributionKey(contribution), reason: 'spam' });
  }
}

function moderateContribution(contribution: Contribution, verdict: string, member = staff): Promise<unknown> {
  return callFunction(member, 'moderateContribution', { ...getContributionKey(contribution), verdict });
}

async function readStored(contribution: Contribution): Promise<unknown> {
  return (await firestore.doc(getContributionPath(contribution)).get()).data();
}

async function countReports(field: string, value: string): Promise<number> {
  return (await firestore.collection('reports').where(field, '==', value).get()).size;
}

describe('writing', () => {
  test('a post carries the display name and not the email', async () => {
    const storedPost = await readStored(await createPost());

    expect(storedPost).toMatchObject({ userId: author.userId, displayName: 'Jonas', hidden: false });
    expect(JSON.stringify(storedPost)).not.toContain(author.email);
  });

  test('a post of 1,001 characters is refused', () =>
    expectRefusal(createPost(author, { text: 'x'.repeat(1001) }), 'invalidInput'));

  test("a post cannot take over another member's postId", async () => {
    const post = await createPost();

    await expectRefusal(createPost(reporters[0], { postId: post.id }), 'notAuthor');
  });

  test("a post cannot use another member's photo", async () => {
    const postId = randomUUID();
    const photoId = await uploadPhoto(reporters[0], postId);

    await expectRefusal(createPost(author, { postId, photoId }), 'mediaForbidden');
  });

  test('a repeated commentId counts once', async () => {
    const post = await createPost();

    await createComment(post, author, 'repeated');
    await createComment(post, author, 'repeated');

    expect(await readStored(post)).toMatchObject({ commentCount: 1 });
  });

  test('a new display name replaces the old one on posts and comments', async () => {
    const member = await createMember();
    const post = await createPost(member);
    const comment = await createComment(post, member);

    await callFunction(member, 'updateDisplayName', { displayName: 'Tess' });

    expect([await readStored(post), await readStored(comment)]).toMatchObject([
      { displayName: 'Tess' },
      { displayName: 'Tess' },
    ]);
  });
});

describe('deleting', () => {
  test('a post takes its photo, comments and reports with it', async () => {
    const post = await createPhotoPost();
    const comment = await createComment(post, reporters[0]);
    await reportBy([reporters[0]], post);

    await callFunction(author, 'deleteContribution', { postId: post.id });

    expect([await readStored(post), await readStored(comment)]).toEqual([undefined, undefined]);
    expect(await getObjectSize(post.photoId)).toBeNull();
    expect(await countReports('postId', post.id)).toBe(0);
  });

  test('a comment lowers commentCount once, also when the call is repeated', async () => {
    const post = await createPost();
    const key = getContributionKey(await createComment(post));

    await callFunction(author, 'deleteContribution', key);
    await callFunction(author, 'deleteContribution', key);

    expect(await readStored(post)).toMatchObject({ commentCount: 0 });
  });

  test("another member's post is refused", async () => {
    const post = await createPost();

    await expectRefusal(callFunction(reporters[0], 'deleteContribution', { postId: post.id }), 'notAuthor');
  });

  test('an account leaves no post, comment, report or block entry behind', async () => {
    const member = await createMember();
    const ownPost = await createPost(member);
    const otherPost = await createPost();
    const comment = await createComment(otherPost, member);
    await reportBy([member], otherPost);
    const blockRef = firestore.doc(`users/${author.userId}/blockedMembers/${member.userId}`);
    await blockRef.set({ id: member.userId, displayName: member.displayName, createdAt: 1 });

    await communityCleanup.deleteAccountData!(member.userId);

    expect([await readStored(ownPost), await readStored(comment)]).toEqual([undefined, undefined]);
    expect(await countReports('reporterId', member.userId)).toBe(0);
    expect((await blockRef.get()).exists).toBe(false);
  });
});

describe('reporting', () => {
  test('one reporter counts once', async () => {
    const post = await createPost();

    await reportBy([reporters[0], reporters[0], reporters[0]], post);

    expect(await readStored(post)).toMatchObject({ reportCount: 1, hidden: false });
  });

  test('three reporters hide a post and its photo', async () => {
    const post = await createPhotoPost();

    await reportBy(reporters, post);

    expect(await readStored(post)).toMatchObject({ reportCount: 3, hidden: true });
    await expectRefusal(
      callFunction(reporters[0], 'getMediaUrl', { mediaId: post.photoId }),
      'mediaForbidden',
    );
  });

  test('a hidden post takes no comment', async () => {
    const post = await createPost();
    await reportBy(reporters, post);

    await expectRefusal(createComment(post), 'contributionUnavailable');
  });

  test('a hidden comment leaves commentCount', async () => {
    const post = await createPost();

    await reportBy(reporters, await createComment(post));

    expect(await readStored(post)).toMatchObject({ commentCount: 0, hidden: false });
  });

  test('the author cannot report their own post', async () => {
    await expectRefusal(reportBy([author], await createPost()), 'ownContribution');
  });
});

describe('moderating', () => {
  test('the queue lists a reported comment and not its post', async () => {
    const post = await createPost();
    const comment = await createComment(post);
    await reportBy([reporters[0]], comment);

    const queuedIds = (await callFunction<Contribution[]>(staff, 'listModerationQueue')).map(({ id }) => id);

    expect(queuedIds).toContain(comment.id);
    expect(queuedIds).not.toContain(post.id);
  });

  test('the same reporters cannot hide a restored post again', async () => {
    const post = await createPost();
    await reportBy(reporters, post);

    await moderateContribution(post, 'restore');
    await reportBy(reporters, post);

    expect(await readStored(post)).toMatchObject({ hidden: false, reportCount: 0, flaggedAt: null });
  });

  test('staff remove a post', async () => {
    const post = await createPost();

    await moderateContribution(post, 'remove');

    expect(await readStored(post)).toBeUndefined();
  });

  test('a parent can neither see the queue nor give a verdict', async () => {
    await expectRefusal(callFunction(author, 'listModerationQueue'), 'notStaff');
    await expectRefusal(moderateContribution(await createPost(), 'restore', author), 'notStaff');
  });
});
