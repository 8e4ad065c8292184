import { deleteLocalMedia, uploadMedia } from '@/features/media';
import type { OutboxOperation } from '@/services/outbox';
import type { Session } from '@/services/session';
import { writeSetting } from '@/services/store';
import { showErrorToast, showToast } from '@/services/toast';
import type { Adventure } from '@domain/passport';
import { t } from 'i18next';
import { adventuresCollection, getAdventureDraftSetting } from './collections';

interface AdventurePayload {
  adventure: Adventure;
  /** Photos of the unsent edits that this entry replaced. They may be uploaded without the server knowing of them. */
  supersededPhotoIds: string[];
}

interface SaveAdventurePayload extends AdventurePayload {
  /** False for an edit that kept the photo. Uploading it again could undo a replacement on another device. */
  hasNewPhoto: boolean;
}

async function removePhotos({ services }: Session, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) await services.mediaStore.remove(photoId);
}

export const saveAdventureOperation: OutboxOperation<SaveAdventurePayload> = {
  name: 'saveAdventure',
  collection: adventuresCollection,

  async send({ adventure, supersededPhotoIds, hasNewPhoto }, session, reportProgress) {
    if (hasNewPhoto)
      await uploadMedia(session, { mediaId: adventure.photoId, kind: 'photo' }, reportProgress);
    await session.services.backend.callFunction('saveAdventure', adventure);
    await removePhotos(session, supersededPhotoIds);
  },

  onRefused({ adventure }, session, error) {
    const { id, childId, date, place, note } = adventure;
    const storedPhotoId = session.store.get(adventuresCollection, id)?.photoId;
    if (storedPhotoId !== adventure.photoId) void deleteLocalMedia(session, adventure.photoId);

    if (error.reason === 'adventureDeleted' || error.reason === 'childDeleted') {
      return showErrorToast(error, { adventureDeleted: t('passport.adventure.deletedElsewhere') });
    }
    const draftSetting = getAdventureDraftSetting(childId, storedPhotoId && id);
    writeSetting(session.store, draftSetting, { photoId: storedPhotoId ?? '', date, place, note });
    showToast(t('passport.adventure.refused'), 'error');
  },
};

export const deleteAdventureOperation: OutboxOperation<AdventurePayload> = {
  name: 'deleteAdventure',
  collection: adventuresCollection,

  async send({ adventure, supersededPhotoIds }, session) {
    await session.services.backend.callFunction('deleteAdventure', { adventureId: adventure.id });
    await removePhotos(session, supersededPhotoIds);
  },
};

function listUnsentPhotoIds({ outbox }: Session, adventureId: string): string[] {
  const payload = outbox.find(saveAdventureOperation, adventureId)?.payload;
  return payload ? [...payload.supersededPhotoIds, payload.adventure.photoId] : [];
}

export function saveAdventure(session: Session, adventure: Adventure): void {
  const { store, outbox } = session;
  const { id, childId, photoId } = adventure;
  const previousPhotoId = store.get(adventuresCollection, id)?.photoId;
  const supersededPhotoIds = listUnsentPhotoIds(session, id).filter((unsentId) => unsentId !== photoId);
  const hasUnsentPhoto = outbox.find(saveAdventureOperation, id)?.payload.hasNewPhoto ?? false;
  const hasNewPhoto = hasUnsentPhoto || photoId !== previousPhotoId;

  store.runTransaction(() => {
    store.put(adventuresCollection, adventure);
    outbox.enqueue(
      saveAdventureOperation,
      { documentId: id, childId },
      { adventure, supersededPhotoIds, hasNewPhoto },
    );
  });
  if (previousPhotoId && previousPhotoId !== photoId) void deleteLocalMedia(session, previousPhotoId);
}

export function deleteAdventure(session: Session, adventure: Adventure): void {
  const { store, outbox } = session;
  const { id, childId, photoId } = adventure;
  const supersededPhotoIds = listUnsentPhotoIds(session, id);

  store.runTransaction(() => {
    store.remove(adventuresCollection, id);
    outbox.enqueue(deleteAdventureOperation, { documentId: id, childId }, { adventure, supersededPhotoIds });
  });
  void deleteLocalMedia(session, photoId);
}
