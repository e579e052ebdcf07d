import { Buffer } from 'buffer';
import { createStore, del, entries, set } from 'idb-keyval';
import { createFakeFileSystem, type FakeFileSystem } from '../../test/fakes/fileSystem';
import { readControl } from '../controls';

export const fileStore = createStore('demijohn-files', 'files');

/** Mirrors the documents directory to IndexedDB. The cache directory lasts until a reload. */
class PersistentFileMap extends Map<string, Buffer> {
  isLoaded = false;
  /** IndexedDB commits in order, so this settles after every earlier write. */
  lastWrite: Promise<void> = Promise.resolve();

  override set(path: string, content: Buffer): this {
    if (this.isLoaded && path.startsWith('/documents/'))
      this.lastWrite = set(path, content, fileStore);
    return super.set(path, content);
  }

  override delete(path: string): boolean {
    if (path.startsWith('/documents/')) void del(path, fileStore);
    return super.delete(path);
  }
}

export async function openBrowserFileSystem(): Promise<FakeFileSystem> {
  const files = new PersistentFileMap();
  for (const [path, bytes] of await entries<string, Uint8Array<ArrayBuffer>>(fileStore)) {
    files.set(path, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  }
  files.isLoaded = true;

  const fileSystem = createFakeFileSystem(files);

  /** As on a phone, the write resolves in a later task and is durable by then. */
  function makeDurable<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
  ) {
    return async (...parameters: Parameters): Promise<void> => {
      await write(...parameters);
      await Promise.all([files.lastWrite, new Promise(resolve => setTimeout(resolve))]);
    };
  }
  fileSystem.appendFile = makeDurable(fileSystem.appendFile);
  fileSystem.copyFile = makeDurable(fileSystem.copyFile);
  fileSystem.moveFile = makeDurable(fileSystem.moveFile);

  const objectUrls = new WeakMap<Buffer, string>();
  fileSystem.getUri = path => {
    const content = files.get(path);
    if (!content) return 'data:,';
    const url = objectUrls.get(content) ?? URL.createObjectURL(new Blob([new Uint8Array(content)]));
    objectUrls.set(content, url);
    return url;
  };
  return Object.defineProperty(fileSystem, 'shouldFailWrites', {
    get: () => readControl('storage') === 'writesFail',
  });
}
