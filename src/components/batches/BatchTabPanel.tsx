import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { AdditionsTab } from '../additions/AdditionsTab';
import { BottlesTab } from '../bottles/BottlesTab';
import { Button } from '../common/Button';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotosTab } from '../photos/PhotosTab';
import { TasksTab } from '../tasks/TasksTab';
import { TastingTab } from '../tasting/TastingTab';
import type { BatchTab } from './batchTabs';

/** Readings has no panel: its rows are the items of Batch Detail's list. */
export const TAB_PANELS: Record<
  Exclude<BatchTab, 'readings'>,
  ComponentType<{ history: BatchHistory }>
> = {
  additions: AdditionsTab,
  tasting: TastingTab,
  photos: PhotosTab,
  tasks: TasksTab,
  bottles: BottlesTab,
};

const FORM_ROUTES = {
  readings: 'ReadingForm',
  additions: 'AdditionForm',
  tasting: 'TastingForm',
  tasks: 'TaskForm',
  bottles: 'BottleForm',
} as const;

export function AddEntryButton({ batchId, tab }: { batchId: string; tab: BatchTab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (tab === 'photos') return <AddPhotoButton batchId={batchId} />;
  return (
    <Button
      icon="add"
      label={t(`batches.detail.add.${tab}`)}
      onPress={() => navigation.navigate(FORM_ROUTES[tab], { batchId })}
    />
  );
}
