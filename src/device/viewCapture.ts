import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface CaptureOptions {
  widthPx: number;
  heightPx: number;
  format: 'png' | 'jpg';
}

export interface ViewCapture {
  /** Renders a laid-out view and returns the path of a temporary image file. */
  captureView(view: RefObject<View | null>, options: CaptureOptions): Promise<string>;
}
