import type { Guide, GuideBlock } from './content';

const TERM_LINK_PATTERN = /\[([^\]]+)\]\(([^)]+)\)/g;
/** Slower than for prose, because guides are dense with quantities. */
const WORDS_PER_MINUTE = 130;

export interface TextSpan {
  text: string;
  termId: string | null;
}

/** Splits text at its `[label](termId)` links. */
export function parseTermLinks(markup: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of markup.matchAll(TERM_LINK_PATTERN)) {
    const [link, label = '', termId = null] = match;
    spans.push({ text: markup.slice(offset, match.index), termId: null }, { text: label, termId });
    offset = match.index + link.length;
  }
  spans.push({ text: markup.slice(offset), termId: null });
  return spans.filter(span => span.text !== '');
}

/** Returns the ids of the terms that a guide links, in order of first appearance. */
export function listLinkedTermIds(guide: Guide): string[] {
  const spans = listMarkupPassages(guide).flatMap(parseTermLinks);
  return [...new Set(spans.flatMap(span => span.termId ?? []))];
}

/** Returns every heading, paragraph, step and row of a guide as plain text. */
export function listPassages(guide: Guide): string[] {
  return listMarkupPassages(guide).map(markup => markup.replace(TERM_LINK_PATTERN, '$1'));
}

export function estimateReadingMinutes(guide: Guide): number {
  const wordCount = listPassages(guide).join(' ').split(' ').length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

/** Replaces the space between a number and its unit with a no-break space. */
export function bindUnitsToNumbers(text: string): string {
  return text.replace(/([\d¼½¾⅔]) (?=(°[CF]|[mk]?g|ml|L|cm|oz|lb|US gal)\b)/g, '$1\u00a0');
}

function listMarkupPassages({ summary, sections }: Guide): string[] {
  return [
    summary,
    ...sections.flatMap(({ heading, blocks }) => [heading, ...blocks.flatMap(listBlockPassages)]),
  ];
}

function listBlockPassages(block: GuideBlock): string[] {
  switch (block.type) {
    case 'paragraph':
      return [block.text];
    case 'steps':
      return block.steps.flatMap(step => [step.title, step.text]);
    case 'list':
      return block.items;
    case 'caution':
    case 'tip':
      return [block.title, block.text];
    case 'table':
      return block.rows.map(row => row.join(' · '));
    case 'diagram':
      return block.legend;
    case 'links':
      return [];
  }
}
