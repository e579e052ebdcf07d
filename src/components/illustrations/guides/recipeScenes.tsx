import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors, wineColors } from '../../../constants/theme';
import type { Scene } from './SceneView';
import { Bunch, Glass, Highlight, Leaf, Sachet, Sparkle, Stroke } from './shapes';

const HONEYCOMB_CELLS = [
  { x: 152, y: 70, opacity: 0.9 },
  { x: 141, y: 89, opacity: 0.35 },
  { x: 163, y: 89, opacity: 0.65 },
  { x: 152, y: 108, opacity: 0.9 },
];

export const FIRST_BATCH_SCENE: Scene = {
  vessels: [{ x: 50, y: 6, height: 132, wineStyle: 'red', isFermenting: true }],
  drawing: (
    <>
      <Path d="M8 84l7-12h20l7 12v48a3 3 0 0 1-3 3H11a3 3 0 0 1-3-3z" fill={colors.paper} />
      <Rect x={15} y={66} width={20} height={7} rx={1.5} fill={colors.primary} />
      <Stroke d="M8 84h34" color={colors.foil} width={1} opacity={0.3} />
      <Bunch x={25} y={105} scale={0.52} color={wineColors.red} />
      <Sachet x={142} y={100} angle={8} color={colors.primary} />
      <Sparkle x={144} y={52} />
      <Sparkle x={158} y={70} scale={0.55} />
      <Sparkle x={44} y={38} scale={0.7} />
    </>
  ),
};

export const KIT_SCENE: Scene = {
  drawing: (
    <>
      <Path
        d="M88 50h78l-7 79a6 6 0 0 1-6 6h-52a6 6 0 0 1-6-6z"
        fill={colors.paper}
        fillOpacity={0.85}
      />
      <Path
        d="M91 76h72l-4.6 53a6 6 0 0 1-6 5.4h-51a6 6 0 0 1-6-5.4z"
        fill={wineColors.red}
        fillOpacity={0.55}
      />
      <Stroke
        d="M146 66h10M148 82h7M144 98h10M146 114h7"
        color={colors.foil}
        width={1.5}
        opacity={0.6}
      />
      <Stroke d="M127 38V17a4.5 4.5 0 0 1 9 0v7a4.5 4.5 0 0 0 9 0V11" width={2.8} />
      <Rect x={121} y={36} width={12} height={8} rx={2} fill={colors.cork} />
      <Rect x={84} y={43} width={86} height={9} rx={3} fill={colors.glass} />
      <Sachet x={18} y={48} angle={-14} color={wineColors.mead} />
      <Sachet x={48} y={42} angle={10} color={colors.primary} />
      <Rect x={10} y={70} width={70} height={65} rx={4} fill={colors.cork} />
      <Rect x={24} y={82} width={42} height={42} rx={4} fill={colors.foil} />
      <Bunch x={45} y={99} scale={0.56} color={wineColors.red} />
    </>
  ),
};

export const FRUIT_SCENE: Scene = {
  vessels: [{ x: 50, y: 6, height: 132, wineStyle: 'fruit', isFermenting: true }],
  drawing: (
    <>
      <Path
        d="M29 101c-12-7-23 2-22 15s11 23 22 18c11 5 21-5 22-18s-10-22-22-15z"
        fill={wineColors.red}
      />
      <Stroke d="M29 102q-1-7-4-11" color={colors.cork} width={2.4} />
      <Leaf x={29} y={96} angle={-12} />
      <Highlight d="M14 116q0-6 4-9" />
      <Ellipse cx={142} cy={120} rx={13} ry={15} fill={colors.primary} />
      <Stroke d="M143 106q7 14 0 28" color={colors.foil} width={1.2} opacity={0.6} />
      <Highlight d="M134 119q0-5 3-8" />
      <Bunch x={165} y={114} scale={0.55} color={wineColors.rosé} />
      <Bunch x={150} y={58} scale={0.6} color={wineColors.fruit} />
    </>
  ),
};

