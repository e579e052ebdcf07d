import { captureRef } from 'react-native-view-shot';
import { nativeViewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));

const view = { current: {} };
const options = { widthPx: 1000, heightPx: 1200, format: 'png' };

test('requests a temporary file whose size is in pixels', async () => {
  jest.mocked(captureRef).mockResolvedValue('/tmp/capture.png');

  await nativeViewCapture.captureView(view, options);

  expect(captureRef).toHaveBeenCalledWith(
    view,
    expect.objectContaining({
      width: 1000,
      height: 1200,
      sizeUnit: 'px',
      format: 'png',
      result: 'tmpfile',
    }),
  );
});

test.each([
  ['iOS', '/var/tmp/100% a/capture.png', '/var/tmp/100% a/capture.png'],
  ['Android', 'file:///storage/SD%20card/capture.png', '/storage/SD card/capture.png'],
])('returns a plain path on %s', async (_platform, location, expectedPath) => {
  jest.mocked(captureRef).mockResolvedValue(location);

  expect(await nativeViewCapture.captureView(view, options)).toBe(expectedPath);
});

test('rejects when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(nativeViewCapture.captureView(view, options)).rejects.toThrow('Failed to capture');
});
