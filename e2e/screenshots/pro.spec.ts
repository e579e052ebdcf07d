import type { Page } from '@playwright/test';
import { enterText, expect, openApp, pressButton, pressTab, setControl, test } from '../preview';
import { captureMainScreen, captureScreen } from './capture';

async function openUpgrade(page: Page, outcome: string) {
  await openApp(page, 'empty');
  await setControl(page, 'purchase', outcome);
  await pressTab(page, 'More');
  await pressButton(page, /Upgrade to Pro/);
}

test('Upgrade: price states', async ({ page }) => {
  await openUpgrade(page, 'priceUnavailable');
  await captureScreen(page, 'upgrade-price-unavailable');
  await setControl(page, 'purchase', 'offline');
  await pressButton(page, 'Retry');
  await captureMainScreen(page, 'upgrade-offline');
  await setControl(page, 'purchase', 'timeout');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'upgrade-loading');
});

test('Upgrade: purchase outcomes', async ({ page }) => {
  await openUpgrade(page, 'purchased');
  await captureMainScreen(page, 'upgrade');
  await pressButton(page, 'Restore purchase');
  await captureScreen(page, 'upgrade-nothing-to-restore');
  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await setControl(page, 'purchase', outcome);
    await pressButton(page, /^Unlock Pro/);
    await captureScreen(page, `upgrade-${outcome}`);
  }
  await setControl(page, 'purchase', 'timeout');
  await pressButton(page, /^Unlock Pro/);
  await captureScreen(page, 'upgrade-purchasing');
});

test('Upgrade: from the free limit', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, 'New batch');
  await enterText(page, 'Name', 'Damson');
  await pressButton(page, 'Save batch');
  await pressButton(page, 'Back');
  await pressButton(page, 'New batch');
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, /^Unlock Pro/);
  await captureScreen(page, 'upgrade-not-saved');
  await setControl(page, 'storage', 'working');
  await pressButton(page, 'Restore purchase');
  await expect(page.getByRole('heading', { name: 'New batch' })).toBeVisible();
  await captureScreen(page, 'upgrade-continued');
});

test('Pro rows and the owned state', async ({ page }) => {
  await openApp(page, 'empty');
  await pressTab(page, 'More');
  await pressButton(page, /Restore purchase/);
  await captureScreen(page, 'more-nothing-to-restore');
  await setControl(page, 'purchase', 'alreadyOwned');
  await pressButton(page, /Restore purchase/);
  await captureScreen(page, 'more-purchase-restored');
  await page.reload();
  await pressTab(page, 'More');
  await pressButton(page, /Demijohn Pro/);
  await captureScreen(page, 'upgrade-owned');
});
