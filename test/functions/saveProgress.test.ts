import type { ProgressEntry, SaveProgressResponse } from '@domain/progress';
import {
  callFunction,
  createChild,
  createClient,
  createMember,
  expectRefusal,
  firestore,
  loadCatalog,
  type Client,
} from '../support/emulators';

const FACE_LESSON_IDS = ['trickles-and-cues', 'blowing-bubbles', 'face-in'];

function saveProgress(client: Client, childId: string, entries: ProgressEntry[]) {
  return callFunction<SaveProgressResponse>(client, 'saveProgress', { childId, entries });
}

function buildCompletions(lessonIds: string[]): ProgressEntry[] {
  return lessonIds.map((lessonId) => ({ lessonId, completion: { done: true, updatedAt: Date.now() } }));
}

async function createFamily(options?: Parameters<typeof createMember>[0]) {
  const member = await createMember(options);
  const child = await createChild(member);
  const progressRef = firestore.doc(`users/${member.userId}/progress/${child.id}`);
  return { member, childId: child.id, readStoredProgress: async () => (await progressRef.get()).data() };
}

test('stores the bead and stamp that the entries earn', async () => {
  const { member, childId, readStoredProgress } = await createFamily();

  await saveProgress(member, childId, buildCompletions(FACE_LESSON_IDS));

  expect(await readStoredProgress()).toMatchObject({
    beads: { face: { state: 'earned' } },
    stamps: { 'first-splash': expect.any(Number) },
  });
});

test('writes nothing when a request is repeated', async () => {
  const { member, childId } = await createFamily();
  const entries = buildCompletions(FACE_LESSON_IDS);
  const { progress } = await saveProgress(member, childId, entries);

  expect(await saveProgress(member, childId, entries)).toMatchObject({
    progress,
    outcomes: ['stale', 'stale', 'stale'],
  });
});

test('loses no entry under concurrent calls', async () => {
  const { member, childId, readStoredProgress } = await createFamily();
  const lessonIds = (await loadCatalog()).lessons.slice(0, 5).map((lesson) => lesson.id);

  await Promise.all(buildCompletions(lessonIds).map((entry) => saveProgress(member, childId, [entry])));

  expect(Object.keys((await readStoredProgress())?.lessons).sort()).toEqual(lessonIds.sort());
});

test('accepts an owned course and refuses another after the subscription expired', async () => {
  const { member, childId } = await createFamily({ subscription: 'expired', courseIds: ['bath-beginnings'] });

  const { outcomes } = await saveProgress(member, childId, buildCompletions(['face-in', 'treasure-hunt']));

  expect(outcomes).toEqual(['applied', 'locked']);
});

test('refuses another family’s child', async () => {
  const { childId } = await createFamily();

  await expectRefusal(saveProgress(await createMember(), childId, []), 'childNotFound');
});

test('refuses a deleted child', async () => {
  const { member, childId } = await createFamily();
  await callFunction(member, 'deleteChild', { childId });

  await expectRefusal(saveProgress(member, childId, buildCompletions(['face-in'])), 'childDeleted');
});

test('refuses a negative position and names the field', async () => {
  const { member, childId } = await createFamily();

  const call = saveProgress(member, childId, [
    { lessonId: 'face-in', position: { positionSec: -1, updatedAt: 1 } },
  ]);

  await expect(call).rejects.toThrow('entries[0].position.positionSec');
});

test('refuses a signed-out caller', async () => {
  await expect(saveProgress(createClient(), 'mila', [])).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});
