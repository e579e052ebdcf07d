import type { BackupManifest } from './parseManifest';

/** Replaces file names in the images and in the records that reference them. */
export function renameImages(
  manifest: BackupManifest,
  newNames: Map<string, string>,
): BackupManifest {
  const getName = (fileName: string): string => newNames.get(fileName) ?? fileName;
  const { records, imageTokens } = manifest;
  return {
    ...manifest,
    imageTokens: new Map([...imageTokens].map(([fileName, token]) => [getName(fileName), token])),
    records: {
      ...records,
      photos: records.photos.map(photo => ({ ...photo, fileName: getName(photo.fileName) })),
      labelSettings: records.labelSettings.map(label => ({
        ...label,
        imageFile: label.imageFile && getName(label.imageFile),
      })),
    },
  };
}
