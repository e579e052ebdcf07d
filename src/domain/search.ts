/** Lowers the case and strips accents and subscripts: `Rosé SO₂` becomes `rose so2`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `text` contains every word of `query`. An empty query matches any text. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return true;
  const normalizedText = normalizeSearchText(text);
  return words.every(word => normalizedText.includes(word));
}
