import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlossaryTerm } from '../../domain/learn/content';
import { AppText } from '../common/AppText';

export function TermDefinition({ term }: { term: GlossaryTerm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="strong">{term.summary}</AppText>
      <AppText color="textSoft">{term.detail}</AppText>
      {term.synonyms.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('learn.glossary.synonyms', { synonyms: term.synonyms.join(', ') })}
        </AppText>
      )}
    </>
  );
}
