import { Buffer } from 'buffer';
import {
  JPEG_QUALITY,
  MAX_IMAGE_SIZE,
  THUMBNAIL_SIZE,
  type ImagePicker,
} from '../../src/device/imagePicker';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import { readControl } from '../controls';
import { chooseFiles } from './browserFiles';

/** Both sources open the browser's file chooser. Drawing on a canvas drops EXIF data. */
export function createBrowserImagePicker(fileSystem: FakeFileSystem): ImagePicker {
  /** Writes a temporary JPEG of this size, covered by the centre of `bitmap`. */
  async function writeJpeg(bitmap: ImageBitmap, width: number, height: number): Promise<string> {
    const canvas = new OffscreenCanvas(Math.ceil(width), Math.ceil(height));
    const scale = Math.max(canvas.width / bitmap.width, canvas.height / bitmap.height);
    const [drawnWidth, drawnHeight] = [bitmap.width * scale, bitmap.height * scale];
    const [left, top] = [(canvas.width - drawnWidth) / 2, (canvas.height - drawnHeight) / 2];
    canvas.getContext('2d')?.drawImage(bitmap, left, top, drawnWidth, drawnHeight);

    const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}.jpg`;
    fileSystem.files.set(path, await encodeJpeg(canvas));
    return path;
  }

  async function resizeFile(file: File): Promise<string> {
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_IMAGE_SIZE / Math.max(bitmap.width, bitmap.height));
    return writeJpeg(bitmap, Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  }

  return {
    pickImages: async (source, { maxCount }) => {
      if (source === 'camera' && readControl('camera') === 'denied') return { status: 'denied' };
      const multiple = source === 'library' && maxCount > 1;
      const files = await chooseFiles({ accept: 'image/*', multiple });
      if (files.length === 0) return { status: 'cancelled' };
      const paths = await Promise.all(files.slice(0, maxCount).map(resizeFile));
      return { status: 'picked', paths };
    },
    createThumbnail: async imagePath => {
      const content = fileSystem.files.get(imagePath);
      if (!content) throw new Error(`ENOENT: no such file ${imagePath}`);
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(content)]));
      return writeJpeg(bitmap, THUMBNAIL_SIZE, THUMBNAIL_SIZE);
    },
  };
}

export async function encodeJpeg(canvas: OffscreenCanvas): Promise<Buffer> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return Buffer.from(await blob.arrayBuffer());
}
