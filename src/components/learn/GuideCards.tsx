import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import type { Guide } from '../../domain/learn/content';
import { estimateReadingMinutes } from '../../domain/learn/guideText';
import { clampToRange } from '../../domain/ranges';
import { useOpenContentLink } from '../../hooks/useOpenContentLink';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GuideIllustration } from '../illustrations/guides/GuideIllustration';

const CARD_GAP = 10;
const CAROUSEL_CARD_WIDTH = 210;
const MIN_GRID_CARD_WIDTH = 150;
const CAROUSEL_SCALE_RANGE = { min: 1, max: 1.33 };

export function GuideCarousel({ guides }: { guides: Guide[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = CAROUSEL_CARD_WIDTH * clampToRange(fontScale, CAROUSEL_SCALE_RANGE);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + CARD_GAP}
      decelerationRate="fast"
      keyboardShouldPersistTaps="handled"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      {guides.map(guide => (
        <GuideCard key={guide.id} guide={guide} style={{ width }} />
      ))}
    </ScrollView>
  );
}

/** Two columns, which become one on a narrow screen or with large text. */
export function GuideGrid({ guides }: { guides: Guide[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const style: ViewStyle = {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: Math.min(MIN_GRID_CARD_WIDTH * fontScale, width - 2 * SCREEN_GUTTER),
  };
  return (
    <View style={styles.grid}>
      {guides.map(guide => (
        <GuideCard key={guide.id} guide={guide} style={style} />
      ))}
    </View>
  );
}

function GuideCard({ guide, style }: { guide: Guide; style: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenContentLink();
  return (
    <Card onPress={() => openLink({ type: 'guide', id: guide.id })} style={[styles.card, style]}>
      <GuideIllustration guideId={guide.id} height={114} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{guide.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('learn.guides.caption', {
            tagline: guide.tagline,
            minutes: estimateReadingMinutes(guide),
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  carouselContent: { gap: CARD_GAP, paddingHorizontal: SCREEN_GUTTER },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { padding: 0, overflow: 'hidden' },
  text: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});
