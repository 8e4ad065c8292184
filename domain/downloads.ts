import type { CatalogFile, Lesson } from './catalog';
import type { Certificate } from './certificates';

/** Stays free after a download, so that progress can still be written to the database. */
export const RESERVED_DISK_BYTES = 10_000_000;

const MAX_FILE_NAME_LENGTH = 60;

export type DownloadKind = CatalogFile['kind'] | 'certificate' | 'lessonVideo';

/** The current version of something that can be saved on the device. */
export interface DownloadSource {
  /** Unique among all kinds, and the same for every version. */
  id: string;
  /** The id of the file, certificate or lesson. */
  originId: string;
  kind: DownloadKind;
  title: string;
  mediaId: string;
  sizeBytes: number;
  /** The course that it needs, if any. */
  courseId: string | null;
  childId: string | null;
}

/** A complete file on the device. */
export interface SavedDownload extends Pick<DownloadSource, 'id' | 'mediaId' | 'sizeBytes' | 'childId'> {
  /** Relative to the document directory. The file is alone in its directory. */
  path: string;
}

/** `outdated` means that another version was published after the file was saved. */
export type CopyStatus = 'missing' | 'outdated' | 'current';

export function getFileSource(file: CatalogFile): DownloadSource {
  const { id, kind, title, mediaId, sizeBytes, courseId } = file;
  return { id: `file-${id}`, originId: id, kind, title, mediaId, sizeBytes, courseId, childId: null };
}

export function getCertificateSource(certificate: Certificate): DownloadSource {
  const { id, title, mediaId, sizeBytes, childId } = certificate;
  const kind = 'certificate';
  return { id: `certificate-${id}`, originId: id, kind, title, mediaId, sizeBytes, courseId: null, childId };
}

export function getLessonSource(lesson: Lesson): DownloadSource {
  return {
    id: `lesson-${lesson.id}`,
    originId: lesson.id,
    kind: 'lessonVideo',
    title: lesson.title,
    mediaId: lesson.videoAssetId,
    sizeBytes: lesson.videoSizeBytes,
    courseId: lesson.courseId,
    childId: null,
  };
}

export function getCopyStatus(source: DownloadSource, saved: SavedDownload | null | undefined): CopyStatus {
  if (!saved) return 'missing';
  return saved.mediaId === source.mediaId ? 'current' : 'outdated';
}

/** Returns ASCII letters, digits and hyphens, which need no escaping in a file URI. */
function toFileName(text: string): string {
  const words =
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .match(/[A-Za-z0-9]+/g) ?? [];
  return words.join('-').slice(0, MAX_FILE_NAME_LENGTH);
}

/** Each version has a directory of its own, so that the file can carry the title when it is shared. */
export function buildDownloadPath(userId: string, source: DownloadSource): string {
  const ownerDirectory = source.childId ? `${userId}/children/${source.childId}` : userId;
  const [objectName, extension] = source.mediaId.slice(source.mediaId.lastIndexOf('/') + 1).split('.');
  const versionName = [source.id, source.courseId, objectName].filter(Boolean).join('_');
  return `${ownerDirectory}/downloads/${versionName}/${toFileName(source.title) || source.kind}.${extension}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function sumSizeBytes(items: { sizeBytes: number }[]): number {
  return items.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0);
}

export function hasSpaceFor(sizeBytes: number, availableBytes: number): boolean {
  return sizeBytes + RESERVED_DISK_BYTES <= availableBytes;
}

/** Uses decimal units, as the storage settings of iOS and Android do. Anything but 0 is at least 1 kB. */
export function splitFileSize(sizeBytes: number): {
  value: number;
  unit: 'kilobytes' | 'megabytes' | 'gigabytes';
} {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1000) return { value: kilobytes, unit: 'kilobytes' };
  const megabytes = Number((sizeBytes / 1e6).toFixed(sizeBytes < 1e7 ? 1 : 0));
  if (megabytes < 1000) return { value: megabytes, unit: 'megabytes' };
  return { value: Number((sizeBytes / 1e9).toFixed(1)), unit: 'gigabytes' };
}
