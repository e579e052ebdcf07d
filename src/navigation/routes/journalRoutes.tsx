import type { ReactElement } from 'react';
import type { BatchTab } from '../../components/batches/batchTabs';
import { BatchDetailScreen } from '../../screens/batches/BatchDetailScreen';
import { BatchFormScreen } from '../../screens/batches/BatchFormScreen';
import { UnitsScreen } from '../../screens/more/UnitsScreen';
import { LabTestFormScreen } from '../../screens/readings/LabTestFormScreen';
import { ReadingFormScreen } from '../../screens/readings/ReadingFormScreen';
import { FORM_OPTIONS, Stack } from '../stack';

/** Values that a calculator hands to the reading form. */
export interface ReadingPrefill {
  sg?: number;
  /** The uncorrected Brix that a refractometer showed. It takes precedence over `sg`. */
  refractometerBrix?: number;
  tempC?: number;
}

export type JournalParamList = {
  BatchDetail: { batchId: string; tab?: BatchTab };
  /** `batchId` edits a batch; `sourceBatchId` starts a new one from an earlier one. */
  BatchForm: { batchId?: string; sourceBatchId?: string };
  ReadingForm: { batchId: string; readingId?: string; prefill?: ReadingPrefill };
  LabTestForm: { batchId: string; labTestId?: string };
  Units: undefined;
};

export const journalRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="BatchDetail" component={BatchDetailScreen} />
    <Stack.Screen name="BatchForm" component={BatchFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="ReadingForm" component={ReadingFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="LabTestForm" component={LabTestFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Units" component={UnitsScreen} />
  </Stack.Group>
);
