import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, FLOATING_SHADOW, radius, spacing } from '../../constants/theme';
import { hasReadableContrast } from '../../domain/labels/colors';
import type { LabelDesign } from '../../domain/labels/design';
import { LABEL_HEIGHT, LABEL_WIDTH } from '../../domain/labels/geometry';
import { joinCaption } from '../../i18n/formatter';
import { Gradient } from '../common/Gradient';
import { Notice } from '../common/Notice';
import { LabelCanvas } from './LabelCanvas';

/** The fraction of the stage's height that the label takes. */
const LABEL_HEIGHT_FRACTION = 0.88;

interface LabelPreviewProps {
  design: LabelDesign;
  height: number;
  onImageError(): void;
}

export function LabelPreview({ design, height, onImageError }: LabelPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { title, vintage, styleText, abvText, freeText } = design;
  const description = t('labels.preview', {
    template: t(`labels.templates.${design.template}`),
    text: joinCaption(title, vintage?.toString(), styleText, abvText, freeText),
  });
  // A multiple of 5 gives a whole height too, so no edge of the label falls inside a pixel.
  const width = 5 * Math.floor((height * LABEL_HEIGHT_FRACTION * LABEL_WIDTH) / LABEL_HEIGHT / 5);

  return (
    <View style={[styles.stage, { height }]}>
      <Gradient color={colors.primary} direction="downRight" opacities={[0.18, 0.08, 0.02]} />
      <View accessible role="img" aria-label={description} style={styles.label}>
        <LabelCanvas design={design} width={width} onImageError={onImageError} />
      </View>
      {!hasReadableContrast(design) && (
        <View style={styles.warning}>
          <Notice message={t('labels.colors.lowContrast')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.md,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  label: { boxShadow: FLOATING_SHADOW },
  warning: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.card },
});
