import { screen } from '@testing-library/react-native';
import { buildBatch, buildReadings, buildTask, getDaysAgo } from '../factories';
import { pressButton, renderApp } from '../renderApp';

const DRY_READINGS = buildReadings([4, 0.999], [0, 0.996]);
const OVERDUE_TASK = buildTask({ dueAt: getDaysAgo(1) });

const renderCellar = records => renderApp({ records: { batches: [buildBatch()], ...records } });

test('is absent when nothing is due by today', async () => {
  await renderCellar({ readings: buildReadings([0, 1.09]), tasks: [buildTask()] });
  expect(screen.queryByText(/^Next up/)).not.toBeOnTheScreen();
});

test('a due reading precedes an overdue task and opens the reading form', async () => {
  await renderCellar({ readings: buildReadings([3, 1.09]), tasks: [OVERDUE_TASK] });
  await pressButton('Add reading');
  expect(screen.getByRole('button', { name: 'Save reading' })).toBeOnTheScreen();
});

test('an overdue task precedes other suggestions, which follow once it is done', async () => {
  await renderCellar({ readings: DRY_READINGS, tasks: [OVERDUE_TASK] });
  expect(screen.getByText('Next up · overdue')).toBeOnTheScreen();

  await pressButton('Mark done');

  expect(screen.getByText(/has stayed at or under 1.000 for 4 days/)).toBeOnTheScreen();
});

test('logging the suggested racking clears the card', async () => {
  await renderCellar({ readings: DRY_READINGS });

  await pressButton('Log racking');
  await pressButton('Save');

  expect(screen.queryByText(/^Next up/)).not.toBeOnTheScreen();
});

test.each([
  ['Add reading', 1],
  ['Mark done', 0],
])('a reading task offers %s when the latest reading is %i days old', async (label, dayCount) => {
  await renderCellar({
    readings: buildReadings([dayCount, 1.09]),
    tasks: [buildTask({ title: 'Take SG reading', dueAt: getDaysAgo(0, 18) })],
  });
  expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
});
