import { FIELD_TERM_IDS, GUIDE_IDS } from '../domain/contentIds';
import { CHECKLIST_IDS, learnContentSchema } from '../domain/learn/content';
import { listLinkedTermIds, listPassages } from '../domain/learn/guideText';
import { bundledContent } from './learnContent';

const { guides, terms, checklists } = bundledContent;
const termIds = terms.map(term => term.id);

const listBlocks = guide => guide.sections.flatMap(section => section.blocks);
const listDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);

test('the content matches its schema, which covers guide, calculator and checklist links', () => {
  expect(learnContentSchema.safeParse(bundledContent).error).toBeUndefined();
});

test('every guide id has exactly one guide', () => {
  expect(guides.map(guide => guide.id)).toEqual(GUIDE_IDS);
});

test('every checklist id has exactly one checklist', () => {
  expect(checklists.map(checklist => checklist.id)).toEqual(CHECKLIST_IDS);
});

test('step ids are unique within each checklist', () => {
  expect(checklists.flatMap(({ steps }) => listDuplicates(steps.map(step => step.id)))).toEqual([]);
});

describe('the glossary', () => {
  test('has at least 80 terms', () => {
    expect(terms.length).toBeGreaterThanOrEqual(80);
  });

  test('has unique ids', () => {
    expect(listDuplicates(termIds)).toEqual([]);
  });

  test('defines every term that a form field can open', () => {
    expect(termIds).toEqual(expect.arrayContaining(FIELD_TERM_IDS));
  });

  test('is in alphabetical order', () => {
    const titles = terms.map(term => term.title.toLowerCase());
    expect(titles).toEqual([...titles].sort());
  });
});

describe.each(guides)('guide $id', guide => {
  test('links only terms that exist', () => {
    expect(listLinkedTermIds(guide).filter(termId => !termIds.includes(termId))).toEqual([]);
  });

  test('has no malformed link', () => {
    expect(listPassages(guide).filter(passage => /[[\]]/.test(passage))).toEqual([]);
  });

  test('has steps, a caution and links', () => {
    expect(listBlocks(guide).map(block => block.type)).toEqual(
      expect.arrayContaining(['steps', 'caution', 'links']),
    );
  });

  test('does not list itself as a next guide', () => {
    expect(guide.nextGuideIds).not.toContain(guide.id);
  });
});

test('every Celsius temperature is followed by its Fahrenheit equivalent', () => {
  const text = [...guides.flatMap(listPassages), ...terms.map(term => term.detail)].join('\n');
  const pattern = /(?:([\d.]+) to )?([\d.]+) °C(?: \((?:(\d+) to )?(\d+) °F\))?/g;
  const convertToFahrenheit = celsius => celsius && String(Math.round(celsius * 1.8 + 32));
  const matches = [...text.matchAll(pattern)];

  expect(matches.length).toBeGreaterThan(0);
  expect(matches.map(([phrase, , , minF, maxF]) => [phrase, minF, maxF])).toEqual(
    matches.map(([phrase, minC, maxC]) => [
      phrase,
      convertToFahrenheit(minC),
      convertToFahrenheit(maxC),
    ]),
  );
});
