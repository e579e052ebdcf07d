import type { ReactElement } from 'react';
import { ImportReadingsScreen } from '../../screens/csv/ImportReadingsScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type CsvParamList = {
  ImportReadings: { batchId: string };
};

export const csvRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="ImportReadings" component={ImportReadingsScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
