import type { JournalRecords } from '../../../src/domain/records/journalRecords';
import type { AppServices } from '../../../src/services/appServices';
import { sampleBatches } from './sampleBatches';
import { sampleEntries } from './sampleEntries';
import { sampleLabels } from './sampleLabels';
import { sampleLots } from './sampleLots';
import { createSamplePhotos } from './samplePhotos';
import { sampleLabTests, sampleReadings } from './sampleReadings';
import { sampleTasks } from './sampleTasks';

export async function createSampleCellar({
  fileSystem,
}: AppServices): Promise<Partial<JournalRecords>> {
  return {
    batches: sampleBatches,
    readings: sampleReadings,
    labTests: sampleLabTests,
    photos: await createSamplePhotos(fileSystem),
    ...sampleEntries,
    ...sampleTasks,
    ...sampleLots,
    ...sampleLabels,
  };
}
