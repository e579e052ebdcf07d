import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useOpenTerm } from '../../context/TermSheetContext';
import { getContentById, type Guide, type LearnContent } from '../../domain/learn/content';
import { estimateReadingMinutes, listLinkedTermIds } from '../../domain/learn/guideText';
import { AppText } from '../common/AppText';
import { Chip, ChipRow } from '../common/Chip';
import { SectionHeader } from '../common/SectionHeader';
import { GuideIllustration } from '../illustrations/guides/GuideIllustration';
import { GuideBlockView } from './GuideBlockView';
import { GuideGrid } from './GuideCards';

interface GuideArticleProps {
  guide: Guide;
  content: LearnContent;
}

export function GuideArticle({ guide, content }: GuideArticleProps): ReactElement {
  const { t } = useTranslation();
  const openTerm = useOpenTerm();
  return (
    <>
      <GuideIllustration guideId={guide.id} height={196} style={styles.hero} />
      <View style={styles.introduction}>
        <AppText variant="label" color="accent">
          {t('learn.guide.readingTime', {
            category: t(`learn.guides.categories.${guide.category}`),
            minutes: estimateReadingMinutes(guide),
          })}
        </AppText>
        <AppText variant="title" role="heading">
          {guide.title}
        </AppText>
        <AppText color="textSoft">{guide.summary}</AppText>
      </View>

      {guide.sections.map(({ heading, blocks }) => (
        <View key={heading} style={styles.section}>
          <SectionHeader title={heading} />
          {blocks.map((block, index) => (
            <GuideBlockView key={index} block={block} content={content} />
          ))}
        </View>
      ))}

      <SectionHeader title={t('learn.guide.terms')} />
      <ChipRow>
        {listLinkedTermIds(guide).map(termId => (
          <Chip
            key={termId}
            role="button"
            label={getContentById(content.terms, termId).title}
            onPress={() => openTerm(termId)}
          />
        ))}
      </ChipRow>

      <SectionHeader title={t('learn.guide.next')} />
      <GuideGrid guides={guide.nextGuideIds.map(id => getContentById(content.guides, id))} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.hero },
  introduction: { gap: spacing.xs },
  section: { gap: spacing.lg },
});
