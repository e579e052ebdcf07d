export type FileEncoding = 'utf8' | 'base64';

/** Paths are absolute and not percent-encoded. Writing needs an existing parent directory. */
export interface FileSystem {
  /** Persistent storage. Its path can change between app versions, so store file names only. */
  documentsDirectory: string;
  /** Storage that the operating system can clear. Shared files must be here. */
  cacheDirectory: string;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of a directory's entries. Rejects for a missing directory. */
  listNames(directory: string): Promise<string[]>;
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  /** Returns `byteCount` bytes as base64. The range must be non-empty and inside the file. */
  readRange(path: string, byteOffset: number, byteCount: number): Promise<string>;
  writeFile(path: string, content: string, encoding: FileEncoding): Promise<void>;
  appendFile(path: string, content: string, encoding: FileEncoding): Promise<void>;
  /** `destinationPath` must not exist: iOS rejects, and Android overwrites. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist: iOS rejects, and Android overwrites. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns a URI that `Image` can load. */
  getUri(path: string): string;
}
