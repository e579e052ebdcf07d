import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { Palette } from '../../../domain/labels/colors';
import { listSteps, MIRROR_TRANSFORM, type ArtworkProps } from './shapes';

const INNER_FRAME =
  'M104 62H896a42 42 0 0 0 42 42V1096a42 42 0 0 0 -42 42H104a42 42 0 0 0 -42 -42V104a42 42 0 0 0 42 -42Z';
const VINE_LEAF =
  'M0 0C-10 20 -38 24 -54 6L-45 0Q-62 -6 -70 -22L-60 -27Q-74 -42 -74 -62Q-58 -64 -48 -60L-44 -66Q-30 -58 -24 -48Q-34 -64 -30 -84L-19 -82Q-14 -102 0 -114Q14 -102 19 -82L30 -84Q34 -64 24 -48Q30 -58 44 -66L48 -60Q58 -64 74 -62Q74 -42 60 -27L70 -22Q62 -6 45 0L54 6C38 24 10 20 0 0Z';
const LEAF_VEINS =
  'M0 0V-92M0 -4L-56 -48M0 -4L56 -48M0 -2L-36 4M0 -2L36 4M0 -52L-13 -68M0 -52L13 -68';
const TENDRIL = 'M560 226C610 268 660 268 696 246S738 196 712 192S690 238 736 250Q764 256 786 238';
/** Berries in each row of the bunch, from the bottom. */
const BERRY_COUNTS = [1, 2, 3, 4, 3];

export function EstateArtwork({ hasImage, ...palette }: ArtworkProps): ReactElement {
  const { textColor } = palette;
  return (
    <G fill="none" stroke={textColor} strokeWidth={2.5}>
      <Rect x={42} y={42} width={916} height={1116} strokeWidth={7} />
      <Path d={INNER_FRAME} />
      {[72, 928].flatMap(x =>
        [72, 1128].map(y => <Circle key={`${x},${y}`} cx={x} cy={y} r={7} fill={textColor} />),
      )}
      {hasImage ? (
        <>
          <Ellipse cx={500} cy={305} rx={235} ry={175} strokeWidth={6} />
          <Ellipse cx={500} cy={305} rx={251} ry={191} />
        </>
      ) : (
        <GrapeBunch {...palette} />
      )}
    </G>
  );
}

function GrapeBunch({ bgColor, textColor }: Palette): ReactElement {
  return (
    <G strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
      {[undefined, MIRROR_TRANSFORM].map(transform => (
        <G key={transform ?? 'original'} transform={transform}>
          <Path d={TENDRIL} strokeWidth={3} />
          <Path d="M500 196Q520 176 562 184" />
          <G transform="translate(562 184) rotate(76) scale(0.9)">
            <Path d={VINE_LEAF} fill={textColor} />
            <Path d={LEAF_VEINS} stroke={bgColor} strokeWidth={3} />
          </G>
        </G>
      ))}
      <Path d="M500 226V170Q500 142 516 126" strokeWidth={7} />
      {BERRY_COUNTS.flatMap((count, rowIndex) =>
        listSteps(count, 500 - (count - 1) * 21, 42).map(x => (
          <G key={`${rowIndex},${x}`} transform={`translate(${x} ${372 - rowIndex * 34})`}>
            <Circle r={22} fill={bgColor} />
            <Path d="M13 2A13 13 0 0 1 2 13" strokeWidth={2.5} />
          </G>
        )),
      )}
    </G>
  );
}
