import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Inputs } from '../../domain/calculators/inputs';
import {
  ACCURATE_TEMP_C_RANGE,
  CALIBRATION_TEMPS_C,
  correctSgForTemperature,
} from '../../domain/calculators/temperatureCorrection';
import { convertSgToBrix } from '../../domain/gravity';
import { isInRange, SG_RANGE } from '../../domain/ranges';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { FieldFrame } from '../common/form/FieldFrame';
import { SegmentedControl } from '../common/SegmentedControl';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createReadingEntry, createRefusal, type Outcome } from './layout/outcome';

export function TemperatureCalculator(props: CalculatorProps): ReactElement {
  const { t } = useTranslation();
  const calibrationTempC = useSetting('hydrometerCalibrationTempC');
  const updateSettings = useUpdateSettings();
  const label = t('calculators.temperatureCorrection.calibration');
  const [fahrenheitStandard, celsiusStandard] = CALIBRATION_TEMPS_C;

  return (
    <CalculatorLayout
      {...props}
      rows={[['hydrometerSg', 'sampleTempC']]}
      describeOutcome={(inputs, context) => describeCorrection(context, inputs, calibrationTempC)}
    >
      <FieldFrame label={label} hint={t('calculators.temperatureCorrection.calibrationHint')}>
        <SegmentedControl<number>
          label={label}
          options={[
            {
              value: celsiusStandard,
              label: t('calculators.temperatureCorrection.celsiusStandard'),
            },
            {
              value: fahrenheitStandard,
              label: t('calculators.temperatureCorrection.fahrenheitStandard'),
            },
          ]}
          value={calibrationTempC}
          onChange={hydrometerCalibrationTempC => updateSettings({ hydrometerCalibrationTempC })}
        />
      </FieldFrame>
    </CalculatorLayout>
  );
}

function describeCorrection(
  context: CalculatorContext,
  { hydrometerSg, sampleTempC }: Inputs<'hydrometerSg' | 'sampleTempC'>,
  calibrationTempC: number,
): Outcome {
  const { t, formatter } = context;
  const sg = correctSgForTemperature({ sg: hydrometerSg, sampleTempC, calibrationTempC });
  if (!isInRange(sg, SG_RANGE)) return createRefusal(context, 'implausibleSg');

  const correction =
    formatter.units.gravityUnit === 'sg'
      ? formatter.formatFixed(sg - hydrometerSg, 4)
      : formatter.formatFixed(convertSgToBrix(sg) - convertSgToBrix(hydrometerSg), 2);
  return {
    status: 'answer',
    label: t('calculators.result.correctedGravity'),
    value: formatter.formatGravity(sg),
    caption: t('calculators.temperatureCorrection.caption', {
      temperature: formatter.formatTemperature(calibrationTempC),
    }),
    statistics: [
      { label: t('calculators.result.uncorrected'), value: formatter.formatGravity(hydrometerSg) },
      {
        label: t('calculators.temperatureCorrection.correction'),
        value: sg > hydrometerSg ? `+${correction}` : correction,
      },
    ],
    warnings: [
      !isInRange(sampleTempC, ACCURATE_TEMP_C_RANGE) &&
        t('calculators.temperatureCorrection.inaccurate', {
          min: formatter.formatTemperature(ACCURATE_TEMP_C_RANGE.min),
          max: formatter.formatTemperature(ACCURATE_TEMP_C_RANGE.max),
        }),
    ],
    entry: createReadingEntry(sg, { tempC: sampleTempC }),
  };
}
