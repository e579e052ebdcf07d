import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Bottle } from '../Bottle';
import { Vessel } from '../Vessel';

/** The top left corner, in the scene's units. */
export interface Position {
  x: number;
  y: number;
}

/** SVG elements drawn over any number of vessels and bottles. */
export interface Scene {
  vessels?: (Position & ComponentProps<typeof Vessel>)[];
  bottles?: (Position & ComponentProps<typeof Bottle>)[];
  drawing: ReactElement;
}

interface SceneViewProps {
  scene: Scene;
  /** The extent of the scene's coordinates. */
  size: { width: number; height: number };
  /** Points per unit. */
  scale: number;
}

export function SceneView({ scene, size, scale }: SceneViewProps): ReactElement {
  const scaledSize = { width: size.width * scale, height: size.height * scale };
  return (
    <View aria-hidden style={scaledSize}>
      {scene.vessels?.map(({ x, y, height, ...vessel }) => (
        <View key={x} style={[styles.layer, { left: x * scale, top: y * scale }]}>
          <Vessel {...vessel} height={height * scale} />
        </View>
      ))}
      {scene.bottles?.map(({ x, y, height, ...bottle }) => (
        <View key={x} style={[styles.layer, { left: x * scale, top: y * scale }]}>
          <Bottle {...bottle} height={height * scale} />
        </View>
      ))}
      <View style={styles.layer}>
        <Svg {...scaledSize} viewBox={`0 0 ${size.width} ${size.height}`}>
          {scene.drawing}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
