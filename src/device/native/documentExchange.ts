import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform, Share, type ShareOptions } from 'react-native';
import AndroidShare from 'react-native-share';
import { v4 as createUuid, validate as isUuid } from 'uuid';
import type {
  DocumentExchange,
  ExportOutcome,
  OutgoingDocument,
  PickDocumentResult,
} from '../documentExchange';
import { convertUriToPath, nativeFileSystem as fileSystem } from './fileSystem';

/** The picked file's own name is not used in a path, because it can contain any character. */
const COPY_FILE_NAME = 'document';

/** The sheet reports "Copy" as completed, although it stores the file nowhere. */
const IOS_SAVE_OPTIONS: ShareOptions = {
  excludedActivityTypes: ['com.apple.UIKit.activity.CopyToPasteboard'],
};

export const nativeDocumentExchange: DocumentExchange = {
  pickDocument,
  removePickedCopies,
  saveDocument: document =>
    Platform.OS === 'ios' ? shareOnIos(document, IOS_SAVE_OPTIONS) : saveOnAndroid(document),
  shareDocument: document =>
    Platform.OS === 'ios' ? shareOnIos(document) : shareOnAndroid(document),
};

async function pickDocument(options: { maxByteCount: number }): Promise<PickDocumentResult> {
  const file = (await pick().catch(ignoreCancellation))?.[0];
  if (!file) return { status: 'cancelled' };
  if (file.size !== null && file.size > options.maxByteCount) {
    // On iOS the URI is a temporary copy. On Android it is the user's own file.
    if (Platform.OS === 'ios') await fileSystem.removePath(convertUriToPath(file.uri));
    return { status: 'tooLarge' };
  }

  const path = await copyToCache(file);
  const release = (): Promise<void> => fileSystem.removePath(path.slice(0, path.lastIndexOf('/')));
  // A document provider can omit the size.
  const byteCount = await fileSystem.getFileSize(path);
  if (byteCount > options.maxByteCount) {
    await release();
    return { status: 'tooLarge' };
  }
  return { status: 'picked', path, name: file.name ?? COPY_FILE_NAME, byteCount, release };
}

/** Returns the path of a copy that is alone in a UUID-named directory of the cache. */
async function copyToCache({ uri, size }: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') return convertUriToPath(copy.localUri);

  // A failed copy leaves a partial file in a directory whose name is not reported.
  await removePickedCopies();
  if (size !== 0) throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);

  // Android reports the copy of an empty file as a failure.
  const directory = `${fileSystem.cacheDirectory}/${createUuid()}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeFile(`${directory}/${COPY_FILE_NAME}`, '', 'utf8');
  return `${directory}/${COPY_FILE_NAME}`;
}

async function removePickedCopies(): Promise<void> {
  const names = await fileSystem.listNames(fileSystem.cacheDirectory);
  for (const name of names.filter(isUuid)) {
    await fileSystem.removePath(`${fileSystem.cacheDirectory}/${name}`);
  }
}

async function shareOnIos(
  { path }: OutgoingDocument,
  options: ShareOptions = {},
): Promise<ExportOutcome> {
  const { action } = await Share.share({ url: fileSystem.getUri(path) }, options);
  return action === Share.sharedAction ? 'completed' : 'cancelled';
}

/** React Native's own Share drops `url` on Android. */
async function shareOnAndroid({ path, mimeType }: OutgoingDocument): Promise<ExportOutcome> {
  const { success } = await AndroidShare.open({
    url: fileSystem.getUri(path),
    type: mimeType,
    failOnCancel: false,
  });
  return success ? 'completed' : 'cancelled';
}

async function saveOnAndroid({ path, mimeType }: OutgoingDocument): Promise<ExportOutcome> {
  const results = await saveDocuments({
    sourceUris: [fileSystem.getUri(path)],
    fileName: path.slice(path.lastIndexOf('/') + 1),
    mimeType,
  }).catch(ignoreCancellation);
  if (!results) return 'cancelled';
  const [{ error }] = results;
  if (error) throw new Error(`saveDocuments failed for ${path}: ${error}`);
  return 'completed';
}

/** Returns null for the picker's cancellation error, and rethrows every other error. */
function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}
