import type { ReactElement } from 'react';
import type { CalculatorId } from '../../domain/contentIds';
import { Stack } from '../stack';

export type CalculatorParamList = {
  Calculators: { batchId?: string } | undefined;
  Calculator: { calculatorId: CalculatorId; batchId?: string };
};

export const calculatorRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
