import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { createPolylinePath, getPolarPoint, type Point } from '../../../domain/labels/geometry';
import { listSteps, Star, type ArtworkProps } from './shapes';

const STEPPED_FRAME =
  'M104 44H896V74H926V104H956V1096H926V1126H896V1156H104V1126H74V1096H44V104H74V74H104Z';
const CROSSING_FRAME = 'M60 60H940V1140H60Z';
const VINTAGE_PLAQUE = 'M380 896H620L660 940L620 984H380L340 940Z';
const GLASS_BOWL = 'M474 304H526Q540 356 500 366Q460 356 474 304ZM500 366V394M480 396H520';
const GLASS_WINE = 'M471 332H529Q528 360 500 366Q472 360 471 332Z';

/** Returns rays that alternate between `outerRadius` and a shorter length. */
function createRaysPath(
  center: Point,
  angles: number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return angles
    .map((angle, index) => {
      const length = (outerRadius - innerRadius) * (index % 2 === 0 ? 1 : 0.68);
      return createPolylinePath(
        [innerRadius, innerRadius + length].map(radius => getPolarPoint(center, radius, angle)),
      );
    })
    .join('');
}

const FAN_RAYS = createRaysPath({ x: 500, y: 410 }, listSteps(35, -85, 5), 156, 300);
const RING_RAYS = createRaysPath({ x: 500, y: 275 }, listSteps(72, 0, 5), 172, 198);

export function ReserveArtwork({ textColor, hasImage, hasVintage }: ArtworkProps): ReactElement {
  return (
    <G fill="none" stroke={textColor} strokeWidth={2.5}>
      <Path d={STEPPED_FRAME} strokeWidth={5} />
      <Path d={CROSSING_FRAME} strokeWidth={2} />
      {hasImage ? (
        <>
          <Circle cx={500} cy={275} r={160} strokeWidth={5} />
          <Path d={RING_RAYS} />
        </>
      ) : (
        <>
          <Path d={FAN_RAYS} />
          <Path d="M360 410a140 140 0 0 1 280 0M170 410H830" strokeWidth={5} />
          <Path d="M372 410a128 128 0 0 1 256 0M260 424H740" />
          <Path d={GLASS_BOWL} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" />
          <Path d={GLASS_WINE} fill={textColor} />
        </>
      )}
      {hasVintage ? (
        <Path d={VINTAGE_PLAQUE} fill={textColor} />
      ) : (
        <Star x={500} y={940} radius={26} color={textColor} />
      )}
      <Path d="M150 940H320M680 940H850M210 928H320M680 928H790M210 952H320M680 952H790" />
    </G>
  );
}
