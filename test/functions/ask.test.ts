import { DAILY_QUESTION_LIMIT, type AskQuestionRequest, type Question } from '@domain/ask';
import { getBeadLessons } from '@domain/catalog';
import { askCleanup } from '../../functions/src/ask/cleanup';
import { buildQuota } from '../support/askBuilders';
import { DAY_MS } from '../support/builders';
import {
  callFunction,
  createChild,
  createClient,
  createMember,
  expectRefusal,
  firestore,
  loadCatalog,
  type Member,
} from '../support/emulators';

const LESSON_QUESTION = 'how do I start floating on the back?';
const EMERGENCY_QUESTION = 'she is not breathing';

function askQuestion(member: Member, request: Partial<AskQuestionRequest> = {}): Promise<Question> {
  return callFunction(member, 'askQuestion', { text: LESSON_QUESTION, ...request });
}

function getQuotaRef({ userId }: Member) {
  return firestore.doc(`users/${userId}/quotas/questions`);
}

async function listHistoryIds({ userId }: Member): Promise<string[]> {
  return (await firestore.collection(`users/${userId}/questions`).get()).docs.map(({ id }) => id);
}

test('answers from the published course with a matching lesson', async () => {
  const backFloatIds = getBeadLessons(await loadCatalog(), 'floatBack').map(({ id }) => id);

  const question = await askQuestion(await createMember());

  expect(question).toMatchObject({ kind: 'lesson', isPreview: false });
  expect(backFloatIds).toContain(question.lessonIds[0]);
});

test('gives only a preview after the subscription has expired', async () => {
  const question = await askQuestion(await createMember({ subscription: 'expired' }));

  expect(question).toMatchObject({ kind: 'lesson', isPreview: true });
});

test('stores and counts a repeated questionId once', async () => {
  const member = await createMember();

  await askQuestion(member, { questionId: 'repeated' });
  await askQuestion(member, { questionId: 'repeated' });

  expect(await listHistoryIds(member)).toEqual(['repeated']);
  expect((await getQuotaRef(member).get()).get('questionIds')).toEqual(['repeated']);
});

test('answers exactly the remaining questions under concurrent calls', async () => {
  const member = await createMember();
  await getQuotaRef(member).set(buildQuota(DAILY_QUESTION_LIMIT - 2));

  const results = await Promise.allSettled(Array.from({ length: 4 }, () => askQuestion(member)));

  const refusals = results.flatMap((result) => (result.status === 'rejected' ? [result.reason.details] : []));
  expect(refusals).toEqual([{ reason: 'questionLimitReached' }, { reason: 'questionLimitReached' }]);
  expect(await listHistoryIds(member)).toHaveLength(2);
});

test('starts a new quota on the next UTC day', async () => {
  const member = await createMember();
  await getQuotaRef(member).set(buildQuota(DAILY_QUESTION_LIMIT, Date.now() - DAY_MS));

  await expect(askQuestion(member)).resolves.toMatchObject({ kind: 'lesson' });
});

test('answers an emergency after the quota is spent', async () => {
  const member = await createMember();
  await getQuotaRef(member).set(buildQuota(DAILY_QUESTION_LIMIT));

  const question = await askQuestion(member, { text: EMERGENCY_QUESTION });

  expect(question).toMatchObject({
    kind: 'emergency',
    answer: expect.stringContaining('emergency services'),
  });
});

test.each([' ', 'x'.repeat(501)])('refuses text that is blank or too long (%#)', async (text) => {
  await expectRefusal(askQuestion(await createMember(), { text }), 'invalidInput');
});

test("refuses another family's childId", async () => {
  const otherChild = await createChild(await createMember());

  await expectRefusal(askQuestion(await createMember(), { childId: otherChild.id }), 'childNotFound');
});

test('answers an emergency about a child who has not synced yet', async () => {
  const question = await askQuestion(await createMember(), { text: EMERGENCY_QUESTION, childId: 'unsynced' });

  expect(question.kind).toBe('emergency');
});

test('refuses a signed-out caller', async () => {
  await expect(callFunction(createClient(), 'askQuestion', { text: LESSON_QUESTION })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test("deleting a child removes only that child's questions", async () => {
  const member = await createMember();
  const child = await createChild(member);
  await askQuestion(member, { childId: child.id });
  await askQuestion(member, { questionId: 'general' });

  await askCleanup.deleteChildData!(member.userId, child.id);

  expect(await listHistoryIds(member)).toEqual(['general']);
});
