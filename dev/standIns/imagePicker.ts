import type { ImagePicker } from '../../src/device/imagePicker';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import { createFakeImagePicker } from '../../test/fakes/imagePicker';

export function createBrowserImagePicker(fileSystem: FakeFileSystem): ImagePicker {
  return createFakeImagePicker(fileSystem);
}
