import { useState, type ReactElement } from 'react';
import {
  Animated,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Size } from '../../domain/photos/viewerGeometry';
import type { Photo } from '../../domain/records/photo';
import { usePagerGesture } from '../../hooks/usePagerGesture';
import { usePhotoZoom } from '../../hooks/usePhotoZoom';
import { FullPhoto } from './FullPhoto';

interface PhotoPagerProps {
  photos: Photo[];
  /** The visible photo, an element of `photos`. */
  currentPhoto: Photo;
  onIndexChange(index: number): void;
}

/** Mounts only the visible photo and its two neighbours. */
export function PhotoPager({ photos, currentPhoto, onIndexChange }: PhotoPagerProps): ReactElement {
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const index = photos.indexOf(currentPhoto);
  const firstMountedIndex = Math.max(0, index - 1);
  const zoom = usePhotoZoom(currentPhoto, viewport);
  const { gesture, stripOffset } = usePagerGesture({
    index,
    pageCount: photos.length,
    pageWidth: viewport.width,
    zoom,
    onIndexChange,
  });
  const { x, y, scale } = zoom.values;
  const zoomStyle = { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  const getPageStyle = (pageIndex: number) => ({
    transform: [{ translateX: Animated.add(stripOffset, pageIndex * viewport.width) }],
  });

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports 0.
    if (layout.width > 0) setViewport(layout);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={measureViewport} style={styles.viewport}>
        {photos.slice(firstMountedIndex, index + 2).map((photo, offset) => (
          <Animated.View
            key={photo.id}
            aria-hidden={photo !== currentPhoto}
            style={[styles.page, getPageStyle(firstMountedIndex + offset)]}
          >
            <Animated.View style={[styles.fill, photo === currentPhoto && zoomStyle]}>
              <FullPhoto photo={photo} />
            </Animated.View>
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  fill: { flex: 1 },
});
