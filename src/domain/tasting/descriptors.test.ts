import { hasDescriptor, toggleDescriptor } from './descriptors';

test('a descriptor matches a whole segment in any case', () => {
  expect(hasDescriptor('Plum,  cherry ', 'Cherry')).toBe(true);
});

test('a descriptor does not match a word inside a longer segment', () => {
  expect(hasDescriptor('Not at all dry', 'Dry')).toBe(false);
});

test.each([
  ['', 'Oak'],
  ['Plum', 'Plum, Oak'],
  ['Plum, ', 'Plum, Oak'],
])('adding to "%s" gives "%s"', (text, expectedText) => {
  expect(toggleDescriptor(text, 'Oak')).toBe(expectedText);
});

test('removing the first descriptor leaves no leading separator', () => {
  expect(toggleDescriptor('Oak, Plum', 'Oak')).toBe('Plum');
});

test('adding and removing a descriptor leaves free text unchanged', () => {
  const text = 'Like a hedge after rain,sharp;  pH 3,4\nBetter on day 2.';
  expect(toggleDescriptor(toggleDescriptor(text, 'Oak'), 'Oak')).toBe(text);
});

test('a descriptor replaces its alternatives', () => {
  expect(toggleDescriptor('Ruby, thin rim', 'Garnet', ['Ruby', 'Garnet'])).toBe('thin rim, Garnet');
});
