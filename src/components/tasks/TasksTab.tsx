import type { BatchHistory } from '../../domain/history/batchHistory';
export const TasksTab: (props: { history: BatchHistory }) => null = () => null;
