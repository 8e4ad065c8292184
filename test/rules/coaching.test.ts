import { getMessagesPath, getThreadPath, THREADS_PATH } from '@domain/coaching';
import { orderBy, where } from 'firebase/firestore';
import { buildMessage, buildThreadDocuments } from '../support/coachingBuilders';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const rules = setUpRules();
const KEY = { userId: 'parent', childId: 'mila' };
const THREAD_PATH = getThreadPath(KEY);
const MESSAGES_PATH = getMessagesPath(KEY);
const MESSAGE_PATH = `${MESSAGES_PATH}/message-1`;
const FAMILY_FILTER = where('userId', '==', KEY.userId);

beforeEach(() => rules.seedDocuments(Object.fromEntries(buildThreadDocuments(KEY, [{}]))));

describe.each(['parent', 'staff'] as const)('%s', (actorName) => {
  const actor = rules[actorName];

  test("lists the family's threads", () => expectAllowed(actor.list(THREADS_PATH, FAMILY_FILTER)));

  test("lists the family's messages", () =>
    expectAllowed(actor.list(MESSAGES_PATH, FAMILY_FILTER, orderBy('sequence', 'desc'))));

  test('cannot update the thread', () => expectDenied(actor.update(THREAD_PATH, { status: 'closed' })));

  test('cannot create a message directly', () =>
    expectDenied(actor.set(`${MESSAGES_PATH}/forged`, buildMessage(KEY, 2, { senderRole: 'staff' }))));

  test('cannot delete a message', () => expectDenied(actor.delete(MESSAGE_PATH)));
});

describe.each(['otherParent', 'formerStaff', 'nonMember', 'signedOut'] as const)('%s', (actorName) => {
  const actor = rules[actorName];

  test('cannot get the thread', () => expectDenied(actor.get(THREAD_PATH)));

  test("cannot list the family's threads", () => expectDenied(actor.list(THREADS_PATH, FAMILY_FILTER)));

  test('cannot get a message', () => expectDenied(actor.get(MESSAGE_PATH)));

  test("cannot list the family's messages", () => expectDenied(actor.list(MESSAGES_PATH, FAMILY_FILTER)));
});

test('staff list all threads', () => expectAllowed(rules.staff.list(THREADS_PATH)));

test('a parent cannot list all threads', () => expectDenied(rules.parent.list(THREADS_PATH)));
