import { Buffer } from 'buffer';
import { toBlob } from 'html-to-image';
import type { ViewCapture } from '../../src/device/viewCapture';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';

const MIME_TYPES = { png: 'image/png', jpg: 'image/jpeg' };

export function createBrowserViewCapture(fileSystem: FakeFileSystem): ViewCapture {
  return {
    captureView: async ({ current: element }, { widthPx, heightPx, format }) => {
      if (!(element instanceof HTMLElement)) throw new Error('view is not a mounted element');
      const blob = await toBlob(element, {
        canvasWidth: widthPx,
        canvasHeight: heightPx,
        pixelRatio: 1,
        type: MIME_TYPES[format],
        quality: 0.95,
      });
      if (!blob) throw new Error(`Cannot encode a ${widthPx} × ${heightPx} ${format} image`);
      const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}.${format}`;
      await fileSystem.writeFile(
        path,
        Buffer.from(await blob.arrayBuffer()).toString('base64'),
        'base64',
      );
      return path;
    },
  };
}
