import { fireEvent, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { tasks } from '../../src/database/schema';
import { buildBatch, buildOperation, buildReadings, buildTask, getDaysAgo } from '../factories';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  renderApp,
  returnToForeground,
  waitUntilIdle,
} from '../renderApp';

const DRY_READINGS = buildReadings([4, 0.999], [0, 0.996]);
const ADD_RACK_BUTTON = 'Add task: Rack, Backyard Merlot';

async function openToDo(records = {}) {
  const services = await renderApp({
    records: { batches: [buildBatch()], readings: buildReadings([0, 1.09]), ...records },
  });
  await pressTab('To Do');
  return services;
}

const queryButton = name => screen.queryByRole('button', { name });

describe('the list', () => {
  test('a fresh install shows the empty state', async () => {
    await renderApp();
    await pressTab('To Do');
    expect(screen.getByText('Nothing to do yet')).toBeOnTheScreen();
  });

  test('groups tasks as Today with overdue, Upcoming and Done', async () => {
    await openToDo({
      tasks: [
        buildTask({ title: 'Task done', done: true, doneAt: getDaysAgo(1) }),
        buildTask({ title: 'Task tomorrow', dueAt: getDaysAgo(-1, 0) }),
        buildTask({ title: 'Task tonight', dueAt: getDaysAgo(0, 23) }),
        buildTask({ title: 'Task late', dueAt: getDaysAgo(2) }),
      ],
    });

    const texts = screen.getAllByText(/^(Today|Upcoming|Done|Task \w+)$/);
    expect(texts.map(text => text.props.children)).toEqual([
      'Today',
      'Task late',
      'Task tonight',
      'Upcoming',
      'Task tomorrow',
      'Done',
      'Task done',
    ]);
    expect(screen.getByText('Overdue, 13 Oct')).toBeOnTheScreen();
  });

  test('loads done tasks a page at a time', async () => {
    const doneTasks = Array.from({ length: 2000 }, () =>
      buildTask({ done: true, doneAt: getDaysAgo(1) }),
    );
    await openToDo({ tasks: doneTasks });
    const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
    const initialItemCount = getList().props.data.length;

    fireEvent(getList(), 'endReached');
    await waitUntilIdle();

    expect(screen.getByText('2000')).toBeOnTheScreen();
    expect(initialItemCount).toBeLessThan(100);
    expect(getList().props.data).toHaveLength(initialItemCount + 30);
  });

  test('a failed read shows an error, and Try again recovers', async () => {
    const { sqlDriver } = await renderApp();
    sqlDriver.failingPattern = /from "tasks"/;
    await pressTab('To Do');
    expect(screen.getByText("This couldn't be loaded")).toBeOnTheScreen();

    sqlDriver.failingPattern = null;
    await pressButton('Try again');

    expect(screen.getByText('Nothing to do yet')).toBeOnTheScreen();
  });

  test('Undo reopens a ticked task', async () => {
    await openToDo({ tasks: [buildTask()] });
    await pressControl('checkbox', 'Press the skins');
    expect(screen.getByRole('checkbox')).toBeChecked();

    await pressButton('Undo');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('a failed tick is reported and leaves the task open', async () => {
    const { sqlDriver } = await openToDo({ tasks: [buildTask()] });
    sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

    await pressControl('checkbox', 'Press the skins');

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});

describe('the form', () => {
  test('stores every field', async () => {
    const { database, timePicker } = await openToDo();
    timePicker.pickTime.mockResolvedValue({ hour: 18, minute: 0 });

    await pressButton('Add task');
    await enterText('Title', ' Stir the lees ');
    await pressButton('Date, Today');
    await pressRadio('20 Oct 2026');
    await pressButton(/^Time,/);
    await pressButton('Batch, No batch');
    await pressButton(/^Backyard Merlot/);
    await pressRadio('Custom');
    await enterText('Days between repeats', '14');
    await pressControl('switch', 'Remind me');
    await pressButton('Save task');

    expect(await database.select().from(tasks)).toMatchObject([
      {
        title: 'Stir the lees',
        dueAt: getDaysAgo(-5, 18),
        batchId: 'batch-1',
        repeatIntervalDays: 14,
        remind: false,
        source: 'user',
      },
    ]);
  });

  test('an empty title shows an error and saves nothing', async () => {
    const { database } = await openToDo();
    await pressButton('Add task');

    await pressButton('Save task');

    expect(screen.getByText('Enter a title of 1 to 80 characters')).toBeOnTheScreen();
    expect(await database.$count(tasks)).toBe(0);
  });

  test('Mark done completes the task and closes the form', async () => {
    await openToDo({ tasks: [buildTask()] });
    await pressButton(/^Press the skins/);
    await pressButton('Mark done');
    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  test('Undo restores a deleted task', async () => {
    const task = buildTask();
    const { database } = await openToDo({ tasks: [task] });
    await pressButton(/^Press the skins/);
    await pressButton('Delete');
    expect(await database.$count(tasks)).toBe(0);

    await pressButton('Undo');

    expect(await database.select().from(tasks)).toEqual([task]);
  });
});

describe('suggestions', () => {
  test.each([
    ['Take SG reading', 3, { readings: buildReadings([0, 1.09]) }, /last measured 3 days ago/],
    [
      'Check topping',
      30,
      { readings: DRY_READINGS, cellarOperations: [buildOperation()] },
      /was racked 30 days ago/,
    ],
  ])('%s appears at midnight on day %i', async (_title, dayCount, records, reason) => {
    const { clock } = await openToDo(records);
    const midnight = new Date(getDaysAgo(-dayCount, 0));

    clock.setNow(new Date(midnight.getTime() - 1));
    await returnToForeground();
    expect(queryButton(/^Dismiss/)).not.toBeOnTheScreen();
    clock.setNow(midnight);
    await returnToForeground();

    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  describe('with three suggestions', () => {
    const batches = [1, 2, 3].map(index => buildBatch({ id: `batch-${index}` }));
    const countSuggestions = () => screen.getAllByRole('button', { name: /^Dismiss/ }).length;

    test('"Show 1 more" reveals the third', async () => {
      await openToDo({ batches, readings: [] });
      await pressButton('Show 1 more');
      expect(countSuggestions()).toBe(3);
    });

    test('"Show fewer" hides the third again', async () => {
      await openToDo({ batches, readings: [] });
      await pressButton('Show 1 more');
      await pressButton('Show fewer');
      expect(countSuggestions()).toBe(2);
    });
  });

  test('Add task replaces the suggestion with a task', async () => {
    await openToDo({ readings: DRY_READINGS });

    await pressButton(ADD_RACK_BUTTON);

    expect(screen.getByRole('checkbox', { name: 'Rack' })).toBeOnTheScreen();
    expect(queryButton(ADD_RACK_BUTTON)).not.toBeOnTheScreen();
  });

  test('a dismissed suggestion does not return after a relaunch', async () => {
    const services = await openToDo({ readings: DRY_READINGS });
    await pressButton(/^Dismiss: Rack/);

    await launchApp(services);
    await pressTab('To Do');

    expect(screen.getByText('Nothing to do yet')).toBeOnTheScreen();
  });

  test('Undo brings a dismissed suggestion back', async () => {
    await openToDo({ readings: DRY_READINGS });
    await pressButton(/^Dismiss: Rack/);
    await pressButton('Undo');
    expect(queryButton(ADD_RACK_BUTTON)).toBeOnTheScreen();
  });

  test('deleting a suggested task dismisses its suggestion', async () => {
    await openToDo({ readings: DRY_READINGS });
    await pressButton(ADD_RACK_BUTTON);

    await pressButton(/^Rack, Backyard Merlot/);
    await pressButton('Delete');

    expect(screen.getByText('Nothing to do yet')).toBeOnTheScreen();
  });

  test('a detached task still counts as added', async () => {
    const task = buildTask({ title: 'Rack', batchId: null, suggestionKey: 'rack:batch-1' });
    await openToDo({ readings: DRY_READINGS, tasks: [task] });
    expect(queryButton(ADD_RACK_BUTTON)).not.toBeOnTheScreen();
  });

  test('the nutrient suggestion links to its calculator', async () => {
    await openToDo({ readings: buildReadings([3, 1.09], [0, 1.058]) });
    await pressButton(/^Calculator: Add yeast nutrient/);
    expect(screen.getByRole('heading', { name: /nutrient/i })).toBeOnTheScreen();
  });

  test('the Rack suggestion links to its guide', async () => {
    await openToDo({ readings: DRY_READINGS });
    await pressButton(/^Guide: Rack/);
    expect(screen.getAllByRole('heading', { name: /^Racking/ })).not.toHaveLength(0);
  });
});
