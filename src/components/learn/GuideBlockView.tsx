import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import type { GuideBlock, LearnContent } from '../../domain/learn/content';
import { useOpenContentLink } from '../../hooks/useOpenContentLink';
import { ContentLinks } from './ContentLinks';
import { GuideCallout } from './GuideCallout';
import { GuideDiagram } from './GuideDiagram';
import { GuideSteps } from './GuideSteps';
import { GuideTable } from './GuideTable';
import { GuideText } from './GuideText';

interface GuideBlockViewProps {
  block: GuideBlock;
  content: LearnContent;
}

export function GuideBlockView({ block, content }: GuideBlockViewProps): ReactElement {
  const openLink = useOpenContentLink();
  switch (block.type) {
    case 'paragraph':
      return <GuideText markup={block.text} />;
    case 'steps':
      return <GuideSteps steps={block.steps} />;
    case 'list':
      return <BulletList items={block.items} />;
    case 'caution':
    case 'tip':
      return <GuideCallout {...block} />;
    case 'table':
      return <GuideTable columns={block.columns} rows={block.rows} />;
    case 'diagram':
      return <GuideDiagram diagramId={block.diagramId} legend={block.legend} />;
    case 'links':
      return <ContentLinks content={content} links={block.links} onOpen={openLink} />;
  }
}

function BulletList({ items }: { items: string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <View style={styles.bullet} />
          <GuideText markup={item} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.xs },
  bullet: {
    width: 6,
    height: 6,
    marginTop: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
