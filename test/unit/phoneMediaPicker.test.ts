import {
  createPhoneMediaPicker,
  IOS_DISMISSAL_DURATION_MS,
} from '@/services/media-picker/createPhoneMediaPicker';
import * as imagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import * as compressor from 'react-native-compressor';
import { Directory, File, Paths } from '../fakes/fakeExpoFileSystem';
import { createTemporaryFile } from '../support/localResources';

/** Each saved JPEG is named after its source and dimensions. Every source decodes to 3000 by 4000 pixels, or less. */
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      if (!uri.startsWith('file://')) throw new Error(`${uri} is not a URI`);
      let size = uri.includes('small') ? { width: 300, height: 400 } : { width: 3000, height: 4000 };
      const context = {
        resize: (newSize: typeof size) => ((size = newSize), context),
        renderAsync: async () => ({
          ...size,
          saveAsync: async ({ format }: { format: string }) => ({
            uri: `${uri}.${size.width}x${size.height}.${format}`,
          }),
          release() {},
        }),
        release() {},
      };
      return context;
    },
  },
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-file-system', () => require('../fakes/fakeExpoFileSystem'));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(async () => 'file:///cache/compressed.mp4') },
  // iOS returns a plain path.
  createVideoThumbnail: jest.fn(async () => ({ path: '/cache/frame' })),
  getVideoMetaData: jest.fn(async () => ({ duration: 75 })),
}));

const system = imagePicker as unknown as Record<keyof typeof imagePicker, jest.Mock>;
const picker = createPhoneMediaPicker();
const ignoreProgress = () => {};

function buildResult(asset: Partial<imagePicker.ImagePickerAsset>) {
  return { canceled: false, assets: [{ type: 'image', uri: 'file:///cache/large', ...asset }] };
}

function pickLibraryVideo(durationMs: number | null) {
  system.launchImageLibraryAsync.mockResolvedValue(buildResult({ type: 'video', duration: durationMs }));
  return picker.pick('video', 'library', ignoreProgress);
}

beforeEach(() => jest.clearAllMocks());

describe('permissions', () => {
  test('a denied camera is reported instead of opened', async () => {
    system.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await picker.pick('photo', 'camera', ignoreProgress)).toEqual({ status: 'permissionDenied' });
    expect(system.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('the library asks for no permission', async () => {
    system.launchImageLibraryAsync.mockResolvedValue(buildResult({}));

    await picker.pick('photo', 'library', ignoreProgress);

    expect(system.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    [{ status: 'undetermined', canAskAgain: true }, false],
    [{ status: 'denied', canAskAgain: true }, false],
    [{ status: 'denied', canAskAgain: false }, true],
  ])('isCameraDenied with %j is %s', async (permission, expected) => {
    system.getCameraPermissionsAsync.mockResolvedValue(permission);

    expect(await picker.isCameraDenied()).toBe(expected);
  });
});

test('a dismissed picker is reported as cancelled', async () => {
  system.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pick('photo', 'library', ignoreProgress)).toEqual({ status: 'cancelled' });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    jest.useFakeTimers();
  });

  afterEach(() => {
    Platform.OS = 'android';
    jest.useRealTimers();
  });

  test('the result is delivered only after the picker is dismissed', async () => {
    system.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    const onResult = jest.fn();
    void picker.pick('photo', 'library', ignoreProgress).then(onResult);

    await jest.advanceTimersByTimeAsync(IOS_DISMISSAL_DURATION_MS - 1);
    expect(onResult).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalled();
  });
});

describe('the picked original', () => {
  async function pickFile(file: File): Promise<void> {
    system.launchImageLibraryAsync.mockResolvedValue(buildResult({ uri: file.uri }));
    await picker.pick('photo', 'library', ignoreProgress);
  }

  test('is deleted from the cache', async () => {
    const original = new File(createTemporaryFile('photo'));
    Paths.cache = original.parentDirectory;

    await pickFile(original);

    expect(original.exists).toBe(false);
  });

  test('is kept outside the cache', async () => {
    const original = new File(createTemporaryFile('photo'));
    Paths.cache = new Directory('file:///nonexistent/cache');

    await pickFile(original);

    expect(original.exists).toBe(true);
  });
});

describe('a photo', () => {
  test('is scaled down to 1600 pixels', async () => {
    system.launchImageLibraryAsync.mockResolvedValue(buildResult({ uri: 'file:///cache/large' }));

    const result = await picker.pick('photo', 'library', ignoreProgress);

    expect(result).toMatchObject({ media: { uri: 'file:///cache/large.1200x1600.jpeg' } });
  });

  test('that needs no resizing is still encoded again, which drops its location', async () => {
    system.launchImageLibraryAsync.mockResolvedValue(buildResult({ uri: 'file:///cache/small' }));

    const result = await picker.pick('photo', 'library', ignoreProgress);

    expect(result).toMatchObject({ media: { uri: 'file:///cache/small.300x400.jpeg' } });
  });
});

describe('a video', () => {
  test('of 60,000 ms is compressed', async () => {
    expect(await pickLibraryVideo(60_000)).toMatchObject({
      status: 'picked',
      media: { kind: 'video', uri: 'file:///cache/compressed.mp4', durationMs: 60_000 },
    });
  });

  test('of 75,000 ms is rejected before compression', async () => {
    expect(await pickLibraryVideo(75_000)).toEqual({ status: 'videoTooLong' });
    expect(compressor.Video.compress).not.toHaveBeenCalled();
  });

  test('is measured when the picker reports no duration', async () => {
    expect(await pickLibraryVideo(null)).toEqual({ status: 'videoTooLong' });
  });

  test('is rejected when the compressor returns the original, which has its location', async () => {
    jest.mocked(compressor.Video.compress).mockImplementationOnce(async (uri) => uri);

    await expect(pickLibraryVideo(5000)).rejects.toThrow('returned its input');
  });

  test('leaves no full-size frame in the cache', async () => {
    const frame = new File(createTemporaryFile('frame'));
    Paths.cache = frame.parentDirectory;
    (compressor.createVideoThumbnail as jest.Mock).mockResolvedValueOnce({ path: frame.uri });

    await pickLibraryVideo(5000);

    expect(frame.exists).toBe(false);
  });

  test('gets a thumbnail of 480 pixels', async () => {
    expect(await pickLibraryVideo(5000)).toMatchObject({
      media: { thumbnailUri: 'file:///cache/frame.360x480.jpeg' },
    });
  });
});

describe('recoverPick', () => {
  test('prepares the pending result', async () => {
    system.getPendingResultAsync.mockResolvedValue(buildResult({}));

    expect(await picker.recoverPick(ignoreProgress)).toMatchObject({
      status: 'picked',
      media: { kind: 'photo' },
    });
  });

  test('reports cancelled without a pending result', async () => {
    system.getPendingResultAsync.mockResolvedValue(null);

    expect(await picker.recoverPick(ignoreProgress)).toEqual({ status: 'cancelled' });
  });

  test('rejects with a pending error', async () => {
    system.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED', message: 'No result' });

    await expect(picker.recoverPick(ignoreProgress)).rejects.toThrow('ERR_FAILED');
  });
});
