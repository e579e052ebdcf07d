import { calculateSorbateDose } from './sorbate';

const WINE = {
  volumeL: 23,
  abvPercent: 12,
  ph: 3.3,
  malolacticStatus: 'none',
  earlierSorbicAcidMgL: 0,
};

const calculateDose = overrides => calculateSorbateDose({ ...WINE, ...overrides });

test('an unknown pH raises the dose by 35%', () => {
  expect(calculateDose({ ph: null }).sorbicAcidMgL).toBeCloseTo(135);
});

test('caps sorbic acid at 200 mg/L', () => {
  expect(calculateDose({ abvPercent: 6 })).toMatchObject({ sorbicAcidMgL: 200, isCapped: true });
});

test.each([{ abvPercent: 9.9 }, { abvPercent: 14.1 }, { ph: 3.6 }])(
  '%j lies outside the published table',
  overrides => {
    expect(calculateDose(overrides).isTabulated).toBe(false);
  },
);

test.each([
  ['planned', 'sorbateWithMalolactic'],
  ['active', 'sorbateWithMalolactic'],
  ['complete', 'sorbateAfterMalolactic'],
])('gives no dose with malolactic fermentation %s', (malolacticStatus, status) => {
  expect(calculateDose({ malolacticStatus })).toEqual({ status });
});

test('subtracts earlier doses', () => {
  expect(calculateDose({ earlierSorbicAcidMgL: 50 }).massG).toBeCloseTo(calculateDose().massG / 2);
});

test('gives no dose once the rounded full dose is logged', () => {
  expect(calculateDose({ earlierSorbicAcidMgL: 99.9 }).status).toBe('sorbateAtTarget');
});
