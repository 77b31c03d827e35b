import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { PhotoLibrary } from '../photo-library';

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // These two return the original file, to which the size limit applies.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },

  async openFile(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`file ${uri} does not exist`);
    return file;
  },

  async reencodePhoto(uri, { format, maxEdge, quality }) {
    const context = ImageManipulator.manipulate(uri);
    // The first render gives the size after rotation, which the picker does not report reliably.
    const original = await context.renderAsync();
    const scale = Math.min(1, maxEdge / Math.max(original.width, original.height));
    const resized = await context
      .resize({ width: Math.max(1, Math.floor(original.width * scale)) })
      .renderAsync();
    try {
      const saveFormat = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
      return (await resized.saveAsync({ format: saveFormat, compress: quality })).uri;
    } finally {
      // A decoded photo takes tens of megabytes that the JavaScript garbage collector does not see.
      [resized, original, context].forEach((nativeObject) => nativeObject.release());
    }
  },
};
