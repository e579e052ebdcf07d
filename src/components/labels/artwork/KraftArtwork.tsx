import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { createPolylinePath, getPolarPoint } from '../../../domain/labels/geometry';
import { listSteps, MIRROR_TRANSFORM, Star, type ArtworkProps } from './shapes';

const SEAL_CENTER = { x: 500, y: 290 };
const SEAL_EDGE = `${createPolylinePath(
  listSteps(80, 0, 4.5).map((angle, index) =>
    getPolarPoint(SEAL_CENTER, index % 2 === 0 ? 186 : 174, angle),
  ),
)}Z`;
const POSTMARK_WAVES = listSteps(5, 230, 30)
  .map(y => `M110 ${y}q22 -16 45 0t45 0t45 0t45 0`)
  .join('');
const DEMIJOHN =
  'M484 222V244C484 264 432 268 432 318V376Q432 398 454 398H546Q568 398 568 376V318C568 268 516 264 516 244V222ZM476 222H524M516 236C552 226 560 254 542 270';
const DEMIJOHN_WINE = 'M444 322Q472 310 500 322T556 322V374Q556 386 544 386H456Q444 386 444 374Z';
const AIRLOCK = 'M500 220V186a9 9 0 0 1 18 0V196a9 9 0 0 0 18 0V178';

export function KraftArtwork({ bgColor, textColor, hasImage }: ArtworkProps): ReactElement {
  return (
    <G fill="none" stroke={textColor} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
      <Rect
        x={40}
        y={40}
        width={920}
        height={1120}
        rx={26}
        strokeWidth={3}
        strokeDasharray="16 14"
      />
      <Rect x={70} y={70} width={860} height={1060} rx={8} strokeWidth={6} />
      <Path d="M70 940H930M300 940V1130M640 940V1130" />
      <Path d={POSTMARK_WAVES} />
      <Path d={POSTMARK_WAVES} transform={MIRROR_TRANSFORM} />
      <Path d={SEAL_EDGE} />
      <Circle cx={500} cy={290} r={150} strokeWidth={6} fill={hasImage ? 'none' : textColor} />
      {!hasImage && (
        <>
          <Path d={`${DEMIJOHN}${AIRLOCK}`} stroke={bgColor} strokeWidth={6} />
          <Path d={DEMIJOHN_WINE} fill={bgColor} stroke="none" />
          <Circle cx={480} cy={360} r={5} strokeWidth={3} />
          <Circle cx={516} cy={346} r={7} strokeWidth={3} />
          <Star x={392} y={290} radius={20} color={bgColor} />
          <Star x={608} y={290} radius={20} color={bgColor} />
        </>
      )}
    </G>
  );
}
