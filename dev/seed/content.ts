import { firestore } from '../../functions/src/shared/firestore';
import { publishContent } from '../../scripts/content/publishContent';
import { readContent } from '../../scripts/content/readContent';
import { CONTENT_DIRECTORY, SAMPLE_VIDEO_DIRECTORY } from '../sample-media/paths';

export async function seedContent(): Promise<void> {
  const content = await readContent(CONTENT_DIRECTORY, { videoDirectory: SAMPLE_VIDEO_DIRECTORY });
  await publishContent(content, { firestore });
}
