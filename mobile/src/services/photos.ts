import { formatOf, isCutOff } from '@bwalo/core/rules/photoBytes';
import {
  hasTooManyPixels,
  MAX_PHOTO_BYTES,
  PHOTO_FAULTS,
  PHOTO_SIDE,
} from '@bwalo/core/rules/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { Device } from './Device';

const SOURCES = {
  library: { ask: requestMediaLibraryPermissionsAsync, open: launchImageLibraryAsync },
  camera: { ask: requestCameraPermissionsAsync, open: launchCameraAsync },
};
export type PhotoSource = keyof typeof SOURCES;

/** Asks for permission if need be. Gives no photos if the player backs out. */
export async function pickPhotos(source: PhotoSource, limit: number) {
  const { ask, open } = SOURCES[source];
  if (!(await ask()).granted) return 'denied';
  const { assets } = await open({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // An iPhone then hands over JPEG in place of HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets ?? [];
}

/** Why a picked file can't be used, known before any data is spent on it. */
export async function faultOf(asset: ImagePickerAsset, { read }: Device['photoFiles']) {
  if ((asset.fileSize ?? 0) > MAX_PHOTO_BYTES) return PHOTO_FAULTS.tooHeavy;
  const bytes = await read(asset.uri);
  if (!formatOf(bytes)) return PHOTO_FAULTS.wrongType;
  if (hasTooManyPixels(asset)) return PHOTO_FAULTS.tooManyPixels;
  return isCutOff(bytes) ? PHOTO_FAULTS.damaged : undefined;
}

/** Gives the URI of a smaller copy. */
export async function compress({ uri, width, height, mimeType }: ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE) {
    context.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  // As a JPEG, whatever is transparent would turn black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.72 });
  context.release();
  image.release();
  return saved.uri;
}
