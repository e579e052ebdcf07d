import { buildLabelSettings } from '../../../test/factories';
import { PALETTES } from './colors';
import { resolveDesign, splitVintage, switchTemplate } from './design';

const buildDesign = overrides => resolveDesign(buildLabelSettings(overrides));

test.each(['retired', 'constructor'])('template id %s falls back to estate', template => {
  expect(buildDesign({ template }).template).toBe('estate');
});

test('an unknown font id falls back to playfairDisplay', () => {
  expect(buildDesign({ font: 'comic' }).font).toBe('playfairDisplay');
});

test.each(['', 'red', '#12345', 'url(#a)'])(
  'colour "%s" falls back to the template palette',
  bgColor => {
    expect(buildDesign({ template: 'reserve', bgColor })).toMatchObject(PALETTES.gold);
  },
);

test('a text scale outside the range is clamped', () => {
  expect(buildDesign({ textScale: 40 }).textScale).toBe(1.3);
});

test('switching template takes its font and colours', () => {
  expect(switchTemplate(buildDesign(), 'reserve')).toEqual({
    template: 'reserve',
    font: 'cinzel',
    ...PALETTES.gold,
  });
});

test('switching template keeps a font and colours that the user chose', () => {
  const choices = { font: 'greatVibes', ...PALETTES.blush };

  expect(switchTemplate(buildDesign(choices), 'reserve')).toMatchObject(choices);
});

test('a year that ends the batch name becomes the vintage', () => {
  expect(splitVintage('Damson 2025', 2026)).toEqual({ title: 'Damson', vintage: 2025 });
});

test.each(['Damson', '2025', 'Bin 4071'])(
  'the name "%s" keeps the start year as its vintage',
  title => {
    expect(splitVintage(title, 2026)).toEqual({ title, vintage: 2026 });
  },
);
