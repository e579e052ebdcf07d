import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';
import { convertUriToPath } from './fileSystem';

const JPEG_QUALITY = 0.95;

export const nativeViewCapture: ViewCapture = {
  captureView: async (view, { widthPx, heightPx, format }) => {
    const location = await captureRef(view, {
      width: widthPx,
      height: heightPx,
      // Without this, iOS reads `width` and `height` as points.
      sizeUnit: 'px',
      format,
      quality: JPEG_QUALITY,
      result: 'tmpfile',
      // The default iOS strategy can fail for a view that is covered or outside the screen.
      useRenderInContext: true,
    });
    // Android returns a file URI, and iOS returns a path.
    return location.startsWith('file://') ? convertUriToPath(location) : location;
  },
};
