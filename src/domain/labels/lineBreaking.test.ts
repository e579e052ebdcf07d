import { balanceWords, splitParagraphs, wrapWords } from './lineBreaking';

const COURIER = { fontId: 'courierPrime', letterSpacing: 0 };
/** Room for 12 characters of 0.6 em. */
const LINE_WIDTH = 7.5;
const WORDS = ['red', 'oak', 'cask', 'two'];

test('blank lines and repeated spaces are dropped', () => {
  expect(splitParagraphs('one  two\r\n\n three')).toEqual([['one', 'two'], ['three']]);
});

test('wrapping fills each line before it starts the next', () => {
  expect(wrapWords(WORDS, COURIER, LINE_WIDTH)).toEqual(['red oak cask', 'two']);
});

test('balancing evens out the same number of lines', () => {
  expect(balanceWords(WORDS, COURIER, LINE_WIDTH)).toEqual(['red oak', 'cask two']);
});

test('a word that is wider than a line is split', () => {
  expect(wrapWords(['trockenbeerenauslese'], COURIER, LINE_WIDTH)).toEqual([
    'trockenbeere',
    'nauslese',
  ]);
});
