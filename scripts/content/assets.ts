import { buildMediaId, type MediaScope } from '@domain/media';
import { EncodedPacketSink, FilePathSource, Input, MP4 } from 'mediabunny';
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { ContentError, getErrorMessage, type ContentProblem } from './ContentError';
import type { Asset } from './types';

const HASH_LENGTH = 32;
const COVER_SIZE_PX = { width: 1280, height: 720 };
/** Readers look for a PDF's header in its first kibibyte and for its end marker in its last. */
const PDF_MARKER_RANGE_BYTES = 1024;

/** The file and field that name an asset. */
type AssetReference = Omit<ContentProblem, 'message'>;

async function readReferencedFile<Result>(
  reference: AssetReference,
  sourcePath: string,
  read: () => Promise<Result>,
): Promise<Result> {
  if (!existsSync(sourcePath)) {
    throw new ContentError([{ ...reference, message: `${sourcePath} does not exist` }]);
  }
  try {
    return await read();
  } catch (error) {
    throw new ContentError([{ ...reference, message: `${sourcePath}: ${getErrorMessage(error)}` }]);
  }
}

async function describeFile(
  sourcePath: string,
  scope: MediaScope,
  extension: string,
  contentType: string,
): Promise<Asset> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(sourcePath), hash);
  return {
    mediaId: buildMediaId(scope, `${hash.digest('hex').slice(0, HASH_LENGTH)}.${extension}`),
    sourcePath,
    contentType,
    sizeBytes: (await stat(sourcePath)).size,
    readBytes: () => readFile(sourcePath),
  };
}

async function readVideoDurationSec(sourcePath: string): Promise<number> {
  const input = new Input({ source: new FilePathSource(sourcePath), formats: [MP4] });
  try {
    if (!(await input.canRead())) throw new Error('expected an MP4 file');
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error('expected a video track, found none');
    const codec = await track.getCodec();
    if (codec !== 'avc') throw new Error(`expected H.264, which every phone plays, found codec ${codec}`);
    const lastPacket = await new EncodedPacketSink(track).getPacket(Infinity);
    if (!lastPacket) throw new Error('the last frame is missing, so the file is incomplete');
    return Math.max(1, Math.round(await track.computeDuration()));
  } finally {
    input.dispose();
  }
}

export function readVideo(
  reference: AssetReference,
  sourcePath: string,
  courseId: string,
): Promise<{ asset: Asset; durationSec: number }> {
  return readReferencedFile(reference, sourcePath, async () => ({
    durationSec: await readVideoDurationSec(sourcePath),
    asset: await describeFile(sourcePath, { purpose: 'course', courseId }, 'mp4', 'video/mp4'),
  }));
}

/** Locked lessons show their covers, so every member may read one. Converting it drops its metadata. */
export function readCover(reference: AssetReference, sourcePath: string): Promise<Asset> {
  return readReferencedFile(reference, sourcePath, async () => {
    const bytes = await sharp(sourcePath).autoOrient().resize(COVER_SIZE_PX).webp().toBuffer();
    const asset = await describeFile(sourcePath, { purpose: 'members' }, 'webp', 'image/webp');
    return { ...asset, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
  });
}

export function readPdf(reference: AssetReference, sourcePath: string, scope: MediaScope): Promise<Asset> {
  return readReferencedFile(reference, sourcePath, async () => {
    const bytes = await readFile(sourcePath);
    if (!bytes.subarray(0, PDF_MARKER_RANGE_BYTES).includes('%PDF-')) throw new Error('expected a PDF file');
    if (!bytes.subarray(-PDF_MARKER_RANGE_BYTES).includes('%%EOF')) {
      throw new Error('the end marker is missing, so the file is incomplete');
    }
    return describeFile(sourcePath, scope, 'pdf', 'application/pdf');
  });
}
