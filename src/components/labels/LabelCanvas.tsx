import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../context/ServicesContext';
import type { LabelDesign } from '../../domain/labels/design';
import { LABEL_HEIGHT, LABEL_WIDTH } from '../../domain/labels/geometry';
import { layOutLabel } from '../../domain/labels/labelLayout';
import { LABEL_TEMPLATES } from '../../domain/labels/templates';
import { getImagePath } from '../../services/imageFiles';
import { TEMPLATE_ARTWORK } from './artwork';
import { LabelTextLine } from './LabelTextLine';

interface LabelCanvasProps {
  design: LabelDesign;
  width: number;
  onImageLoad?(): void;
  onImageError?(): void;
}

/** Draws a label at any width. The preview, the thumbnails and the export all use it. */
export function LabelCanvas({
  design,
  width,
  onImageLoad,
  onImageError,
}: LabelCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { template, bgColor, textColor, imageFile } = design;
  const scale = width / LABEL_WIDTH;
  const height = LABEL_HEIGHT * scale;
  const Artwork = TEMPLATE_ARTWORK[template];
  const { bounds, outline } = LABEL_TEMPLATES[template].imageWindow;
  const lines = layOutLabel(design, t('labels.wording', { returnObjects: true }));

  return (
    <View aria-hidden style={[styles.label, { width, height, backgroundColor: bgColor }]}>
      {imageFile !== null && (
        <Image
          source={{ uri: fileSystem.getUri(getImagePath(fileSystem, imageFile)) }}
          resizeMode="cover"
          // Android fades an image in, and a capture would catch it half transparent.
          fadeDuration={0}
          onLoad={onImageLoad}
          onError={onImageError}
          style={[
            styles.image,
            {
              left: bounds.x * scale,
              top: bounds.y * scale,
              width: bounds.width * scale,
              height: bounds.height * scale,
            },
          ]}
        />
      )}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height} viewBox={`0 0 ${LABEL_WIDTH} ${LABEL_HEIGHT}`}>
          {imageFile !== null && (
            <Path
              d={`M0 0H${LABEL_WIDTH}V${LABEL_HEIGHT}H0Z${outline}`}
              fillRule="evenodd"
              fill={bgColor}
            />
          )}
          <Artwork
            bgColor={bgColor}
            textColor={textColor}
            hasImage={imageFile !== null}
            hasVintage={design.vintage !== null}
          />
          {lines.map((line, index) => (
            <LabelTextLine key={index} line={line} palette={design} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { overflow: 'hidden' },
  image: { position: 'absolute' },
});
