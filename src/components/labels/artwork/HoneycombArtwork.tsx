import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { Palette } from '../../../domain/labels/colors';
import { createHexagonPath } from '../../../domain/labels/geometry';
import { listSteps, MIRROR_TRANSFORM, type ArtworkProps } from './shapes';

const EMBLEM_CENTER = { x: 500, y: 260 };
const CELL_RADIUS = 46;
const CELL_WIDTH = CELL_RADIUS * Math.sqrt(3);
/** Cells in each row of the comb on the left, from the top. */
const CELL_COUNTS = [4, 3, 3, 3, 3, 2, 2];
const CELL_OPACITIES = [0, 0.16, 0, 0.5, 0.16, 0, 0.9];

const CELLS = CELL_COUNTS.flatMap((count, rowIndex) =>
  listSteps(count).map(columnIndex => ({
    path: createHexagonPath(
      { x: (columnIndex + (rowIndex % 2) / 2) * CELL_WIDTH, y: 20 + rowIndex * 1.5 * CELL_RADIUS },
      CELL_RADIUS - 6,
    ),
    opacity: CELL_OPACITIES[(rowIndex * 5 + columnIndex * 3) % CELL_OPACITIES.length],
  })),
);

export function HoneycombArtwork({ bgColor, textColor, hasImage }: ArtworkProps): ReactElement {
  const comb = CELLS.map(({ path, opacity }) => <Path key={path} d={path} fillOpacity={opacity} />);
  return (
    <G fill={textColor} stroke={textColor} strokeWidth={2.5} strokeLinejoin="round">
      {comb}
      <G transform={MIRROR_TRANSFORM}>{comb}</G>
      <Path d={createHexagonPath(EMBLEM_CENTER, 200)} fill="none" strokeWidth={8} />
      <Path d={createHexagonPath(EMBLEM_CENTER, 218)} fill="none" />
      {!hasImage && <Bee bgColor={bgColor} textColor={textColor} />}
      <Rect y={525} width={1000} height={310} />
      <Path d="M0 511H1000M0 849H1000" strokeWidth={4} />
      <Rect y={1178} width={1000} height={22} />
    </G>
  );
}

function Bee({ bgColor, textColor }: Palette): ReactElement {
  return (
    <G strokeWidth={4} strokeLinecap="round">
      {[undefined, MIRROR_TRANSFORM].map(transform => (
        <G key={transform ?? 'original'} transform={transform} fill="none">
          <Path d="M508 172Q512 142 538 136M524 208L552 192L560 170M530 300L562 326L566 360" />
          <Path
            d="M522 240C560 246 612 276 600 300S540 290 522 240Z"
            fill={textColor}
            fillOpacity={0.16}
          />
          <Path
            d="M524 226C570 196 650 190 648 226S570 252 524 226Z"
            fill={textColor}
            fillOpacity={0.16}
          />
          <Path d="M530 226H626M572 226L612 210M528 246L586 290" strokeWidth={2} />
        </G>
      ))}
      <Ellipse cx={500} cy={182} rx={21} ry={17} />
      <Circle cx={500} cy={228} r={27} />
      <Path d="M500 256C552 262 548 340 500 382C452 340 448 262 500 256Z" />
      <Path
        d="M470 284Q500 298 530 284M469 312Q500 326 531 312M479 340Q500 351 521 340"
        fill="none"
        stroke={bgColor}
        strokeWidth={9}
      />
    </G>
  );
}
