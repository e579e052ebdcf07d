import { Buffer } from 'buffer';
import type {
  DocumentExchange,
  ExportOutcome,
  OutgoingDocument,
} from '../../src/device/documentExchange';
import type { FileSystem } from '../../src/device/fileSystem';

export interface ExportedDocument {
  name: string;
  mimeType: string;
  content: Buffer;
}

export interface FakeDocumentExchange extends DocumentExchange {
  /** The file that the user picks. Null cancels the picker. */
  documentToPick: { name: string; content: Buffer | string } | null;
  exportOutcome: ExportOutcome | 'failed';
  exportedDocuments: ExportedDocument[];
}

export function createFakeDocumentExchange(fileSystem: FileSystem): FakeDocumentExchange {
  const pickedDirectory = `${fileSystem.cacheDirectory}/picked`;

  async function exportDocument({ path, mimeType }: OutgoingDocument): Promise<ExportOutcome> {
    if (!path.startsWith(fileSystem.cacheDirectory))
      throw new Error(`${path} is outside the cache`);
    if (documents.exportOutcome === 'failed') throw new Error(`Cannot export ${path}`);
    if (documents.exportOutcome === 'completed') {
      const content = Buffer.from(await fileSystem.readFile(path, 'base64'), 'base64');
      documents.exportedDocuments.push({
        name: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        content,
      });
    }
    return documents.exportOutcome;
  }

  const documents: FakeDocumentExchange = {
    documentToPick: null,
    exportOutcome: 'completed',
    exportedDocuments: [],
    pickDocument: async ({ maxByteCount }) => {
      if (!documents.documentToPick) return { status: 'cancelled' };
      const { name, content } = documents.documentToPick;
      const bytes = typeof content === 'string' ? Buffer.from(content) : content;
      if (bytes.length > maxByteCount) return { status: 'tooLarge' };
      const path = `${pickedDirectory}/document`;
      await fileSystem.createDirectory(pickedDirectory);
      await fileSystem.writeFile(path, bytes.toString('base64'), 'base64');
      return {
        status: 'picked',
        path,
        name,
        byteCount: bytes.length,
        release: documents.removePickedCopies,
      };
    },
    removePickedCopies: () => fileSystem.removePath(pickedDirectory),
    saveDocument: exportDocument,
    shareDocument: exportDocument,
  };
  return documents;
}
