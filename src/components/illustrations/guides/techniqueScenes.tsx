import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors, wineColors } from '../../../constants/theme';
import type { Scene } from './SceneView';
import { Glass, Highlight, Siphon, Sparkle, Stroke } from './shapes';

export const HYDROMETER_SCENE: Scene = {
  drawing: (
    <>
      <Rect x={55} y={56} width={34} height={73} fill={wineColors.rosé} fillOpacity={0.6} />
      <Path
        d="M68 8a4 4 0 0 1 8 0v62q5 4 5 10v26q0 8-5 12v3a4 4 0 0 1-8 0v-3q-5-4-5-12V80q0-6 5-10z"
        fill={colors.paper}
        fillOpacity={0.92}
      />
      <Stroke
        d="M69 14h6M69 21h3M69 28h6M69 35h3M69 42h6M69 49h3M69 56h6M69 63h3"
        color={colors.foil}
        width={1.2}
      />
      <Path d="M65 111h14l-3 7v3a4 4 0 0 1-8 0v-3z" fill={colors.primary} />
      <Glass d="M52 36l3 4v89h34V40l3-4" />
      <Rect x={44} y={129} width={56} height={6} rx={3} fill={colors.glass} />
      <Stroke d="M94 56h12" color={colors.accent} isDashed />
      <Glass d="M123 58a6 6 0 0 1 12 0v56a11 11 0 1 1-12 0z" />
      <Stroke d="M129 122V80" color={wineColors.red} width={4} />
      <Circle cx={129} cy={123} r={6.5} fill={wineColors.red} />
      <Stroke d="M140 66h6M140 78h4M140 90h6M140 102h4" opacity={0.7} />
      <Sparkle x={30} y={70} scale={0.8} />
      <Sparkle x={112} y={24} scale={0.6} />
    </>
  ),
};

export const RACKING_SCENE: Scene = {
  drawing: (
    <G transform="translate(10 0)">
      <Siphon />
    </G>
  ),
};

export const STABILISING_SCENE: Scene = {
  drawing: (
    <>
      <Rect x={10} y={84} width={52} height={51} rx={7} fill={colors.paper} fillOpacity={0.5} />
      <Glass d="M17 60v3q-7 2-7 10v55a7 7 0 0 0 7 7h38a7 7 0 0 0 7-7V73q0-8-7-10v-3z" />
      <Rect x={14} y={49} width={44} height={12} rx={3} fill={colors.primary} />
      <Rect x={18} y={92} width={36} height={28} rx={2} fill={colors.paper} />
      <Stroke d="M25 100h22M28 106h16M31 112h10" color={colors.foil} width={1.6} />
      <Path d="M100 98q12-4 17-15q5-7 10 0q5 11 17 15z" fill={colors.paper} />
      <Stroke d="M88 100h68M122 101v7" width={4.5} />
      <Path
        d="M84 108h76l6 22a4 4 0 0 1-4 5H82a4 4 0 0 1-4-5z"
        fill={colors.glass}
        fillOpacity={0.5}
      />
      <Rect x={103} y={114} width={38} height={15} rx={3} fill={colors.sunken} />
      <Stroke
        d="M112 118v7M117 125h.1M122 118h5v7h-5zM131 118h5v7h-5z"
        color={colors.success}
        width={1.4}
      />
      <Path
        d="M122 8l22 8v16c0 14-9 23-22 28c-13-5-22-14-22-28V16z"
        fill={colors.success}
        fillOpacity={0.2}
        stroke={colors.success}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Stroke d="M112 33l7 7l13-14" color={colors.success} width={3.4} />
      <Circle cx={72} cy={28} r={8} fill={colors.paper} />
      <Stroke d="M67 32l10-8" color={colors.foil} width={1.2} opacity={0.4} />
      <Ellipse cx={52} cy={20} rx={7} ry={4.5} fill={colors.paper} fillOpacity={0.7} />
    </>
  ),
};

export const BOTTLING_SCENE: Scene = {
  bottles: [
    { x: 32, y: 15, height: 120, wineStyle: 'white' },
    { x: 74, y: 15, height: 120, wineStyle: 'red' },
    { x: 116, y: 15, height: 120, wineStyle: 'rosé' },
  ],
  drawing: (
    <>
      <Rect x={155} y={114} width={11} height={20} rx={2.5} fill={colors.cork} />
      <Rect x={5} y={123} width={20} height={11} rx={2.5} fill={colors.cork} />
      <Stroke
        d="M158 120h5M158 127h5M11 126v5M18 126v5"
        color={colors.foil}
        width={1}
        opacity={0.35}
      />
      <Sparkle x={160} y={44} scale={0.8} />
      <Sparkle x={18} y={62} scale={0.6} />
    </>
  ),
};

export const TROUBLESHOOTING_SCENE: Scene = {
  vessels: [{ x: 24, y: 6, height: 132, wineStyle: 'white' }],
  drawing: (
    <>
      <Stroke d="M134 102l26 28" color={colors.cork} width={9} />
      <Circle cx={113} cy={80} r={29} fill={colors.foil} stroke={colors.glass} strokeWidth={4.5} />
      <Stroke
        d="M104 72c0-12 19-12 19-1c0 7-10 7-10 15M113 95v.1"
        color={colors.accent}
        width={4.4}
      />
      <Highlight d="M92 78q1-9 7-14" />
      <Sparkle x={150} y={36} scale={0.7} />
    </>
  ),
};

export const SAFETY_SCENE: Scene = {
  drawing: (
    <>
      <Path
        d="M112 14l48 84H64z"
        fill={colors.warning}
        stroke={colors.warning}
        strokeWidth={10}
        strokeLinejoin="round"
      />
      <Stroke d="M112 42v26M112 83v.1" color={colors.foil} width={8} />
      <Stroke d="M8 110h104" color={colors.primary} width={10} />
      <Path
        d="M30 88h60a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14H78c-10 0-10-14-18-14s-8 14-18 14H30a14 14 0 0 1-14-14v-16a14 14 0 0 1 14-14z"
        fill={wineColors.other}
        stroke={colors.paper}
        strokeWidth={4.5}
        strokeLinejoin="round"
      />
      <Highlight d="M28 112l12-13M38 114l6-6M76 112l12-13" />
      <Sparkle x={42} y={52} scale={0.8} />
    </>
  ),
};
