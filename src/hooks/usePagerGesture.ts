import { useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { getSwipeStep } from '../domain/photos/viewerGeometry';
import { useEaseTo } from './useEaseTo';
import type { PhotoZoom } from './usePhotoZoom';

/** The fraction of a drag that applies beyond the first or the last page. */
const OVERSCROLL_FACTOR = 0.3;
const MAX_TAP_DISTANCE = 20;

interface PagerOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  zoom: PhotoZoom;
  onIndexChange(index: number): void;
}

interface PagerGesture {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** The translation of a strip in which page `n` starts at `n * pageWidth`. */
  stripOffset: Animated.Value;
}

/** A drag changes the page, or pans a zoomed photo. A pinch or a double tap zooms. */
export function usePagerGesture({
  index,
  pageCount,
  pageWidth,
  zoom,
  onIndexChange,
}: PagerOptions): PagerGesture {
  const easeTo = useEaseTo();
  const restingOffset = -index * pageWidth;
  const [stripOffset] = useState(() => new Animated.Value(restingOffset));
  const previousIndex = useRef(index);
  const isSwiping = useRef(false);

  useLayoutEffect(() => {
    // Only adjacent pages are mounted, so an animation over a longer distance would be blank.
    if (Math.abs(index - previousIndex.current) === 1) easeTo(stripOffset, restingOffset);
    else stripOffset.setValue(restingOffset);
    previousIndex.current = index;
  }, [index, restingOffset, stripOffset, easeTo]);

  const hasPage = (step: number): boolean => index + step >= 0 && index + step < pageCount;

  const pan = usePanGesture({
    testID: 'photoPan',
    averageTouches: true,
    onBegin: () => {
      isSwiping.current = !zoom.isZoomed();
    },
    onUpdate: ({ translationX, changeX, changeY }) => {
      if (isSwiping.current) {
        const factor = hasPage(-Math.sign(translationX)) ? 1 : OVERSCROLL_FACTOR;
        stripOffset.setValue(restingOffset + translationX * factor);
      } else {
        zoom.translateBy({ x: changeX, y: changeY });
      }
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      if (!isSwiping.current) return;
      const step = canceled ? 0 : getSwipeStep(translationX, velocityX, pageWidth);
      if (step !== 0 && hasPage(step)) onIndexChange(index + step);
      else easeTo(stripOffset, restingOffset);
    },
  });

  const pinch = usePinchGesture({
    testID: 'photoPinch',
    onActivate: () => {
      isSwiping.current = false;
      easeTo(stripOffset, restingOffset);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoom.scaleBy(scaleChange, { x: focalX, y: focalY }),
  });

  const doubleTap = useTapGesture({
    testID: 'photoDoubleTap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: zoom.toggleZoom,
  });

  return { gesture: useSimultaneousGestures(pan, pinch, doubleTap), stripOffset };
}
