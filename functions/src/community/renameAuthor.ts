import { GrpcStatus } from 'firebase-admin/firestore';
import { firestore } from '../shared/firestore';

function ignoreDeletedDocument(error: unknown): void {
  if (!(error instanceof Error && 'code' in error && error.code === GrpcStatus.NOT_FOUND)) throw error;
}

/** Posts and comments hold a copy of the name, because members cannot read each other's profiles. */
export async function renameAuthor(userId: string, displayName: string): Promise<void> {
  for (const query of [firestore.collection('posts'), firestore.collectionGroup('comments')]) {
    const { docs } = await query.where('userId', '==', userId).select().get();
    await Promise.all(docs.map(({ ref }) => ref.update({ displayName }).catch(ignoreDeletedDocument)));
  }
}
