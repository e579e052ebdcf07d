import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts, wineColors } from '../../../constants/theme';
import type { DiagramId } from '../../../domain/learn/content';
import type { Position, Scene } from './SceneView';
import { Glass, Highlight, OpenVessel, Siphon, Stroke } from './shapes';

export const DIAGRAM_SIZE = { width: 280, height: 180 };

const GRAVITY_CURVE_PATH = 'M44 22c22 0 34 0 48 22s34 74 62 94s60 16 116 16';
const STEM_LABELS = [
  { y: 20, text: '70' },
  { y: 60, text: '80' },
  { y: 100, text: '90' },
  { y: 140, text: '100' },
];
const GRAVITY_LABELS = [
  { y: 22, text: '1.090' },
  { y: 64, text: '1.060' },
  { y: 105, text: '1.030' },
  { y: 147, text: '1.000' },
];

function Figure({ x, y, text, color }: Position & { text: string; color: string }): ReactElement {
  return (
    <Text
      x={x}
      y={y + 4}
      fill={color}
      fontFamily={fonts.semiBold}
      fontSize={11}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

/** The number of a legend entry. `leaderToX` draws a horizontal line to its subject. */
function Marker({
  x,
  y,
  number,
  leaderToX,
}: Position & { number: number; leaderToX?: number }): ReactElement {
  return (
    <>
      {leaderToX !== undefined && (
        <Stroke d={`M${x} ${y}H${leaderToX}`} color={colors.accent} width={1.2} />
      )}
      <Circle cx={x} cy={y} r={11} fill={colors.primary} />
      <Figure x={x} y={y} text={String(number)} color={colors.text} />
    </>
  );
}

export const DIAGRAMS: Record<DiagramId, Scene> = {
  meniscus: {
    drawing: (
      <>
        <Path
          d="M70 88q2 12 16 12h20q16 0 18-16h44q2 16 18 16h20q14 0 16-12v90H70z"
          fill={wineColors.rosé}
          fillOpacity={0.55}
        />
        <Rect x={124} y={2} width={44} height={176} rx={4} fill={colors.paper} />
        <Rect x={124} y={100} width={44} height={78} fill={wineColors.rosé} fillOpacity={0.45} />
        {Array.from({ length: 21 }, (_, index) => (
          <Stroke
            key={index}
            d={`M126 ${12 + index * 8}h${index % 5 === 1 ? 14 : 7}`}
            color={colors.foil}
            width={1.2}
          />
        ))}
        {STEM_LABELS.map(label => (
          <Figure key={label.text} x={154} {...label} color={colors.foil} />
        ))}
        <Stroke d="M70 30v148M222 30v148" width={2.4} opacity={0.75} />
        <Stroke d="M6 100q16-17 34 0q-18 17-34 0z" color={colors.text} />
        <Circle cx={25} cy={100} r={5} fill={colors.accent} />
        <Stroke d="M46 100h78" color={colors.text} width={1.4} isDashed />
        <Marker x={264} y={100} number={1} leaderToX={168} />
        <Marker x={240} y={84} number={2} leaderToX={168} />
      </>
    ),
  },
  gravityCurve: {
    drawing: (
      <>
        {GRAVITY_LABELS.map(label => (
          <G key={label.text}>
            <Figure x={18} {...label} color={colors.textSecondary} />
            <Stroke d={`M44 ${label.y}H270`} width={1} opacity={0.18} />
          </G>
        ))}
        <Path d={`${GRAVITY_CURVE_PATH}v20H44z`} fill={wineColors.red} fillOpacity={0.16} />
        <Stroke d={GRAVITY_CURVE_PATH} color={wineColors.red} width={3} />
        <Marker x={62} y={22} number={1} />
        <Marker x={103} y={64} number={2} />
        <Marker x={246} y={154} number={3} />
      </>
    ),
  },
  siphon: {
    drawing: (
      <>
        <G transform="translate(36 2) scale(1.26)">
          <Siphon />
        </G>
        <Marker x={16} y={104} number={1} leaderToX={38} />
        <Marker x={142} y={83} number={2} leaderToX={87} />
        <Marker x={260} y={166} number={3} leaderToX={203} />
      </>
    ),
  },
  headspace: {
    drawing: (
      <>
        <OpenVessel x={14} y={-20} scale={1.5} level="shoulder" />
        <OpenVessel x={146} y={-20} scale={1.5} level="neck" />
        <Rect x={60} y={18} width={28} height={16} rx={3.5} fill={colors.cork} />
        <Rect x={192} y={18} width={28} height={16} rx={3.5} fill={colors.cork} />
        <Stroke d="M25 101h98" color={colors.warning} width={3} />
        <Stroke d="M198 45h16" color={colors.success} width={3} />
        <Marker x={74} y={82} number={1} />
        <Marker x={254} y={45} number={2} leaderToX={220} />
      </>
    ),
  },
  fillLevel: {
    drawing: (
      <>
        <Path
          d="M112 92v18c0 30-40 30-40 68h116c0-38-40-38-40-68V92z"
          fill={wineColors.red}
          fillOpacity={0.85}
        />
        <Rect x={113} y={8} width={34} height={58} rx={3} fill={colors.cork} />
        <Stroke d="M121 22h6M134 34h6M122 48h7" color={colors.foil} width={1.4} opacity={0.35} />
        <Glass d="M72 178c0-38 40-38 40-68V26h-4V8h44v18h-4v84c0 30 40 30 40 68" />
        <Highlight d="M88 170q3-12 14-21" />
        <Stroke d="M100 67h-6v24h6" color={colors.accent} width={1.2} />
        <Marker x={206} y={13} number={1} leaderToX={156} />
        <Marker x={54} y={79} number={2} leaderToX={94} />
        <Marker x={206} y={102} number={3} leaderToX={140} />
      </>
    ),
  },
};
