import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Batch } from '../../domain/records/batch';
import { useBatches } from '../../hooks/useBatches';
import { BatchPickerSheet } from '../batches/BatchPickerSheet';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { BottleGroup } from './BottleGroup';

export function EmptyInventory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstBatch, secondBatch] = useBatches().data ?? [];
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openBottleForm(batch: Batch | null): void {
    if (batch) navigation.navigate('BottleForm', { batchId: batch.id });
  }

  return (
    <EmptyState
      illustration={<BottleGroup wineStyles={['white', 'red', 'rosé']} />}
      title={t('bottles.inventory.emptyTitle')}
      message={t('bottles.inventory.emptyMessage')}
    >
      {firstBatch ? (
        <Button
          icon="add"
          label={t('bottles.inventory.bottleBatch')}
          onPress={() => (secondBatch ? setIsPickerVisible(true) : openBottleForm(firstBatch))}
        />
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
      <BatchPickerSheet
        title={t('bottles.inventory.chooseBatch')}
        isVisible={isPickerVisible}
        onRequestClose={() => setIsPickerVisible(false)}
        onSelect={openBottleForm}
      />
    </EmptyState>
  );
}
