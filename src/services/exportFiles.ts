import type { FileEncoding, FileSystem } from '../device/fileSystem';

/**
 * Holds exported files until the next launch, because the receiving app can still be reading one
 * after the share sheet closes.
 */
export function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Writes `content` to the export directory and returns the file's path. */
export async function writeExportFile(
  fileSystem: FileSystem,
  fileName: string,
  content: string,
  encoding: FileEncoding,
): Promise<string> {
  const directory = getExportDirectory(fileSystem);
  const path = `${directory}/${fileName}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeFile(path, content, encoding);
  return path;
}
