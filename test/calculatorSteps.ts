import { enterText, pressButton, renderApp } from './renderApp';

/** Launches the app with `options` and opens a calculator from the Cellar, without a batch. */
export async function openCalculator(title, options) {
  const services = await renderApp(options);
  await pressButton(/^Calculators/);
  await pressButton(title);
  return services;
}

/** Types each value into the field whose label is its key. */
export async function enterValues(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}
