import { Buffer } from 'buffer';
import type {
  DocumentExchange,
  ExportOutcome,
  OutgoingDocument,
} from '../../src/device/documentExchange';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import { chooseFiles, downloadBlob } from './browserFiles';

export function createBrowserDocumentExchange(fileSystem: FakeFileSystem): DocumentExchange {
  const pickedDirectory = `${fileSystem.cacheDirectory}/picked`;

  async function downloadDocument({ path, mimeType }: OutgoingDocument): Promise<ExportOutcome> {
    const content = fileSystem.files.get(path);
    if (!content) throw new Error(`ENOENT: no such file ${path}`);
    downloadBlob(
      new Blob([new Uint8Array(content)], { type: mimeType }),
      path.slice(path.lastIndexOf('/') + 1),
    );
    return 'completed';
  }

  return {
    pickDocument: async ({ maxByteCount }) => {
      const [file] = await chooseFiles();
      if (!file) return { status: 'cancelled' };
      if (file.size > maxByteCount) return { status: 'tooLarge' };
      const path = `${pickedDirectory}/${crypto.randomUUID()}`;
      fileSystem.files.set(path, Buffer.from(await file.arrayBuffer()));
      return {
        status: 'picked',
        path,
        name: file.name,
        byteCount: file.size,
        release: () => fileSystem.removePath(path),
      };
    },
    removePickedCopies: () => fileSystem.removePath(pickedDirectory),
    saveDocument: downloadDocument,
    shareDocument: downloadDocument,
  };
}
