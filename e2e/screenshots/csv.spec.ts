import { chooseCsvFile, openImportScreen } from '../csvImport';
import { expect, openApp, openBatch, pressButton, pressRadio, setControl, test } from '../preview';
import { captureMainScreen, captureScreen, scrollScreen } from './capture';

const INTERVAL_MS = 15 * 60_000;

/** Creates a logger's file that ends now, with a few faulty rows. */
function createLog(rowCount: number) {
  const endMs = Date.now();
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const time = new Date(endMs - (rowCount - index) * INTERVAL_MS).toISOString();
    const sg = 1 + 0.09 / (1 + Math.exp((9 * index) / rowCount - 4)) + Math.sin(index) / 2000;
    return `${time},${index % 150 === 70 ? '1.413' : sg.toFixed(3)},${index === 9 ? 412 : 22.5},RED`;
  });
  return ['Timestamp,SG,Temp (°C),Color', ...rows, 'Average,1.041,22.5,'].join('\n');
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Backyard Merlot');
  await openImportScreen(page);
});

test('CSV preview', async ({ page }) => {
  const log = createLog(760);
  await captureMainScreen(page, 'csv-intro');
  await chooseCsvFile(page, 'Choose a file', log);
  await expect(page.getByText('Skipped rows')).toBeVisible();
  await captureMainScreen(page, 'csv-preview');
  await scrollScreen(page, 900);
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, /^Import \d/);
  await captureScreen(page, 'csv-import-failed');
  await setControl(page, 'storage', 'working');
  await pressButton(page, /^Import \d/);
  await expect(page.getByText(/readings imported/)).toBeVisible();
  await openImportScreen(page);
  await chooseCsvFile(page, 'Choose a file', log);
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await captureScreen(page, 'csv-nothing-new');
});

test('CSV questions', async ({ page }) => {
  const rows = [
    '03/10/2025,24,38,3.4',
    '06/10/2025,17,41,',
    '09/10/2025,9,40,',
    '10/10/2025,,,3.5',
  ];
  await chooseCsvFile(page, 'Choose a file', ['Date,Brix,Temp,pH', ...rows].join('\n'));
  await expect(page.getByText(/^Which date/)).toBeVisible();
  await captureMainScreen(page, 'csv-questions');
  await pressRadio(page, '3 Oct 2025');
  await pressRadio(page, '°F');
  await pressRadio(page, 'Refractometer');
  await scrollScreen(page, 300);
  await captureScreen(page, 'csv-answered');
});

test('CSV errors', async ({ page }) => {
  await chooseCsvFile(page, 'Choose a file', Buffer.alloc(21 * 1024 * 1024));
  await expect(page.getByText('That file is too large')).toBeVisible();
  await captureScreen(page, 'csv-too-large');
  await chooseCsvFile(page, 'Choose another file', 'Shopping list');
  await expect(page.getByText('No readings found')).toBeVisible();
  await captureScreen(page, 'csv-no-header');
  await setControl(page, 'storage', 'readsHang');
  await chooseCsvFile(page, 'Choose another file', createLog(10));
  await captureScreen(page, 'csv-loading');
});
