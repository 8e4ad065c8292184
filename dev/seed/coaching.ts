import type { ThreadKey } from '@domain/coaching';
import { buildUploadMediaId, getThumbnailMediaId, MEDIA_FORMATS, type MediaAttachment } from '@domain/media';
import { subMinutes } from 'date-fns/subMinutes';
import { readFile } from 'node:fs/promises';
import { storeMessage } from '../../functions/src/coaching/storeMessage';
import { putObject } from '../../functions/src/media/objectStorage';
import { FAMILY_LOGIN, LAPSED_LOGIN, STAFF_LOGIN, type Login } from '../logins';

interface SeedMessage {
  sender: Login;
  minutesAgo: number;
  text: string;
  media?: MediaAttachment;
}

async function uploadSampleClip(key: ThreadKey): Promise<MediaAttachment> {
  const mediaId = buildUploadMediaId({ purpose: 'coaching', ...key }, 'sample-clip', 'video');
  const clip = await readFile('dev/sample-media/clips/floating-6s.mp4');
  const thumbnail = await readFile('dev/sample-media/photos/floating.jpg');
  await putObject(mediaId, clip, MEDIA_FORMATS.video.contentType);
  await putObject(getThumbnailMediaId(mediaId), thumbnail, MEDIA_FORMATS.photo.contentType);
  return { mediaId, kind: 'video', durationSec: 6 };
}

async function seedThread(key: ThreadKey, messages: SeedMessage[]): Promise<void> {
  for (const [index, { sender, minutesAgo, text, media = null }] of messages.entries()) {
    await storeMessage({
      ...key,
      id: `sample-${index}`,
      senderRole: sender === STAFF_LOGIN ? 'staff' : 'parent',
      senderName: sender.displayName,
      text,
      media,
      createdAt: subMinutes(new Date(), minutesAgo).getTime(),
    });
  }
}

export async function seedCoaching(): Promise<void> {
  const milaKey = { userId: FAMILY_LOGIN.userId, childId: FAMILY_LOGIN.childIds.mila };
  await seedThread(milaKey, [
    {
      sender: FAMILY_LOGIN,
      minutesAgo: 1700,
      text: 'Mila lifts her head as soon as she lies on her belly. Is that normal?',
    },
    {
      sender: STAFF_LOGIN,
      minutesAgo: 1640,
      text: 'Very normal! Go a little lower so she can see your eyes. Could you send me a short clip?',
    },
    { sender: FAMILY_LOGIN, minutesAgo: 200, text: '', media: await uploadSampleClip(milaKey) },
    {
      sender: STAFF_LOGIN,
      minutesAgo: 45,
      text: 'Her legs are lovely and relaxed. Keep your hands under her chest and count to three together.',
    },
  ]);
  await seedThread({ userId: LAPSED_LOGIN.userId, childId: LAPSED_LOGIN.childIds.yara }, [
    {
      sender: LAPSED_LOGIN,
      minutesAgo: 1300,
      text: 'Yara loves the bath but cries when water touches her ears. Should we take a break?',
    },
  ]);
}
