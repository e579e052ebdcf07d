import type { BatchHistory } from '../../domain/history/batchHistory';
export const TastingTab: (props: { history: BatchHistory }) => null = () => null;
