import { test as uncheckedTest } from '@playwright/test';
import { DENSE_BATCH_NAME } from '../../dev/scenarios/generatedJournal';
import {
  enterText,
  openApp,
  openBatch,
  pressButton,
  pressRadio,
  pressTab,
  setControl,
  test,
} from '../preview';
import { captureMainScreen, captureScreen, scrollScreen } from './capture';

test('Cellar', async ({ page }) => {
  await openApp(page);
  await captureMainScreen(page, 'cellar');
  await pressButton(page, 'Search');
  await enterText(page, 'Search batches', 'rose');
  await captureScreen(page, 'cellar-search');
  await enterText(page, 'Search batches', 'plum');
  await captureScreen(page, 'cellar-no-match');
  await pressTab(page, 'More');
  await pressButton(page, /^Units/);
  await captureScreen(page, 'units');
});

for (const [storage, name, text] of [
  ['readsHang', 'cellar-loading', 'Cellar'],
  ['readsFail', 'cellar-error', "This couldn't be loaded"],
  ['startupFails', 'startup-error', "Demijohn couldn't open your journal"],
]) {
  test(name, async ({ page }) => {
    await openApp(page, 'empty');
    await setControl(page, 'storage', storage);
    await page.reload();
    await page.getByRole('heading', { name: text }).waitFor();
    await captureScreen(page, name);
  });
}

test('Batch Detail', async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Backyard Merlot');
  await captureMainScreen(page, 'batch-detail');
  await page.getByRole('checkbox', { name: 'Temperature' }).click();
  await page.getByRole('img', { name: /^Chart of/ }).click({ position: { x: 120, y: 60 } });
  await captureScreen(page, 'batch-detail-temperature');
  await page.getByRole('checkbox', { name: 'Temperature' }).click();
  await pressButton(page, 'Batch options');
  await captureScreen(page, 'batch-menu');
  await pressButton(page, 'Compare with another batch');
  await captureScreen(page, 'batch-picker');
  await pressButton(page, /^Old Vine Zinfandel/);
  await captureScreen(page, 'batch-detail-compare');
  await pressButton(page, 'Batch options');
  await pressButton(page, 'Edit batch');
  await scrollScreen(page, 600);
  await captureScreen(page, 'batch-form-edit');
  await pressButton(page, 'Delete batch');
  await captureScreen(page, 'batch-delete-dialog');
});

test('Adjusted ABV', async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Elderflower');
  await captureMainScreen(page, 'batch-detail-adjusted');
  await pressButton(page, /adjusted/);
  await captureScreen(page, 'abv-working');
});

test('Readings', async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Backyard Merlot');
  await pressButton(page, 'Add reading');
  await captureScreen(page, 'reading-form-empty');
  await enterText(page, 'Gravity', '1.012');
  await enterText(page, 'Temperature', '23');
  await captureMainScreen(page, 'reading-form');
  await pressButton(page, /^Time/);
  await captureScreen(page, 'time-sheet');
  await pressButton(page, 'Done');
  await enterText(page, 'Gravity', '16.09');
  await enterText(page, 'pH', '9');
  await pressButton(page, 'Save reading');
  await captureScreen(page, 'reading-form-invalid');
  await enterText(page, 'pH', '3.5');
  await pressRadio(page, 'Brix');
  await pressRadio(page, 'Refractometer');
  await captureScreen(page, 'reading-form-refractometer');
  await pressButton(page, 'Save reading');
  await captureScreen(page, 'batch-detail-sugar-question');
  await pressButton(page, 'Batch options');
  await pressButton(page, 'Add lab test');
  await enterText(page, 'Free SO₂', '22');
  await captureScreen(page, 'lab-test-form');
  await pressButton(page, 'Save lab test');
  await scrollScreen(page, 520);
  await captureScreen(page, 'batch-detail-readings');
});

for (const locale of ['en-US', 'de-DE']) {
  test.describe(locale, () => {
    test.use({ locale });

    test("A first reading in the phone's units", async ({ page }) => {
      await openApp(page, 'empty');
      await pressButton(page, 'New batch');
      await enterText(page, 'Name', 'Concord');
      await enterText(page, 'Target volume', '5,5');
      await pressButton(page, 'Save batch');
      await pressButton(page, 'Add reading');
      await enterText(page, 'Gravity', '1,092');
      await enterText(page, 'Temperature', '38,5');
      await enterText(page, 'pH', '3,45');
      await captureScreen(page, `reading-form-${locale}`);
      await pressButton(page, 'Save reading');
      await pressTab(page, 'Readings');
      await scrollScreen(page, -100);
      await captureScreen(page, `batch-detail-${locale}`);
    });
  });
}

test('A long name with no, one and two readings', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, 'New batch');
  await enterText(page, 'Name', 'Late-harvest Gewürztraminer from the allotment by the bridge');
  await enterText(
    page,
    'Notes',
    'Picked after the first frost, and pressed the same day. '.repeat(4),
  );
  await pressButton(page, 'Save batch');
  await captureMainScreen(page, 'batch-detail-empty');
  for (const [index, gravity] of ['1.090', '1.088'].entries()) {
    await pressButton(page, 'Add reading');
    await enterText(page, 'Gravity', gravity);
    await pressButton(page, 'Save reading');
    await captureScreen(page, `batch-detail-${index + 1}-readings`);
  }
  await pressButton(page, 'Back');
  await captureMainScreen(page, 'cellar-long-name');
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

test('A batch of 10,000 readings', async ({ page }) => {
  test.slow();
  await openApp(page, 'large');
  await pressButton(page, 'Search');
  await enterText(page, 'Search batches', DENSE_BATCH_NAME);
  await openBatch(page, DENSE_BATCH_NAME);
  await page.getByRole('checkbox', { name: 'Temperature' }).click();
  await captureScreen(page, 'batch-detail-dense');
  await pressTab(page, 'Readings');
  await captureScreen(page, 'batch-detail-dense-readings');
});

// React logs the error that the boundary catches, so the console is not checked.
uncheckedTest('A render error', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Backyard Merlot.*\d\.\d{3}/ }).waitFor();
  // Batch Detail calls Date.parse while it renders.
  await page.evaluate(() => {
    Date.parse = () => {
      throw new Error('Simulated render error');
    };
  });
  await pressButton(page, /^Backyard Merlot/);
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await captureScreen(page, 'render-error');
});
