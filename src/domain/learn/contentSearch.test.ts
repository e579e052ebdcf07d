import { bundledContent } from '../../data/learnContent';
import { searchGuides, searchTerms, splitAtMatches } from './contentSearch';

const { guides, terms } = bundledContent;
const listIds = results => results.map(result => result.item.id);

describe('searchTerms', () => {
  test.each([
    ['sulphite', 'sulfite'],
    ['SO2', 'sulfite'],
    ['free so2', 'free-so2'],
    ['ROSE', 'rose'],
    ['elevage', 'ageing'],
    ['ta', 'ta'],
    ['ph', 'ph'],
    ['k-meta', 'potassium-metabisulfite'],
    ['metabisulphite sodium', 'sodium-metabisulfite'],
    ['  airl ', 'airlock'],
  ])('ranks the expected term first for "%s"', (query, expectedId) => {
    expect(listIds(searchTerms(terms, query))[0]).toBe(expectedId);
  });

  test('finds every term by each of its synonyms', () => {
    const missedSynonyms = terms.flatMap(term =>
      term.synonyms.filter(synonym => !listIds(searchTerms(terms, synonym)).includes(term.id)),
    );
    expect(missedSynonyms).toEqual([]);
  });

  test('shows the synonym that matched', () => {
    expect(searchTerms(terms, 'ullage')[0].excerpt).toMatch(/^ullage · The gap/);
  });

  test('treats regular expression syntax as text', () => {
    expect(searchTerms(terms, '.*[')).toEqual([]);
  });
});

describe('searchGuides', () => {
  test.each(['sulphite', 'SO2', 'stabilizing'])('finds the subject "%s"', query => {
    expect(listIds(searchGuides(guides, query).subjectMatches)).toEqual(['stabilising']);
  });

  test('quotes the sentence of a guide that mentions the query', () => {
    expect(searchGuides(guides, 'rotten eggs').mentions).toMatchObject([
      { item: { id: 'troubleshooting' }, excerpt: 'Rotten eggs: this is hydrogen sulfide.' },
    ]);
  });

  test('does not match inside a word', () => {
    expect(searchGuides(guides, 'ph').subjectMatches).toEqual([]);
  });
});

describe('splitAtMatches', () => {
  test.each([
    ['Free SO₂', 'so2', ['SO₂']],
    ['Rosé wine', 'wine ROSE', ['Rosé', 'wine']],
    ['Sulfite or metabisulfite', 'sulphite', ['Sulfite', 'sulfite']],
    ['2½ US gal', 'gal', ['gal']],
    ['Airlock', '', []],
  ])('marks the matches in "%s" for "%s"', (text, query, expectedMatches) => {
    const matches = splitAtMatches(text, query).filter(run => run.isMatch);
    expect(matches.map(run => run.text)).toEqual(expectedMatches);
  });

  test('keeps the text between matches', () => {
    expect(splitAtMatches('Bound SO₂.', 'so2').map(run => run.text)).toEqual([
      'Bound ',
      'SO₂',
      '.',
    ]);
  });
});
