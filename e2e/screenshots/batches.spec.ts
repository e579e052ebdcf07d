import { enterText, openApp, openBatch, pressButton, pressTab, setControl, test } from '../preview';
import { captureMainScreen, captureScreen } from './capture';

test('Cellar', async ({ page }) => {
  await openApp(page);
  await captureMainScreen(page, 'cellar');
  await pressTab(page, 'More');
  await pressButton(page, /^Units/);
  await captureScreen(page, 'units');
  await pressButton(page, 'Back');
  await pressTab(page, 'Cellar');
  await openBatch(page, 'Backyard Merlot');
});

test('New batch', async ({ page }) => {
  await openApp(page, 'empty');
  await captureMainScreen(page, 'cellar-empty');
  await pressButton(page, 'New batch');
  await captureMainScreen(page, 'batch-form');
  await enterText(page, 'Target volume', '1,500');
  await pressButton(page, 'Save batch');
  await captureScreen(page, 'batch-form-invalid');
  await pressButton(page, /^Start date/);
  await captureMainScreen(page, 'calendar');
  await pressButton(page, 'Close');
  await enterText(page, 'Name', 'Damson');
  await enterText(page, 'Target volume', '23');
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, 'Save batch');
  await captureScreen(page, 'batch-form-save-failed');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard-dialog');
});
