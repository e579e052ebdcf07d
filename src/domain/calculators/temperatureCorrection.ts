import type { Range } from '../ranges';
import { convertFromCelsius } from '../units';

/** 60 °F and 20 °C. */
export const CALIBRATION_TEMPS_C = [15.56, 20] as const;
/** The domain of the density polynomial. */
export const SAMPLE_TEMP_C_RANGE: Range = { min: 0, max: 55 };
/** The polynomial describes water. Outside this range, a must deviates by 0.001 or more. */
export const ACCURATE_TEMP_C_RANGE: Range = { min: 10, max: 35 };

export function correctSgForTemperature({
  sg,
  sampleTempC,
  calibrationTempC,
}: {
  sg: number;
  sampleTempC: number;
  calibrationTempC: number;
}): number {
  return (sg * calculateExpansionFactor(sampleTempC)) / calculateExpansionFactor(calibrationTempC);
}

function calculateExpansionFactor(tempC: number): number {
  const tempF = convertFromCelsius(tempC, 'F');
  return (
    1.00130346 - 1.34722124e-4 * tempF + 2.04052596e-6 * tempF ** 2 - 2.32820948e-9 * tempF ** 3
  );
}
