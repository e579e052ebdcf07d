import type { FileSystem } from '../../src/device/fileSystem';
import type { ViewCapture } from '../../src/device/viewCapture';

export function createFakeViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    captureView: async (_view, { format }) => {
      const path = `${fileSystem.cacheDirectory}/capture.${format}`;
      await fileSystem.writeFile(path, 'capture', 'utf8');
      return path;
    },
  };
}
