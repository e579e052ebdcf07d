import { screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { readings } from '../../src/database/schema';
import { buildBatch, buildReadings } from '../factories';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import { openBatch, pressButton, pressRadio, renderApp } from '../renderApp';

const LOG = 'Date,SG,pH\n2026-10-06,1.090,\n2026-10-07,1.413,\n2026-10-08,1.060,\n2026-10-09,,3.4';
const IMPORT_LOG = 'Import 2 readings and 1 lab test';

async function openBatchMenu(records = {}) {
  const services = await renderApp({ records: { batches: [buildBatch()], ...records } });
  await openBatch();
  await pressButton('Batch options');
  return services;
}

async function chooseFile(content) {
  const services = await openBatchMenu();
  services.documents.documentToPick = content === null ? null : { name: 'log.csv', content };
  await pressButton(/^Import readings/);
  await pressButton('Choose a file');
  return services;
}

test('the preview shows the date range and skipped rows, and saves nothing', async () => {
  const { database } = await chooseFile(LOG);

  expect(await screen.findByText('6 Oct 2026 to 9 Oct 2026')).toBeOnTheScreen();
  expect(screen.getByText('Gravity outside 0.980 to 1.200')).toBeOnTheScreen();
  expect(screen.getByText('Row 3: 1.413')).toBeOnTheScreen();
  expect(await database.$count(readings)).toBe(0);
});

test("a date without a year is placed after the batch's start", async () => {
  await chooseFile('Date,SG\n8-Oct,1.090');

  expect(await screen.findByRole('button', { name: 'Import 1 reading' })).toBeOnTheScreen();
});

test('a note with a byte that is not UTF-8 shows how to keep it', async () => {
  await chooseFile('Date,SG,Note\n2026-10-06,1.090,Ros\ufffd');

  expect(await screen.findByText(/save the sheet as CSV \(UTF-8\)/)).toBeOnTheScreen();
});

test('importing returns to the batch, which shows the readings', async () => {
  await chooseFile(LOG);

  await pressButton(IMPORT_LOG);

  expect(await screen.findByText('2 readings and 1 lab test imported')).toBeOnTheScreen();
  expect(await screen.findByText('3.9%')).toBeOnTheScreen();
});

test('a file that is already imported has nothing new', async () => {
  await chooseFile(LOG);
  await pressButton(IMPORT_LOG);
  await screen.findByText(/imported$/);

  await pressButton('Batch options');
  await pressButton(/^Import readings/);
  await pressButton('Choose a file');

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
});

test('an ambiguous date blocks the import until it is answered', async () => {
  const { database } = await chooseFile('Date,SG\n10/03/2026,1.087');
  expect(await screen.findByRole('button', { name: 'Answer above to import' })).toBeDisabled();

  await pressRadio('3 Oct 2026');
  await pressButton('Import 1 reading');
  await screen.findByText('1 reading imported');

  expect(await database.select().from(readings)).toMatchObject([
    { takenAt: new Date(2026, 9, 3).toISOString() },
  ]);
});

test('an ambiguous temperature blocks the import', async () => {
  await chooseFile('Date,SG,Temp\n2026-10-06,1.087,41');

  expect(await screen.findByRole('button', { name: 'Answer above to import' })).toBeDisabled();
});

test('a failed import keeps the preview and shows an error', async () => {
  const { sqlDriver } = await chooseFile(LOG);
  sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

  await pressButton(IMPORT_LOG);

  expect(await screen.findByText(/nothing was added/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: IMPORT_LOG })).toBeOnTheScreen();
});

test('a file above 20 MB is refused', async () => {
  await chooseFile(Buffer.alloc(20 * 1024 * 1024 + 1));

  expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
});

test('a file without a header says which columns it needs', async () => {
  await chooseFile('Dear diary');

  expect(await screen.findByText(/needs a heading row with Date/)).toBeOnTheScreen();
});

test('cancelling the picker keeps the introduction', async () => {
  await chooseFile(null);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('exporting saves a CSV file named after the batch', async () => {
  const { documents } = await openBatchMenu({ readings: buildReadings([1, 1.05]) });

  await pressButton(/^Export as CSV/);

  expect(await screen.findByText('CSV file saved')).toBeOnTheScreen();
  expect(documents.exportedDocuments).toMatchObject([
    { name: 'Backyard Merlot.csv', mimeType: 'text/csv' },
  ]);
});

test('a failed export is reported', async () => {
  const { documents } = await openBatchMenu();
  documents.exportOutcome = 'failed';

  await pressButton(/^Export as CSV/);

  expect(await screen.findByText(/CSV file couldn't be saved/)).toBeOnTheScreen();
});
