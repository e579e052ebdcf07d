import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { LabelDesign } from '../../domain/labels/design';
import { layOutSheet, type PaperSize } from '../../domain/labels/sheetLayout';
import { LabelCanvas } from './LabelCanvas';

/** Screen points for each PDF point. */
const DIAGRAM_SCALE = 0.2;

interface SheetDiagramProps {
  design: LabelDesign;
  paperSize: PaperSize;
  hasCutMarks: boolean;
}

/** A miniature of one printed page. */
export function SheetDiagram({ design, paperSize, hasCutMarks }: SheetDiagramProps): ReactElement {
  const { page, labelBoxes, cutMarks } = layOutSheet(paperSize);
  return (
    <View aria-hidden style={styles.page}>
      <Svg
        width={page.width * DIAGRAM_SCALE}
        height={page.height * DIAGRAM_SCALE}
        viewBox={`0 0 ${page.width} ${page.height}`}
      >
        {hasCutMarks &&
          cutMarks.map(({ start, end }, index) => (
            <Line
              key={index}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={colors.black}
              strokeWidth={4}
            />
          ))}
      </Svg>
      {labelBoxes.map(({ x, y, width, height }, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            {
              left: x * DIAGRAM_SCALE,
              top: y * DIAGRAM_SCALE,
              width: width * DIAGRAM_SCALE,
              height: height * DIAGRAM_SCALE,
            },
          ]}
        >
          <View style={styles.rotated}>
            <LabelCanvas design={design} width={height * DIAGRAM_SCALE} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.white },
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
