import fc from 'fast-check';
import { convertBrixToSg, convertSgToBrix } from '../gravity';
import {
  calculateBlend,
  createSolution,
  mixSolutions,
  SWEETENER_BRIX,
  WATER_DENSITY_G_PER_L,
} from '../mixtures';
import { convertToGrams } from '../units';
import { ACIDS, calculateAcidDose } from './acid';
import { calculateSweetenerForSugarLevel } from './backSweetening';
import { calculateBlendAdditionL } from './blending';
import { calculateBottleCount } from './bottleCount';
import { calculateNutrientDose, NITROGEN_NEEDS } from './nutrient';
import { convertToWeighable } from './quantities';
import { calculateSorbateDose } from './sorbate';
import { calculateDilution, calculateSweetenerDose, SWEETENERS } from './sugar';
import { calculateSulfiteDose } from './sulfite';
import { correctSgForTemperature } from './temperatureCorrection';

/** Uniform over the range. `fc.double` would cluster near zero. */
function generateNumber(min, max) {
  return fc.integer({ min: 0, max: 100_000 }).map(step => min + ((max - min) * step) / 100_000);
}

function assertProperty(arbitraries, predicate) {
  fc.assert(fc.property(fc.record(arbitraries), predicate), { seed: 1811, numRuns: 300 });
}

const volumeL = generateNumber(0.1, 1000);
const sweetener = fc.constantFrom(...SWEETENERS);
const ph = generateNumber(2.5, 4.5);

test('Brix converts to SG and back within 0.04', () => {
  assertProperty({ brix: generateNumber(-5, 40) }, ({ brix }) => {
    expect(Math.abs(convertSgToBrix(convertBrixToSg(brix)) - brix)).toBeLessThan(0.04);
  });
});

test('mixing in the sweetener dose reaches the target gravity', () => {
  const gravities = {
    currentSg: generateNumber(0.98, 1.08),
    targetSg: generateNumber(1.081, 1.178),
  };
  assertProperty({ volumeL, sweetener, ...gravities }, input => {
    const dose = {
      massG: calculateSweetenerDose(input).massG,
      brix: SWEETENER_BRIX[input.sweetener],
    };
    const mixture = mixSolutions(createSolution(input.volumeL, input.currentSg), dose);
    expect(mixture.brix).toBeCloseTo(convertSgToBrix(input.targetSg), 6);
  });
});

test('mixing in the water dose reaches the target gravity', () => {
  const gravities = { currentSg: generateNumber(1.1, 1.2), targetSg: generateNumber(1.001, 1.099) };
  assertProperty({ volumeL, ...gravities }, input => {
    const water = { massG: calculateDilution(input).waterL * WATER_DENSITY_G_PER_L, brix: 0 };
    const mixture = mixSolutions(createSolution(input.volumeL, input.currentSg), water);
    expect(mixture.brix).toBeCloseTo(convertSgToBrix(input.targetSg), 6);
  });
});

test('back-sweetening reaches the target sugar level in the enlarged volume', () => {
  const levels = { currentSugarGL: generateNumber(0, 20), targetSugarGL: generateNumber(21, 470) };
  assertProperty({ volumeL, sweetener, ...levels }, input => {
    const { massG, finalVolumeL } = calculateSweetenerForSugarLevel(input);
    const sugarG =
      input.volumeL * input.currentSugarGL + (massG * SWEETENER_BRIX[input.sweetener]) / 100;
    expect(sugarG / finalVolumeL).toBeCloseTo(input.targetSugarGL, 6);
  });
});

test('blending in the calculated volume reaches the target', () => {
  const values = {
    baseValue: generateNumber(0, 15),
    targetValue: generateNumber(16, 24),
    addedValue: generateNumber(25, 96),
  };
  assertProperty({ volumeL, ...values }, input => {
    const blendValue = calculateBlend([
      { volumeL: input.volumeL, value: input.baseValue },
      { volumeL: calculateBlendAdditionL(input), value: input.addedValue },
    ]);
    expect(blendValue).toBeCloseTo(input.targetValue, 6);
  });
});

