import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../device/fileSystem';

export interface OperationOptions {
  signal: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress(fraction: number): void;
}

export class OperationAbortedError extends Error {
  constructor() {
    super('The operation was aborted through its signal');
    this.name = 'OperationAbortedError';
  }
}

/** Reports `fraction`, or throws when the signal is aborted. Every step of an operation calls it. */
export function reportProgress({ signal, onProgress }: OperationOptions, fraction: number): void {
  if (signal.aborted) throw new OperationAbortedError();
  onProgress(fraction);
}

/** The parent of every work directory. The launch cleanup removes it. */
export function getWorkRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/backup`;
}

export async function createWorkDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${getWorkRoot(fileSystem)}/${createUuid()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}
