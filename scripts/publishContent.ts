import { Command } from 'commander';
import { firestore } from '../functions/src/shared/firestore';
import { ContentError, getErrorMessage } from './content/ContentError';
import { describeContent, findWarnings } from './content/describeContent';
import { publishContent, type UploadProgress } from './content/publishContent';
import { readContent } from './content/readContent';
import type { Content } from './content/types';

const REQUIRED_SETTINGS = [
  'GCLOUD_PROJECT',
  'MEDIA_BUCKET_URL',
  'MEDIA_REGION',
  'MEDIA_ACCESS_KEY_ID',
  'MEDIA_SECRET_ACCESS_KEY',
];

interface CommandOptions {
  dryRun?: boolean;
  videoDirectory?: string;
}

function printDryRun(content: Content): void {
  console.log(describeContent(content));
  const missingVideoCount = content.lessons.filter((lesson) => !lesson.video).length;
  if (missingVideoCount > 0) {
    console.log(
      `Lessons without a video file: ${missingVideoCount}. Publishing stops if one has no published video.`,
    );
  }
  console.log(`The content is valid (${content.lessons.length} lessons). Dry run: nothing was published.`);
}

function printUpload({ asset, uploadNumber, uploadCount }: UploadProgress): void {
  const sizeMegabytes = (asset.sizeBytes / 1e6).toFixed(1);
  console.log(`Uploading ${uploadNumber} of ${uploadCount}: ${asset.sourcePath} (${sizeMegabytes} MB)`);
}

async function runCommand(directory: string, { dryRun, videoDirectory }: CommandOptions): Promise<void> {
  const content = await readContent(directory, { videoDirectory });
  for (const warning of findWarnings(content)) console.warn(`Warning: ${warning}`);
  if (dryRun) return printDryRun(content);

  const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missingSettings.length > 0) {
    throw new Error(`Missing environment variables: ${missingSettings.join(', ')}. See docs/publishing.md.`);
  }

  const result = await publishContent(content, { firestore, onUpload: printUpload });
  if (result.removedLessonIds.length > 0)
    console.log(`Removed lessons: ${result.removedLessonIds.join(', ')}`);
  console.log(
    result.isChanged
      ? `Published version ${result.version} to ${process.env.GCLOUD_PROJECT} (${content.lessons.length} lessons).`
      : `Version ${result.version} is already published.`,
  );
}

new Command('content:publish')
  .description('Validates the course content and publishes it.')
  .argument('[directory]', 'the content directory', 'content')
  .option('--video-directory <directory>', 'look for lesson videos here before <content directory>/videos')
  .option('--dry-run', 'validate and list the content; needs no credentials')
  .action(runCommand)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(getErrorMessage(error));
    if (error instanceof ContentError) console.error('Nothing was published.');
    process.exitCode = 1;
  });
