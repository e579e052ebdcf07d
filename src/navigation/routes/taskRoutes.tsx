import type { ReactElement } from 'react';
import type { OperationKind } from '../../domain/records/cellarOperation';
import { OperationFormScreen } from '../../screens/tasks/OperationFormScreen';
import { TaskFormScreen } from '../../screens/tasks/TaskFormScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type TaskParamList = {
  TaskForm: { taskId?: string; batchId?: string } | undefined;
  OperationForm: { batchId: string; operationId?: string; kind?: OperationKind };
};

export const taskRoutes: ReactElement = (
  <Stack.Group screenOptions={FORM_OPTIONS}>
    {/* With an id, a tapped reminder opens its own form instead of replacing an open one. */}
    <Stack.Screen
      name="TaskForm"
      component={TaskFormScreen}
      getId={({ params }) => params?.taskId}
    />
    <Stack.Screen name="OperationForm" component={OperationFormScreen} />
  </Stack.Group>
);
