import type { ComponentType } from 'react';
import type { CalculatorId } from '../../domain/contentIds';
import { AbvCalculator } from './AbvCalculator';
import { AcidCalculator } from './AcidCalculator';
import { BackSweeteningCalculator } from './BackSweeteningCalculator';
import { BlendingCalculator } from './BlendingCalculator';
import { BottleCountCalculator } from './BottleCountCalculator';
import { BrixSgCalculator } from './BrixSgCalculator';
import { DilutionCalculator } from './DilutionCalculator';
import { NutrientCalculator } from './NutrientCalculator';
import { RefractometerCalculator } from './RefractometerCalculator';
import { SorbateCalculator } from './SorbateCalculator';
import { SugarAdditionCalculator } from './SugarAdditionCalculator';
import { SugarWaterCalculator } from './SugarWaterCalculator';
import { SulfiteCalculator } from './SulfiteCalculator';
import { TargetGravityCalculator } from './TargetGravityCalculator';
import { TemperatureCalculator } from './TemperatureCalculator';
import type { CalculatorProps } from './layout/CalculatorLayout';

export const CALCULATOR_COMPONENTS: Record<CalculatorId, ComponentType<CalculatorProps>> = {
  brixSg: BrixSgCalculator,
  sugarAddition: SugarAdditionCalculator,
  sugarWater: SugarWaterCalculator,
  targetGravity: TargetGravityCalculator,
  dilution: DilutionCalculator,
  acid: AcidCalculator,
  temperatureCorrection: TemperatureCalculator,
  refractometer: RefractometerCalculator,
  nutrient: NutrientCalculator,
  abv: AbvCalculator,
  sulfite: SulfiteCalculator,
  sorbate: SorbateCalculator,
  backSweetening: BackSweeteningCalculator,
  blending: BlendingCalculator,
  bottleCount: BottleCountCalculator,
};
