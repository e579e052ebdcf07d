import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BottleGroup } from '../../components/bottles/BottleGroup';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { Batch } from '../../domain/records/batch';
import { useBatchHistory, useBatchStatusActions } from '../../hooks/useBatches';
import { useSetting } from '../../hooks/useSetting';
import type { ScreenProps } from '../../navigation/types';

/** On a shorter screen the illustration would push "Mark batch finished" out of view. */
const ILLUSTRATION_MIN_SCREEN_HEIGHT = 740;

/** Follows a saved bottling, and offers to design a label and to finish the batch. */
export function BottlingSummaryScreen({
  route,
  navigation,
}: ScreenProps<'BottlingSummary'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, bottleCount } = route.params;
  const { height, fontScale } = useWindowDimensions();
  const showsIllustration = height / fontScale >= ILLUSTRATION_MIN_SCREEN_HEIGHT;

  const footer = (
    <>
      <Button
        icon="pricetag-outline"
        label={t('bottles.designLabel')}
        onPress={() => navigation.navigate('LabelDesigner', { batchId })}
      />
      <Button variant="link" label={t('common.actions.done')} onPress={navigation.goBack} />
    </>
  );

  return (
    <QueryScreen title="" query={useBatchHistory(batchId)}>
      {({ batch }) => (
        <Screen header={<ScreenHeader isModal />} footer={footer}>
          <EmptyState
            illustration={
              showsIllustration && (
                <BottleGroup wineStyles={[batch.style, batch.style, batch.style]} />
              )
            }
            title={t('bottles.summary.title', { count: bottleCount })}
            message={t('bottles.summary.message', { name: batch.name })}
          />
          <RowGroup>
            <FinishBatchRow batch={batch} />
          </RowGroup>
        </Screen>
      )}
    </QueryScreen>
  );
}

function FinishBatchRow({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const { markFinished } = useBatchStatusActions();
  const proUnlocked = useSetting('proUnlocked');

  return batch.status === 'finished' ? (
    <ListRow
      leading={<IconTile name="checkmark" tone="success" />}
      title={t('bottles.summary.finished')}
      description={t('bottles.summary.finishedCaption')}
    />
  ) : (
    <ListRow
      icon="checkmark-done"
      title={t('bottles.summary.markFinished')}
      description={t(`bottles.summary.markFinished${proUnlocked ? '' : 'Free'}Caption`)}
      trailing={null}
      onPress={() => markFinished(batch.id)}
    />
  );
}
