import type { ReactElement } from 'react';
import type { CalculatorId } from '../../domain/contentIds';
import { CalculatorListScreen } from '../../screens/calculators/CalculatorListScreen';
import { CalculatorScreen } from '../../screens/calculators/CalculatorScreen';
import { Stack } from '../stack';

export type CalculatorParamList = {
  Calculators: { batchId?: string } | undefined;
  Calculator: { calculatorId: CalculatorId; batchId?: string };
};

export const calculatorRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Calculators" component={CalculatorListScreen} />
    <Stack.Screen name="Calculator" component={CalculatorScreen} />
  </Stack.Group>
);
