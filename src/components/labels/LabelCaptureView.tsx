import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { LabelDesign } from '../../domain/labels/design';
import { LABEL_WIDTH } from '../../domain/labels/geometry';
import { LabelCanvas } from './LabelCanvas';

interface LabelCaptureViewProps {
  design: LabelDesign;
  /** Called once the label is laid out and its image has loaded. */
  onReady(view: RefObject<View | null>): void;
  onError(): void;
}

/**
 * The label at print resolution, to be rendered behind an opaque screen. Android only rescales a
 * captured bitmap, so a capture of the small preview would be blurred.
 */
export function LabelCaptureView({
  design,
  onReady,
  onError,
}: LabelCaptureViewProps): ReactElement {
  const view = useRef<View>(null);
  const [isImagePending, setIsImagePending] = useState(design.imageFile !== null);
  const reportReady = useEffectEvent(() => onReady(view));

  useEffect(() => {
    if (isImagePending) return undefined;
    // Native views are mounted on the frame after the commit, and drawn by the one after that.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => reportReady());
    });
    return () => cancelAnimationFrame(frameId);
  }, [isImagePending]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <View ref={view} collapsable={false} testID="labelCapture" style={styles.target}>
        <LabelCanvas
          design={design}
          width={LABEL_WIDTH / PixelRatio.get()}
          onImageLoad={() => setIsImagePending(false)}
          onImageError={onError}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  target: { position: 'absolute', left: 0, top: 0 },
});
