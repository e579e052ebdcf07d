export const BATCH_TABS = [
  'readings',
  'additions',
  'tasting',
  'photos',
  'tasks',
  'bottles',
] as const;
export type BatchTab = (typeof BATCH_TABS)[number];
