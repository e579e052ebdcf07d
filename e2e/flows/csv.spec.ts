import { readFile } from 'node:fs/promises';
import { chooseCsvFile, openImportScreen } from '../csvImport';
import { expect, openApp, openBatch, pressButton, test } from '../preview';

test("a batch's downloaded export has nothing new for that batch", async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Backyard Merlot');
  await pressButton(page, 'Batch options');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export as CSV/);
  const content = await readFile(await (await download).path());

  await openImportScreen(page);
  await chooseCsvFile(page, 'Choose a file', content);

  await expect(page.getByText('Nothing new to import')).toBeVisible();
});
