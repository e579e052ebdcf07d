import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/DialogContext';
import type { Batch } from '../../domain/records/batch';
import { useBatches } from '../../hooks/useBatches';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { BottleGroup } from './BottleGroup';

export function EmptyInventory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { formatFullDate } = useFormatter();
  const activeBatches = useBatches().data?.filter(batch => batch.status === 'active') ?? [];

  function openBottleForm(batch: Batch): void {
    navigation.navigate('BottleForm', { batchId: batch.id });
  }

  function chooseBatch(): void {
    const [firstBatch, secondBatch] = activeBatches;
    if (firstBatch && !secondBatch) return openBottleForm(firstBatch);
    showMenu({
      title: t('bottles.inventory.chooseBatch'),
      actions: activeBatches.map(batch => ({
        icon: 'demijohn-outline',
        label: batch.name,
        description: formatFullDate(batch.startDate),
        onPress: () => openBottleForm(batch),
      })),
    });
  }

  return (
    <EmptyState
      illustration={<BottleGroup wineStyles={['white', 'red', 'rosé']} />}
      title={t('bottles.inventory.emptyTitle')}
      message={t('bottles.inventory.emptyMessage')}
    >
      {activeBatches.length > 0 ? (
        <Button icon="add" label={t('bottles.inventory.bottleBatch')} onPress={chooseBatch} />
      ) : (
        <Button
          label={t('bottles.inventory.goToCellar')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Cellar' })}
        />
      )}
      <Button
        variant="link"
        label={t('bottles.inventory.readGuide')}
        onPress={() => navigation.navigate('Guide', { guideId: 'bottling' })}
      />
    </EmptyState>
  );
}
