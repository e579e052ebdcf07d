import type { Page } from '@playwright/test';
import { pressButton } from './preview';

/** Returns a PNG of one colour, as a file for the browser's file chooser. */
export async function createImageFile(page: Page, color: string, width = 600, height = 400) {
  const dataUrl = await page.evaluate(
    ({ fillStyle, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      Object.assign(canvas.getContext('2d')!, { fillStyle }).fillRect(
        0,
        0,
        size.width,
        size.height,
      );
      return canvas.toDataURL();
    },
    { fillStyle: color, width, height },
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: 'IMG_0001.png', mimeType: 'image/png', buffer };
}

export async function addLibraryPhotos(
  page: Page,
  files: Awaited<ReturnType<typeof createImageFile>>[],
) {
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose from library/);
  await (await fileChooser).setFiles(files);
}
