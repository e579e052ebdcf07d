import type { ReactElement } from 'react';
import { useOpenTerm } from '../../context/TermSheetContext';
import type { GlossaryTerm } from '../../domain/learn/content';
import { ResultRow } from './ResultRow';

interface TermRowProps {
  term: GlossaryTerm;
  excerpt?: string;
  query?: string;
}

export function TermRow({ term, excerpt = term.summary, query }: TermRowProps): ReactElement {
  const openTerm = useOpenTerm();
  return (
    <ResultRow
      title={term.title}
      excerpt={excerpt}
      query={query}
      onPress={() => openTerm(term.id)}
    />
  );
}
