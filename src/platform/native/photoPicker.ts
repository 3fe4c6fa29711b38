import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoSource, PickResult } from '../photos';

const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.7;

function getAssetUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

async function takePhoto(): Promise<PickResult> {
  const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    return { failure: canAskAgain ? 'denied' : 'blocked' };
  }
  return { uris: getAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })) };
}

/** The system's photo picker needs no permission. */
async function pickFromGallery(maxCount: number): Promise<PickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return { uris: getAssetUris(result) };
}

export function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult> {
  const result = source === 'camera' ? takePhoto() : pickFromGallery(maxCount);
  return result.catch(() => ({ failure: 'unavailable' }));
}

export async function takePendingPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? getAssetUris(result) : [];
}

/** Writes a JPEG to the cache and returns its URI. It always re-encodes: iOS picks HEIC. */
export async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's own dimensions ignore the EXIF rotation on some phones.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return uri;
  } finally {
    context.release();
  }
}
