import {
  UNREPORTED,
  type Contribution,
  type ModerationState,
  type Post,
  type PostComment,
} from '@domain/community';
import { buildUploadMediaId, MEDIA_FORMATS } from '@domain/media';
import { subHours } from 'date-fns/subHours';
import { readFile } from 'node:fs/promises';
import { getContributionRef } from '../../functions/src/community/documents';
import { putObject } from '../../functions/src/media/objectStorage';
import { FAMILY_LOGIN, LAPSED_LOGIN, STAFF_LOGIN } from '../logins';

interface SeedContribution {
  author: { userId: string; displayName: string };
  hoursAgo: number;
  text: string;
  moderation?: Omit<ModerationState, 'flaggedAt'>;
}

interface SeedPost extends SeedContribution {
  photoName?: string;
  comments?: SeedContribution[];
}

const JONAS = { userId: 'dev-jonas', displayName: 'Jonas' };
const AMARA = { userId: 'dev-amara', displayName: 'Amara' };
const TESS = { userId: 'dev-tess', displayName: 'Tess' };
const RAVI = { userId: 'dev-ravi', displayName: 'Ravi' };

const POSTS: SeedPost[] = [
  {
    author: JONAS,
    hoursAgo: 2.5,
    text: 'Three weeks of “no thank you”, and today Finn kicked the whole way across!',
    photoName: 'gliding',
    comments: [
      { author: AMARA, hoursAgo: 2, text: 'Go Finn! What made the difference?' },
      {
        author: JONAS,
        hoursAgo: 1.5,
        text: 'Delivering the post with his toy duck. He forgot that he was kicking.',
      },
      { author: STAFF_LOGIN, hoursAgo: 1, text: 'Wonderful. Waiting for his yes is what got you here.' },
    ],
  },
  {
    author: AMARA,
    hoursAgo: 26,
    text: 'Any tips for a warm, quiet pool on Sunday mornings? Our son is eight months old.',
    comments: [
      {
        author: FAMILY_LOGIN,
        hoursAgo: 24,
        text: 'Ask for the teaching pool. Ours is 32 degrees and empty before nine.',
      },
      {
        author: RAVI,
        hoursAgo: 20,
        text: 'Get him a neck float, then you can have your hands free.',
        moderation: { hidden: false, reportCount: 1, reportReasons: ['unsafeAdvice'] },
      },
    ],
  },
  {
    author: RAVI,
    hoursAgo: 30,
    text: 'Half-price goggles and swim vests this week only. Message me for the discount code!',
    moderation: { hidden: true, reportCount: 3, reportReasons: ['spam'] },
  },
  {
    author: TESS,
    hoursAgo: 52,
    text: 'First real bubbles in the bath tonight. She was so surprised that she did it five more times.',
    photoName: 'bubbles',
    comments: [
      {
        author: LAPSED_LOGIN,
        hoursAgo: 50,
        text: 'We’re still at the drinking stage, so this gives me hope.',
      },
    ],
  },
  {
    author: FAMILY_LOGIN,
    hoursAgo: 100,
    text: 'Mila only puts her face in if her rubber whale goes first. The whale has now earned three beads.',
  },
  {
    author: STAFF_LOGIN,
    hoursAgo: 200,
    text: 'Welcome to everyone who joined this month. There is no timetable here: share the small steps too.',
  },
];

function buildSeedContribution(
  id: string,
  { author, hoursAgo, text, moderation }: SeedContribution,
): Contribution {
  const { userId, displayName } = author;
  const createdAt = subHours(new Date(), hoursAgo).getTime();
  const moderationState = moderation ? { ...moderation, flaggedAt: createdAt } : UNREPORTED;
  return { id, userId, displayName, isStaff: author === STAFF_LOGIN, text, createdAt, ...moderationState };
}

async function uploadPhoto(userId: string, postId: string, photoName: string): Promise<string> {
  const mediaId = buildUploadMediaId({ purpose: 'post', userId, postId }, photoName, 'photo');
  await putObject(
    mediaId,
    await readFile(`dev/sample-media/photos/${photoName}.jpg`),
    MEDIA_FORMATS.photo.contentType,
  );
  return mediaId;
}

async function seedPost(postId: string, seed: SeedPost): Promise<void> {
  const { author, photoName, comments = [] } = seed;
  const photoId = photoName ? await uploadPhoto(author.userId, postId, photoName) : null;
  const post: Post = { ...buildSeedContribution(postId, seed), photoId, commentCount: comments.length };
  await getContributionRef({ postId }).set(post);

  for (const [index, seedComment] of comments.entries()) {
    const comment: PostComment = {
      ...buildSeedContribution(`${postId}-comment-${index}`, seedComment),
      postId,
    };
    await getContributionRef({ postId, commentId: comment.id }).set(comment);
  }
}

export async function seedCommunity(): Promise<void> {
  await Promise.all(POSTS.map((post, index) => seedPost(`sample-post-${index}`, post)));
}
