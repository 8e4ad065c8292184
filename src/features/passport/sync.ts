import { deleteLocalMedia } from '@/features/media';
import type { Session } from '@/services/session';
import { listenToQuery, readSetting, storeSnapshot, writeSetting, type Setting } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';
import type { Adventure } from '@domain/passport';
import { saveAdventureOperation } from './adventureOperations';
import { adventuresCollection } from './collections';

const syncedPhotoIdsSetting: Setting<string[]> = { name: 'passport/syncedPhotoIds', defaultValue: [] };

/** Removes this device's copies of the photos that another device deleted or replaced. */
function deleteUnusedPhotos(session: Session, adventures: Adventure[]): void {
  const photoIds = adventures.map((adventure) => adventure.photoId);
  const unsentPhotoIds = session.outbox
    .list(saveAdventureOperation)
    .map(({ payload }) => payload.adventure.photoId);
  const usedPhotoIds = new Set([...photoIds, ...unsentPhotoIds]);

  for (const photoId of readSetting(session.store, syncedPhotoIdsSetting)) {
    if (!usedPhotoIds.has(photoId)) void deleteLocalMedia(session, photoId);
  }
  writeSetting(session.store, syncedPhotoIdsSetting, photoIds);
}

export function startAdventuresSync(session: Session): Unsubscribe {
  return listenToQuery<Adventure>(session, { path: `users/${session.userId}/adventures` }, (adventures) => {
    session.store.runTransaction(() => {
      storeSnapshot(session, adventuresCollection, adventures);
      deleteUnusedPhotos(session, adventures);
    });
  });
}
