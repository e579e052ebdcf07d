import type { Page } from '@playwright/test';
import { pressButton } from './preview';

export async function openImportScreen(page: Page) {
  await pressButton(page, 'Batch options');
  await pressButton(page, /^Import readings/);
}

export async function chooseCsvFile(page: Page, buttonName: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'Fermentation log.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
