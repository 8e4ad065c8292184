import {
  isVideoTooLong,
  MAX_PHOTO_DIMENSION_PX,
  MAX_THUMBNAIL_DIMENSION_PX,
  MAX_VIDEO_DIMENSION_PX,
  MAX_VIDEO_DURATION_SEC,
} from '@domain/media';
import { File, Paths } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';
import { compressPhoto } from './compressPhoto';
import type { MediaPicker, PickResult } from './mediaPicker';

/** About 15 MB for a clip of the maximum duration. */
const VIDEO_BITS_PER_SEC = 2_000_000;
const PROGRESS_STEP_PERCENT = 5;
/** Outlasts the system's dismissal animation. */
export const IOS_DISMISSAL_DURATION_MS = 600;

type ProgressListener = (fraction: number) => void;

/** react-native-compressor returns some files as plain paths. */
function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}

/** A file in the cache outlasts the account, and the picker's copy of an original still has its location. */
function deleteCacheFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function preparePhoto(asset: ImagePickerAsset): Promise<PickResult> {
  const uri = await compressPhoto(asset.uri, MAX_PHOTO_DIMENSION_PX);
  return { status: 'picked', media: { kind: 'photo', uri, sizeBytes: new File(uri).size } };
}

async function prepareVideo(asset: ImagePickerAsset, onProgress: ProgressListener): Promise<PickResult> {
  // videoMaxDuration does not limit the library, and some Android cameras ignore it.
  const durationMs = asset.duration || (await getVideoMetaData(asset.uri)).duration * 1000;
  if (isVideoTooLong(durationMs)) return { status: 'videoTooLong' };

  onProgress(0);
  const compressedPath = await Video.compress(
    asset.uri,
    {
      compressionMethod: 'manual',
      maxSize: MAX_VIDEO_DIMENSION_PX,
      bitrate: VIDEO_BITS_PER_SEC,
      progressDivider: PROGRESS_STEP_PERCENT,
    },
    onProgress,
  );
  const uri = toFileUri(compressedPath);
  // When the export fails on iOS, the library returns its input, which still has its location.
  if (Paths.basename(uri) === Paths.basename(asset.uri))
    throw new Error('Video.compress returned its input file');
  const firstFrameUri = toFileUri((await createVideoThumbnail(uri)).path);
  const thumbnailUri = await compressPhoto(firstFrameUri, MAX_THUMBNAIL_DIMENSION_PX);
  deleteCacheFile(firstFrameUri);
  const sizeBytes = new File(uri).size;
  return { status: 'picked', media: { kind: 'video', uri, sizeBytes, durationMs, thumbnailUri } };
}

async function prepareResult(result: ImagePickerResult, onProgress: ProgressListener): Promise<PickResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  try {
    return await (asset.type === 'video' ? prepareVideo(asset, onProgress) : preparePhoto(asset));
  } finally {
    deleteCacheFile(asset.uri);
  }
}

/**
 * iOS delivers the result as the picker's dismissal starts. Until it ends, UIKit ignores a request to present
 * or dismiss a Modal, which can leave an empty one over the app.
 */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

export function createPhoneMediaPicker(): MediaPicker {
  return {
    async isCameraDenied() {
      const { status, canAskAgain } = await getCameraPermissionsAsync();
      return status === PermissionStatus.DENIED && !canAskAgain;
    },

    async pick(kind, source, onProgress) {
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'permissionDenied' };
      }
      const options: ImagePickerOptions = {
        mediaTypes: kind === 'photo' ? 'images' : 'videos',
        videoMaxDuration: MAX_VIDEO_DURATION_SEC,
      };
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const result = await launchPicker(options).finally(waitForPickerDismissal);
      return prepareResult(result, onProgress);
    },

    async recoverPick(onProgress) {
      const result = await getPendingResultAsync();
      if (!result) return { status: 'cancelled' };
      if ('code' in result) throw new Error(`The pending pick failed with ${result.code}: ${result.message}`);
      return prepareResult(result, onProgress);
    },
  };
}
