import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import type { Palette } from '../../domain/labels/colors';
import { LABEL_FONTS } from '../../domain/labels/fonts';
import type { PlacedLine } from '../../domain/labels/textLayout';

const RULE_LENGTH = 90;
const RULE_GAP = 24;

/** SVG text takes an exact baseline, never wraps and ignores the phone's text size. */
export function LabelTextLine({
  line,
  palette,
}: {
  line: PlacedLine;
  palette: Palette;
}): ReactElement {
  const { bounds, fontSize } = line;
  const color = line.isReversed ? palette.bgColor : palette.textColor;
  const letterSpacing = line.letterSpacing * fontSize;
  const ruleY = (bounds.y + line.baselineY) / 2;
  return (
    <>
      <Text
        // Spacing also follows the last letter, which would push centred text to the left.
        x={line.anchorX + (line.anchor === 'middle' ? letterSpacing / 2 : 0)}
        y={line.baselineY}
        textAnchor={line.anchor}
        fontFamily={LABEL_FONTS[line.fontId].family}
        fontSize={fontSize}
        letterSpacing={letterSpacing}
        fill={color}
      >
        {line.text}
      </Text>
      {line.hasRules && (
        <Path
          d={`M${bounds.x - RULE_GAP} ${ruleY}h${-RULE_LENGTH}M${bounds.x + bounds.width + RULE_GAP} ${ruleY}h${RULE_LENGTH}`}
          stroke={color}
          strokeWidth={3}
        />
      )}
    </>
  );
}
