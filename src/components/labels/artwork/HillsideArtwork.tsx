import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import type { Palette } from '../../../domain/labels/colors';
import { listSteps, type ArtworkProps } from './shapes';

const SCENE_EDGE = 'V560Q500 676 0 560Z';
const FAR_HILL = `M0 290Q120 210 260 262T520 280T780 270T1000 240${SCENE_EDGE}`;
const MIDDLE_HILL = `M0 400Q300 400 540 344T1000 350${SCENE_EDGE}`;
const NEAR_HILL = `M0 372Q220 330 480 430T1000 480${SCENE_EDGE}`;
const VINE_ROWS = listSteps(14)
  .map(index => `M${-40 + index * 52} 330Q${-150 + index * 92} 440 ${-330 + index * 128} 640`)
  .join('');
const CYPRESS = 'M0 0C-22 -18 -14 -70 0 -112C14 -70 22 -18 0 0Z';
const BIRDS =
  'M170 130q16 -16 30 2q14 -18 30 -2M250 92q12 -12 22 2q10 -14 22 -2M262 160q9 -9 17 1q8 -10 17 -1';

export function HillsideArtwork({ bgColor, textColor, hasImage }: ArtworkProps): ReactElement {
  return (
    <>
      {!hasImage && <Landscape bgColor={bgColor} textColor={textColor} />}
      <Path d="M0 578Q500 694 1000 578" fill="none" stroke={textColor} strokeWidth={4} />
    </>
  );
}

function Landscape({ bgColor, textColor }: Palette): ReactElement {
  const clipId = useId();
  return (
    <G fill={textColor}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={NEAR_HILL} />
        </ClipPath>
      </Defs>
      <Rect width={1000} height={500} opacity={0.14} />
      <Circle cx={520} cy={230} r={170} fill={bgColor} opacity={0.4} />
      <Circle cx={520} cy={230} r={112} fill={bgColor} />
      <Path d={BIRDS} fill="none" stroke={textColor} strokeWidth={4} strokeLinecap="round" />
      <Path d={FAR_HILL} fill={bgColor} />
      <Path d={FAR_HILL} opacity={0.32} />
      <Path d={MIDDLE_HILL} opacity={0.45} />
      <Path d="M716 326V272H812V326ZM812 326V246H850V326Z" fill={bgColor} />
      <Path d="M704 274L724 248H812V274ZM804 248L831 222L858 248ZM756 326V302a9 9 0 0 1 18 0V326ZM729 286h13v15h-13ZM788 286h13v15h-13ZM825 260h12v18h-12Z" />
      <Path d={CYPRESS} transform="translate(884 336)" />
      <Path d={CYPRESS} transform="translate(918 342) scale(0.78)" />
      <Path d={CYPRESS} transform="translate(678 330) scale(0.7)" />
      <Path d={NEAR_HILL} />
      <G clipPath={`url(#${clipId})`}>
        <Path
          d={VINE_ROWS}
          fill="none"
          stroke={bgColor}
          strokeWidth={9}
          strokeLinecap="round"
          strokeDasharray="1 17"
        />
      </G>
    </G>
  );
}
