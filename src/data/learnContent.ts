import checklists from './checklists.json';
import terms from './glossary.json';

export const bundledContent = { guides: [], terms, checklists };
