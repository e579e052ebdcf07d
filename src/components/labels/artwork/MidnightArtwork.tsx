import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { getPolarPoint } from '../../../domain/labels/geometry';
import { listSteps, MIRROR_TRANSFORM, Star, type ArtworkProps } from './shapes';

const MOON_CENTER = { x: 500, y: 325 };
const CRESCENT = 'M500 215A110 110 0 1 0 595 380A95.3 95.3 0 0 1 500 215Z';
const HALO_DOTS = listSteps(48, 0, 7.5).map(angle => getPolarPoint(MOON_CENTER, 160, angle));
const SKY_STARS = [
  { x: 552, y: 296, radius: 32 },
  { x: 250, y: 350, radius: 28 },
  { x: 190, y: 470, radius: 14 },
  { x: 305, y: 240, radius: 13 },
  { x: 312, y: 462, radius: 18 },
  { x: 500, y: 124, radius: 18 },
  { x: 706, y: 244, radius: 22 },
  { x: 778, y: 362, radius: 14 },
  { x: 700, y: 440, radius: 12 },
  { x: 806, y: 468, radius: 24 },
];
const CONSTELLATIONS = 'M305 240L250 350L312 462L190 470M706 244L778 362L700 440L806 468';

export function MidnightArtwork({ textColor, hasImage }: ArtworkProps): ReactElement {
  return (
    <>
      <G fill="none" stroke={textColor}>
        <Path d="M60 1150V490a440 440 0 0 1 880 0V1150Z" strokeWidth={5} />
        <Path d="M80 1130V490a420 420 0 0 1 840 0V1130Z" strokeWidth={2} />
      </G>
      {[undefined, MIRROR_TRANSFORM].map(transform => (
        <G key={transform ?? 'original'} transform={transform}>
          <Star x={100} y={100} radius={40} color={textColor} />
          <Star x={186} y={66} radius={14} color={textColor} />
          <Star x={66} y={186} radius={14} color={textColor} />
        </G>
      ))}
      {!hasImage && (
        <>
          <Path d={CRESCENT} fill={textColor} />
          <Path d={CONSTELLATIONS} fill="none" stroke={textColor} strokeWidth={2} opacity={0.45} />
          {HALO_DOTS.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={index % 2 === 0 ? 3.5 : 2} fill={textColor} />
          ))}
          {SKY_STARS.map((star, index) => (
            <Star key={index} {...star} color={textColor} />
          ))}
        </>
      )}
    </>
  );
}
