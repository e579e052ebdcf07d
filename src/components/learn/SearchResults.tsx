import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../constants/theme';
import type { GlossaryTerm, Guide } from '../../domain/learn/content';
import { searchGuides, searchTerms, type SearchResult } from '../../domain/learn/contentSearch';
import { useOpenContentLink } from '../../hooks/useOpenContentLink';
import { useTextRelativeSize } from '../../hooks/useTextRelativeSize';
import { RowGroup } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { GuideIllustration } from '../illustrations/guides/GuideIllustration';
import { ResultRow } from './ResultRow';
import { TermRow } from './TermRow';

/** Under this width, in points at the default text size, a long title needs the whole row. */
const MIN_WIDTH_FOR_THUMBNAIL = 260;

interface SearchResultsProps {
  guides: Guide[];
  terms: GlossaryTerm[];
  query: string;
}

export function SearchResults({ guides, terms, query }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const termResults = useMemo(() => searchTerms(terms, query), [terms, query]);
  const { subjectMatches, mentions } = useMemo(() => searchGuides(guides, query), [guides, query]);

  if (termResults.length + subjectMatches.length + mentions.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('learn.search.noMatchTitle')}
        message={t('learn.search.noMatchMessage')}
      />
    );
  }
  return (
    <>
      <GuideResults title={t('learn.guides.title')} results={subjectMatches} query={query} />
      {termResults.length > 0 && (
        <>
          <SectionHeader title={t('learn.search.terms')} count={termResults.length} />
          <RowGroup>
            {termResults.map(({ item, excerpt }) => (
              <TermRow key={item.id} term={item} excerpt={excerpt} query={query} />
            ))}
          </RowGroup>
        </>
      )}
      <GuideResults title={t('learn.search.mentions')} results={mentions} query={query} />
    </>
  );
}

interface GuideResultsProps {
  title: string;
  results: SearchResult<Guide>[];
  query: string;
}

function GuideResults({ title, results, query }: GuideResultsProps): ReactElement | null {
  const openLink = useOpenContentLink();
  const { width } = useTextRelativeSize();
  const hasThumbnails = width >= MIN_WIDTH_FOR_THUMBNAIL;
  if (results.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} count={results.length} />
      <RowGroup>
        {results.map(({ item, excerpt }) => (
          <ResultRow
            key={item.id}
            title={item.title}
            excerpt={excerpt}
            query={query}
            leading={
              hasThumbnails && (
                <GuideIllustration guideId={item.id} height={54} style={styles.thumbnail} />
              )
            }
            onPress={() => openLink({ type: 'guide', id: item.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 68, borderRadius: radius.tile },
});
