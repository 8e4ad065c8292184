import type { Entitlement } from '@domain/access';
import type { Timestamp } from 'firebase-admin/firestore';
import { getUserRef, readDocument } from './firestore';

export async function loadEntitlements(userId: string): Promise<Entitlement[]> {
  const { docs } = await getUserRef(userId).collection('entitlements').get();
  return docs.map((snapshot) => {
    const expiresAt = snapshot.get('expiresAt') as Timestamp | null | undefined;
    return { ...readDocument<Entitlement>(snapshot), expiresAt: expiresAt?.toMillis() ?? null };
  });
}
