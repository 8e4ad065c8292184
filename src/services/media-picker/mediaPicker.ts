import type { MediaKind } from '@domain/media';

export type MediaSource = 'camera' | 'library';

/** Compressed temporary files, in the formats of `MEDIA_FORMATS`. */
export type PickedMedia =
  | { kind: 'photo'; uri: string; sizeBytes: number }
  | { kind: 'video'; uri: string; sizeBytes: number; durationMs: number; thumbnailUri: string };

export type PickResult =
  { status: 'picked'; media: PickedMedia } | { status: 'cancelled' | 'permissionDenied' | 'videoTooLong' };

export interface MediaPicker {
  /** Never prompts. The library picker needs no permission. */
  isCameraDenied: () => Promise<boolean>;
  /** Picks and compresses one file. `onProgress` reports a video's compression as a fraction from 0 to 1. */
  pick: (kind: MediaKind, source: MediaSource, onProgress: (fraction: number) => void) => Promise<PickResult>;
  /** Android may destroy the app while the picker is open. This returns that pick's result, once. */
  recoverPick: (onProgress: (fraction: number) => void) => Promise<PickResult>;
}
