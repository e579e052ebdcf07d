import { calculateCrushSulfiteDose, calculateSulfiteDose } from './sulfite';

const RED_WINE = {
  volumeL: 23,
  ph: 3.6,
  molecularSo2MgL: 0.5,
  freeSo2MgL: 1,
  salt: 'potassium',
  tabletMassG: 0.44,
  malolacticStatus: 'none',
  isRedWine: true,
  earlierSo2MgL: 0,
};

const calculateDose = overrides => calculateSulfiteDose({ ...RED_WINE, ...overrides });
const calculateCrushDose = overrides => calculateCrushSulfiteDose({ ...RED_WINE, ...overrides });

test('gives one dose as powder, tablets and solution', () => {
  expect(calculateDose()).toMatchObject({
    powderG: expect.closeTo(1.21, 2),
    tabletCount: expect.closeTo(2.75, 2),
    solutionMl: expect.closeTo(12.1, 1),
    isCapped: false,
  });
});

test('sodium metabisulfite needs less powder', () => {
  expect(calculateDose({ salt: 'sodium' }).powderG).toBeCloseTo(1.035, 3);
});

test('caps the target at 50 mg/L', () => {
  expect(calculateDose({ ph: 4.5 })).toMatchObject({ targetMgL: 50, isCapped: true });
});

test('gives no dose when free SO2 equals the displayed target', () => {
  expect(calculateDose({ freeSo2MgL: 31 }).status).toBe('sulfiteAtTarget');
});

test.each([
  [true, 119, 'dose'],
  [true, 120, 'totalSo2Exceeded'],
  [false, 169, 'dose'],
  [false, 170, 'totalSo2Exceeded'],
])(
  'with isRedWine %s and %d mg/L of earlier doses, the status is %s',
  (isRedWine, earlierSo2MgL, status) => {
    expect(calculateDose({ isRedWine, earlierSo2MgL }).status).toBe(status);
  },
);

test.each([
  ['planned', 'sulfiteBeforeMalolacticEnd'],
  ['active', 'sulfiteBeforeMalolacticEnd'],
  ['complete', 'dose'],
])('with malolactic fermentation %s, the status is %s', (malolacticStatus, status) => {
  expect(calculateDose({ malolacticStatus }).status).toBe(status);
});

test.each([
  ['none', 50],
  ['planned', 30],
])(
  'at crush with malolactic fermentation %s, the target is %d mg/L',
  (malolacticStatus, targetMgL) => {
    expect(calculateCrushDose({ malolacticStatus }).targetMgL).toBe(targetMgL);
  },
);

test('a crush dose is not given twice', () => {
  expect(calculateCrushDose({ earlierSo2MgL: 50 }).status).toBe('sulfiteAtTarget');
});
