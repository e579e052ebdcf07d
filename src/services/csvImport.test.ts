import { BATCH_ID, buildBatch, buildLabTest, buildReading, getDaysAgo } from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { listAllReadings } from '../../test/storedReadings';
import { readings } from '../database/schema';
import { convertBrixToSg } from '../domain/gravity';
import { exportBatchCsv } from './csvExport';
import { importCsvRecords, pickCsvFile, previewCsvImport } from './csvImport';

const LOG = 'Date,SG,pH\n2026-10-06,1.090,\n2026-10-08,1.060,\n2026-10-09,,3.4';

function createServices(records = {}) {
  return createTestServices({ records: { batches: [buildBatch()], ...records } });
}

async function importText(services, text, { answers, onProgress } = {}) {
  const records = await previewCsvImport(services, { batchId: BATCH_ID, text, answers });
  return importCsvRecords(services, { batchId: BATCH_ID, records, onProgress });
}

function createLongLog(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `${45000 + index / 100},1.05`);
  return ['Timepoint,SG', ...rows].join('\n');
}

test('importing twice adds nothing', async () => {
  const services = await createServices();

  expect(await importText(services, LOG)).toEqual({ readingCount: 2, labTestCount: 1 });
  expect(await importText(services, LOG)).toEqual({ readingCount: 0, labTestCount: 0 });
});

test('saving one preview twice adds nothing', async () => {
  const services = await createServices();
  const records = await previewCsvImport(services, { batchId: BATCH_ID, text: LOG });

  await Promise.all([1, 2].map(() => importCsvRecords(services, { batchId: BATCH_ID, records })));

  expect(await services.database.$count(readings)).toBe(2);
});

test('the preview of an extended log holds only its new rows', async () => {
  const services = await createServices();
  await importText(services, LOG);

  const preview = await previewCsvImport(services, {
    batchId: BATCH_ID,
    text: `${LOG}\n2026-10-08,1.055,`,
  });

  expect(preview).toMatchObject({ readings: [{ sg: 1.055 }], labTests: [], duplicateCount: 3 });
});

test('another instrument answer does not duplicate readings', async () => {
  const services = await createServices();
  const text = 'Date,Brix\n2026-10-06,24\n2026-10-12,8';
  await importText(services, text, { answers: { brixInstrument: 'refractometer' } });

  const counts = await importText(services, text, { answers: { brixInstrument: 'hydrometer' } });

  expect(counts.readingCount).toBe(0);
});

test('an imported original reading corrects stored refractometer readings', async () => {
  const storedReading = buildReading({
    sg: convertBrixToSg(8),
    instrument: 'refractometer',
    measuredBrix: 8,
  });
  const services = await createServices({ readings: [storedReading] });

  await importText(services, 'Date,Brix\n2026-10-05,24');

  expect((await listAllReadings(services.database, BATCH_ID))[1].sg).toBeCloseTo(0.991, 3);
});

test('a failed write rolls back the whole import', async () => {
  const services = await createServices();
  services.sqlDriver.failingPattern = /insert into "lab_tests"/;

  await expect(importText(services, LOG)).rejects.toThrow();

  expect(await services.database.$count(readings)).toBe(0);
});

test('a long import reports its progress', async () => {
  const onProgress = jest.fn();

  await importText(await createServices(), createLongLog(5000), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

test('aborting a preview rejects', async () => {
  const request = { batchId: BATCH_ID, text: LOG, signal: AbortSignal.abort() };
  await expect(previewCsvImport(await createServices(), request)).rejects.toThrow('aborted');
});

test('picking a file removes its private copy', async () => {
  const services = await createServices();
  services.documents.documentToPick = { name: 'log.csv', content: LOG };

  expect(await pickCsvFile(services)).toEqual({
    status: 'picked',
    file: { name: 'log.csv', text: LOG },
  });
  expect(services.fileSystem.files.size).toBe(0);
});

describe('an exported batch', () => {
  const storedReadings = Array.from({ length: 200 }, (_, index) =>
    buildReading({
      takenAt: new Date(Date.parse(getDaysAgo(9)) + index * 3_600_001).toISOString(),
      sg: convertBrixToSg(24 - index / 9),
      tempC: ((60 + index / 7 - 32) * 5) / 9,
    }),
  );

  async function exportBatch() {
    const services = await createServices({ readings: storedReadings, labTests: [buildLabTest()] });
    await exportBatchCsv(services, buildBatch());
    return { services, text: services.documents.exportedDocuments[0].content.toString() };
  }

  test('imports into an empty batch with equal readings', async () => {
    const { text } = await exportBatch();
    const services = await createServices();

    await importText(services, text);

    expect(await listAllReadings(services.database, BATCH_ID)).toEqual(
      storedReadings.map(reading => ({ ...reading, id: expect.any(String) })),
    );
  });

  test('adds nothing to its own batch', async () => {
    const { services, text } = await exportBatch();
    expect(await importText(services, text)).toEqual({ readingCount: 0, labTestCount: 0 });
  });
});
