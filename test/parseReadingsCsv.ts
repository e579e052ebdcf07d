import { parseReadingsCsvInSteps } from '../src/domain/csv/parseReadingsCsv';

/** Runs every step of the parser synchronously. */
export function parseReadingsCsv(text, options = {}) {
  const steps = parseReadingsCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
