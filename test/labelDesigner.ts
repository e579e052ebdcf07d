import { screen } from '@testing-library/react-native';
import { labelSettings } from '../src/database/schema';
import { buildBatch, buildBottleLot } from './factories';
import { pressButton, pressTab, renderApp } from './renderApp';

export async function openLabelDesigner() {
  await pressTab('Inventory');
  await pressButton(/^Options for/);
  await pressButton('Design label');
  await screen.findByRole('tab', { name: 'Template' });
}

/** Launches the app with one bottled batch and `records`, and opens that batch's label. */
export async function renderLabelDesigner(records = {}, options = {}) {
  const services = await renderApp({
    records: { batches: [buildBatch()], bottleLots: [buildBottleLot()], ...records },
    ...options,
  });
  await openLabelDesigner();
  return services;
}

export const listLabels = ({ database }) => database.select().from(labelSettings);
