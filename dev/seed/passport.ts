import { buildUploadMediaId, MEDIA_FORMATS } from '@domain/media';
import type { Adventure } from '@domain/passport';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import { readFile } from 'node:fs/promises';
import { putObject } from '../../functions/src/media/objectStorage';
import { getAdventuresRef } from '../../functions/src/passport/adventureCollections';
import { awardStamps } from '../../functions/src/progress/awardStamps';
import { firestore } from '../../functions/src/shared/firestore';
import { FAMILY_LOGIN } from '../logins';

export interface SampleAdventure {
  /** A file in dev/sample-media/photos, without its extension. */
  photoName: string;
  daysAgo: number;
  place: string;
  note: string;
}

export const SAMPLE_ADVENTURES: SampleAdventure[] = [
  { photoName: 'pool', daysAgo: 1, place: 'Westside pool', note: 'Came up laughing, three times in a row.' },
  { photoName: 'bath', daysAgo: 7, place: 'Bath at home', note: 'Blew bubbles for the duck. Very proud!' },
  {
    photoName: 'bubbles',
    daysAgo: 23,
    place: 'Toddler morning',
    note: 'Nose in the water, all her own idea.',
  },
  {
    photoName: 'sea',
    daysAgo: 141,
    place: 'Shell Bay',
    note: 'First time in the sea. Not sure about the salt.',
  },
];

export async function writeAdventures(
  userId: string,
  childId: string,
  samples: SampleAdventure[],
): Promise<void> {
  const batch = firestore.batch();
  for (const [index, { photoName, daysAgo, place, note }] of samples.entries()) {
    const id = `${childId}-${index}`;
    const photoId = buildUploadMediaId({ purpose: 'adventure', userId, childId }, id, 'photo');
    const createdAt = subDays(new Date(), daysAgo).getTime();
    const date = formatISO(createdAt, { representation: 'date' });
    const adventure: Adventure = { id, childId, photoId, date, place, note, createdAt };

    const photo = await readFile(`dev/sample-media/photos/${photoName}.jpg`);
    await putObject(photoId, photo, MEDIA_FORMATS.photo.contentType);
    batch.set(getAdventuresRef(userId).doc(id), adventure);
  }
  await batch.commit();
  await awardStamps(userId, childId, { adventureCount: samples.length });
}

export function seedPassport(): Promise<void> {
  return writeAdventures(FAMILY_LOGIN.userId, FAMILY_LOGIN.childIds.mila, SAMPLE_ADVENTURES);
}
