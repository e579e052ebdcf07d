import type { Page } from '@playwright/test';
import { addLibraryPhotos, createImageFile } from '../photos';
import {
  enterText,
  expect,
  openApp,
  openBatch,
  pressButton,
  pressRadio,
  pressTab,
  setControl,
  test,
} from '../preview';
import { captureMainScreen, captureScreen, scrollScreen } from './capture';

async function openSampleTab(page: Page, batchName: string, tabName: string) {
  await openApp(page);
  await openBatch(page, batchName);
  await showTab(page, tabName);
}

async function showTab(page: Page, tabName: string) {
  await pressTab(page, tabName);
  await page.waitForTimeout(300);
  await scrollScreen(page, 2000);
}

test('Additions', async ({ page }) => {
  await openSampleTab(page, 'Backyard Merlot', 'Additions');
  await captureMainScreen(page, 'additions');
  await pressButton(page, 'Add addition');
  await captureMainScreen(page, 'addition-form');
  await pressButton(page, 'Brandy');
  await enterText(page, 'Amount', '1,500');
  await pressButton(page, 'Save addition');
  await captureScreen(page, 'addition-form-invalid');
  await pressButton(page, /^Category/);
  await captureScreen(page, 'addition-category');
  await pressButton(page, 'Close');
  await enterText(page, 'Ingredient', 'Campden tablet');
  await enterText(page, 'Amount', '0.44');
  await pressRadio(page, 'g');
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, 'Save addition');
  await captureScreen(page, 'addition-form-save-failed');
});

test('Tasting notes', async ({ page }) => {
  await openSampleTab(page, 'Old Vine Zinfandel', 'Tasting');
  await captureMainScreen(page, 'tasting');
  await pressButton(page, /The best yet/);
  await captureMainScreen(page, 'tasting-form');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'tasting-form-end');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'tasting-deleted');
  await pressButton(page, 'Add tasting note');
  await pressButton(page, 'Save tasting note');
  await captureScreen(page, 'tasting-form-empty');
});

test('Photos', async ({ page }) => {
  await openSampleTab(page, 'Backyard Merlot', 'Photos');
  await captureMainScreen(page, 'photos');
  await pressButton(page, /^Picking day/);
  await captureMainScreen(page, 'photo-viewer');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'photo-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Picking day/);
  await captureScreen(page, 'photo-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await setControl(page, 'camera', 'denied');
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'photo-source');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'photo-denied');
  await pressButton(page, 'Not now');
  await setControl(page, 'storage', 'writesFail');
  await addLibraryPhotos(page, [await createImageFile(page, 'purple')]);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'photo-save-failed');
});

test('A photo whose file is missing', async ({ page }) => {
  await openSampleTab(page, 'Orange Blossom Mead', 'Photos');
  await pressButton(page, /^Bubbling away/);
  await captureScreen(page, 'photo-viewer-mead');
  await page.evaluate(() => void indexedDB.deleteDatabase('demijohn-files'));
  await page.reload();
  await openBatch(page, 'Orange Blossom Mead');
  await showTab(page, 'Photos');
  await captureScreen(page, 'photos-missing');
  await pressButton(page, /^Bubbling away/);
  await captureScreen(page, 'photo-viewer-missing');
});

test('Empty, failed and loading entry tabs', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, 'New batch');
  await enterText(page, 'Name', 'Damson');
  await pressButton(page, 'Save batch');
  await showTab(page, 'Additions');
  await captureScreen(page, 'additions-empty');
  await setControl(page, 'storage', 'readsFail');
  await showTab(page, 'Tasting');
  await captureScreen(page, 'tasting-error');
  await setControl(page, 'storage', 'working');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'tasting-empty');
  await showTab(page, 'Photos');
  await captureScreen(page, 'photos-empty');
  await setControl(page, 'storage', 'readsHang');
  await showTab(page, 'Tasting');
  await pressButton(page, 'Add tasting note');
  await captureScreen(page, 'tasting-form-loading');
});
