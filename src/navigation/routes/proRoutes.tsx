import type { ReactElement } from 'react';
import type { BlockedAction } from '../../hooks/useContinueAfterUpgrade';
import { UpgradeScreen } from '../../screens/pro/UpgradeScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type ProParamList = {
  Upgrade: { next?: BlockedAction } | undefined;
};

export const proRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Upgrade" component={UpgradeScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
