export type PickDocumentResult =
  | {
      status: 'picked';
      /** A private copy inside the cache directory. */
      path: string;
      name: string;
      byteCount: number;
      /** Removes the private copy. */
      release(): Promise<void>;
    }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

export interface OutgoingDocument {
  /** A file inside the cache directory. Its base name is the name that the user sees. */
  path: string;
  mimeType: string;
}

export type ExportOutcome = 'completed' | 'cancelled';

/** The system's document picker, save dialog and share sheet. Failures reject. */
export interface DocumentExchange {
  /** Offers files of every type. A file above `maxByteCount` is refused before it is copied. */
  pickDocument(options: { maxByteCount: number }): Promise<PickDocumentResult>;
  /** Removes the private copies that were never released. Call it while none is in use. */
  removePickedCopies(): Promise<void>;
  /** The file can be removed once this resolves. */
  saveDocument(document: OutgoingDocument): Promise<ExportOutcome>;
  /** The receiving app can read the file after this resolves, so leave it in the cache. */
  shareDocument(document: OutgoingDocument): Promise<ExportOutcome>;
}
