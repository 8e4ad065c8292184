import { fitDimensions, JPEG_QUALITY } from '@domain/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Returns the URI of a new JPEG. Even a small photo is encoded again,
 * because that is what applies its orientation and drops its metadata, including the location.
 */
export async function compressPhoto(uri: string, maxDimensionPx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's width and height may ignore the orientation, so the decoded image is measured.
  const original = await context.renderAsync();
  const resized = await context.resize(fitDimensions(original, maxDimensionPx)).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}
