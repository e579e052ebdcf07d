import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import AndroidShare from 'react-native-share';
import { nativeDocumentExchange as documents } from './documentExchange';
import { nativeFileSystem as fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('./fileSystem', () => ({
  ...jest.requireActual('./fileSystem'),
  nativeFileSystem: jest.requireActual('../../../test/fakes/fileSystem').createFakeFileSystem(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));

const COPY_DIRECTORY = '/cache/6F9619FF-8B86-4011-B42D-00C04FC964FF';
const LIMIT = { maxByteCount: 10 };
const DOCUMENT = { path: '/cache/My backup.json', mimeType: 'application/json' };
const DOCUMENT_URI = 'file:///cache/My%20backup.json';
const CANCELLATION = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });

function mockPickedFile({ content, size = content.length, copyError, uri = 'content://backup' }) {
  pick.mockResolvedValue([{ uri, name: 'backup.json', size }]);
  keepLocalCopy.mockImplementation(async () => {
    await fileSystem.createDirectory(COPY_DIRECTORY);
    await fileSystem.writeFile(`${COPY_DIRECTORY}/document`, content, 'utf8');
    const localUri = `file://${COPY_DIRECTORY}/document`;
    return [copyError ? { status: 'error', copyError } : { status: 'success', localUri }];
  });
}

beforeEach(async () => {
  keepLocalCopy.mockReset();
  await fileSystem.removePath('/cache');
  await fileSystem.createDirectory('/cache');
});

describe.each(['ios', 'android'])('pickDocument on %s', platform => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('returns a private copy', async () => {
    mockPickedFile({ content: '{}' });

    expect(await documents.pickDocument(LIMIT)).toMatchObject({
      status: 'picked',
      path: `${COPY_DIRECTORY}/document`,
      name: 'backup.json',
      byteCount: 2,
    });
  });

  test('release removes the directory of the copy', async () => {
    mockPickedFile({ content: '{}' });

    await (await documents.pickDocument(LIMIT)).release();

    expect(await fileSystem.listNames('/cache')).toEqual([]);
  });

  test('reports a cancellation', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await documents.pickDocument(LIMIT)).toEqual({ status: 'cancelled' });
  });

  test('rejects for other picker errors', async () => {
    pick.mockRejectedValue(Object.assign(new Error('busy'), { code: 'ASYNC_OP_IN_PROGRESS' }));

    await expect(documents.pickDocument(LIMIT)).rejects.toThrow('busy');
  });

  test('refuses a file above maxByteCount without copying it', async () => {
    mockPickedFile({ content: 'x'.repeat(11) });

    expect(await documents.pickDocument(LIMIT)).toEqual({ status: 'tooLarge' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses and removes an oversized copy whose size was not reported', async () => {
    mockPickedFile({ content: 'x'.repeat(11), size: null });

    expect(await documents.pickDocument(LIMIT)).toEqual({ status: 'tooLarge' });
    expect(fileSystem.files.size).toBe(0);
  });

  test('a failed copy rejects and leaves no partial file', async () => {
    mockPickedFile({ content: '{', copyError: 'ENOSPC' });

    await expect(documents.pickDocument(LIMIT)).rejects.toThrow('ENOSPC');
    expect(fileSystem.files.size).toBe(0);
  });
});

test('removePickedCopies removes only UUID-named cache entries', async () => {
  await fileSystem.createDirectory(COPY_DIRECTORY);
  await fileSystem.createDirectory('/cache/thumbnails');

  await documents.removePickedCopies();

  expect(await fileSystem.listNames('/cache')).toEqual(['thumbnails']);
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('the temporary copy of an oversized file is removed', async () => {
    await fileSystem.writeFile('/cache/inbox file', 'x', 'utf8');
    mockPickedFile({ content: 'x'.repeat(11), uri: 'file:///cache/inbox%20file' });

    await documents.pickDocument(LIMIT);

    expect(fileSystem.files.size).toBe(0);
  });

  test.each([
    ['saveDocument', 'sharedAction', 'completed'],
    ['saveDocument', 'dismissedAction', 'cancelled'],
    ['shareDocument', 'sharedAction', 'completed'],
  ])('%s maps %s to %s', async (method, action, outcome) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });

    expect(await documents[method](DOCUMENT)).toBe(outcome);
    expect(share).toHaveBeenLastCalledWith({ url: DOCUMENT_URI }, expect.anything());
  });

  test('saveDocument does not offer Copy', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await documents.saveDocument(DOCUMENT);

    expect(share).toHaveBeenLastCalledWith(expect.anything(), {
      excludedActivityTypes: ['com.apple.UIKit.activity.CopyToPasteboard'],
    });
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('an empty file is picked although its copy fails', async () => {
    mockPickedFile({ content: '', copyError: 'No data was copied to the destination file' });

    expect(await documents.pickDocument(LIMIT)).toMatchObject({ status: 'picked', byteCount: 0 });
  });

  test('saveDocument opens the save dialog with the file name', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await documents.saveDocument(DOCUMENT)).toBe('completed');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: [DOCUMENT_URI],
      fileName: 'My backup.json',
      mimeType: 'application/json',
    });
  });

  test('saveDocument reports a cancellation', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await documents.saveDocument(DOCUMENT)).toBe('cancelled');
  });

  test('saveDocument rejects when the result has an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(documents.saveDocument(DOCUMENT)).rejects.toThrow('No output stream');
  });

  test.each([
    [true, 'completed'],
    [false, 'cancelled'],
  ])('shareDocument maps success %s to %s', async (success, outcome) => {
    AndroidShare.open.mockResolvedValue({ success });

    expect(await documents.shareDocument(DOCUMENT)).toBe(outcome);
    expect(AndroidShare.open).toHaveBeenLastCalledWith({
      url: DOCUMENT_URI,
      type: 'application/json',
      failOnCancel: false,
    });
  });
});
