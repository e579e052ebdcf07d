import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { LearnOverview } from '../../components/learn/LearnOverview';
import { SearchResults } from '../../components/learn/SearchResults';
import { TermSheetProvider } from '../../components/learn/TermSheetProvider';
import { useLearnContent } from '../../hooks/useLearnContent';

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  const contentQuery = useLearnContent();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <Screen hasTabBar header={<TabHeader title={t('common.tabs.Learn')} />}>
      <SearchField label={t('learn.search.label')} value={searchText} onChange={setSearchText} />
      <QueryView query={contentQuery}>
        {content => (
          <TermSheetProvider content={content}>
            {query === '' ? (
              <LearnOverview content={content} />
            ) : (
              <SearchResults guides={content.guides} terms={content.terms} query={query} />
            )}
          </TermSheetProvider>
        )}
      </QueryView>
    </Screen>
  );
}
