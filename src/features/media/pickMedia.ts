import type { PickResult } from '@/services/media-picker/mediaPicker';
import type { Session } from '@/services/session';
import { clearSetting, readSetting, writeSetting, type Setting } from '@/services/store';
import { MEDIA_FORMATS, type UploadTarget } from '@domain/media';
import { storePickedMedia, type LocalMedia } from './localMedia';

export type PickFailure = 'permissionDenied' | 'videoTooLong' | 'tooLarge' | 'failed';

export type PickOutcome = { status: 'picked'; media: LocalMedia } | { status: 'cancelled' | PickFailure };

/** Names the picker that is open. It remains set only if the system destroyed the app in the meantime. */
const openPickerKeySetting: Setting<string | null> = { name: 'media/openPickerKey', defaultValue: null };

/** Once a session has opened a picker, the stored key is its own and not an interrupted one. */
const sessionsWithPick = new WeakSet<Session>();

export function hasInterruptedPick(session: Session, pickerKey: string): boolean {
  return !sessionsWithPick.has(session) && readSetting(session.store, openPickerKeySetting) === pickerKey;
}

/** Runs one pick and stores its file under `target`. It never rejects. */
export async function pickMedia(
  session: Session,
  target: UploadTarget,
  pickerKey: string,
  getResult: () => Promise<PickResult>,
): Promise<PickOutcome> {
  sessionsWithPick.add(session);
  try {
    writeSetting(session.store, openPickerKeySetting, pickerKey);
    const result = await getResult();
    if (result.status !== 'picked') return result;
    if (result.media.sizeBytes > MEDIA_FORMATS[result.media.kind].maxSizeBytes) return { status: 'tooLarge' };
    return { status: 'picked', media: await storePickedMedia(session, target, result.media) };
  } catch (error) {
    session.services.crashReporter.reportError(error);
    return { status: 'failed' };
  } finally {
    clearSetting(session.store, openPickerKeySetting);
  }
}
