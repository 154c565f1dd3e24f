import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../media';

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      // The server does not decode HEIC. Android converts it to JPEG in `compatible` mode. iOS
      // labels HEIC data as JPEG, and converts it only when `quality` is below 1.
      assetRepresentationMode: 'compatible',
      quality: Platform.OS === 'ios' ? 0.9 : 1,
    });
    if (response.didCancel) {
      return null;
    }
    const { uri, type = 'image/jpeg', width, height } = response.assets?.[0] ?? {};
    if (uri === undefined) {
      const cause = response.errorMessage ?? response.errorCode ?? 'empty response';
      throw new Error(`The photo picker returned no file: ${cause}.`);
    }
    return {
      uri,
      // iOS reports the unregistered type `image/jpg`.
      mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
      pixelCount: width && height && width * height,
    };
  },
};
