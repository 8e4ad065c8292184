import { compressPhoto } from '@/services/media-picker/compressPhoto';
import type { MediaPicker, PickResult } from '@/services/media-picker/mediaPicker';
import { isVideoTooLong, MAX_PHOTO_DIMENSION_PX, MAX_THUMBNAIL_DIMENSION_PX } from '@domain/media';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** expo-image-picker always reports a granted permission in a browser, so this asks the browser itself. */
async function isCameraDenied(): Promise<boolean> {
  const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  return permission?.state === 'denied';
}

async function getSizeBytes(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // A frame can be drawn only after a seek has decoded one.
    video.onloadedmetadata = () => (video.currentTime = 0.1);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`The browser cannot decode the video: ${video.error?.message}`));
    video.src = uri;
  });
}

function captureFrame(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

async function preparePhoto(sourceUri: string): Promise<PickResult> {
  const uri = await compressPhoto(sourceUri, MAX_PHOTO_DIMENSION_PX);
  return { status: 'picked', media: { kind: 'photo', uri, sizeBytes: await getSizeBytes(uri) } };
}

async function prepareVideo(uri: string): Promise<PickResult> {
  const video = await loadVideo(uri);
  const durationMs = video.duration * 1000;
  if (isVideoTooLong(durationMs)) return { status: 'videoTooLong' };

  const thumbnailUri = await compressPhoto(captureFrame(video), MAX_THUMBNAIL_DIMENSION_PX);
  const sizeBytes = await getSizeBytes(uri);
  return { status: 'picked', media: { kind: 'video', uri, sizeBytes, durationMs, thumbnailUri } };
}

/** Picks through the browser's file dialog. Photos go through the phone's code; videos are not compressed. */
export function createBrowserMediaPicker(): MediaPicker {
  return {
    isCameraDenied,

    async pick(kind, source) {
      if (source === 'camera' && (await isCameraDenied())) return { status: 'permissionDenied' };
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const { assets } = await launchPicker({ mediaTypes: kind === 'photo' ? 'images' : 'videos' });
      const uri = assets?.[0]?.uri;
      if (!uri) return { status: 'cancelled' };
      return kind === 'photo' ? preparePhoto(uri) : prepareVideo(uri);
    },

    recoverPick: () => Promise.resolve({ status: 'cancelled' }),
  };
}