export const RED_GRAPES_SCENE: Scene = {
  drawing: (
    <>
      <Stroke d="M120 66l20-54M130 8l20 8" color={colors.glass} width={4} />
      {[74, 86, 98, 110, 122, 134, 146, 158].map((cx, index) => (
        <Circle
          key={cx}
          cx={cx}
          cy={index % 2 ? 62 : 65}
          r={8}
          fill={wineColors.red}
          stroke={colors.foil}
          strokeOpacity={0.5}
        />
      ))}
      <Path d="M62 68h108l-8 63a5 5 0 0 1-5 4H75a5 5 0 0 1-5-4z" fill={colors.cork} />
      <Stroke
        d="M84 69l4 65M105 69l1 65M127 69l-1 65M148 69l-4 65"
        color={colors.foil}
        width={1.2}
        opacity={0.35}
      />
      <Stroke d="M65 83h102M69 119h94" color={colors.elevated} width={5} />
      <Circle cx={90} cy={42} r={2.4} fill={colors.white} fillOpacity={0.45} />
      <Circle cx={104} cy={30} r={1.7} fill={colors.white} fillOpacity={0.35} />
      <Bunch x={32} y={90} scale={1.18} color={wineColors.red} />
    </>
  ),
};

export const WHITE_GRAPES_SCENE: Scene = {
  drawing: (
    <>
      <Stroke d="M62 50V10M36 20h52" width={4} />
      <Stroke d="M57 29l10-3M57 36l10-3" width={1.6} />
      <Rect x={38} y={41} width={48} height={9} rx={2} fill={colors.cork} fillOpacity={0.75} />
      <Rect x={28} y={56} width={68} height={48} fill={wineColors.white} fillOpacity={0.45} />
      {[25, 38, 51, 64, 77, 90].map(x => (
        <Rect key={x} x={x} y={50} width={9.5} height={56} rx={2} fill={colors.cork} />
      ))}
      <Stroke d="M25 63h74M25 93h74" color={colors.elevated} width={4.5} />
      <Stroke d="M30 112l-6 22M94 112l6 22" width={4} opacity={0.7} />
      <Path d="M16 104h106l-6 8H22z" fill={wineColors.red} />
      <Stroke d="M121 106q7 1 7 16" color={wineColors.white} width={3} />
      <Path d="M114.5 123h29l-2 12h-25z" fill={wineColors.white} fillOpacity={0.85} />
      <Glass d="M113 115l3.5 20h25l3.5-20" />
      <Bunch x={146} y={48} scale={1.1} color={wineColors.white} />
    </>
  ),
};

export const MEAD_SCENE: Scene = {
  vessels: [{ x: 50, y: 6, height: 132, wineStyle: 'mead', isFermenting: true }],
  drawing: (
    <>
      <Rect x={8} y={101} width={38} height={34} rx={8} fill={wineColors.mead} fillOpacity={0.9} />
      <Glass d="M14 92v2q-6 2-6 9v24a8 8 0 0 0 8 8h22a8 8 0 0 0 8-8v-24q0-7-6-9v-2z" />
      <Rect x={11} y={85} width={32} height={8} rx={2.5} fill={colors.cork} />
      <Rect x={16} y={110} width={22} height={15} rx={2} fill={colors.paper} />
      <Stroke d="M21 115h12M23 120h8" color={colors.foil} width={1.4} />
      {HONEYCOMB_CELLS.map(({ x, y, opacity }) => (
        <Path
          key={`${x},${y}`}
          d={`M${x} ${y}l10 6v11l-10 6l-10-6v-11z`}
          fill={wineColors.mead}
          fillOpacity={opacity}
        />
      ))}
      <Stroke d="M14 66q-4-14 10-18" opacity={0.6} width={1.4} isDashed />
      <G transform="translate(40 42) rotate(-15)">
        <Ellipse cx={-3} cy={-9} rx={4} ry={6} fill={colors.white} fillOpacity={0.55} />
        <Ellipse cx={3} cy={-9} rx={4} ry={6} fill={colors.white} fillOpacity={0.4} />
        <Ellipse rx={10} ry={6.5} fill={wineColors.white} />
        <Stroke d="M-4-5v10M2-5.5v11" color={colors.foil} width={2.4} />
      </G>
    </>
  ),
};
