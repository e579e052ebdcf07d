import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, wineColors } from '../../../constants/theme';
import type { GuideId } from '../../../domain/contentIds';
import { Gradient } from '../../common/Gradient';
import {
  FIRST_BATCH_SCENE,
  FRUIT_SCENE,
  KIT_SCENE,
  MEAD_SCENE,
  RED_GRAPES_SCENE,
  WHITE_GRAPES_SCENE,
} from './recipeScenes';
import { SceneView, type Scene } from './SceneView';
import {
  BOTTLING_SCENE,
  HYDROMETER_SCENE,
  RACKING_SCENE,
  SAFETY_SCENE,
  STABILISING_SCENE,
  TROUBLESHOOTING_SCENE,
} from './techniqueScenes';

const SCENE_SIZE = { width: 180, height: 140 };
/** The share of the panel's height that the scene fills. */
const SCENE_HEIGHT_RATIO = 0.8;

const ILLUSTRATIONS: Record<GuideId, { scene: Scene; tint: string }> = {
  'first-batch': { scene: FIRST_BATCH_SCENE, tint: wineColors.red },
  kits: { scene: KIT_SCENE, tint: wineColors.other },
  'fruit-wine': { scene: FRUIT_SCENE, tint: wineColors.fruit },
  'red-from-grapes': { scene: RED_GRAPES_SCENE, tint: wineColors.red },
  'white-from-grapes': { scene: WHITE_GRAPES_SCENE, tint: wineColors.white },
  mead: { scene: MEAD_SCENE, tint: wineColors.mead },
  hydrometer: { scene: HYDROMETER_SCENE, tint: wineColors.rosé },
  racking: { scene: RACKING_SCENE, tint: wineColors.fruit },
  stabilising: { scene: STABILISING_SCENE, tint: colors.success },
  bottling: { scene: BOTTLING_SCENE, tint: wineColors.mead },
  troubleshooting: { scene: TROUBLESHOOTING_SCENE, tint: colors.primary },
  safety: { scene: SAFETY_SCENE, tint: wineColors.other },
};

interface GuideIllustrationProps {
  guideId: GuideId;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A guide's scene on a tinted panel that fills the available width. */
export const GuideIllustration = memo(function GuideIllustration({
  guideId,
  height,
  style,
}: GuideIllustrationProps): ReactElement {
  const { scene, tint } = ILLUSTRATIONS[guideId];
  return (
    <View aria-hidden style={[styles.panel, { height }, style]}>
      <Gradient color={tint} direction="downRight" opacities={[0.28, 0.06]} />
      <SceneView
        scene={scene}
        size={SCENE_SIZE}
        scale={(height * SCENE_HEIGHT_RATIO) / SCENE_SIZE.height}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
});
