import { useEffect, useRef, useState } from 'react';
import { Animated, Image } from 'react-native';
import {
  clampZoom,
  IDENTITY_ZOOM,
  scaleZoom,
  type Point,
  type Size,
  type Zoom,
} from '../domain/photos/viewerGeometry';
import type { Photo } from '../domain/records/photo';
import { useEaseTo } from './useEaseTo';
import { usePhotoUri } from './usePhotos';

const TOGGLED_SCALE = 2.5;
const ZOOM_KEYS = ['scale', 'x', 'y'] as const;

export interface PhotoZoom {
  values: Record<keyof Zoom, Animated.Value>;
  isZoomed(): boolean;
  scaleBy(factor: number, focus: Point): void;
  translateBy(change: Point): void;
  toggleZoom(focus: Point): void;
}

/** The zoom of `photo` inside `viewport`. It resets when the photo changes. */
export function usePhotoZoom(photo: Photo, viewport: Size): PhotoZoom {
  const easeTo = useEaseTo();
  const { data: uri } = usePhotoUri(photo, 'full');
  const zoom = useRef(IDENTITY_ZOOM);
  const imageSize = useRef<Size | null>(null);
  const [values] = useState(() => ({
    scale: new Animated.Value(IDENTITY_ZOOM.scale),
    x: new Animated.Value(IDENTITY_ZOOM.x),
    y: new Animated.Value(IDENTITY_ZOOM.y),
  }));

  useEffect(() => {
    let isCurrent = true;
    const storeSize = (size: Size | null): void => {
      if (isCurrent) imageSize.current = size;
    };
    storeSize(null);
    zoom.current = IDENTITY_ZOOM;
    ZOOM_KEYS.forEach(key => values[key].setValue(IDENTITY_ZOOM[key]));
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => storeSize({ width, height }),
        () => storeSize(null),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [photo.id, uri, values]);

  function applyZoom(nextZoom: Zoom, isAnimated = false): void {
    // An image that is missing, undecodable or still loading has no size and cannot be zoomed.
    if (!imageSize.current) return;
    const clampedZoom = clampZoom(nextZoom, imageSize.current, viewport);
    zoom.current = clampedZoom;
    for (const key of ZOOM_KEYS) {
      if (isAnimated) easeTo(values[key], clampedZoom[key]);
      else values[key].setValue(clampedZoom[key]);
    }
  }

  const isZoomed = (): boolean => zoom.current.scale > IDENTITY_ZOOM.scale;
  return {
    values,
    isZoomed,
    scaleBy: (factor, focus) => applyZoom(scaleZoom(zoom.current, factor, focus, viewport)),
    translateBy: ({ x, y }) =>
      applyZoom({ ...zoom.current, x: zoom.current.x + x, y: zoom.current.y + y }),
    toggleZoom: focus =>
      applyZoom(
        isZoomed() ? IDENTITY_ZOOM : scaleZoom(zoom.current, TOGGLED_SCALE, focus, viewport),
        true,
      ),
  };
}
