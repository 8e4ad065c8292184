import * as z from 'zod';
import { idSchema } from './ids';

export const MAX_PHOTO_DIMENSION_PX = 1600;
export const MAX_THUMBNAIL_DIMENSION_PX = 480;
export const MAX_VIDEO_DIMENSION_PX = 1280;
export const MAX_VIDEO_DURATION_SEC = 60;
export const JPEG_QUALITY = 0.8;

const MEBIBYTE = 1024 * 1024;

export type MediaKind = 'photo' | 'video';

/** Everything that a client uploads is converted to one of these formats first. */
export const MEDIA_FORMATS = {
  photo: { extension: 'jpg', contentType: 'image/jpeg', maxSizeBytes: 5 * MEBIBYTE },
  video: { extension: 'mp4', contentType: 'video/mp4', maxSizeBytes: 60 * MEBIBYTE },
} as const;

const CHILD_MEDIA_PURPOSES = ['adventure', 'coaching', 'finalTest', 'diploma'] as const;

type ChildMediaPurpose = (typeof CHILD_MEDIA_PURPOSES)[number];

/** `userId` is the family that owns the object, also when staff upload it. */
export type UploadTarget =
  | { purpose: 'adventure' | 'coaching' | 'finalTest'; userId: string; childId: string }
  | { purpose: 'post'; userId: string; postId: string };

/** The directory part of a media id, which decides who may read and write the object. */
export type MediaScope =
  | UploadTarget
  | { purpose: 'diploma'; userId: string; childId: string }
  | { purpose: 'course'; courseId: string }
  | { purpose: 'members' };

export interface ParsedMediaId {
  scope: MediaScope;
  /** Null for what only the server stores, such as a PDF. */
  kind: MediaKind | null;
}

export function getAccountMediaPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getChildMediaPrefix(userId: string, childId: string): string {
  return `${getAccountMediaPrefix(userId)}children/${childId}/`;
}

export function getMediaPrefix(scope: MediaScope): string {
  switch (scope.purpose) {
    case 'members':
      return 'members/';
    case 'course':
      return `courses/${scope.courseId}/`;
    case 'post':
      return `${getAccountMediaPrefix(scope.userId)}posts/${scope.postId}/`;
    default:
      return `${getChildMediaPrefix(scope.userId, scope.childId)}${scope.purpose}/`;
  }
}

/** `fileName` is an id or hash with one extension, such as `3f2a.pdf`. */
export function buildMediaId(scope: MediaScope, fileName: string): string {
  return `${getMediaPrefix(scope)}${fileName}`;
}

export function buildUploadMediaId(target: UploadTarget, id: string, kind: MediaKind): string {
  return buildMediaId(target, `${id}.${MEDIA_FORMATS[kind].extension}`);
}

/** A video's thumbnail is stored next to it, so the same access rule covers both. */
export function getThumbnailMediaId(videoMediaId: string): string {
  return videoMediaId.replace(/\.\w+$/, `.${MEDIA_FORMATS.photo.extension}`);
}

function isChildMediaPurpose(value: string | undefined): value is ChildMediaPurpose {
  return CHILD_MEDIA_PURPOSES.some((purpose) => purpose === value);
}

function parseScope(segments: string[]): MediaScope | null {
  const [root, rootId = '', collection, documentId = '', purpose] = segments;
  if (segments.length === 1 && root === 'members') return { purpose: 'members' };
  if (segments.length === 2 && root === 'courses') return { purpose: 'course', courseId: rootId };
  if (root !== 'users') return null;
  if (segments.length === 4 && collection === 'posts') {
    return { purpose: 'post', userId: rootId, postId: documentId };
  }
  if (segments.length === 5 && collection === 'children' && isChildMediaPurpose(purpose)) {
    return { purpose, userId: rootId, childId: documentId };
  }
  return null;
}

function getKind(extension: string): MediaKind | null {
  if (extension === MEDIA_FORMATS.photo.extension) return 'photo';
  return extension === MEDIA_FORMATS.video.extension ? 'video' : null;
}

/** Returns null unless every segment is a plain id, so a valid media id is safe in a URL and a file path. */
export function parseMediaId(mediaId: string): ParsedMediaId | null {
  const [, directory, name, extension] = /^(.+)\/([^/]+)\.([a-z0-9]{2,5})$/.exec(mediaId) ?? [];
  if (!directory || !name || !extension) return null;
  const segments = directory.split('/');
  if (![...segments, name].every((segment) => idSchema.safeParse(segment).success)) return null;
  const scope = parseScope(segments);
  return scope && { scope, kind: getKind(extension) };
}

/** A camera that stops at the limit writes a few frames more, so the duration is rounded to whole seconds. */
export function isVideoTooLong(durationMs: number): boolean {
  return Math.round(durationMs / 1000) > MAX_VIDEO_DURATION_SEC;
}

export interface Dimensions {
  width: number;
  height: number;
}

/** Scales down until the longer side is at most `maxDimensionPx`. It never scales up. */
export function fitDimensions({ width, height }: Dimensions, maxDimensionPx: number): Dimensions {
  const scale = Math.min(1, maxDimensionPx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export const mediaIdSchema = z
  .string()
  .max(600)
  .refine((mediaId) => parseMediaId(mediaId) !== null, 'is not a media id');

/** What a document or request holds of an uploaded photo or video. */
export const mediaAttachmentSchema = z.object({
  mediaId: mediaIdSchema,
  kind: z.enum(['photo', 'video']),
  /** Null for a photo. */
  durationSec: z.number().nonnegative().max(MAX_VIDEO_DURATION_SEC).nullable(),
});

export type MediaAttachment = z.infer<typeof mediaAttachmentSchema>;

export const mediaRequestSchema = z.object({ mediaId: mediaIdSchema });
export const mediaUploadRequestSchema = z.object({ mediaId: mediaIdSchema, sizeBytes: z.int().positive() });

export type MediaUploadRequest = z.infer<typeof mediaUploadRequestSchema>;

export interface SignedUpload {
  url: string;
  /** Signed headers that the PUT must carry, besides the Content-Length that the HTTP client sets. */
  headers: Record<string, string>;
}

export interface MediaUploadResponse {
  /** Null when an earlier attempt has already stored the object. */
  upload: SignedUpload | null;
}

export interface MediaUrlResponse {
  url: string;
}
