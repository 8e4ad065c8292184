import { callFunction, createChild, createMember, expectRefusal, type Member } from '../support/emulators';

import type { Child } from '@domain/children';
import type { SubmitTestRequest, TestSubmission } from '@domain/finalTest';
import { getThumbnailMediaId } from '@domain/media';
import { randomUUID } from 'node:crypto';
import { deleteObject, getObjectSize } from '../../functions/src/media/objectStorage';
import {
  deleteSubmissions,
  readSubmission,
  RETRY,
  uploadSampleClips,
  writeSubmission,
} from '../support/finalTestData';

let parent: Member;
let otherParent: Member;
let child: Child;
let request: SubmitTestRequest;

beforeAll(async () => {
  [parent, otherParent] = await Promise.all([createMember(), createMember()]);
});

beforeEach(async () => {
  child = await createChild(parent);
  const clips = await uploadSampleClips(child);
  request = {
    childId: child.id,
    attemptId: randomUUID(),
    diplomaName: 'Zoë',
    timeZone: 'Europe/London',
    clips,
  };
});

afterEach(() => deleteSubmissions(parent));

function submitTest(overrides: Partial<SubmitTestRequest> = {}, caller = parent): Promise<TestSubmission> {
  return callFunction(caller, 'submitTest', { ...request, ...overrides });
}

test('stores a complete attempt as submitted', async () => {
  await submitTest();

  expect(await readSubmission(child)).toMatchObject({ ...request, status: 'submitted' });
});

test('ignores a status in the request', async () => {
  await callFunction(parent, 'submitTest', { ...request, status: 'passed' });

  expect((await readSubmission(child))?.status).toBe('submitted');
});

test('returns the stored attempt for a repeated request', async () => {
  const submission = await submitTest();

  expect(await submitTest()).toEqual(submission);
});

test('refuses an attempt with one clip missing', () =>
  expectRefusal(submitTest({ clips: request.clips.slice(1) }), 'clipsMissing'));

test('refuses a clip that was not uploaded', async () => {
  await deleteObject(request.clips[0].media.mediaId);

  await expectRefusal(submitTest(), 'mediaMissing');
});

test('refuses the clips of another family', async () => {
  const otherChild = await createChild(otherParent);

  await expectRefusal(submitTest({ childId: otherChild.id }, otherParent), 'mediaForbidden');
});

test('refuses the child of another parent', () =>
  expectRefusal(submitTest({}, otherParent), 'childNotFound'));

test('refuses a name that the diploma font cannot print', () =>
  expectRefusal(submitTest({ diplomaName: '李明' }), 'nameUnsupported'));

test.each(['submitted', 'inReview', 'passed'] as const)(
  'refuses new clips while the status is %s',
  async (status) => {
    await writeSubmission(child, { status, clips: [] });

    await expectRefusal(submitTest(), 'alreadySubmitted');
  },
);

test('refuses to remove a submitted clip', async () => {
  const { clips } = await submitTest();

  await expectRefusal(
    callFunction(parent, 'removeMedia', { mediaId: clips[0].media.mediaId }),
    'mediaForbidden',
  );
});

test('carries the feedback of a retry verdict to the next attempt', async () => {
  await writeSubmission(child, { status: 'needsRetry', feedback: RETRY.feedback, clips: request.clips });

  expect(await submitTest()).toMatchObject({
    status: 'submitted',
    feedback: null,
    previousFeedback: RETRY.feedback,
  });
});

test('deletes only the replaced clip of the previous attempt', async () => {
  const [replacedClip, ...keptClips] = (await writeSubmission(child, { status: 'needsRetry' })).clips;

  await submitTest({ clips: [request.clips[0], ...keptClips] });

  const { mediaId } = replacedClip.media;
  const sizes = await Promise.all(
    [mediaId, getThumbnailMediaId(mediaId), keptClips[0].media.mediaId].map(getObjectSize),
  );
  expect(sizes).toEqual([null, null, expect.any(Number)]);
});

test('checkDiplomaName returns the unsupported characters', async () => {
  const response = await callFunction(parent, 'checkDiplomaName', { diplomaName: 'Zoë 李' });

  expect(response).toEqual({ unsupportedCharacters: ['李'] });
});
