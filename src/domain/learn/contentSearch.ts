import { matchesSearchQuery, normalizeSearchText } from '../search';
import type { GlossaryTerm, Guide } from './content';
import { listPassages } from './guideText';

/** Maps other spellings to the one that the content uses. */
const SPELLINGS: [RegExp, string][] = [
  [/sulph/g, 'sulf'],
  [/(stabili|saniti|sterili|oxidi|chaptali)z/g, '$1s'],
  [/\bmold/g, 'mould'],
  [/\b(col|flav)or/g, '$1our'],
  [/\baging/g, 'ageing'],
  [/syphon/g, 'siphon'],
];

export interface SearchResult<Item> {
  item: Item;
  /** The text to show under the title, chosen to explain the match. */
  excerpt: string;
}

export interface TextRun {
  text: string;
  isMatch: boolean;
}

/** Returns matching terms: exact names first, then name prefixes, names and definitions. */
export function searchTerms(terms: GlossaryTerm[], query: string): SearchResult<GlossaryTerm>[] {
  const phrase = normalizeQuery(query);
  return terms
    .filter(term =>
      matchesSearchQuery([...listNames(term), term.summary, term.detail].join(' '), phrase),
    )
    .map(term => ({ term, rank: rankTerm(term, phrase) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ term }) => ({ item: term, excerpt: selectTermExcerpt(term, phrase) }));
}

/** Separates the guides whose subject is `query` from those that only mention it. */
export function searchGuides(
  guides: Guide[],
  query: string,
): { subjectMatches: SearchResult<Guide>[]; mentions: SearchResult<Guide>[] } {
  const phrase = normalizeQuery(query);
  const subjectMatches: SearchResult<Guide>[] = [];
  const mentions: SearchResult<Guide>[] = [];
  for (const guide of guides) {
    const excerpt = findSentence(listPassages(guide), phrase);
    if (matchesWordPrefixes([guide.title, ...guide.keywords].join(' '), phrase)) {
      subjectMatches.push({ item: guide, excerpt: excerpt ?? guide.summary });
    } else if (excerpt) {
      mentions.push({ item: guide, excerpt });
    }
  }
  return { subjectMatches, mentions };
}

/** Splits `text` into runs that do and do not match a word of `query`. */
export function splitAtMatches(text: string, query: string): TextRun[] {
  const characters = [...text];
  const normalizedCharacters = characters.map(normalizeSearchText);
  const normalizedText = normalizedCharacters.join('');
  // Normalization can expand a character (½ becomes 1⁄2), so offsets need mapping back.
  const characterIndexes = normalizedCharacters.flatMap((normalized, index) =>
    Array.from({ length: normalized.length }, () => index),
  );

  const matchedIndexes = new Set<number>();
  for (const word of splitWords(normalizeQuery(query))) {
    let offset = normalizedText.indexOf(word);
    while (offset !== -1) {
      const end = offset + word.length;
      characterIndexes.slice(offset, end).forEach(index => matchedIndexes.add(index));
      offset = normalizedText.indexOf(word, end);
    }
  }

  const runs: TextRun[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastRun = runs[runs.length - 1];
    if (lastRun?.isMatch === isMatch) lastRun.text += character;
    else runs.push({ text: character, isMatch });
  });
  return runs;
}

function normalizeQuery(query: string): string {
  return SPELLINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeSearchText(query).trim(),
  );
}

function splitWords(phrase: string): string[] {
  return phrase.split(/\s+/).filter(Boolean);
}

/** Stricter than `matchesSearchQuery`, so that "ph" does not select a guide about a siphon. */
function matchesWordPrefixes(text: string, phrase: string): boolean {
  const spacedText = ` ${normalizeSearchText(text).replace(/[(“]/g, ' ')}`;
  return splitWords(phrase).every(word => spacedText.includes(` ${word}`));
}

function findSentence(passages: string[], phrase: string): string | undefined {
  return passages
    .flatMap(passage => passage.split(/(?<=[.?]) /))
    .find(sentence => matchesWordPrefixes(sentence, phrase));
}

function listNames({ title, synonyms }: GlossaryTerm): string[] {
  return [title, ...synonyms];
}

function rankTerm(term: GlossaryTerm, phrase: string): number {
  const names = listNames(term).map(normalizeSearchText);
  if (names.includes(phrase)) return 0;
  if (matchesWordPrefixes(term.title, phrase)) return 1;
  if (names.some(name => matchesWordPrefixes(name, phrase))) return 2;
  if (matchesWordPrefixes(`${term.summary} ${term.detail}`, phrase)) return 3;
  return 4;
}

function selectTermExcerpt(term: GlossaryTerm, phrase: string): string {
  if (matchesWordPrefixes(`${term.title} ${term.summary}`, phrase)) return term.summary;
  const synonym = term.synonyms.find(name => matchesWordPrefixes(name, phrase));
  if (synonym) return `${synonym} · ${term.summary}`;
  return findSentence([term.detail], phrase) ?? term.summary;
}
