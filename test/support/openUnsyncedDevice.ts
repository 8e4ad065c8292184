import type { Credentials } from './Device';
import type { Device, OpenDevice } from './playwright';

function encodeCollectionId(collectionId: string): string {
  return encodeURIComponent(`"collectionId":"${collectionId}"`);
}

/**
 * Signs in on a device whose listeners on `collectionId` never deliver a snapshot.
 * Their queries are redirected to a collection that the rules deny, so the app keeps retrying.
 */
export async function openUnsyncedDevice(
  openDevice: OpenDevice,
  credentials: Credentials,
  collectionId: string,
): Promise<Device> {
  const device = await openDevice(null);
  await device.context.route(/\/Listen\/channel/, (route) => {
    const postData = route
      .request()
      .postData()
      ?.replaceAll(encodeCollectionId(collectionId), encodeCollectionId('denied'));
    return route.fallback({ postData });
  });
  await device.signIn(credentials);
  return device;
}
