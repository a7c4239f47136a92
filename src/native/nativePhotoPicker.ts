import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_PHOTO_SIDE_PIXELS, type PhotoPicker } from '../services/PhotoPicker';

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_SIDE_PIXELS,
      maxHeight: MAX_PHOTO_SIDE_PIXELS,
      quality: 0.7,
      includeBase64: true,
      // Converts HEIC, which an Android phone may be unable to draw after a restore.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return null;

    const { base64, type = 'image/jpeg' } = assets?.[0] ?? {};
    if (!base64) throw new Error(`launchImageLibrary returned no image data, errorCode ${errorCode}`);
    return `data:${type};base64,${base64}`;
  },
};
