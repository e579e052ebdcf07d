import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { getContentById, type LearnContent } from '../../domain/learn/content';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { ChecklistRow } from './ChecklistRow';
import { GuideCarousel } from './GuideCards';
import { TermRow } from './TermRow';

/** The terms that a beginner meets first. */
const FEATURED_TERM_IDS = ['airlock', 'brix', 'must', 'racking', 'sg'];

export function LearnOverview({ content }: { content: LearnContent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGlossary = (): void => navigation.navigate('Glossary');
  return (
    <>
      <SectionHeader
        title={t('learn.guides.title')}
        trailing={
          <SeeAllButton
            name={t('learn.guides.seeAll')}
            onPress={() => navigation.navigate('Guides')}
          />
        }
      />
      <GuideCarousel guides={content.guides} />

      <SectionHeader title={t('learn.checklists.title')} />
      <RowGroup>
        {content.checklists.map(checklist => (
          <ChecklistRow key={checklist.id} checklist={checklist} />
        ))}
      </RowGroup>

      <SectionHeader
        title={t('learn.glossary.title')}
        trailing={<SeeAllButton name={t('learn.glossary.seeAll')} onPress={openGlossary} />}
      />
      <RowGroup>
        {FEATURED_TERM_IDS.map(termId => (
          <TermRow key={termId} term={getContentById(content.terms, termId)} />
        ))}
        <ListRow
          title={t('learn.glossary.browse', { termCount: content.terms.length })}
          onPress={openGlossary}
        />
      </RowGroup>
    </>
  );
}

function SeeAllButton({ name, onPress }: { name: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      isCompact
      label={t('learn.seeAll')}
      accessibleName={name}
      onPress={onPress}
      style={styles.seeAll}
    />
  );
}

const styles = StyleSheet.create({
  // The margins align the label with the gutter and keep the header as high as one without a button.
  seeAll: { marginVertical: -10, marginRight: -spacing.lg },
});
