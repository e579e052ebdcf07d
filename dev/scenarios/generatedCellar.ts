import { wineColors } from '../../src/constants/theme';
import type { JournalRecords } from '../../src/domain/records/journalRecords';
import type { AppServices } from '../../src/services/appServices';
import { getImageDirectory, getImagePath } from '../../src/services/imageFiles';
import { generateJournal, type JournalSize } from './generatedJournal';

/** The photos are small, because the preview's file system holds every file in memory. */
export async function createGeneratedCellar(
  { fileSystem, clock }: AppServices,
  size: JournalSize,
): Promise<JournalRecords> {
  const records = generateJournal({ ...size, now: clock.getNow(), seed: 1 });
  const base64 = drawPlainPhoto();
  await fileSystem.createDirectory(getImageDirectory(fileSystem));
  for (const { fileName } of records.photos) {
    await fileSystem.writeFile(getImagePath(fileSystem, fileName), base64, 'base64');
  }
  return records;
}

function drawPlainPhoto(): string {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.fillStyle = wineColors.red;
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
}
