import type { JournalRecords, RecordType } from '../records/journalRecords';
import { mapRecordTypes, sumOverRecordTypes } from './format';
import type { BackupManifest } from './parseManifest';

/** The keys of what the device already stores. */
export interface StoredKeys {
  recordIds: Record<RecordType, Set<string>>;
  labelledBatchIds: Set<string>;
  /** The file names that stored photos and labels reference. */
  referencedImageNames: Set<string>;
  imageFileNames: Set<string>;
  dismissedSuggestions: Set<string>;
}

export interface RestoreCounts {
  toAdd: number;
  existing: number;
  invalid: number;
}

export interface RestoreSummary {
  counts: Record<RecordType | 'images', RestoreCounts>;
  /** The sum over the record types, without image files. */
  recordTotals: RestoreCounts;
  /** The images of added records that are in neither the backup nor the device. */
  missingImageCount: number;
  hasChanges: boolean;
}

export interface RestorePlan {
  /** The records to insert. */
  records: JournalRecords;
  /** The images to add. None has the name of an existing file. */
  images: { fileName: string; token: string }[];
  /** The suggestion keys to add. */
  dismissedSuggestions: string[];
  summary: RestoreSummary;
}

export function listImageNames({ photos, labelSettings }: JournalRecords): string[] {
  const names = [
    ...photos.map(photo => photo.fileName),
    ...labelSettings.flatMap(label => label.imageFile ?? []),
  ];
  return [...new Set(names)];
}

export function planRestore(manifest: BackupManifest, stored: StoredKeys): RestorePlan {
  const records = selectMissingRecords(manifest.records, stored);
  const existingCounts = countExistingRecords(manifest.records, stored);
  const counts = mapRecordTypes(recordType => {
    const toAdd = records[recordType].length;
    const existing = existingCounts[recordType];
    return { toAdd, existing, invalid: manifest.elementCounts[recordType] - toAdd - existing };
  });
  const recordTotals = {
    toAdd: sumOverRecordTypes(recordType => counts[recordType].toAdd),
    existing: sumOverRecordTypes(recordType => counts[recordType].existing),
    invalid: sumOverRecordTypes(recordType => counts[recordType].invalid),
  };

  const addedReferences = listImageNames(records);
  const references = new Set([...addedReferences, ...stored.referencedImageNames]);
  const backupImageNames = [...manifest.imageTokens.keys()];
  const images = [...manifest.imageTokens]
    .filter(([fileName]) => references.has(fileName) && !stored.imageFileNames.has(fileName))
    .map(([fileName, token]) => ({ fileName, token }));
  const imageCounts = {
    toAdd: images.length,
    existing: backupImageNames.filter(name => stored.imageFileNames.has(name)).length,
    invalid: manifest.elementCounts.images - backupImageNames.length,
  };
  const dismissedSuggestions = [...new Set(manifest.dismissedSuggestions)].filter(
    key => !stored.dismissedSuggestions.has(key),
  );

  return {
    records,
    images,
    dismissedSuggestions,
    summary: {
      counts: { ...counts, images: imageCounts },
      recordTotals,
      missingImageCount: addedReferences.filter(
        name => !manifest.imageTokens.has(name) && !stored.imageFileNames.has(name),
      ).length,
      hasChanges: recordTotals.toAdd + images.length + dismissedSuggestions.length > 0,
    },
  };
}

function countExistingRecords(
  records: JournalRecords,
  { recordIds, labelledBatchIds }: StoredKeys,
): Record<RecordType, number> {
  return {
    ...mapRecordTypes(
      recordType => records[recordType].filter(({ id }) => recordIds[recordType].has(id)).length,
    ),
    labelSettings: records.labelSettings.filter(
      ({ id, batchId }) => recordIds.labelSettings.has(id) || labelledBatchIds.has(batchId),
    ).length,
  };
}

function selectMissingRecords(
  records: JournalRecords,
  { recordIds, labelledBatchIds }: StoredKeys,
): JournalRecords {
  const batches = selectByNewKey(records.batches, recordIds.batches, getId);
  const batchIds = new Set([...recordIds.batches, ...batches.map(getId)]);

  function selectEntries<Entry extends { id: string; batchId: string }>(
    entries: Entry[],
    storedIds: Set<string>,
  ): Entry[] {
    const attachedEntries = entries.filter(entry => batchIds.has(entry.batchId));
    return selectByNewKey(attachedEntries, storedIds, getId);
  }

  return {
    batches,
    readings: selectEntries(records.readings, recordIds.readings),
    additions: selectEntries(records.additions, recordIds.additions),
    tastingNotes: selectEntries(records.tastingNotes, recordIds.tastingNotes),
    photos: selectEntries(records.photos, recordIds.photos),
    tasks: selectByNewKey(records.tasks, recordIds.tasks, getId).map(task => ({
      ...task,
      batchId: task.batchId !== null && batchIds.has(task.batchId) ? task.batchId : null,
      // The id belongs to another installation's scheduler.
      notificationId: null,
    })),
    bottleLots: selectEntries(records.bottleLots, recordIds.bottleLots),
    labelSettings: selectByNewKey(
      selectEntries(records.labelSettings, recordIds.labelSettings),
      labelledBatchIds,
      label => label.batchId,
    ),
    cellarOperations: selectEntries(records.cellarOperations, recordIds.cellarOperations),
    labTests: selectEntries(records.labTests, recordIds.labTests),
  };
}

/** Returns the first item for each key that is not in `storedKeys`. */
function selectByNewKey<Item>(
  items: Item[],
  storedKeys: Set<string>,
  getKey: (item: Item) => string,
): Item[] {
  const seenKeys = new Set(storedKeys);
  return items.filter(item => {
    const isNew = !seenKeys.has(getKey(item));
    seenKeys.add(getKey(item));
    return isNew;
  });
}

function getId({ id }: { id: string }): string {
  return id;
}
