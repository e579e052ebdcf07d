import { clampToRange, type Range } from '../ranges';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, followed by a translation in points. */
export interface Zoom extends Point {
  scale: number;
}

export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const SCALE_RANGE: Range = { min: 1, max: 5 };
/** A swipe is measured where its velocity would carry it after this time. */
const PROJECTION_SECONDS = 0.15;
const SWIPE_WIDTH_FRACTION = 0.3;

/** Multiplies the scale by `factor`. The image point at `focus`, a viewport point, stays fixed. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  const scale = clampToRange(zoom.scale * factor, SCALE_RANGE);
  const appliedFactor = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + (zoom.x - focusX) * appliedFactor,
    y: focusY + (zoom.y - focusY) * appliedFactor,
  };
}

/** Limits the translation, so that no edge of an enlarged `image` moves inside `viewport`. */
export function clampZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const clampOffset = (offset: number, dimension: keyof Size): number => {
    const max = Math.max(0, (image[dimension] * fitScale * scale - viewport[dimension]) / 2);
    // Adding 0 turns negative zero into zero.
    return clampToRange(offset, { min: -max, max }) + 0;
  };
  return { scale, x: clampOffset(x, 'width'), y: clampOffset(y, 'height') };
}

/** Returns the change of page index for a released swipe. `velocityX` is in points per second. */
export function getSwipeStep(translationX: number, velocityX: number, width: number): -1 | 0 | 1 {
  const projectedX = translationX + velocityX * PROJECTION_SECONDS;
  if (Math.abs(projectedX) < width * SWIPE_WIDTH_FRACTION) return 0;
  // A flick back towards the start cancels the swipe.
  if (projectedX * translationX <= 0) return 0;
  return projectedX < 0 ? 1 : -1;
}
