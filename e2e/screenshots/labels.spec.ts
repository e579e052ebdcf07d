import type { Page } from '@playwright/test';
import { addLibraryImage, downloadFile, openLabelDesigner } from '../labelDesigner';
import {
  enterText,
  openApp,
  pressButton,
  pressRadio,
  pressTab,
  setControl,
  test,
} from '../preview';
import { captureMainScreen, captureScreen } from './capture';

const TEMPLATE_NAMES = [
  'Estate',
  'Reserve',
  'Modern',
  'Garden',
  'Kraft',
  'Hillside',
  'Honey',
  'Midnight',
];
const LONG_TEXT = {
  'Wine name': 'Château Émilie-Ångström Late Harvest Gewürztraminer Spätlese',
  Style: 'Off-dry white wine, aged on the lees',
  'Your own words':
    'Picked by hand on a frosty morning in late October and pressed the same day.\nFor your wedding, with all our love.\nBest before the tenth anniversary.\nContains sulfites',
};
const EMPTY_TEXT = { 'Wine name': '', Vintage: '', ABV: '', Style: '', 'Your own words': '' };

async function enterLabelText(page: Page, textByField: Record<string, string>) {
  await pressTab(page, 'Text');
  for (const [field, text] of Object.entries(textByField)) await enterText(page, field, text);
}

async function exportEveryTemplate(page: Page, variant: string) {
  await pressTab(page, 'Template');
  for (const name of TEMPLATE_NAMES) {
    await pressRadio(page, name);
    const download = await downloadFile(page, 'Export image');
    await download.saveAs(`screenshots/label-export-${variant}-${name.toLowerCase()}.png`);
  }
}

test.beforeEach(({ page }) => openApp(page));

test('Label Designer', async ({ page }) => {
  await openLabelDesigner(page);
  await captureMainScreen(page, 'label');
  await pressRadio(page, 'Hillside');
  await pressTab(page, 'Text');
  await captureMainScreen(page, 'label-text');
  await enterText(page, 'Vintage', '26');
  await pressButton(page, 'Save');
  await captureScreen(page, 'label-invalid');
  await enterText(page, 'Vintage', '2026');
  await pressTab(page, 'Colours');
  await captureMainScreen(page, 'label-colours');
  await page.getByRole('slider', { name: 'Lightness' }).click({ position: { x: 70, y: 22 } });
  await captureScreen(page, 'label-low-contrast');
  await pressRadio(page, 'Forest');
  await pressTab(page, 'Font');
  await captureMainScreen(page, 'label-font');
  await pressTab(page, 'Image');
  await captureScreen(page, 'label-image-sources');
  await addLibraryImage(page);
  await captureMainScreen(page, 'label-image');
  await pressButton(page, 'Print labels');
  await pressRadio(page, 'On');
  await captureMainScreen(page, 'label-print');
  await pressButton(page, 'Close');
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, 'Export image');
  await page.getByText(/couldn't be exported/).waitFor();
  await captureScreen(page, 'label-export-failed');
  await page.getByText(/couldn't be exported/).waitFor({ state: 'hidden' });
  await pressButton(page, 'Save');
  await captureScreen(page, 'label-save-failed');
});

test('Label Designer without a saved label or photos', async ({ page }) => {
  await openLabelDesigner(page, 'Blackberry');
  await captureScreen(page, 'label-new');
  await pressTab(page, 'Image');
  await captureScreen(page, 'label-image-empty');
  await setControl(page, 'camera', 'denied');
  await pressButton(page, 'Camera');
  await captureScreen(page, 'label-camera-denied');
});

test('Label Designer at 200% text', async ({ page }) => {
  await setControl(page, 'textScale', '2');
  await page.reload();
  await openLabelDesigner(page);
  for (const tab of ['Template', 'Colours', 'Font', 'Image']) {
    await pressTab(page, tab);
    await captureScreen(page, `label-large-text-${tab.toLowerCase()}`);
  }
  await pressButton(page, 'Print labels');
  await captureScreen(page, 'label-large-text-print');
});

for (const [storage, name] of [
  ['readsHang', 'label-loading'],
  ['readsFail', 'label-error'],
] as const) {
  test(`Label Designer when ${storage}`, async ({ page }) => {
    await pressTab(page, 'Inventory');
    await page.getByText('Old Vine Zinfandel').last().waitFor();
    await setControl(page, 'storage', storage);
    await openLabelDesigner(page);
    await captureScreen(page, name);
  });
}

test('Exported images', async ({ page }) => {
  await openLabelDesigner(page);
  await exportEveryTemplate(page, 'short');
  await enterLabelText(page, LONG_TEXT);
  await exportEveryTemplate(page, 'long');
  await enterLabelText(page, EMPTY_TEXT);
  await exportEveryTemplate(page, 'empty');
});

test('Exported images with a picture', async ({ page }) => {
  await openLabelDesigner(page);
  await addLibraryImage(page);
  await exportEveryTemplate(page, 'picture-short');
  await enterLabelText(page, LONG_TEXT);
  await exportEveryTemplate(page, 'picture-long');
});

test('Exported sheets', async ({ page }) => {
  await openLabelDesigner(page);
  for (const paper of ['A4', 'Letter']) {
    await pressButton(page, 'Print labels');
    await pressRadio(page, paper);
    await pressRadio(page, 'On');
    const download = await downloadFile(page, 'Create PDF');
    await download.saveAs(`screenshots/label-sheet-${paper.toLowerCase()}.pdf`);
  }
});
