import type { ReactElement } from 'react';
import type { BottlingPrefill } from '../../hooks/useBottleForms';
import { BottleFormScreen } from '../../screens/bottles/BottleFormScreen';
import { BottlingSummaryScreen } from '../../screens/bottles/BottlingSummaryScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type BottleParamList = {
  /** `lotId` adjusts an existing lot. `prefill` sets the initial size and count of a new lot. */
  BottleForm: { batchId: string; lotId?: string; prefill?: BottlingPrefill };
  BottlingSummary: { batchId: string; bottleCount: number };
};

export const bottleRoutes: ReactElement = (
  <Stack.Group screenOptions={FORM_OPTIONS}>
    <Stack.Screen name="BottleForm" component={BottleFormScreen} />
    <Stack.Screen name="BottlingSummary" component={BottlingSummaryScreen} />
  </Stack.Group>
);
