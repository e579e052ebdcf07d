import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type LabelParamList = {
  LabelDesigner: { batchId: string };
};

export const labelRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
