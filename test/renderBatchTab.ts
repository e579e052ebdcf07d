import { buildBatch } from './factories';
import { openBatch, pressTab, renderApp } from './renderApp';

/** Launches the app with the default batch and `records`, and opens one tab of that batch. */
export async function renderBatchTab(tabName, { records = {}, ...options } = {}) {
  const services = await renderApp({
    ...options,
    records: { batches: [buildBatch()], ...records },
  });
  await openBatch();
  await pressTab(tabName);
  return services;
}
