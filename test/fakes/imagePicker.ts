import type { FileSystem } from '../../src/device/fileSystem';
import type { ImagePicker, PickImagesResult } from '../../src/device/imagePicker';

export interface FakeImagePicker extends ImagePicker {
  status: PickImagesResult['status'];
  /** The content of the picked image, as base64. */
  imageBase64: string;
}

/** Every picked image has the same temporary name, as camera files can. */
export function createFakeImagePicker(fileSystem: FileSystem): FakeImagePicker {
  let thumbnailCount = 0;
  const picker: FakeImagePicker = {
    status: 'picked',
    imageBase64: 'aW1hZ2U=',
    pickImages: async () => {
      if (picker.status !== 'picked') return { status: picker.status };
      const path = `${fileSystem.cacheDirectory}/IMG_0001.jpg`;
      await fileSystem.writeFile(path, picker.imageBase64, 'base64');
      return { status: 'picked', paths: [path] };
    },
    createThumbnail: async imagePath => {
      thumbnailCount += 1;
      const path = `${fileSystem.cacheDirectory}/thumbnail-${thumbnailCount}.jpg`;
      await fileSystem.copyFile(imagePath, path);
      return path;
    },
  };
  return picker;
}
