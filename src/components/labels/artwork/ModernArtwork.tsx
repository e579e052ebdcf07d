import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { listSteps, type ArtworkProps } from './shapes';

/** A grid of 4 × 2 square tiles. An image replaces all but the first column. */
export function ModernArtwork({ bgColor, textColor, hasImage }: ArtworkProps): ReactElement {
  return (
    <G fill={textColor}>
      <Path d="M0 250A250 250 0 0 1 250 0V250Z" />
      <Rect y={250} width={250} height={250} opacity={0.2} />
      <Circle cx={125} cy={375} r={78} />
      {!hasImage && (
        <>
          <Rect x={250} width={250} height={250} opacity={0.5} />
          <Path d="M250 0a125 125 0 0 0 250 0ZM250 125a125 125 0 0 0 250 0Z" fill={bgColor} />
          <Path d="M250 250H500A250 250 0 0 1 250 500Z" />
          <Path d="M500 0H750A250 250 0 0 1 500 250Z" opacity={0.2} />
          <Path d="M750 0V250H500A250 250 0 0 1 750 0Z" />
          {[812.5, 937.5].flatMap(x =>
            [62.5, 187.5].map(y => (
              <Circle
                key={`${x},${y}`}
                cx={x}
                cy={y}
                r={62.5}
                opacity={x - y === 750 ? 0.5 : 0.2}
              />
            )),
          )}
          {listSteps(5, 37.5, 50).map(radius => (
            <Path
              key={radius}
              d={`M${750 - radius} 500a${radius} ${radius} 0 0 1 ${radius} ${-radius}`}
              fill="none"
              stroke={textColor}
              strokeWidth={25}
              opacity={0.5}
            />
          ))}
          <Path d="M750 250A250 250 0 0 1 1000 500H750Z" />
        </>
      )}
      <Rect x={80} y={1016} width={840} height={6} />
    </G>
  );
}
