import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { DiagramId } from '../../domain/learn/content';
import { bindUnitsToNumbers } from '../../domain/learn/guideText';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { DIAGRAM_SIZE, DIAGRAMS } from '../illustrations/guides/diagrams';
import { SceneView } from '../illustrations/guides/SceneView';
import { NumberBadge } from './NumberBadge';

const MAX_SCALE = 1.2;

interface GuideDiagramProps {
  diagramId: DiagramId;
  legend: string[];
}

export function GuideDiagram({ diagramId, legend }: GuideDiagramProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth(DIAGRAM_SIZE.width);
  const scale = Math.min(width / DIAGRAM_SIZE.width, MAX_SCALE);
  return (
    <Card style={styles.card}>
      <View onLayout={handleLayout} style={styles.drawing}>
        <SceneView scene={DIAGRAMS[diagramId]} size={DIAGRAM_SIZE} scale={scale} />
      </View>
      <Divider />
      {legend.map((entry, index) => (
        <View key={entry} style={styles.entry}>
          <NumberBadge number={index + 1} />
          <AppText variant="caption" color="textSoft" style={styles.entryText}>
            {bindUnitsToNumbers(entry)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  drawing: { alignItems: 'center' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  entryText: { flex: 1 },
});
