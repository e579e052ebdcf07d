import { act, fireEvent, screen } from '@testing-library/react-native';
import { tastingNotes } from '../../src/database/schema';
import { buildTastingNote, getDaysAgo } from '../factories';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import { enterText, pressButton, pressControl, pressRadio } from '../renderApp';
import { renderBatchTab } from '../renderBatchTab';

const RESTORED_NOTE = buildTastingNote({
  appearance: 'Deep, like ink; thin rim ',
  aroma: 'Hedgerow after rain,\nsome smoke',
  palate: 'Not at all dry',
});

async function openNewNote() {
  const services = await renderBatchTab('Tasting');
  await pressButton('Add tasting note');
  return services;
}

async function openRestoredNote() {
  const services = await renderBatchTab('Tasting', { records: { tastingNotes: [RESTORED_NOTE] } });
  await pressButton(/Hedgerow/);
  return services;
}

const listNotes = ({ database }) => database.select().from(tastingNotes);
const getScoreControl = () => screen.getByRole('slider', { name: 'Score' });

async function pressStar(score) {
  const star = screen.getByTestId(`star-${score}`, { includeHiddenElements: true });
  await act(async () => fireEvent.press(star));
}

async function adjustScore(actionName) {
  await act(async () =>
    fireEvent(getScoreControl(), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

test('swatches, chips, free text and stars are stored', async () => {
  const services = await openNewNote();

  await pressStar(4);
  await pressRadio('Ruby');
  await pressControl('checkbox', 'Clear');
  await enterText('Aroma', 'Wet slate');
  await pressControl('checkbox', 'Cherry');
  await pressControl('checkbox', 'Dry');
  await enterText('Notes', 'Rack again');
  await pressButton('Save tasting note');

  expect(await listNotes(services)).toMatchObject([
    {
      score: 4,
      appearance: 'Ruby, Clear',
      aroma: 'Wet slate, Cherry',
      palate: 'Dry',
      notes: 'Rack again',
    },
  ]);
});

test('a swatch replaces the previous swatch', async () => {
  await openNewNote();

  await pressRadio('Ruby');
  await pressRadio('Garnet');

  expect(screen.getByLabelText('Appearance')).toHaveDisplayValue('Garnet');
});

test('a screen reader adjusts the stars as one control, up to five', async () => {
  await openRestoredNote();

  await adjustScore('increment');
  await adjustScore('increment');

  expect(getScoreControl()).toHaveAccessibilityValue({ now: 5, text: '5 out of 5, Excellent' });
});

test('decrementing one star clears the score', async () => {
  await openNewNote();

  await pressStar(1);
  await adjustScore('decrement');

  expect(getScoreControl()).toHaveAccessibilityValue({ text: 'Not scored' });
});

test('pressing the selected star clears the score', async () => {
  const services = await openRestoredNote();

  await pressStar(4);
  await pressButton('Save tasting note');

  expect(await listNotes(services)).toMatchObject([{ score: null }]);
});

test('restored free text survives an edit', async () => {
  const services = await openRestoredNote();

  await pressControl('checkbox', 'Oak');
  await pressButton('Save tasting note');

  expect(await listNotes(services)).toEqual([
    { ...RESTORED_NOTE, aroma: `${RESTORED_NOTE.aroma}, Oak` },
  ]);
});

test('an empty tasting note is not saved', async () => {
  const services = await openNewNote();

  await pressButton('Save tasting note');

  expect(screen.getByText('Give a score or describe the wine first')).toBeOnTheScreen();
  expect(await listNotes(services)).toEqual([]);
});

test('a failed write shows an error and keeps the values', async () => {
  const { sqlDriver } = await openNewNote();
  sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

  await enterText('Palate', 'Thin');
  await pressButton('Save tasting note');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Palate')).toHaveDisplayValue('Thin');
});

test('a tasting note can be backdated', async () => {
  const services = await openRestoredNote();

  await pressButton('Date, Today');
  await pressRadio('10 Oct 2026');
  await pressButton('Save tasting note');

  expect(await listNotes(services)).toMatchObject([{ tastedAt: getDaysAgo(5) }]);
});

test('Undo restores a deleted tasting note', async () => {
  const services = await openRestoredNote();

  await pressButton('Delete');
  expect(screen.getByText('No tasting notes yet')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(await listNotes(services)).toEqual([RESTORED_NOTE]);
});

test('a long list mounts one page', async () => {
  const notes = Array.from({ length: 300 }, () => buildTastingNote());
  await renderBatchTab('Tasting', { records: { tastingNotes: notes } });

  expect(screen.getAllByText('Very good')).toHaveLength(20);
});
