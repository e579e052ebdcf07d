import { buildAddition, buildHistory } from '../../../test/factories';
import publishedValues from '../../../test/fixtures/publishedValues.json';
import { calculateAbv, convertBrixToSg, convertSgToBrix } from '../gravity';
import { createSolution } from '../mixtures';
import { calculateAcidDose, calculateDeacidifierDose } from './acid';
import { scaleSweeteningTrial } from './backSweetening';
import { calculateBlendAdditionL } from './blending';
import { calculateBottleCount } from './bottleCount';
import { listSulfiteDoses } from './earlierDoses';
import { calculateNutrientDose } from './nutrient';
import { calculateSorbateDose } from './sorbate';
import {
  calculateBrixAfterSugar,
  calculateBrixFromWeights,
  calculatePotentialAbv,
  calculateSugarGL,
  calculateSweetenerDose,
} from './sugar';
import { calculateFreeSo2Target, calculateSulfiteDose, SO2_FRACTIONS } from './sulfite';
import { correctSgForTemperature } from './temperatureCorrection';

function calculateLoggedSo2Mg(amount, unit) {
  const addition = buildAddition({ ingredient: 'Potassium metabisulfite', amount, unit });
  return listSulfiteDoses(buildHistory({ additions: [addition] }))[0].massMg;
}

/** The published dose can exceed the free SO2 cap, so a dose of 10 mg/L is scaled. */
function calculatePowderG({ volumeL, so2MgPerL }) {
  const { powderG } = calculateSulfiteDose({
    volumeL,
    ph: 4,
    molecularSo2MgL: 0.8,
    freeSo2MgL: 40,
    salt: 'potassium',
    tabletMassG: 0.44,
    malolacticStatus: 'none',
    isRedWine: false,
    earlierSo2MgL: 0,
  });
  return (powderG * so2MgPerL) / 10;
}

/** Infers the product's nitrogen content from the dose that closes a gap of 10 mg/L. */
function calculateYanMgL({ nutrient, massG, volumeL }) {
  const { totalG } = calculateNutrientDose({
    volumeL,
    nutrient,
    originalSg: 1.09,
    nitrogenNeed: 'medium',
    mustYanMgL: convertSgToBrix(1.09) * 9 - 10,
    abvPercent: 0,
    earlierGL: {},
  });
  return (10 * massG) / totalG;
}

const CALCULATIONS = {
  brixToSg: ({ brix }) => convertBrixToSg(brix),
  sgToBrix: ({ sg }) => convertSgToBrix(sg),
  brixFromWeights: ({ sugarMass, waterMass }) =>
    calculateBrixFromWeights({ sugarG: sugarMass, waterG: waterMass }),
  sugarGPerL: ({ sg }) => calculateSugarGL(convertSgToBrix(sg)),
  sugarToTargetG: ({ volumeL, sg, targetSg }) =>
    calculateSweetenerDose({ volumeL, currentSg: sg, targetSg, sweetener: 'sugar' }).massG,
  sgAfterSugar: ({ volumeL, sg, sugarG }) => {
    const must = createSolution(volumeL, sg);
    return convertBrixToSg(
      calculateBrixAfterSugar({ mustG: must.massG, mustBrix: must.brix, sugarG }),
    );
  },
  sugarVolumeL: ({ sugarG }) =>
    scaleSweeteningTrial({ volumeL: 100, trialG: sugarG / 100, trialMl: 1000, sweetener: 'sugar' })
      .finalVolumeL - 100,
  abv: ({ og, fg }) => calculateAbv(og, fg),
  potentialAbv: ({ brix }) => calculatePotentialAbv(convertBrixToSg(brix)),
  freeSo2TargetMgPerL: ({ ph, molecularMgPerL }) =>
    calculateFreeSo2Target({ ph, molecularSo2MgL: molecularMgPerL }),
  potassiumMetabisulfiteG: calculatePowderG,
  so2FromPotassiumMetabisulfiteMgPerL: ({ volumeL, massG }) =>
    calculateLoggedSo2Mg(massG, 'g') / volumeL,
  so2FromStockSolutionMgPerL: ({ volumeL, solutionMl }) =>
    calculateLoggedSo2Mg(solutionMl, 'ml') / volumeL,
  so2MassFraction: ({ salt }) => SO2_FRACTIONS[salt],
  hydrometerCorrectionSg: ({ sg, sampleC, calibrationC }) =>
    correctSgForTemperature({ sg, sampleTempC: sampleC, calibrationTempC: calibrationC }) - sg,
  acidAdditionG: ({ acid, volumeL, taIncreaseGPerL }) =>
    calculateAcidDose({ acid, volumeL, taGL: 5, targetTaGL: 5 + taIncreaseGPerL, ph: null }).massG,
  deacidifierG: ({ agent, volumeL, taDecreaseGPerL }) =>
    calculateDeacidifierDose({
      deacidifier: agent,
      volumeL,
      taGL: 9,
      targetTaGL: 9 - taDecreaseGPerL,
    }).massG,
  pearsonAddition: ({ baseAmount, baseValue, additionValue, targetValue }) =>
    calculateBlendAdditionL({
      volumeL: baseAmount,
      baseValue,
      addedValue: additionValue,
      targetValue,
    }),
  potassiumSorbateMgPerL: ({ abv, ph }) =>
    calculateSorbateDose({
      volumeL: 1000,
      abvPercent: abv,
      ph,
      malolacticStatus: 'none',
      earlierSorbicAcidMgL: 0,
    }).massG,
  yanFromNutrientMgPerL: calculateYanMgL,
  bottleCount: ({ volumeL, bottleMl }) =>
    calculateBottleCount({ volumeL, bottleSizeMl: bottleMl }).bottleCount,
};

describe.each(Object.entries(publishedValues))('%s', (calculationName, cases) => {
  test.each(cases)('$input gives $expected ($source)', ({ input, expected, tolerance }) => {
    const actual = CALCULATIONS[calculationName](input);

    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);
  });
});
