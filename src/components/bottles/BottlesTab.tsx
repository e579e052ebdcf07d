import type { BatchHistory } from '../../domain/history/batchHistory';
export const BottlesTab: (props: { history: BatchHistory }) => null = () => null;
