import type { FileSystem } from '../../device/fileSystem';
import { decodeBase64, encodeBase64 } from '../../domain/backup/encoding';

// Text crosses to the file library as base64, because it converts UTF-8 in JavaScript.

const CHUNK_BYTE_COUNT = 512 * 1024;

export function appendBytes(
  fileSystem: FileSystem,
  path: string,
  byteString: string,
): Promise<void> {
  return fileSystem.appendFile(path, encodeBase64(byteString), 'base64');
}

/** Returns the byte string of the chunk that starts at `byteOffset`. */
export async function readChunk(
  fileSystem: FileSystem,
  { path, byteCount }: { path: string; byteCount: number },
  byteOffset: number,
): Promise<string> {
  const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - byteOffset);
  const chunk = decodeBase64(await fileSystem.readRange(path, byteOffset, chunkByteCount));
  if (chunk === '') throw new Error(`No bytes at byteOffset ${byteOffset} of ${path}`);
  return chunk;
}

/** Reads in chunks, because one read of a large file can exhaust Android's Java heap. */
export async function readBytes(fileSystem: FileSystem, path: string): Promise<string> {
  const file = { path, byteCount: await fileSystem.getFileSize(path) };
  let byteString = '';
  while (byteString.length < file.byteCount) {
    byteString += await readChunk(fileSystem, file, byteString.length);
  }
  return byteString;
}
