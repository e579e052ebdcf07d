import type { Page } from '@playwright/test';
import { pressButton, pressTab } from './preview';

export async function openBackupScreen(page: Page) {
  await pressTab(page, 'More');
  await pressButton(page, /^Backup & Restore/);
}

export async function pickBackupFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore');
  const file = {
    name: 'demijohn-backup-2026-10-20.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
}
