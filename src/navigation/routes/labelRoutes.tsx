import type { ReactElement } from 'react';
import { LabelDesignerScreen } from '../../screens/labels/LabelDesignerScreen';
import { Stack } from '../stack';

export type LabelParamList = {
  LabelDesigner: { batchId: string };
};

export const labelRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen
      name="LabelDesigner"
      component={LabelDesignerScreen}
      // A back swipe from anywhere on the screen would compete with the sliders.
      options={{ fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
