import { Buffer } from 'buffer';
import { createStore, del, entries, set } from 'idb-keyval';
import { createFakeFileSystem, type FakeFileSystem } from '../../test/fakes/fileSystem';
import { readControl } from '../controls';

export const fileStore = createStore('demijohn-files', 'files');

/** Mirrors the documents directory to IndexedDB. The cache directory lasts until a reload. */
class PersistentFileMap extends Map<string, Buffer> {
  isLoaded = false;

  override set(path: string, content: Buffer): this {
    if (this.isLoaded && path.startsWith('/documents/')) void set(path, content, fileStore);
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
  // A phone's file calls complete in a later task, which lets progress render between them.
  const { appendFile } = fileSystem;
  fileSystem.appendFile = async (...parameters) => {
    await new Promise(resolve => setTimeout(resolve));
    await appendFile(...parameters);
  };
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
