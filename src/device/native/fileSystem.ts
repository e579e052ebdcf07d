import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../fileSystem';

export const nativeFileSystem: FileSystem = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  hasFile: exists,
  getFileSize: async path => (await stat(path)).size,
  createDirectory: mkdir,
  listNames: readdir,
  readFile,
  readRange: (path, byteOffset, byteCount) => read(path, byteCount, byteOffset, 'base64'),
  writeFile,
  appendFile,
  copyFile,
  moveFile,
  removePath: async path => {
    // `unlink` rejects for a missing path, with a different error code on each platform.
    if (await exists(path)) await unlink(path);
  },
  getUri: path => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
};

/** Converts a percent-encoded `file://` URI to a path. The library does not decode URIs. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
