import type { Page } from '@playwright/test';
import { addLibraryPhotos, createImageFile } from '../photos';
import { enterText, expect, openApp, openBatch, pressButton, pressTab, test } from '../preview';

async function openPhotosTab(page: Page, batchName: string) {
  await openBatch(page, batchName);
  await pressTab(page, 'Photos');
}

async function openNewBatchPhotos(page: Page) {
  await openApp(page, 'empty');
  await pressButton(page, 'New batch');
  await enterText(page, 'Name', 'Damson');
  await pressButton(page, 'Save batch');
  await pressTab(page, 'Photos');
}

async function swipeLeft(page: Page) {
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 12 });
  await page.mouse.up();
}

async function pinchOut(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove', spread: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
    });
  await sendTouch('touchStart', 30);
  for (let spread = 40; spread <= 160; spread += 10) await sendTouch('touchMove', spread);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('photos survive a reload, and can be swiped and deleted', async ({ page }) => {
  await openNewBatchPhotos(page);
  await addLibraryPhotos(page, [
    await createImageFile(page, 'purple'),
    await createImageFile(page, 'gold'),
  ]);
  const tiles = page.getByRole('button', { name: /^Photo, / });
  await expect(tiles).toHaveCount(2);

  await page.reload();
  await openPhotosTab(page, 'Damson');
  await tiles.first().click();
  await expect(page.getByRole('img', { name: /^Photo, / })).toBeVisible();
  await swipeLeft(page);
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();

  await pressButton(page, 'Delete photo');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
  await pressButton(page, 'Close');
  await expect(tiles).toHaveCount(1);
});

test('a pinch enlarges the photo, and a drag then pans it instead of paging', async ({ page }) => {
  await openApp(page);
  await openPhotosTab(page, 'Backyard Merlot');
  await pressButton(page, /^First taste/);
  const image = page.getByRole('img', { name: /^First taste/ });
  await expect(image.locator('img')).toBeAttached();

  await pinchOut(page);
  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(780);
  const zoomedLeft = (await image.boundingBox())!.x;
  await swipeLeft(page);

  await expect.poll(async () => (await image.boundingBox())?.x).toBeLessThan(zoomedLeft - 100);
  await expect(page.getByRole('heading', { name: '1 of 4' })).toBeVisible();
});
