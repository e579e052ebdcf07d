import checklists from './checklists.json';
import terms from './glossary.json';
import bottling from './guides/bottling.json';
import firstBatch from './guides/first-batch.json';
import fruitWine from './guides/fruit-wine.json';
import hydrometer from './guides/hydrometer.json';
import kits from './guides/kits.json';
import mead from './guides/mead.json';
import racking from './guides/racking.json';
import redFromGrapes from './guides/red-from-grapes.json';
import safety from './guides/safety.json';
import stabilising from './guides/stabilising.json';
import troubleshooting from './guides/troubleshooting.json';
import whiteFromGrapes from './guides/white-from-grapes.json';

/** Import this module only through `loadLearnContent`, which keeps it out of start-up. */
export const bundledContent = {
  guides: [
    firstBatch,
    kits,
    fruitWine,
    redFromGrapes,
    whiteFromGrapes,
    mead,
    hydrometer,
    racking,
    stabilising,
    bottling,
    troubleshooting,
    safety,
  ],
  terms,
  checklists,
};
