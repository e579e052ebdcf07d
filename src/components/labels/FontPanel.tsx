import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Svg, { Rect, Text } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { TEXT_SCALE_RANGE } from '../../domain/labels/design';
import { FONT_IDS, LABEL_FONTS, type FontId } from '../../domain/labels/fonts';
import type { LabelFormControl } from '../../hooks/useLabelForm';
import { FieldMessage } from '../common/form/FieldFrame';
import { OptionTiles } from './OptionTiles';
import { ValueSlider } from './ValueSlider';

const TILE_SIZE = 65;
const SAMPLE_FONT_SIZE = 28;
const SAMPLE_BASELINE_Y = 43;

const convertToPercent = (scale: number): number => Math.round(scale * 100);

export function FontPanel({ control }: { control: LabelFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: font } = useController({ control, name: 'font' });
  const { field: textScale } = useController({ control, name: 'textScale' });

  return (
    <>
      <OptionTiles<FontId>
        label={t('labels.font.label')}
        options={FONT_IDS.map(value => ({ value, label: t(`labels.fonts.${value}`) }))}
        value={font.value}
        onChange={font.onChange}
        renderTile={fontId => (
          <Svg width={TILE_SIZE} height={TILE_SIZE}>
            <Rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.paper} />
            <Text
              x={TILE_SIZE / 2}
              y={SAMPLE_BASELINE_Y}
              textAnchor="middle"
              fontFamily={LABEL_FONTS[fontId].family}
              fontSize={SAMPLE_FONT_SIZE * LABEL_FONTS[fontId].sizeFactor}
              fill={colors.background}
            >
              {t('labels.font.sample')}
            </Text>
          </Svg>
        )}
      />
      <ValueSlider
        label={t('labels.font.size')}
        value={convertToPercent(textScale.value)}
        unit={t('common.units.percent')}
        range={{
          min: convertToPercent(TEXT_SCALE_RANGE.min),
          max: convertToPercent(TEXT_SCALE_RANGE.max),
        }}
        step={5}
        onChange={percent => textScale.onChange(percent / 100)}
      />
      <FieldMessage hint={t('labels.font.sizeHint')} />
    </>
  );
}
