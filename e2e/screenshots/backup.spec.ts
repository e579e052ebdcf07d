import type { Route } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { openBackupScreen, pickBackupFile } from '../backupScreen';
import { expect, openApp, pressButton, pressTab, setControl, test } from '../preview';
import { captureMainScreen, captureScreen, scrollScreen } from './capture';

const LICENSE_MODULE_PATTERN = '**/data/licenseNotices.json*';
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

test('More and About', async ({ page }) => {
  await openApp(page, 'empty');
  await pressTab(page, 'More');
  await captureMainScreen(page, 'more');
  await pressButton(page, /^About/);
  await captureMainScreen(page, 'about');
  await pressButton(page, /^Licences/);
  await expect(page.getByRole('heading', { name: 'Fonts' })).toBeVisible();
  await captureMainScreen(page, 'licenses');
  await pressButton(page, /^Inter/);
  await captureScreen(page, 'license-text');
});

test('Licences while they load and after a failure', async ({ page }) => {
  await openApp(page, 'empty');
  const routePromise = new Promise<Route>(resolve => page.route(LICENSE_MODULE_PATTERN, resolve));
  await pressTab(page, 'More');
  await pressButton(page, /^About/);
  await pressButton(page, /^Licences/);
  await captureScreen(page, 'licenses-loading');
  const route = await routePromise;
  await route.fulfill({ contentType: 'text/javascript', body: 'throw new Error("Load failed")' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'licenses-error');
});

test('Save backup', async ({ page }) => {
  await openApp(page);
  await openBackupScreen(page);
  await captureMainScreen(page, 'backup');
  await pressButton(page, 'Save backup');
  await expect(page.getByText('Backup saved')).toBeVisible();
  await captureScreen(page, 'backup-saved');
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, 'Save backup');
  await captureScreen(page, 'backup-save-failed');
  await setControl(page, 'storage', 'readsHang');
  await pressButton(page, 'Save backup');
  await captureMainScreen(page, 'backup-progress');
});

test('Backup overview without counts', async ({ page }) => {
  await openApp(page);
  await setControl(page, 'storage', 'readsFail');
  await openBackupScreen(page);
  await captureScreen(page, 'backup-count-failed');
  await setControl(page, 'storage', 'readsHang');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'backup-count-loading');
});

test('Restore', async ({ page }) => {
  await openApp(page, 'empty');
  await openBackupScreen(page);
  await pickBackupFile(page, 'Shopping list');
  await captureScreen(page, 'restore-invalid');
  await pickBackupFile(page, BACKUP_TEXT.replace('"schemaVersion": 1', '"schemaVersion": 9'));
  await captureScreen(page, 'restore-newer');
  await pickBackupFile(
    page,
    BACKUP_TEXT.replace('"sg": 0.995', '"sg": 995').replace('/9j/', '****'),
  );
  await captureScreen(page, 'restore-review-invalid');
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, 'Add missing records');
  await captureScreen(page, 'restore-failed');
  await setControl(page, 'storage', 'working');
  await pickBackupFile(page, BACKUP_TEXT);
  await captureMainScreen(page, 'restore-review');
  await setControl(page, 'textScale', '2');
  await scrollScreen(page, 600);
  await captureScreen(page, 'restore-review-counts.large-text');
  await setControl(page, 'textScale', '1');
  await pressButton(page, 'Add missing records');
  await captureScreen(page, 'restore-done');
  await pickBackupFile(page, BACKUP_TEXT);
  await captureScreen(page, 'restore-nothing');
  await scrollScreen(page, 1000);
  await captureScreen(page, 'restore-nothing-end');

  await setControl(page, 'dayOffset', '31');
  await page.goto('/app.html?insets=phone');
  await pressTab(page, 'More');
  await expect(page.getByText('Time for a backup')).toBeVisible();
  await captureMainScreen(page, 'more-nudge');
});
