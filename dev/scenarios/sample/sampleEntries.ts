import { inferCategory } from '../../../src/domain/additions/ingredients';
import {
  additionSchema,
  type Addition,
  type AdditionUnit,
} from '../../../src/domain/records/addition';
import type { JournalRecords } from '../../../src/domain/records/journalRecords';
import { tastingNoteSchema, type TastingNote } from '../../../src/domain/records/tastingNote';
import { BATCH_AGES, type SampleBatchId } from './sampleBatches';
import { getDaysAgo } from './sampleTime';

type AdditionRow = [
  day: number,
  ingredient: string,
  amount: number,
  unit: AdditionUnit,
  note?: string,
];
type TastingRow = [
  day: number,
  score: number,
  appearance: string,
  aroma: string,
  palate: string,
  notes?: string,
];

function createAdditions(batchId: SampleBatchId, rows: AdditionRow[]): Addition[] {
  return rows.map(([day, ingredient, amount, unit, note], index) =>
    additionSchema.parse({
      id: `${batchId}-addition-${index}`,
      batchId,
      // Readings are taken from 8:00, so the must is mixed before its first reading.
      addedAt: getDaysAgo(BATCH_AGES[batchId] - day, day === 0 ? 7 : 18, 5 + index * 5),
      ingredient,
      amount,
      unit,
      note,
      category: inferCategory(ingredient),
    }),
  );
}

function createTastingNotes(batchId: SampleBatchId, rows: TastingRow[]): TastingNote[] {
  return rows.map(([day, score, appearance, aroma, palate, notes]) =>
    tastingNoteSchema.parse({
      id: `${batchId}-tasting-${day}`,
      batchId,
      tastedAt: getDaysAgo(BATCH_AGES[batchId] - day, 19, 30),
      score,
      appearance,
      aroma,
      palate,
      notes,
    }),
  );
}

export const sampleEntries: Partial<JournalRecords> = {
  additions: [
    ...createAdditions('merlot', [
      [0, 'Potassium metabisulfite', 2, 'g', 'At the crush'],
      [0, 'Pectic enzyme', 2.5, 'tsp'],
      [1, 'Lalvin RC212 yeast', 8, 'g', 'Rehydrated for 20 minutes'],
      [3, 'Yeast nutrient', 6, 'g'],
    ]),
    ...createAdditions('mead', [
      [0, 'Orange blossom honey', 3.7, 'kg'],
      [0, 'Water', 8.4, 'L'],
      [0, 'Lalvin 71B yeast', 5, 'g'],
      [1, 'Fermaid O', 4.5, 'g'],
      [3, 'Fermaid O', 4.5, 'g'],
      [6, 'Fermaid O', 4.5, 'g', 'Last dose'],
      [36, 'Potassium metabisulfite', 0.7, 'g'],
    ]),
    ...createAdditions('elderflower', [
      [0, 'Sugar', 970, 'g'],
      [0, 'Acid blend', 2, 'tsp'],
      [0, 'Lalvin EC-1118 yeast', 5, 'g'],
      [0, 'Yeast nutrient', 1, 'tsp'],
      [96, 'Campden tablet', 0.44, 'g', 'One tablet, crushed'],
      [96, 'Potassium sorbate', 1.2, 'g'],
      [98, 'Sugar', 145, 'g', 'Back-sweetened to taste'],
    ]),
    ...createAdditions('rose', [
      [0, 'Potassium metabisulfite', 1.6, 'g'],
      [0, 'Lalvin QA23 yeast', 6, 'g'],
      [45, 'Bentonite', 12, 'g'],
      [178, 'Potassium metabisulfite', 1, 'g', 'Before bottling'],
    ]),
    ...createAdditions('zinfandel', [
      [0, 'Tartaric acid', 25, 'g'],
      [1, 'Lalvin BM 4x4 yeast', 8, 'g'],
      [4, 'Yeast nutrient', 7, 'g'],
      [70, 'Oak cubes', 60, 'g', 'French, medium toast'],
      [268, 'Potassium metabisulfite', 1.3, 'g'],
    ]),
    ...createAdditions('blackberry', [
      [0, 'Sugar', 1.9, 'kg'],
      [0, 'Pectic enzyme', 1, 'tsp'],
      [1, 'Lalvin 71B yeast', 5, 'g'],
      [178, 'Campden tablet', 0.88, 'g', 'Two tablets'],
    ]),
  ],
  tastingNotes: [
    ...createTastingNotes('merlot', [
      [
        6,
        3,
        'Purple, Cloudy',
        'Plum, Blackberry, Yeasty',
        'Sweet, Tannic',
        'Still fizzing. Plenty of fruit.',
      ],
    ]),
    ...createTastingNotes('mead', [
      [34, 2, 'Gold, Cloudy', 'Honey, Yeasty', 'Dry, Hot', 'Needs time.'],
      [
        80,
        3,
        'Gold, Hazy',
        'Honey, Floral, Citrus',
        'Dry, Light',
        'The heat is fading. May sweeten it a little.',
      ],
    ]),
    ...createTastingNotes('elderflower', [
      [95, 3, 'Straw, Clear', 'Floral, Citrus', 'Dry, Sharp', 'Too sharp this dry.'],
      [170, 4, 'Straw, Brilliant', 'Floral, Pear, lychee', 'Off-dry, Crisp', 'Best well chilled.'],
    ]),
    ...createTastingNotes('rose', [
      [260, 4, 'Salmon, Brilliant', 'Strawberry, Melon', 'Dry, Crisp, Light'],
    ]),
    ...createTastingNotes('zinfandel', [
      [40, 2, 'Purple, Hazy', 'Blackberry, Yeasty', 'Sharp, Tannic, Hot'],
      [
        180,
        3,
        'Ruby, Clear',
        'Blackberry, Pepper, Oak',
        'Dry, Tannic',
        'Enough oak. Take the cubes out.',
      ],
      [270, 4, 'Ruby, Clear', 'Blackberry, Vanilla', 'Dry, Full-bodied', 'Ready to bottle.'],
      [
        440,
        5,
        'Garnet, Brilliant',
        'Cherry, Pepper, Vanilla',
        'Smooth, Balanced',
        'The best yet. Keep six for next winter.',
      ],
    ]),
    ...createTastingNotes('blackberry', [
      [700, 5, 'Garnet, Brilliant', 'Blackberry, Jammy, Spice', 'Dry, Smooth', 'Worth the wait.'],
    ]),
  ],
};
