import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/Card';
import { ChoiceField } from '../../components/common/form/ChoiceField';
import { DateField } from '../../components/common/form/DateField';
import { FieldRow } from '../../components/common/form/FieldFrame';
import { FormScreen } from '../../components/common/form/FormScreen';
import { NumberField } from '../../components/common/form/NumberField';
import { TextField } from '../../components/common/form/TextField';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { wineColors } from '../../constants/theme';
import { WINE_STYLES } from '../../domain/records/batch';
import { VOLUME_UNITS } from '../../domain/units';
import { useBatchHistory, useBatchStatusActions, useDeleteBatch } from '../../hooks/useBatches';
import { useBatchForm, type BatchFormSource } from '../../hooks/useBatchForm';
import type { ScreenProps } from '../../navigation/types';

export function BatchFormScreen({ route }: ScreenProps<'BatchForm'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, sourceBatchId } = route.params;
  const historyQuery = useBatchHistory(batchId ?? sourceBatchId);

  if (!batchId && !sourceBatchId) return <BatchForm />;
  return (
    <QueryScreen
      title={t(batchId ? 'batches.form.editTitle' : 'batches.newBatch')}
      query={historyQuery}
    >
      {({ batch }) => (batchId ? <BatchForm batch={batch} /> : <BatchForm sourceBatch={batch} />)}
    </QueryScreen>
  );
}

function BatchForm({ batch, sourceBatch }: BatchFormSource): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, submission } = useBatchForm({ batch, sourceBatch });
  const { markFinished, reactivate } = useBatchStatusActions();
  const deleteBatch = useDeleteBatch();
  const volumeUnit = useWatch({ control, name: 'volumeUnit' });

  return (
    <FormScreen
      title={t(batch ? 'batches.form.editTitle' : 'batches.newBatch')}
      saveLabel={t('batches.form.save')}
      submission={submission}
    >
      {sourceBatch && (
        <Notice tone="accent" message={t('batches.form.madeAgain', { name: sourceBatch.name })} />
      )}
      <TextField
        control={control}
        name="name"
        label={t('batches.form.name')}
        placeholder={t('batches.form.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={!batch}
      />
      <ChoiceField
        control={control}
        name="style"
        label={t('batches.form.style')}
        variant="chips"
        options={WINE_STYLES.map(value => ({
          value,
          label: t(`common.styles.${value}`),
          dotColor: wineColors[value],
        }))}
      />
      <TextField
        control={control}
        name="base"
        label={t('batches.form.base')}
        placeholder={t('batches.form.basePlaceholder')}
      />
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t('batches.form.startDate')}
          valueType="localDate"
        />
        <NumberField
          control={control}
          name="volume"
          label={t('batches.form.volume')}
          unit={t(`common.units.${volumeUnit}`)}
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="volumeUnit"
        label={t('batches.form.volumeUnit')}
        options={VOLUME_UNITS.map(value => ({ value, label: t(`common.units.${value}`) }))}
      />
      <TextField
        control={control}
        name="yeast"
        label={t('batches.form.yeast')}
        placeholder={t('batches.form.yeastPlaceholder')}
      />
      <TextField
        control={control}
        name="notes"
        label={t('batches.form.notes')}
        placeholder={t('batches.form.notesPlaceholder')}
        multiline
      />
      {batch && (
        <RowGroup>
          {batch.status === 'active' ? (
            <ListRow
              icon="checkmark-done"
              title={t('batches.actions.markFinished')}
              trailing={null}
              onPress={() => markFinished(batch.id)}
            />
          ) : (
            <ListRow
              icon="refresh"
              title={t('batches.actions.reactivate')}
              trailing={null}
              onPress={() => reactivate(batch.id)}
            />
          )}
          <ListRow
            icon="trash-outline"
            title={t('batches.actions.delete')}
            isDestructive
            trailing={null}
            onPress={async () => {
              if (await deleteBatch(batch))
                submission.leave(() => navigation.dispatch(StackActions.popToTop()));
            }}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
