import { Buffer } from 'buffer';
import { readFileSync } from 'node:fs';
import { readJournalRecords } from '../../src/database/journalRepository';
import { listImageNames } from '../../src/domain/backup/restorePlan';
import { applyRestore } from '../../src/services/backup/applyRestore';
import { prepareRestore } from '../../src/services/backup/prepareRestore';
import { saveBackup } from '../../src/services/backup/saveBackup';
import { getImageDirectory, getImagePath } from '../../src/services/imageFiles';
import * as factories from '../factories';
import { createTestServices } from '../fakeDevice';

export const VERSION_1_TEXT = readFileSync(`${__dirname}/../fixtures/backup-v1.json`, 'utf8');

export function createOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

/** One record of each type, in one batch. The photo and the label each reference an image. */
export function buildJournal() {
  return {
    batches: [factories.buildBatch()],
    readings: [factories.buildReading({ id: 'reading' })],
    additions: [factories.buildAddition({ id: 'addition' })],
    tastingNotes: [factories.buildTastingNote({ id: 'tasting' })],
    photos: [factories.buildPhoto({ id: 'photo', fileName: 'must.jpg' })],
    tasks: [factories.buildTask({ id: 'task' })],
    bottleLots: [factories.buildBottleLot({ id: 'lot' })],
    labelSettings: [factories.buildLabelSettings({ id: 'label', imageFile: 'label.jpg' })],
    cellarOperations: [factories.buildOperation({ id: 'operation' })],
    labTests: [factories.buildLabTest({ id: 'lab' })],
  };
}

export async function writeImage({ fileSystem }, fileName, content) {
  await fileSystem.createDirectory(getImageDirectory(fileSystem));
  fileSystem.files.set(getImagePath(fileSystem, fileName), Buffer.from(content));
}

export function readImage({ fileSystem }, fileName) {
  return fileSystem.files.get(getImagePath(fileSystem, fileName))?.toString();
}

/** Creates services that store `records` and a file for each referenced image. */
export async function createJournalServices(records = buildJournal(), settings = {}) {
  const services = await createTestServices({ records, settings });
  for (const fileName of listImageNames({ photos: [], labelSettings: [], ...records })) {
    await writeImage(services, fileName, `bytes of ${fileName}`);
  }
  return services;
}

/** Returns everything that a backup or a restore can change, temporary files included. */
export async function readDeviceState({ database, fileSystem, settings }) {
  return {
    records: await readJournalRecords(database),
    files: Object.fromEntries(
      [...fileSystem.files].map(([path, content]) => [path, content.toString('base64')]),
    ),
    dismissedSuggestions: settings.getSettings().dismissedSuggestions,
  };
}

/** Saves a backup and returns the file's text. */
export async function exportBackup(services) {
  await saveBackup(services, createOptions());
  return services.documents.exportedDocuments.at(-1).content.toString();
}

/** Returns the text of a backup of `buildJournal()`, after `edit` has changed its parsed JSON. */
export async function createEditedBackup(edit) {
  const backup = JSON.parse(await exportBackup(await createJournalServices()));
  edit(backup);
  return JSON.stringify(backup);
}

export function checkBackup(services, content, options = createOptions()) {
  services.documents.documentToPick = { name: 'backup.json', content };
  return prepareRestore(services, options);
}

/** Validates and applies `content`, and returns the summary. */
export async function restoreBackup(services, content) {
  const result = await checkBackup(services, content);
  if (result.status !== 'prepared') throw new Error(`prepareRestore returned ${result.status}`);
  return applyRestore(services, result.restore, createOptions());
}

/** Restores `content` into a new installation. */
export async function restoreIntoEmptyJournal(content) {
  const services = await createTestServices();
  const summary = await restoreBackup(services, content);
  return { services, summary, ...(await readDeviceState(services)) };
}
