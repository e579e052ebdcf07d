import { Buffer } from 'buffer';
import type { FileSystem } from '../../src/device/fileSystem';

export interface FakeFileSystem extends FileSystem {
  /** File contents by path. */
  files: Map<string, Buffer>;
  shouldFailWrites: boolean;
}

const DOCUMENTS_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** The allocation that a content is a prefix of. Only the latest content can grow into it. */
const allocations = new WeakMap<Buffer, Buffer>();

/** Doubles the allocation when it is full, so that many appends take linear time. */
function appendBytes(content: Buffer, bytes: Buffer): Buffer {
  const byteCount = content.length + bytes.length;
  let allocation = allocations.get(content);
  allocations.delete(content);
  if (!allocation || allocation.length < byteCount) {
    allocation = Buffer.alloc(byteCount * 2);
    allocation.set(content);
  }
  allocation.set(bytes, content.length);
  const appendedContent = Buffer.from(allocation.buffer, allocation.byteOffset, byteCount);
  allocations.set(appendedContent, allocation);
  return appendedContent;
}

/** An in-memory file system that rejects wherever iOS or Android rejects. */
export function createFakeFileSystem(files = new Map<string, Buffer>()): FakeFileSystem {
  const directories = new Set([
    DOCUMENTS_DIRECTORY,
    CACHE_DIRECTORY,
    ...[...files.keys()].map(getParentPath),
  ]);

  function getContent(path: string): Buffer {
    const content = files.get(path);
    if (!content) throw new Error(`ENOENT: no such file ${path}`);
    return content;
  }

  function setContent(path: string, content: Buffer): void {
    if (fileSystem.shouldFailWrites) throw new Error(`ENOSPC: no space left for ${path}`);
    if (!directories.has(getParentPath(path))) throw new Error(`ENOENT: no directory for ${path}`);
    files.set(path, content);
  }

  function copyContent(sourcePath: string, destinationPath: string): void {
    if (files.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath} already exists`);
    setContent(destinationPath, getContent(sourcePath));
  }

  const fileSystem: FakeFileSystem = {
    files,
    shouldFailWrites: false,
    documentsDirectory: DOCUMENTS_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    hasFile: async path => files.has(path),
    getFileSize: async path => getContent(path).length,
    createDirectory: async path => {
      for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
        directories.add(directory);
      }
    },
    listNames: async directory => {
      if (!directories.has(directory)) throw new Error(`ENOENT: no such directory ${directory}`);
      return [...files.keys(), ...directories]
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1));
    },
    readFile: async (path, encoding) => getContent(path).toString(encoding),
    readRange: async (path, byteOffset, byteCount) => {
      const content = getContent(path);
      if (byteCount <= 0 || byteOffset + byteCount > content.length) {
        throw new Error(`Range of ${byteCount} bytes at offset ${byteOffset} is outside ${path}`);
      }
      return content.toString('base64', byteOffset, byteOffset + byteCount);
    },
    writeFile: async (path, content, encoding) => setContent(path, Buffer.from(content, encoding)),
    appendFile: async (path, content, encoding) =>
      setContent(
        path,
        appendBytes(files.get(path) ?? Buffer.alloc(0), Buffer.from(content, encoding)),
      ),
    copyFile: async (sourcePath, destinationPath) => copyContent(sourcePath, destinationPath),
    moveFile: async (sourcePath, destinationPath) => {
      copyContent(sourcePath, destinationPath);
      files.delete(sourcePath);
    },
    removePath: async removedPath => {
      for (const path of [...files.keys(), ...directories]) {
        if (path !== removedPath && !path.startsWith(`${removedPath}/`)) continue;
        files.delete(path);
        directories.delete(path);
      }
    },
    getUri: path => `file://${encodeURI(path)}`,
  };
  return fileSystem;
}