test('a reading at the calibration temperature needs no correction', () => {
  assertProperty(
    { sg: generateNumber(0.98, 1.2), tempC: generateNumber(0, 55) },
    ({ sg, tempC }) => {
      expect(
        correctSgForTemperature({ sg, sampleTempC: tempC, calibrationTempC: tempC }),
      ).toBeCloseTo(sg, 10);
    },
  );
});

test('a sulfite dose passes neither the free nor the total limit', () => {
  const wine = {
    molecularSo2MgL: generateNumber(0.1, 2),
    freeSo2MgL: generateNumber(0, 60),
    earlierSo2MgL: generateNumber(0, 250),
    isRedWine: fc.boolean(),
  };
  assertProperty({ volumeL, ph, ...wine }, input => {
    const result = calculateSulfiteDose({
      ...input,
      salt: 'potassium',
      tabletMassG: 0.44,
      malolacticStatus: 'none',
    });
    fc.pre(result.status === 'dose');
    const addedMgL = (result.powderG * 576) / input.volumeL - 1e-6;
    expect(input.freeSo2MgL + addedMgL).toBeLessThanOrEqual(50);
    expect(input.earlierSo2MgL + addedMgL).toBeLessThanOrEqual(input.isRedWine ? 150 : 200);
  });
});

test('a sorbate dose never takes sorbic acid past 200 mg/L', () => {
  const wine = { abvPercent: generateNumber(0, 30), earlierSorbicAcidMgL: generateNumber(0, 220) };
  assertProperty({ volumeL, ph: fc.option(ph), ...wine }, input => {
    const result = calculateSorbateDose({ ...input, malolacticStatus: 'none' });
    fc.pre(result.status === 'dose');
    expect(input.earlierSorbicAcidMgL + (result.massG * 746) / input.volumeL).toBeLessThan(200.001);
  });
});

test('an acid dose never passes 4 g/L, or 1 g/L of citric acid', () => {
  const acidities = { taGL: generateNumber(0, 9), targetTaGL: generateNumber(0, 12) };
  assertProperty({ volumeL, acid: fc.constantFrom(...ACIDS), ...acidities }, input => {
    const result = calculateAcidDose({ ...input, ph: null });
    fc.pre(result.status === 'dose');
    expect(result.massG / input.volumeL).toBeLessThan(input.acid === 'citric' ? 1.001 : 4.001);
  });
});

test('a DAP dose never takes the total past 0.96 g/L', () => {
  const must = {
    originalSg: generateNumber(1, 1.2),
    nitrogenNeed: fc.constantFrom(...NITROGEN_NEEDS),
    mustYanMgL: generateNumber(0, 300),
    earlierGL: fc.record({ dap: generateNumber(0, 1) }),
  };
  assertProperty({ volumeL, ...must }, input => {
    const result = calculateNutrientDose({ ...input, nutrient: 'dap', abvPercent: 0 });
    fc.pre(result.status === 'dose');
    expect(input.earlierGL.dap + result.doseG / input.volumeL).toBeLessThan(0.9601);
  });
});

test('the bottles and the remainder add up to the volume', () => {
  assertProperty({ volumeL, bottleSizeMl: fc.integer({ min: 10, max: 30_000 }) }, input => {
    const { bottleCount, remainderMl } = calculateBottleCount(input);
    expect(bottleCount * input.bottleSizeMl + remainderMl).toBeCloseTo(input.volumeL * 1000, 3);
    expect(remainderMl).toBeLessThan(input.bottleSizeMl);
  });
});

test('a displayed mass is within 0.5% of the dose, however small', () => {
  const weightUnit = fc.constantFrom('g', 'oz');
  assertProperty({ exponent: generateNumber(-4, 6), weightUnit }, input => {
    const massG = 10 ** input.exponent;
    const { amount, unit } = convertToWeighable(massG, input.weightUnit);
    expect(Math.abs(convertToGrams(amount, unit) / massG - 1)).toBeLessThanOrEqual(0.005);
  });
});
