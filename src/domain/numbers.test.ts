import fc from 'fast-check';
import { formatDecimal, formatFixed, parseDecimalInput } from './numbers';

describe('parseDecimalInput', () => {
  test.each([
    ['3,45', '.', 3.45],
    ['3.45', ',', 3.45],
    ['0,125', '.', 0.125],
    ['1.500', '.', 1.5],
    ['1,500', ',', 1.5],
    ['1234,567', '.', 1234.567],
    [' .5 ', '.', 0.5],
    ['5.', '.', 5],
    ['−1,3', '.', -1.3],
    ['-0', '.', 0],
  ])('parses %j with separator %j as %d', (text, separator, value) => {
    expect(parseDecimalInput(text, separator)).toEqual({ status: 'valid', value });
  });

  test.each([
    ['1,500', '.'],
    ['12.000', ','],
  ])('reports %j with separator %j as ambiguous', (text, separator) => {
    expect(parseDecimalInput(text, separator)).toEqual({ status: 'ambiguous' });
  });

  test.each(['abc', '1.2.3', '1e3', '0x10', '-', '.', 'Infinity', '9'.repeat(400)])(
    'reports %j as invalid',
    text => {
      expect(parseDecimalInput(text, '.')).toEqual({ status: 'invalid' });
    },
  );

  test('reports whitespace as empty', () => {
    expect(parseDecimalInput('  ', '.')).toEqual({ status: 'empty' });
  });

  test('parses every formatted number back', () => {
    const property = fc.property(
      fc.integer({ min: -1e8, max: 1e8 }),
      fc.constantFrom('.', ','),
      (thousandths, separator) => {
        const value = thousandths / 1000;
        expect(parseDecimalInput(formatDecimal(value, 3, separator), separator)).toEqual({
          status: 'valid',
          value,
        });
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

test('formatFixed never shows negative zero', () => {
  expect(formatFixed(-0.01, 1, '.')).toBe('0.0');
});
