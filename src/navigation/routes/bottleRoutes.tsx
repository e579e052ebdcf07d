import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type BottleParamList = {
  BottleForm: { batchId: string; lotId?: string };
};

export const bottleRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
