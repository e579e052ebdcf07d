import { enterText, openApp, openBatch, pressButton, pressTab, setControl, test } from '../preview';
import { captureMainScreen, captureScreen, scrollScreen } from './capture';

const ZINFANDEL_OPTIONS = /^Options for Old Vine Zinfandel/;

test('Inventory', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Inventory');
  await captureMainScreen(page, 'inventory');
  await pressButton(page, /^−1 Garden Rosé/);
  await captureScreen(page, 'inventory-undo');
  await pressButton(page, 'Undo');
  await pressButton(page, ZINFANDEL_OPTIONS);
  await captureScreen(page, 'lot-menu');
  await pressButton(page, 'Delete lot');
  await captureScreen(page, 'lot-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, ZINFANDEL_OPTIONS);
  await pressButton(page, /^Adjust/);
  await captureScreen(page, 'lot-adjust');
  await pressButton(page, 'Close');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox', { name: 'Search bottles' }).fill('damson');
  await captureScreen(page, 'inventory-no-match');
});

test('Inventory without lots', async ({ page }) => {
  await openApp(page, 'empty');
  await pressTab(page, 'Inventory');
  await captureMainScreen(page, 'inventory-empty');
});

test('Inventory without lots, with batches to choose from', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, 'New batch');
  await enterText(page, 'Name', 'Damson');
  await pressButton(page, 'Save batch');
  await pressButton(page, 'Batch options');
  await pressButton(page, /^Mark finished/);
  await pressButton(page, 'Back');
  await pressButton(page, 'New batch');
  await enterText(page, 'Name', 'Elderflower');
  await pressButton(page, 'Save batch');
  await pressButton(page, 'Back');
  await pressTab(page, 'Inventory');
  await pressButton(page, 'Bottle a batch');
  await captureScreen(page, 'inventory-choose-batch');
  await pressButton(page, /^Elderflower/);
  await captureScreen(page, 'bottle-form-no-readings');
});

for (const [state, storage] of [
  ['loading', 'readsHang'],
  ['error', 'readsFail'],
]) {
  test(`Inventory ${state}`, async ({ page }) => {
    await openApp(page);
    await setControl(page, 'storage', storage);
    await pressTab(page, 'Inventory');
    await captureScreen(page, `inventory-${state}`);
  });
}

test('Bottling', async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Backyard Merlot');
  await pressTab(page, 'Bottles');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'bottles-tab-empty');
  await pressButton(page, 'Bottle batch');
  await captureMainScreen(page, 'bottle-form');
  await enterText(page, 'Bottles filled', '0');
  await pressButton(page, 'Add to inventory');
  await captureScreen(page, 'bottle-form-invalid');
  await enterText(page, 'Bottles filled', '28');
  await pressButton(page, 'Add to inventory');
  await captureMainScreen(page, 'bottle-risk-dialog');
  await pressButton(page, 'Bottle anyway');
  await captureMainScreen(page, 'bottling-summary');
  await pressButton(page, 'Done');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'bottles-tab');
});
