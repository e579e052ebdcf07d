import type { BatchHistory } from '../../domain/history/batchHistory';
export const AdditionsTab: (props: { history: BatchHistory }) => null = () => null;
