import { BOTTLING_LIMITS, type BottlingRisk } from '../domain/bottles/bottlingRisks';
import type { Formatter } from './formatter';
import { i18n } from '.';

/** Names what the journal lacks to rule out fermentation in the bottle. */
export function describeBottlingRisk(risk: BottlingRisk, formatter: Formatter): string {
  const limits = {
    days: BOTTLING_LIMITS.stableDayCount,
    movement: formatter.formatFixed(BOTTLING_LIMITS.maxSgMovement, 3),
    dryGravity: formatter.formatGravity(BOTTLING_LIMITS.maxDrySg),
  };
  if (risk.kind === 'noHydrometerReading' || risk.kind === 'notStable') {
    return i18n.t(`bottles.risks.${risk.kind}`, limits);
  }
  const [stabilizer, otherStabilizer] = risk.missingStabilizers;
  return i18n.t(`bottles.risks.${risk.kind}`, {
    ...limits,
    gravity: formatter.formatGravity(risk.sg),
    missing: i18n.t(
      `bottles.risks.missing.${stabilizer && !otherStabilizer ? stabilizer : 'both'}`,
    ),
  });
}
