import { Buffer } from 'buffer';
import type { FileSystem } from '../../src/device/fileSystem';
import type { CaptureOptions, ViewCapture } from '../../src/device/viewCapture';

/** Returns the header of an image file: enough to state its format and size, without pixels. */
export function createImageHeader({ widthPx, heightPx, format }: CaptureOptions): Buffer {
  if (format === 'png') {
    const header = Buffer.from('89504e470d0a1a0a0000000d494844520000000000000000', 'hex');
    header.writeUInt32BE(widthPx, 16);
    header.writeUInt32BE(heightPx, 20);
    return header;
  }
  const header = Buffer.from('ffd8ffc00011080000000003011100021100031100ffd9', 'hex');
  header.writeUInt16BE(heightPx, 7);
  header.writeUInt16BE(widthPx, 9);
  return header;
}

export function createFakeViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    captureView: async (view, options) => {
      if (!view.current) throw new Error('view is not mounted');
      const path = `${fileSystem.cacheDirectory}/capture.${options.format}`;
      await fileSystem.writeFile(path, createImageHeader(options).toString('base64'), 'base64');
      return path;
    },
  };
}
