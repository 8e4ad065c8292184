import { onSchedule } from 'firebase-functions/scheduler';
import { deleteObjectsByPrefix, OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { functionsRegion } from '../shared/config';
import { firestore } from '../shared/firestore';

/** Longer than an upload URL's lifetime plus a slow upload. */
export const SWEEP_DELAY_MS = 60 * 60 * 1000;

const pendingSweeps = firestore.collection('mediaSweeps');

/** Deletes now and once more later, because an upload that is under way can finish after the listing. */
export async function deleteMediaDirectory(prefix: string): Promise<void> {
  await pendingSweeps.add({ prefix, dueAt: Date.now() + SWEEP_DELAY_MS });
  await deleteObjectsByPrefix(prefix);
}

export async function runDueSweeps(nowMs: number): Promise<void> {
  const { docs } = await pendingSweeps.where('dueAt', '<=', nowMs).get();
  for (const sweep of docs) {
    await deleteObjectsByPrefix(sweep.get('prefix') as string);
    await sweep.ref.delete();
  }
}

export const sweepDeletedMedia = onSchedule(
  { schedule: 'every 60 minutes', region: functionsRegion, timeoutSeconds: 540, ...OBJECT_STORAGE_OPTIONS },
  () => runDueSweeps(Date.now()),
);
