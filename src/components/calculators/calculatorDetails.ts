import type { IconName } from '../../constants/icons';
import type { CalculatorId, GuideId } from '../../domain/contentIds';

export const CALCULATOR_STAGES = ['must', 'fermentation', 'stabilising', 'finishing'] as const;

interface CalculatorDetails {
  stage: (typeof CALCULATOR_STAGES)[number];
  icon: IconName;
  /** The guide that the method sheet links to. */
  guideId: GuideId;
}

export const CALCULATOR_DETAILS: Record<CalculatorId, CalculatorDetails> = {
  brixSg: { stage: 'must', icon: 'swap-horizontal', guideId: 'hydrometer' },
  sugarAddition: { stage: 'must', icon: 'cube-outline', guideId: 'fruit-wine' },
  sugarWater: { stage: 'must', icon: 'scale-outline', guideId: 'fruit-wine' },
  targetGravity: { stage: 'must', icon: 'trending-up', guideId: 'fruit-wine' },
  dilution: { stage: 'must', icon: 'water-outline', guideId: 'fruit-wine' },
  acid: { stage: 'must', icon: 'flask-outline', guideId: 'white-from-grapes' },
  temperatureCorrection: {
    stage: 'fermentation',
    icon: 'thermometer-outline',
    guideId: 'hydrometer',
  },
  refractometer: { stage: 'fermentation', icon: 'prism-outline', guideId: 'hydrometer' },
  nutrient: { stage: 'fermentation', icon: 'leaf-outline', guideId: 'mead' },
  abv: { stage: 'fermentation', icon: 'wine-outline', guideId: 'hydrometer' },
  sulfite: { stage: 'stabilising', icon: 'shield-checkmark-outline', guideId: 'stabilising' },
  sorbate: { stage: 'stabilising', icon: 'lock-closed-outline', guideId: 'stabilising' },
  backSweetening: { stage: 'finishing', icon: 'color-fill-outline', guideId: 'stabilising' },
  blending: { stage: 'finishing', icon: 'git-merge-outline', guideId: 'bottling' },
  bottleCount: { stage: 'finishing', icon: 'bottle-outline', guideId: 'bottling' },
};
