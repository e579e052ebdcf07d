import type { Download, Page } from '@playwright/test';
import { expect, pressButton, pressTab } from './preview';

/** Opens a sample wine's label from the Inventory. */
export async function openLabelDesigner(page: Page, wineName = 'Old Vine Zinfandel') {
  await pressTab(page, 'Inventory');
  await pressButton(page, new RegExp(`^Options for ${wineName}`));
  await pressButton(page, 'Design label');
}

export async function downloadFile(page: Page, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return download;
}

/** Chooses a generated picture of a sunset through the Image tab. */
export async function addLibraryImage(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const context = canvas.getContext('2d')!;
    const sky = context.createLinearGradient(0, 0, 0, 900);
    sky.addColorStop(0, '#3F6FB0');
    sky.addColorStop(1, '#F7A85C');
    context.fillStyle = sky;
    context.fillRect(0, 0, 1600, 1200);
    const discs = [
      ['#FFF1C2', 800, 640, 170],
      ['#5B7A3A', 200, 1900, 1200],
      ['#33502A', 1500, 2000, 1250],
    ] as const;
    for (const [color, x, y, radius] of discs) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
    return canvas.toDataURL('image/jpeg');
  });
  await pressTab(page, 'Image');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Library'),
  ]);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  await chooser.setFiles({ name: 'sunset.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Remove image' })).toBeVisible();
}
