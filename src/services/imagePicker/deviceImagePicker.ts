import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { convertPickerResponse } from './convertPickerResponse';
import type { ImagePicker } from './ImagePicker';
import NativeCameraPermissionIOS from './specs/NativeCameraPermissionIOS';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // A PNG stays lossless, so these dimensions also keep a screenshot below the data URI limit.
  maxWidth: 320,
  maxHeight: 400,
  // A value below 1 re-encodes an image that needs no resizing, and converts HEIC to JPEG.
  quality: 0.7,
  assetRepresentationMode: 'compatible',
  includeBase64: true,
};

export const deviceImagePicker: ImagePicker = {
  async pickCoverImage(source) {
    // On iOS the picker does not check the permission, and opens a black preview if it is denied.
    if (source === 'camera' && (await NativeCameraPermissionIOS?.requestAccess()) === false) {
      return { status: 'permissionDenied' };
    }
    const response =
      source === 'camera'
        ? await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' })
        : await launchImageLibrary(PICKER_OPTIONS);
    return convertPickerResponse(response);
  },
};
