import { isDeletedChild, type Child, type DeletedChild } from '@domain/children';
import { createRefusal } from './defineCallable';
import { getUserRef, readDocument } from './firestore';

/** Returns the user's child, and refuses the request if it is unknown or deleted. */
export async function requireChild(userId: string, childId: string): Promise<Child> {
  const snapshot = await getUserRef(userId).collection('children').doc(childId).get();
  if (!snapshot.exists)
    throw createRefusal('not-found', 'childNotFound', `childId ${childId} does not exist`);
  const child = readDocument<Child | DeletedChild>(snapshot);
  if (isDeletedChild(child))
    throw createRefusal('not-found', 'childDeleted', `childId ${childId} was deleted`);
  return child;
}
