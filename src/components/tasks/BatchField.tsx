import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { Batch } from '../../domain/records/batch';
import { useBatches } from '../../hooks/useBatches';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';
import { BottomSheet } from '../common/BottomSheet';
import { RowGroup } from '../common/Card';
import { PickerField } from '../common/form/PickerField';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { Touchable } from '../common/Touchable';
import { Vessel } from '../illustrations/Vessel';
import { PAGE_SIZE, ShowMoreButton } from './ShowMoreButton';

interface BatchFieldProps {
  /** Null for no batch. */
  batchId: string | null;
  hint?: string;
  onChange(batchId: string | null): void;
}

export function BatchField({ batchId, hint, onChange }: BatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const batchesQuery = useBatches();
  const [isOpen, setIsOpen] = useState(false);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const batchName = batchesQuery.data?.find(batch => batch.id === batchId)?.name ?? '…';

  return (
    <>
      <PickerField
        label={t('tasks.form.batch')}
        hint={hint}
        icon="chevron-down"
        valueText={batchId === null ? t('tasks.form.noBatch') : batchName}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t('tasks.form.batch')}
        isVisible={isOpen}
        onRequestClose={() => setIsOpen(false)}
      >
        <QueryView query={batchesQuery}>
          {batches => (
            <>
              <RowGroup>
                {[null, ...batches.slice(0, limit)].map(batch => (
                  <BatchOption
                    key={batch?.id ?? ''}
                    batch={batch}
                    isSelected={(batch?.id ?? null) === batchId}
                    onPress={() => {
                      onChange(batch?.id ?? null);
                      setIsOpen(false);
                    }}
                  />
                ))}
              </RowGroup>
              <ShowMoreButton
                hiddenCount={batches.length - limit}
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            </>
          )}
        </QueryView>
      </BottomSheet>
    </>
  );
}

interface BatchOptionProps {
  batch: Batch | null;
  isSelected: boolean;
  onPress(): void;
}

function BatchOption({ batch, isSelected, onPress }: BatchOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const title = batch?.name ?? t('tasks.form.noBatch');
  const description =
    batch && joinCaption(t(`batches.cellar.${batch.status}`), formatFullDate(batch.startDate));
  return (
    <Touchable
      role="radio"
      aria-label={description ? `${title}, ${description}` : title}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <ListRow
        title={title}
        description={description ?? undefined}
        leading={
          <View style={styles.leading}>
            {batch ? (
              <Vessel wineStyle={batch.style} height={38} />
            ) : (
              <Icon name="remove-circle-outline" size={22} color={colors.textSecondary} />
            )}
          </View>
        }
        trailing={isSelected && <Icon name="checkmark" color={colors.accent} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  leading: { width: spacing.xxxl, alignItems: 'center' },
});
