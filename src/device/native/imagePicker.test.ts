import { Image, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import PhotoManipulator from 'react-native-photo-manipulator';
import { nativeFileSystem as fileSystem } from './fileSystem';
import { nativeImagePicker as picker } from './imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
  request: jest.fn(),
}));
jest.mock('react-native-photo-manipulator', () => ({
  __esModule: true,
  default: { batch: jest.fn(), optimize: jest.fn() },
}));

const LIMIT = { maxCount: 3 };
const RESIZE_OPTIONS = { mediaType: 'photo', maxWidth: 1600, maxHeight: 1600, quality: 0.8 };
const JPEG_ASSET = { uri: 'file:///cache/My%20photo.jpg', type: 'image/jpeg' };
const removePath = jest.spyOn(fileSystem, 'removePath');

function mockResponse(response) {
  launchCamera.mockResolvedValue(response);
  launchImageLibrary.mockResolvedValue(response);
}

function setPlatform(platform) {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));
}

beforeEach(() => {
  jest.clearAllMocks();
  removePath.mockResolvedValue();
  request.mockResolvedValue('granted');
  PhotoManipulator.optimize.mockResolvedValue('file:///cache/encoded.jpg');
  mockResponse({ assets: [JPEG_ASSET] });
});

describe.each(['ios', 'android'])('on %s', platform => {
  setPlatform(platform);

  test('the library resizes, re-encodes and limits the selection', async () => {
    await picker.pickImages('library', LIMIT);
    expect(launchImageLibrary).toHaveBeenCalledWith({ ...RESIZE_OPTIONS, selectionLimit: 3 });
  });

  test('the camera resizes and re-encodes', async () => {
    await picker.pickImages('camera', LIMIT);
    expect(launchCamera).toHaveBeenCalledWith(RESIZE_OPTIONS);
  });

  test('the library requests no permission', async () => {
    await picker.pickImages('library', LIMIT);
    expect(request).not.toHaveBeenCalled();
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('the response %j has status %s', async (response, status) => {
    mockResponse(response);
    expect(await picker.pickImages('camera', LIMIT)).toEqual({ status });
  });

  test('any other error rejects with its message', async () => {
    mockResponse({ errorCode: 'others', errorMessage: 'Activity error' });
    await expect(picker.pickImages('library', LIMIT)).rejects.toThrow('Activity error');
  });

  test('a thumbnail is the centre square of the image', async () => {
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 1600, height: 1200 });
    PhotoManipulator.batch.mockResolvedValue('file:///cache/small%20copy.jpg');

    expect(await picker.createThumbnail('/documents/a b.jpg')).toBe('/cache/small copy.jpg');
    expect(PhotoManipulator.batch).toHaveBeenCalledWith(
      'file:///documents/a%20b.jpg',
      [],
      { x: 200, y: 0, width: 1200, height: 1200 },
      { width: 400, height: 400 },
      80,
    );
  });
});

describe('only on ios', () => {
  setPlatform('ios');

  test('picked URIs become decoded paths', async () => {
    const result = await picker.pickImages('library', LIMIT);
    expect(result).toEqual({ status: 'picked', paths: ['/cache/My photo.jpg'] });
  });

  test.each([
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('camera permission %s has status %s and opens no camera', async (permission, status) => {
    request.mockResolvedValue(permission);
    expect(await picker.pickImages('camera', LIMIT)).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('only on android', () => {
  setPlatform('android');

  test('the camera requests no permission', async () => {
    await picker.pickImages('camera', LIMIT);
    expect(request).not.toHaveBeenCalled();
  });

  test('a re-encoded copy replaces the picked file', async () => {
    const result = await picker.pickImages('library', LIMIT);
    expect(result).toEqual({ status: 'picked', paths: ['/cache/encoded.jpg'] });
    expect(removePath.mock.calls).toEqual([['/cache/My photo.jpg']]);
  });

  test('a PNG is not converted to JPEG', async () => {
    mockResponse({ assets: [{ uri: 'file:///cache/logo.png', type: 'image/png' }] });
    expect((await picker.pickImages('library', LIMIT)).paths).toEqual(['/cache/logo.png']);
  });

  test('a failed re-encoding rejects and removes every temporary file', async () => {
    mockResponse({ assets: [JPEG_ASSET, { uri: 'file:///cache/corrupt.jpg' }] });
    PhotoManipulator.optimize
      .mockResolvedValueOnce('file:///cache/encoded.jpg')
      .mockRejectedValueOnce(new Error('decode failed'));

    await expect(picker.pickImages('library', LIMIT)).rejects.toThrow('decode failed');
    expect(removePath.mock.calls.flat().sort()).toEqual([
      '/cache/My photo.jpg',
      '/cache/corrupt.jpg',
      '/cache/encoded.jpg',
    ]);
  });
});
