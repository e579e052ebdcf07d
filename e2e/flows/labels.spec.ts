import { readFile } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import { addLibraryImage, downloadFile, openLabelDesigner } from '../labelDesigner';
import { enterText, expect, openApp, pressButton, pressRadio, pressTab, test } from '../preview';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openLabelDesigner(page);
});

test('Export image downloads a PNG of 1000 × 1200 pixels', async ({ page }) => {
  await addLibraryImage(page);

  const download = await downloadFile(page, 'Export image');

  const png = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('Old Vine Zinfandel label.png');
  expect(png.toString('ascii', 1, 4)).toBe('PNG');
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1000, 1200]);
});

test('Print a sheet downloads five pages for a lot of 30 bottles', async ({ page }) => {
  await pressButton(page, /^Print a sheet/);

  const download = await downloadFile(page, 'Create PDF');

  const pdf = await PDFDocument.load(await readFile(await download.path()));
  expect(pdf.getPageCount()).toBe(5);
});

test('a saved label loads after a reload', async ({ page }) => {
  await pressRadio(page, 'Hillside');
  await pressTab(page, 'Text');
  await enterText(page, 'Wine name', 'Côte du Jardin');
  await pressButton(page, 'Save');
  await expect(page.getByText('Label saved')).toBeVisible();

  await page.reload();
  await openLabelDesigner(page);

  await expect(page.getByRole('img', { name: /^Hillside label: Côte du Jardin/ })).toBeVisible();
});
