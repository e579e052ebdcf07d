import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { openBackupScreen, pickBackupFile } from '../backupScreen';
import { expect, openApp, pressButton, test } from '../preview';

async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save backup');
  const text = await readFile(await (await download).path(), 'utf8');
  await expect(page.getByText('Backup saved')).toBeVisible();
  return text;
}

test('a downloaded backup restores into a fresh profile', async ({ page, browser }) => {
  await openApp(page, 'sample');
  await openBackupScreen(page);
  const backupText = await downloadBackup(page);

  const freshPage = await (await browser.newContext()).newPage();
  await openApp(freshPage, 'empty');
  await openBackupScreen(freshPage);
  await pickBackupFile(freshPage, backupText);
  await pressButton(freshPage, 'Add missing records');
  await expect(freshPage.getByText('Backup restored')).toBeVisible();
  await freshPage.goto('/app.html');
  await expect(freshPage.getByRole('button', { name: /^Backyard Merlot/ }).first()).toBeVisible();

  await openBackupScreen(freshPage);
  const original = JSON.parse(backupText);
  const restored = JSON.parse(await downloadBackup(freshPage));
  expect(original.photos.length).toBeGreaterThan(0);
  expect(restored.photos).toEqual(original.photos);
  // Each profile schedules its own notifications.
  const tasks = original.records.tasks.map(({ notificationId, ...task }) =>
    expect.objectContaining(task),
  );
  expect(restored.records).toEqual({ ...original.records, tasks });
  await freshPage.context().close();
});
