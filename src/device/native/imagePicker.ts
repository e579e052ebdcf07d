import { Image, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import PhotoManipulator from 'react-native-photo-manipulator';
import { JPEG_QUALITY, MAX_IMAGE_SIZE, THUMBNAIL_SIZE, type ImagePicker } from '../imagePicker';
import { convertUriToPath, nativeFileSystem as fileSystem } from './fileSystem';

/** A `quality` below 1 forces re-encoding, which drops EXIF data, including GPS. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIZE,
  maxHeight: MAX_IMAGE_SIZE,
  quality: JPEG_QUALITY,
};
const JPEG_QUALITY_PERCENT = JPEG_QUALITY * 100;

export const nativeImagePicker: ImagePicker = {
  pickImages: async (source, { maxCount }) => {
    // Without permission, the iOS picker shows a black preview and reports no error.
    if (source === 'camera' && Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
      if (permission !== RESULTS.GRANTED) return { status: 'denied' };
    }

    const { didCancel, errorCode, errorMessage, assets } = await (source === 'camera'
      ? launchCamera(PICKER_OPTIONS)
      : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'permission') return { status: 'denied' };
    if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
    if (errorCode || !assets?.length) {
      throw new Error(`Image picker returned no assets for source "${source}": ${errorMessage}`);
    }
    return { status: 'picked', paths: await prepareAssets(assets) };
  },

  createThumbnail: async imagePath => {
    const uri = fileSystem.getUri(imagePath);
    const { width, height } = await Image.getSize(uri);
    const side = Math.min(width, height);
    const cropRegion = {
      x: Math.floor((width - side) / 2),
      y: Math.floor((height - side) / 2),
      width: side,
      height: side,
    };
    const targetSize = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };
    return convertUriToPath(
      await PhotoManipulator.batch(uri, [], cropRegion, targetSize, JPEG_QUALITY_PERCENT),
    );
  },
};

/** Returns a temporary path for each asset. On failure it removes every temporary file. */
async function prepareAssets(assets: Asset[]): Promise<string[]> {
  const pickedPaths = assets.flatMap(({ uri }) => (uri ? [convertUriToPath(uri)] : []));
  const preparedPaths: string[] = [];
  try {
    for (const asset of assets) preparedPaths.push(await prepareAsset(asset));
  } catch (error) {
    await removeFiles([...pickedPaths, ...preparedPaths]);
    throw error;
  }
  await removeFiles(pickedPaths.filter(path => !preparedPaths.includes(path)));
  return preparedPaths;
}

/**
 * When its own resize fails, the Android picker silently returns the original file with its GPS
 * data, so a photo is re-encoded here. A PNG is exempt, because JPEG has no transparency.
 */
async function prepareAsset({ uri, type }: Asset): Promise<string> {
  if (!uri) throw new Error('Image picker returned an asset without a uri');
  const shouldReencode = Platform.OS === 'android' && type !== 'image/png';
  return convertUriToPath(
    shouldReencode ? await PhotoManipulator.optimize(uri, JPEG_QUALITY_PERCENT) : uri,
  );
}

async function removeFiles(paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => fileSystem.removePath(path)));
}
