import type { MediaPicker, PickedMedia, PickResult } from '@/services/media-picker/mediaPicker';
import type { MediaKind } from '@domain/media';

export const PICKED_MEDIA = {
  photo: { kind: 'photo', uri: 'file:///cache/photo.jpg', sizeBytes: 200_000 },
  video: {
    kind: 'video',
    uri: 'file:///cache/video.mp4',
    sizeBytes: 3_000_000,
    durationMs: 12_000,
    thumbnailUri: 'file:///cache/thumbnail.jpg',
  },
} satisfies Record<MediaKind, PickedMedia>;

export interface FakeMediaPicker extends MediaPicker {
  cameraPermission: 'granted' | 'denied';
  /** Results of the next picks. When it is empty, a pick returns `PICKED_MEDIA[kind]`. */
  nextResults: PickResult[];
  /** What `recoverPick` returns, once. */
  pendingResult: PickResult | null;
}

export function createFakeMediaPicker(): FakeMediaPicker {
  const picker: FakeMediaPicker = {
    cameraPermission: 'granted',
    nextResults: [],
    pendingResult: null,

    isCameraDenied: async () => picker.cameraPermission === 'denied',

    async pick(kind, source) {
      if (source === 'camera' && picker.cameraPermission === 'denied') return { status: 'permissionDenied' };
      return picker.nextResults.shift() ?? { status: 'picked', media: PICKED_MEDIA[kind] };
    },

    async recoverPick() {
      const result = picker.pendingResult ?? { status: 'cancelled' };
      picker.pendingResult = null;
      return result;
    },
  };
  return picker;
}
