import * as library from '@dr.pogodin/react-native-fs';
import { convertUriToPath, nativeFileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  [library.exists, library.read, library.stat, library.unlink].forEach(mock => mock.mockReset());
});

test('readRange passes the length before the position and requests base64', async () => {
  library.read.mockResolvedValue('QUJD');

  expect(await nativeFileSystem.readRange('/file', 100, 3)).toBe('QUJD');
  expect(library.read).toHaveBeenCalledWith('/file', 3, 100, 'base64');
});

test('getFileSize returns the size from stat', async () => {
  library.stat.mockResolvedValue({ size: 42 });

  expect(await nativeFileSystem.getFileSize('/file')).toBe(42);
});

test('removePath ignores a missing path', async () => {
  library.exists.mockResolvedValue(false);

  await nativeFileSystem.removePath('/missing');

  expect(library.unlink).not.toHaveBeenCalled();
});

test('removePath rejects when an existing path cannot be removed', async () => {
  library.exists.mockResolvedValue(true);
  library.unlink.mockRejectedValue(new Error('EPERM'));

  await expect(nativeFileSystem.removePath('/locked')).rejects.toThrow('EPERM');
});

test('getUri percent-encodes reserved characters', () => {
  expect(nativeFileSystem.getUri('/a b/Rosé #1?.jpg')).toBe(
    'file:///a%20b/Ros%C3%A9%20%231%3F.jpg',
  );
});

test('convertUriToPath reverses getUri', () => {
  const path = '/a b/100% Rosé #1.jpg';

  expect(convertUriToPath(nativeFileSystem.getUri(path))).toBe(path);
});
