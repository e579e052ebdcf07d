import type { ReactElement } from 'react';
import type { OperationKind } from '../../domain/records/cellarOperation';
import { Stack } from '../stack';

export type TaskParamList = {
  TaskForm: { taskId?: string; batchId?: string } | undefined;
  OperationForm: { batchId: string; operationId?: string; kind?: OperationKind };
};

export const taskRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
