import {
  bindUnitsToNumbers,
  estimateReadingMinutes,
  listLinkedTermIds,
  listPassages,
  parseTermLinks,
} from './guideText';

const createGuide = blocks => ({ summary: 'Summary', sections: [{ heading: 'Heading', blocks }] });

test('parseTermLinks separates links from the text around them', () => {
  expect(parseTermLinks('[Rack](racking) at 20 °C (68 °F), off the [lees](lees).')).toEqual([
    { text: 'Rack', termId: 'racking' },
    { text: ' at 20 °C (68 °F), off the ', termId: null },
    { text: 'lees', termId: 'lees' },
    { text: '.', termId: null },
  ]);
});

test('listLinkedTermIds lists each term once, in order of appearance', () => {
  const guide = createGuide([
    { type: 'list', items: ['[SG](sg)', '[pH](ph)'] },
    { type: 'steps', steps: [{ title: 'Measure', text: '[gravity](sg) and [TA](ta)' }] },
  ]);
  expect(listLinkedTermIds(guide)).toEqual(['sg', 'ph', 'ta']);
});

test('listPassages replaces a link with its label', () => {
  const guide = createGuide([{ type: 'paragraph', text: 'Read the [gravity](sg).' }]);
  expect(listPassages(guide)).toEqual(['Summary', 'Heading', 'Read the gravity.']);
});

test('estimateReadingMinutes rounds up to a whole minute', () => {
  const guide = createGuide([{ type: 'paragraph', text: 'word '.repeat(140) }]);
  expect(estimateReadingMinutes(guide)).toBe(2);
});

test('bindUnitsToNumbers binds a unit but not a word that starts like one', () => {
  expect(bindUnitsToNumbers('4.5 L at 20 °C and 2 glasses')).toBe(
    '4.5\u00a0L at 20\u00a0°C and 2 glasses',
  );
});
