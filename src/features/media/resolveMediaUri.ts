import type { Session } from '@/services/session';
import { parseMediaId } from '@domain/media';
import { getLocalMediaPath, getLocalMediaUri } from './localMedia';

/**
 * Covers and the photos of the account's own children are kept for offline use.
 * Videos are too large for that, and other families' photos do not belong on this device.
 */
function isKeptOffline(userId: string, mediaId: string): boolean {
  const media = parseMediaId(mediaId);
  if (media?.kind !== 'photo' || media.scope.purpose === 'post') return false;
  return !('userId' in media.scope) || media.scope.userId === userId;
}

/** Returns this device's copy if there is or should be one, and otherwise the result of `getUrl`. */
export async function resolveMediaUri(
  session: Session,
  mediaId: string,
  getUrl: () => Promise<string>,
): Promise<string> {
  const localUri = await getLocalMediaUri(session, mediaId);
  if (localUri) return localUri;

  const url = await getUrl();
  if (!isKeptOffline(session.userId, mediaId)) return url;
  await session.services.fileStorage.download(url, getLocalMediaPath(session, mediaId));
  return (await getLocalMediaUri(session, mediaId)) ?? url;
}
