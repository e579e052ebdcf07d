import { calculateBottleCount } from '../domain/calculators/bottleCount';
import { calculateSorbateDose } from '../domain/calculators/sorbate';
import { calculateFreeSo2Target } from '../domain/calculators/sulfite';
import bottling from './guides/bottling.json';
import stabilising from './guides/stabilising.json';

const US_GALLON_L = 3.785;

/** Returns the leading number of each cell in the table whose first column is `firstColumn`. */
function parseTable(guide, firstColumn) {
  return guide.sections
    .flatMap(section => section.blocks)
    .find(block => block.type === 'table' && block.columns[0] === firstColumn)
    .rows.map(row => row.map(cell => parseFloat(cell)));
}

test.each(parseTable(stabilising, 'pH'))(
  'the free SO2 row for pH %d agrees with the calculator',
  (ph, redMgL, whiteMgL) => {
    const expectedMgL = [0.5, 0.8]
      .map(molecularSo2MgL => Math.round(calculateFreeSo2Target({ ph, molecularSo2MgL })))
      // A target above the 50 mg/L cap is replaced by advice, which parses as NaN.
      .map(targetMgL => (targetMgL > 50 ? NaN : targetMgL));
    expect([redMgL, whiteMgL]).toEqual(expectedMgL);
  },
);

test.each(parseTable(stabilising, 'Potassium sorbate at'))(
  'the sorbate row for ABV %d agrees with the calculator',
  (abvPercent, metricMassG, usMassG) => {
    const calculateMassG = volumeL =>
      calculateSorbateDose({
        volumeL,
        abvPercent,
        ph: null,
        malolacticStatus: 'none',
        earlierSorbicAcidMgL: 0,
      }).massG;
    expect(metricMassG).toBeCloseTo(calculateMassG(4.5), 1);
    expect(usMassG).toBeCloseTo(calculateMassG(US_GALLON_L), 1);
  },
);

test.each(parseTable(bottling, 'Wine'))(
  'the bottle row for %d L agrees with the calculator',
  (volumeL, fullBottleCount, halfBottleCount) => {
    expect([fullBottleCount, halfBottleCount]).toEqual(
      [750, 375].map(bottleSizeMl => calculateBottleCount({ volumeL, bottleSizeMl }).bottleCount),
    );
  },
);
