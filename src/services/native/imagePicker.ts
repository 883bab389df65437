import { Linking } from 'react-native';
import type {
  Asset,
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';

import type { ImagePicker, LocalFile } from '../DeviceServices';

// Larger than the largest size that the server stores, and far below its upload limits.
const MAX_EDGE_PIXELS = 2400;

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  // The server does not decode HEIC. This mode and a quality below 1 convert it to JPEG.
  assetRepresentationMode: 'compatible',
  quality: 0.9,
};

export function createImagePicker(
  launchImageLibrary: (
    options: ImageLibraryOptions,
  ) => Promise<ImagePickerResponse>,
): ImagePicker {
  return {
    async pickImages(maxImageCount) {
      const { assets, errorCode, errorMessage } = await launchImageLibrary({
        ...PICKER_OPTIONS,
        selectionLimit: maxImageCount,
      });
      if (errorCode === 'permission') {
        return { status: 'permissionDenied' };
      }
      if (errorCode) {
        throw new Error(
          `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
        );
      }
      if (!assets) {
        return { status: 'cancelled' };
      }
      // Without the photo picker, Android opens the document picker, which ignores selectionLimit.
      const images = assets.slice(0, maxImageCount).map(convertAsset);
      return { status: 'picked', images };
    },

    openPermissionSettings: () => Linking.openSettings(),
  };
}

function convertAsset({ uri, type = 'image/jpeg' }: Asset): LocalFile {
  if (!uri) {
    throw new Error('launchImageLibrary returned an asset without a uri');
  }
  // The original file name is not uploaded, because it may identify the creator.
  return { uri, fileName: 'photo', mimeType: type };
}
