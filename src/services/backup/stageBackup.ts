import type { FileSystem } from '../../device/fileSystem';
import { getBase64Length, parseBase64Literal } from '../../domain/backup/encoding';
import { MAX_IMAGE_BYTE_COUNT, MAX_MANIFEST_BYTE_COUNT } from '../../domain/backup/format';
import { createImageExtractor } from '../../domain/backup/imageExtractor';
import { parseManifest, type ParseManifestResult } from '../../domain/backup/parseManifest';
import { appendBytes, readBytes, readChunk } from './byteStreams';
import { reportProgress, type OperationOptions } from './operation';

/** An optional UTF-8 byte order mark, then the start of a JSON object. */
const FILE_START_PATTERN = /^(\xef\xbb\xbf)?\s*\{/;

export function getStagedImagePath(directory: string, token: string): string {
  return `${directory}/${token}`;
}

/**
 * Reads `file` in chunks, decodes each image into `directory` and parses the remaining JSON. No
 * name from the file is used in a path.
 */
export async function stageBackup(
  fileSystem: FileSystem,
  file: { path: string; byteCount: number },
  directory: string,
  options: OperationOptions,
): Promise<ParseManifestResult | { status: 'tooLarge' }> {
  if (file.byteCount === 0) return { status: 'invalid' };
  const extractor = createImageExtractor();
  const manifestPath = `${directory}/manifest.json`;
  const validTokens = new Set<string>();
  let manifestByteCount = 0;
  let byteOffset = 0;

  while (byteOffset < file.byteCount) {
    const chunk = await readChunk(fileSystem, file, byteOffset);
    if (byteOffset === 0 && !FILE_START_PATTERN.test(chunk)) return { status: 'invalid' };
    byteOffset += chunk.length;

    const { manifestText, images } = extractor.extractChunk(chunk, byteOffset >= file.byteCount);
    manifestByteCount += manifestText.length;
    const isTooLarge =
      manifestByteCount > MAX_MANIFEST_BYTE_COUNT ||
      extractor.getPendingLength() > getBase64Length(MAX_IMAGE_BYTE_COUNT);
    if (isTooLarge) return { status: 'tooLarge' };

    // The manifest is staged too: a substring held in memory can retain its whole chunk.
    await appendBytes(fileSystem, manifestPath, manifestText);
    for (const { token, literal } of images) {
      const base64 = parseBase64Literal(literal);
      if (base64 === null) continue;
      await fileSystem.writeFile(getStagedImagePath(directory, token), base64, 'base64');
      validTokens.add(token);
    }
    reportProgress(options, byteOffset / file.byteCount);
  }
  return parseManifest(await readBytes(fileSystem, manifestPath), validTokens);
}
