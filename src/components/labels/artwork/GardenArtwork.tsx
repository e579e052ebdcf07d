import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Palette } from '../../../domain/labels/colors';
import { listSteps, type ArtworkProps } from './shapes';

const WREATH_RADIUS = 360;
const LEAF = 'M0 0C18 -22 56 -24 88 0C56 24 18 22 0 0Z';

export function GardenArtwork({ hasImage, bgColor, textColor }: ArtworkProps): ReactElement {
  const palette = { bgColor, textColor };
  return (
    <G transform={hasImage ? 'translate(500 335) scale(0.66)' : 'translate(500 475)'}>
      <Branch {...palette} />
      <G transform="scale(-1 1)">
        <Branch {...palette} />
      </G>
      <Blossom {...palette} transform={`translate(0 ${WREATH_RADIUS})`} />
      <Circle cy={-WREATH_RADIUS} r={9} fill={textColor} />
    </G>
  );
}

/** One half of the wreath, which grows clockwise from the bottom around the origin. */
function Branch({ bgColor, textColor }: Palette): ReactElement {
  return (
    <G stroke={textColor} strokeWidth={3} strokeLinecap="round" fill={textColor}>
      <Path d="M0 360A360 360 0 0 1 -111 -342" fill="none" strokeWidth={4} />
      {listSteps(12, 190, 13).map((angle, index) => (
        <G
          key={angle}
          transform={`rotate(${angle}) translate(0 ${-WREATH_RADIUS}) scale(${1 - index * 0.02})`}
        >
          <G transform="rotate(-38)">
            <Path d={LEAF} fillOpacity={index % 2 === 0 ? 1 : 0.25} />
            <Path d="M8 0H64" stroke={index % 2 === 0 ? bgColor : textColor} strokeWidth={2} />
          </G>
          <Path
            d={LEAF}
            transform="rotate(42) scale(0.72)"
            fillOpacity={index % 2 === 0 ? 0.25 : 1}
          />
          {index % 3 === 1 && (
            <>
              <Path d="M0 0Q-2 -30 6 -62M1 -38L-14 -54" fill="none" strokeWidth={2} />
              <Circle cx={7} cy={-68} r={8} />
              <Circle cx={-17} cy={-58} r={6} />
            </>
          )}
        </G>
      ))}
      <Path d={LEAF} transform="translate(-111 -342) rotate(-12) scale(0.8)" />
      <Blossom bgColor={bgColor} textColor={textColor} transform="translate(-68 356) scale(0.62)" />
    </G>
  );
}

function Blossom({ bgColor, textColor, transform }: Palette & { transform: string }): ReactElement {
  return (
    <G transform={transform} stroke={textColor} strokeWidth={3.5} fill={bgColor}>
      {listSteps(5, 0, 72).map(angle => (
        <Path
          key={angle}
          d="M0 0C-34 -22 -22 -54 0 -48C22 -54 34 -22 0 0ZM0 -16V-28"
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={9} fill={textColor} />
    </G>
  );
}
