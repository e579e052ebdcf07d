import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type CsvParamList = {
  ImportReadings: { batchId: string };
};

export const csvRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
