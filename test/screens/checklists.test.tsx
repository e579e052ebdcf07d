import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  waitUntilIdle,
} from '../renderApp';

async function openRackingChecklist(checklistTicks = {}) {
  const services = await renderApp({ settings: { checklistTicks } });
  await pressTab('Learn');
  await pressButton(/^Racking day/);
  return services;
}

const pressWashStep = () => pressControl('checkbox', /^Wash and rinse/);

test('a tick survives a restart', async () => {
  const services = await openRackingChecklist();
  await pressWashStep();

  await launchApp(services);
  await pressTab('Learn');

  expect(await screen.findByRole('button', { name: 'Racking day, 1 of 6 done' })).toBeOnTheScreen();
});

test('pressing a step ticks it', async () => {
  await openRackingChecklist();
  await pressWashStep();
  expect(screen.getByRole('checkbox', { name: /^Wash and rinse/ })).toBeChecked();
});

test('a tick plays a light haptic', async () => {
  const { haptics } = await openRackingChecklist();
  await pressWashStep();
  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('pressing a ticked step clears it', async () => {
  await openRackingChecklist({ racking: ['wash'] });
  await pressWashStep();
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('ticks made before the first write finishes are all stored', async () => {
  await openRackingChecklist();
  const steps = screen.getAllByRole('checkbox');

  await act(async () => steps.forEach(step => fireEvent.press(step)));
  await waitUntilIdle();

  expect(screen.getByText('All done')).toBeOnTheScreen();
});

test('Start again clears only the open checklist', async () => {
  await openRackingChecklist({ racking: ['wash'], bottling: ['corks'] });

  await pressButton('Start again');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Racking day, 0 of 6 done' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Before you bottle, 1 of 7 done' })).toBeOnTheScreen();
});

test('a failed write is reported and leaves the step unticked', async () => {
  const { keyValueStore } = await openRackingChecklist();
  keyValueStore.shouldFailWrites = true;

  await pressWashStep();

  expect(screen.getByText("That change couldn't be saved. Try again.")).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});
