import {
  callFunction,
  completeLessons,
  createChild,
  createMember,
  expectRefusal,
  firestore,
  type Member,
} from '../support/emulators';

import type { Child } from '@domain/children';
import type { Assessment, TestSubmission } from '@domain/finalTest';
import { getMediaPrefix, type MediaUrlResponse } from '@domain/media';
import { WriteBatch } from 'firebase-admin/firestore';
import { finalTestCleanup } from '../../functions/src/final-test/cleanup';
import { recordAssessment } from '../../functions/src/final-test/recordAssessment';
import { listObjects } from '../../functions/src/media/objectStorage';
import {
  deleteSubmissions,
  listCertificates,
  PASS,
  readSubmission,
  RETRY,
  writeSubmission,
} from '../support/finalTestData';

let parent: Member;
let otherParent: Member;
let staff: Member;
let child: Child;
let submission: TestSubmission;

beforeAll(async () => {
  [parent, otherParent, staff] = await Promise.all([
    createMember(),
    createMember(),
    createMember({ role: 'staff', displayName: 'Nora' }),
  ]);
});

beforeEach(async () => {
  child = await createChild(parent);
  submission = await writeSubmission(child, { clips: [] });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await deleteSubmissions(parent);
});

function assessTest(assessment: Assessment, caller = staff): Promise<unknown> {
  return callFunction(caller, 'assessTest', { ...submission, assessment });
}

function assessInProcess(assessment: Assessment): Promise<void> {
  return recordAssessment({ ...submission, assessment }, 'Nora');
}

async function listStampIds(): Promise<string[]> {
  const snapshot = await firestore.doc(`users/${child.userId}/progress/${child.id}`).get();
  return Object.keys(snapshot.get('stamps') ?? {}).sort();
}

async function readOutcome() {
  return {
    status: (await readSubmission(child))?.status,
    certificateCount: (await listCertificates(child)).length,
    stampIds: await listStampIds(),
  };
}

const PASSED_OUTCOME = { status: 'passed', certificateCount: 1, stampIds: ['diploma'] };
const PENDING_OUTCOME = { status: 'submitted', certificateCount: 0, stampIds: [] };
const RETRY_OUTCOME = { ...PENDING_OUTCOME, status: 'needsRetry' };

describe('startTestReview', () => {
  test('moves a submitted attempt to inReview', async () => {
    await callFunction(staff, 'startTestReview', submission);

    expect((await readSubmission(child))?.status).toBe('inReview');
  });

  test('refuses an attempt that has a verdict', async () => {
    await assessInProcess(RETRY);

    await expectRefusal(callFunction(staff, 'startTestReview', submission), 'notPending');
  });

  test('refuses a parent', () =>
    expectRefusal(callFunction(parent, 'startTestReview', submission), 'notStaff'));
});

describe('assessTest', () => {
  test('writes the verdict, certificate and stamp on a pass', async () => {
    await assessTest(PASS);

    expect(await readOutcome()).toEqual(PASSED_OUTCOME);
  });

  test('keeps the existing stamps on a pass', async () => {
    await completeLessons(child, ['trickles-and-cues', 'blowing-bubbles', 'face-in']);

    await assessTest(PASS);

    expect(await listStampIds()).toEqual(['diploma', 'first-splash']);
  });

  test('stores the feedback and reviewer on a retry', async () => {
    await assessTest(RETRY);

    expect(await readSubmission(child)).toMatchObject({
      status: 'needsRetry',
      feedback: RETRY.feedback,
      reviewerName: 'Nora',
    });
  });

  test('refuses a retry without feedback', () =>
    expectRefusal(assessTest({ ...RETRY, feedback: ' ' }), 'invalidInput'));

  test('refuses the parent', () => expectRefusal(assessTest(PASS, parent), 'notStaff'));

  test('refuses an attempt that a later one superseded', async () => {
    await writeSubmission(child, { clips: [] });

    await expectRefusal(assessTest(PASS), 'notPending');
  });
});

describe('concurrent reviewers', () => {
  test('two passes produce one certificate and one PDF', async () => {
    await Promise.allSettled([assessInProcess(PASS), assessInProcess(PASS)]);

    const mediaIds = await listObjects(
      getMediaPrefix({ purpose: 'diploma', userId: child.userId, childId: child.id }),
    );
    expect(mediaIds).toHaveLength(1);
    expect(await listCertificates(child)).toMatchObject([{ mediaId: mediaIds[0] }]);
  });

  test('a pass and a retry produce the outcome of the one that succeeded', async () => {
    const [pass, retry] = await Promise.allSettled([assessInProcess(PASS), assessInProcess(RETRY)]);

    expect(pass.status).not.toBe(retry.status);
    expect(await readOutcome()).toEqual(pass.status === 'fulfilled' ? PASSED_OUTCOME : RETRY_OUTCOME);
  });
});

describe('a failure during a pass', () => {
  test('in the object storage leaves the attempt pending', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new Error('Storage failure'));

    await expect(assessInProcess(PASS)).rejects.toThrow('Storage failure');

    expect(await readOutcome()).toEqual(PENDING_OUTCOME);
  });

  test('in the commit is repaired by passing again', async () => {
    jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(new Error('Commit failure'));
    await expect(assessInProcess(PASS)).rejects.toThrow('Commit failure');

    await assessInProcess(PASS);

    expect(await readOutcome()).toEqual(PASSED_OUTCOME);
  });
});

describe('media access', () => {
  function getMediaUrl(caller: Member, mediaId: string): Promise<MediaUrlResponse> {
    return callFunction(caller, 'getMediaUrl', { mediaId });
  }

  test('the parent downloads a PDF of the size in the certificate', async () => {
    await assessTest(PASS);
    const [certificate] = await listCertificates(child);

    const response = await fetch((await getMediaUrl(parent, certificate.mediaId)).url);

    const bytes = Buffer.from(await response.arrayBuffer());
    expect([bytes.toString('latin1', 0, 5), bytes.length]).toEqual(['%PDF-', certificate.sizeBytes]);
  });

  test('another parent gets no URL for the diploma', async () => {
    await assessTest(PASS);
    const [certificate] = await listCertificates(child);

    await expectRefusal(getMediaUrl(otherParent, certificate.mediaId), 'mediaForbidden');
  });

  test('another parent gets no URL for a clip', async () => {
    const { clips } = await writeSubmission(child);

    await expectRefusal(getMediaUrl(otherParent, clips[0].media.mediaId), 'mediaForbidden');
  });

  test('staff get a URL for a clip', async () => {
    const { clips } = await writeSubmission(child);

    const response = await fetch((await getMediaUrl(staff, clips[0].media.mediaId)).url);

    expect(response.status).toBe(200);
  });
});

describe('deletion', () => {
  test('of a child removes the submission and certificate', async () => {
    await assessTest(PASS);

    await finalTestCleanup.deleteChildData?.(child.userId, child.id);

    expect(await readOutcome()).toMatchObject({ status: undefined, certificateCount: 0 });
  });

  test('of an account removes its submissions', async () => {
    await finalTestCleanup.deleteAccountData?.(child.userId);

    expect(await readSubmission(child)).toBeUndefined();
  });
});
