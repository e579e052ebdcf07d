import type { BatchHistory } from '../../domain/history/batchHistory';
export const PhotosTab: (props: { history: BatchHistory }) => null = () => null;
