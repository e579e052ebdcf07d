import fc from 'fast-check';
import { buildLabelSettings } from '../../../test/factories';
import { resolveDesign } from './design';
import { FONT_IDS } from './fonts';
import { createLabelContent, layOutLabel } from './labelLayout';
import { LABEL_TEMPLATES, TEMPLATE_IDS } from './templates';

const WORDING = {
  sulfiteStatement: 'Contains sulfites',
  vintageHeading: 'Vintage',
  styleHeading: 'Style',
  abvHeading: 'Alcohol',
};
const TOLERANCE = 0.001;
const PROPERTY_OPTIONS = { seed: 11, numRuns: 30 };

const buildDesign = overrides => resolveDesign(buildLabelSettings(overrides));
const layOutText = overrides => layOutLabel(buildDesign(overrides), WORDING);
const listTexts = overrides => layOutText(overrides).map(line => line.text);

function createTextArbitrary(maxLength) {
  const unit = fc.constantFrom(...'WMilfgjQ  \nÅéőЖ酒🍇-.');
  return fc.string({ unit, maxLength, size: 'max' });
}

function createDesignArbitrary(template) {
  return fc
    .record({
      title: createTextArbitrary(60),
      styleText: createTextArbitrary(40),
      abvText: createTextArbitrary(20),
      freeText: createTextArbitrary(200),
      vintage: fc.constantFrom(null, 2026),
      font: fc.constantFrom(...FONT_IDS),
      textScale: fc.constantFrom(0.7, 1, 1.3),
      imageFile: fc.constantFrom(null, 'label.jpg'),
    })
    .map(overrides => buildDesign({ ...overrides, template }));
}

function containsBox(outer, inner) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

function intersectsBox(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe.each(TEMPLATE_IDS)('template %s', template => {
  const { createRegions, imageWindow } = LABEL_TEMPLATES[template];

  function assertForAnyDesign(assertLayout) {
    fc.assert(
      fc.property(createDesignArbitrary(template), design => {
        assertLayout(layOutLabel(design, WORDING), design);
      }),
      PROPERTY_OPTIONS,
    );
  }

  test('every line stays inside a text region', () => {
    assertForAnyDesign((lines, design) => {
      const regions = createRegions(createLabelContent(design, WORDING));
      expect(
        lines.filter(line => !regions.some(({ box }) => containsBox(box, line.bounds))),
      ).toEqual([]);
    });
  });

  test('no line overlaps another line or the image', () => {
    assertForAnyDesign((lines, design) => {
      const boxes = [
        ...lines.map(line => line.bounds),
        ...(design.imageFile ? [imageWindow.bounds] : []),
      ];
      expect(
        boxes.filter((box, index) =>
          boxes.slice(0, index).some(other => intersectsBox(box, other)),
        ),
      ).toEqual([]);
    });
  });

  test('every character of the name and the free text is printed', () => {
    assertForAnyDesign((lines, { title, freeText }) => {
      const removeSpaces = text => text.replace(/\s/g, '');
      const printedText = removeSpaces(lines.map(line => line.text).join(''));
      expect(printedText).toContain(removeSpaces(title));
      expect(printedText).toContain(removeSpaces(freeText));
    });
  });

  test('a larger text scale never makes the name smaller', () => {
    const fontSizes = [0.7, 0.85, 1, 1.15, 1.3].map(textScale =>
      Math.round(layOutText({ template, textScale })[0].fontSize),
    );

    expect(fontSizes).toEqual([...fontSizes].sort((first, second) => first - second));
    expect(fontSizes[0]).toBeLessThan(fontSizes[4]);
  });
});

test('a long word shrinks instead of being split', () => {
  expect(listTexts({ title: 'Gewürztraminer' })).toContain('Gewürztraminer');
});

test('a combining accent is composed with its letter', () => {
  expect(listTexts({ title: 'Rose\u0301' })).toContain('Rosé');
});

test('the sulfite statement is printed last, as small print', () => {
  expect(listTexts({ freeText: 'contains sulfites\nFor Sunday' }).slice(-3)).toEqual([
    'For Sunday',
    'RED WINE · 12.5%',
    'CONTAINS SULFITES',
  ]);
});

test('text beyond the maximum length is not laid out', () => {
  expect(layOutText({ freeText: 'x'.repeat(100_000) })).toEqual(
    layOutText({ freeText: 'x'.repeat(200) }),
  );
});

test('empty fields print nothing', () => {
  expect(listTexts({ title: ' ', vintage: null, styleText: '', abvText: '' })).toEqual([]);
});
