import { Buffer } from 'buffer';
import {
  checkBackup,
  createEditedBackup,
  createJournalServices,
  readDeviceState,
  restoreIntoEmptyJournal,
  VERSION_1_TEXT,
} from './support';

const VERSION_1 = JSON.parse(VERSION_1_TEXT);
const LOCAL_NOON = new Date(2026, 8, 21, 12).toISOString();

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a version 1 backup', () => {
  test('restores every record', async () => {
    const { records, summary } = await restoreIntoEmptyJournal(VERSION_1_TEXT);

    expect(records).toMatchObject(VERSION_1.records);
    expect(summary.recordTotals).toEqual({ toAdd: 12, existing: 0, invalid: 0 });
  });

  test('restores both image files byte for byte', async () => {
    const { files } = await restoreIntoEmptyJournal(VERSION_1_TEXT);

    expect(files).toEqual({
      '/documents/images/damson-must.jpg': VERSION_1.photos[0].base64,
      '/documents/images/rose-label.jpg': VERSION_1.photos[1].base64,
    });
  });

  test('gets a suggestionKey for its suggested task', async () => {
    const { records } = await restoreIntoEmptyJournal(VERSION_1_TEXT);

    expect(records.tasks[0].suggestionKey).toBe(`rack:${VERSION_1.records.batches[0].id}`);
  });

  test("gets each addition's category from its ingredient", async () => {
    const { records } = await restoreIntoEmptyJournal(VERSION_1_TEXT);

    expect(records.additions).toMatchObject([{ category: 'nutrient' }]);
  });

  test.each([
    ['additions', 'addedAt', '2026-09-21', LOCAL_NOON],
    ['tastingNotes', 'tastedAt', '2026-09-21', LOCAL_NOON],
    ['photos', 'takenAt', '2026-09-21', LOCAL_NOON],
    ['tasks', 'doneAt', '2026-09-21', LOCAL_NOON],
    ['bottleLots', 'bottledAt', '2026-09-21', LOCAL_NOON],
    ['readings', 'takenAt', '2026-09-21T12:00:00', LOCAL_NOON],
    ['readings', 'takenAt', '2026-09-21T12:00', LOCAL_NOON],
    ['batches', 'finishedAt', LOCAL_NOON, '2026-09-21'],
  ])('accepts %s.%s written as %s', async (recordType, field, value, expected) => {
    const backup = JSON.parse(VERSION_1_TEXT);
    backup.records[recordType][0][field] = value;

    const { records } = await restoreIntoEmptyJournal(JSON.stringify(backup));

    expect(records[recordType][0][field]).toBe(expected);
  });

  test('counts a record with an impossible date as invalid', async () => {
    const text = VERSION_1_TEXT.replace('2026-09-21T08:00:00.000Z', '2026-02-30');

    const { summary } = await restoreIntoEmptyJournal(text);

    expect(summary.counts.additions).toEqual({ toAdd: 0, existing: 0, invalid: 1 });
  });
});

test.each([
  ['minified', JSON.stringify(VERSION_1)],
  ['indented with tabs', JSON.stringify(VERSION_1, null, '\t')],
  ['with reversed keys', JSON.stringify(VERSION_1, reverseKeys)],
  ['with CRLF', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
  ['with a byte order mark', `\ufeff${VERSION_1_TEXT}`],
  ['with spaces around colons', VERSION_1_TEXT.replaceAll('": ', '"  :\n ')],
  ['with escaped "/" and "+"', VERSION_1_TEXT.replaceAll('/', '\\/').replaceAll('+', '\\u002B')],
  ['with a decomposed accent in a style', VERSION_1_TEXT.replace('"rosé"', '"rose\u0301"')],
  ['with wrapped base64', VERSION_1_TEXT.replaceAll('/9j/4AAQ', '/9j/\\r\\n4AAQ')],
  ['with unpadded base64', VERSION_1_TEXT.replace(/=+"/g, '"')],
])('the same JSON %s gives the same result', async (_variant, text) => {
  const { records, files } = await restoreIntoEmptyJournal(VERSION_1_TEXT);

  expect(await restoreIntoEmptyJournal(text)).toMatchObject({ records, files });
});

test('multi-byte characters survive chunk boundaries', async () => {
  const notes = '🍇é€'.repeat(200_000);
  const text = await createEditedBackup(backup => (backup.records.batches[0].notes = notes));

  const { records } = await restoreIntoEmptyJournal(text);

  expect(records.batches[0].notes === notes).toBe(true);
});

describe.each([
  ['text', 'Shopping list: corks, yeast'],
  ['an image', Buffer.from(VERSION_1.photos[0].base64, 'base64')],
  ['an empty file', ''],
  ['a file truncated in its records', VERSION_1_TEXT.slice(0, 900)],
  ['a file truncated in an image', VERSION_1_TEXT.slice(0, -60)],
  ['a file without its last brace', VERSION_1_TEXT.trimEnd().slice(0, -1)],
  ['a JSON array', '[1, 2]'],
  ['another JSON object', '{"name": "demijohn", "base64": "QUJD"}'],
  ['another format', JSON.stringify({ ...VERSION_1, format: 'recipes' })],
  ['a text schemaVersion', JSON.stringify({ ...VERSION_1, schemaVersion: '1' })],
  ['a backup without records', JSON.stringify({ ...VERSION_1, records: undefined })],
  ['a record list that is an object', JSON.stringify({ ...VERSION_1, records: { batches: {} } })],
  ['Latin-1 text', Buffer.from(VERSION_1_TEXT, 'latin1')],
])('%s', (_description, content) => {
  test('is invalid and changes nothing', async () => {
    const services = await createJournalServices();
    const initialState = await readDeviceState(services);

    expect(await checkBackup(services, content)).toEqual({ status: 'invalid' });
    expect(await readDeviceState(services)).toEqual(initialState);
  });
});

test('a newer schemaVersion is reported whatever its structure', async () => {
  const text = JSON.stringify({ format: 'journal-backup', schemaVersion: 3, records: 'packed' });

  expect(await checkBackup(await createJournalServices(), text)).toEqual({
    status: 'newerVersion',
  });
});
