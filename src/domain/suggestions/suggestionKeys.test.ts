import { buildOperation, buildReadings, buildTask, getDaysAgo } from '../../../test/factories';
import { deriveSuggestionKey, identifyTaskKind } from './suggestionKeys';

const NO_RECORDS = { readings: [], cellarOperations: [] };

describe('deriveSuggestionKey', () => {
  test('keys Rack by the batch', () => {
    expect(deriveSuggestionKey(buildTask({ title: 'Rack' }), NO_RECORDS)).toBe('rack:batch-1');
  });

  test('keys Take SG reading by the latest reading that was 3 days old at the due time', () => {
    const readings = buildReadings([9, 1.09], [5, 1.06], [2, 1.04], [0, 1.02]);
    const task = buildTask({ title: 'Take SG reading', dueAt: getDaysAgo(2, 18) });

    expect(deriveSuggestionKey(task, { ...NO_RECORDS, readings })).toBe(
      `reading:batch-1:${readings[1].id}`,
    );
  });

  test('keys Take SG reading by the start when the batch has no reading', () => {
    const task = buildTask({ title: 'Take SG reading' });
    expect(deriveSuggestionKey(task, NO_RECORDS)).toBe('reading:batch-1:start');
  });

  test('keys Check topping by the racking', () => {
    const cellarOperations = [buildOperation({ id: 'racking-1', performedAt: getDaysAgo(31) })];
    const task = buildTask({ title: 'Check topping' });

    expect(deriveSuggestionKey(task, { ...NO_RECORDS, cellarOperations })).toBe(
      'topping:batch-1:racking-1',
    );
  });

  test.each([
    ['a detached task', { title: 'Rack', batchId: null }],
    ['an unknown title', { title: 'Order corks' }],
    ['Check topping without a racking', { title: 'Check topping' }],
  ])('returns null for %s', (_name, overrides) => {
    expect(deriveSuggestionKey(buildTask(overrides), NO_RECORDS)).toBeNull();
  });
});

test.each([
  ['a renamed suggested task', { title: 'Into glass', suggestionKey: 'rack:batch-1' }, 'rack'],
  ['a typed title', { title: ' rack ' }, 'rack'],
  ['a title that only contains the word', { title: 'Buy a wine rack' }, null],
])('identifyTaskKind of %s', (_name, overrides, expectedKind) => {
  expect(identifyTaskKind(buildTask(overrides))).toBe(expectedKind);
});
