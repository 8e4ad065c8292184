import { BEAD_KEYS } from '@domain/beads';
import {
  appendMessage,
  getMessagesPath,
  getThreadPath,
  type CoachMessage,
  type CoachThread,
  type FamilySummary,
  type ThreadKey,
} from '@domain/coaching';
import type { Profile } from '@domain/profile';
import { EMPTY_PROGRESS, type Progress } from '@domain/progress';
import { getProgressRef } from '../progress/updateProgress';
import { createRefusal } from '../shared/defineCallable';
import { firestore, getUserRef, readDocument } from '../shared/firestore';
import { requireChild } from '../shared/requireChild';

async function loadFamilySummary({ userId, childId }: ThreadKey): Promise<FamilySummary> {
  const [child, user, progress] = await Promise.all([
    requireChild(userId, childId),
    getUserRef(userId).get(),
    getProgressRef(userId, childId).get(),
  ]);
  const { beads } = (progress.data() as Progress | undefined) ?? EMPTY_PROGRESS;
  return {
    parentName: readDocument<Profile>(user).displayName,
    childName: child.name,
    birthDate: child.birthDate,
    earnedBeadKeys: BEAD_KEYS.filter((key) => beads[key].state === 'earned'),
  };
}

/** Appends the message to its thread. If the id is already stored, returns that message unchanged. */
export function storeMessage(newMessage: Omit<CoachMessage, 'sequence'>): Promise<CoachMessage> {
  const threadRef = firestore.doc(getThreadPath(newMessage));
  const messageRef = firestore.collection(getMessagesPath(newMessage)).doc(newMessage.id);
  const childRef = getUserRef(newMessage.userId).collection('children').doc(newMessage.childId);

  return firestore.runTransaction(async (transaction) => {
    // Reading the child orders this write against a deletion, which would otherwise leave the thread behind.
    const [threadSnapshot, messageSnapshot] = await transaction.getAll(threadRef, messageRef, childRef);
    if (messageSnapshot?.exists) return readDocument<CoachMessage>(messageSnapshot);

    const thread = threadSnapshot?.data() as CoachThread | undefined;
    if (!thread && newMessage.senderRole === 'staff') {
      throw createRefusal('not-found', 'threadNotFound', `${threadRef.path} does not exist`);
    }
    const family = await loadFamilySummary(newMessage);
    const message = { ...newMessage, sequence: (thread?.messageCount ?? 0) + 1 };
    transaction.create(messageRef, message);
    transaction.set(threadRef, appendMessage(thread, message, family));
    return message;
  });
}
