import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../../constants/theme';
import type { Batch } from '../../../domain/records/batch';
import { matchesSearchQuery } from '../../../domain/search';
import { useBatches, useStartBatch } from '../../../hooks/useBatches';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinCaption } from '../../../i18n/formatter';
import { AppText } from '../../common/AppText';
import { BottomSheet } from '../../common/BottomSheet';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { QueryView } from '../../common/QueryView';
import { SearchField } from '../../common/SearchField';
import { Vessel } from '../../illustrations/Vessel';

/** A larger cellar is narrowed by search, so the sheet renders a bounded number of rows. */
const MAX_ROW_COUNT = 12;

interface BatchPickerProps {
  isVisible: boolean;
  title: string;
  selectedBatchId?: string;
  /** Called after the sheet has closed, with undefined for "No batch". */
  onSelect(batchId: string | undefined): void;
  onRequestClose(): void;
}

export function BatchPicker({
  selectedBatchId,
  onSelect,
  ...sheetProps
}: BatchPickerProps): ReactElement {
  const { t } = useTranslation();
  const startBatch = useStartBatch();
  const pendingAction = useRef<(() => void) | null>(null);

  function closeThen(action: () => void): void {
    pendingAction.current = action;
    sheetProps.onRequestClose();
  }

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClosed={runPendingAction}
      footer={
        selectedBatchId && (
          <Button
            variant="neutral"
            label={t('calculators.batch.clear')}
            onPress={() => closeThen(() => onSelect(undefined))}
          />
        )
      }
    >
      <BatchOptions
        selectedBatchId={selectedBatchId}
        onSelect={batchId => closeThen(() => onSelect(batchId))}
        onStartBatch={() => closeThen(() => startBatch())}
      />
    </BottomSheet>
  );
}

interface BatchOptionsProps {
  selectedBatchId: string | undefined;
  onSelect(batchId: string): void;
  onStartBatch(): void;
}

/** Mounts with the sheet, so the batches are not loaded until it opens. */
function BatchOptions({
  selectedBatchId,
  onSelect,
  onStartBatch,
}: BatchOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [searchQuery, setSearchQuery] = useState('');

  function renderBatch({ id, name, style, status, startDate }: Batch): ReactElement {
    return (
      <ListRow
        key={id}
        leading={<Vessel wineStyle={style} height={40} />}
        title={name}
        description={joinCaption(
          t(`common.styles.${style}`),
          t(`calculators.batch.${status}`, { date: formatDate(startDate) }),
        )}
        trailing={id === selectedBatchId && <Icon name="checkmark-circle" color={colors.accent} />}
        onPress={() => onSelect(id)}
      />
    );
  }

  function renderBatches(batches: Batch[]): ReactElement {
    if (batches.length === 0) {
      return (
        <EmptyState
          icon="demijohn-outline"
          title={t('calculators.batch.emptyTitle')}
          message={t('calculators.batch.emptyMessage')}
        >
          <Button icon="add" label={t('batches.cellar.startBatch')} onPress={onStartBatch} />
        </EmptyState>
      );
    }
    const matches = batches.filter(({ name }) => matchesSearchQuery(name, searchQuery));
    return (
      <>
        {batches.length > MAX_ROW_COUNT && (
          <SearchField
            label={t('calculators.batch.search')}
            value={searchQuery}
            onChange={setSearchQuery}
          />
        )}
        {matches.length > 0 && (
          <RowGroup>{matches.slice(0, MAX_ROW_COUNT).map(renderBatch)}</RowGroup>
        )}
        {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {matches.length === 0
              ? t('calculators.batch.noMatch')
              : t('calculators.batch.more', { count: matches.length - MAX_ROW_COUNT })}
          </AppText>
        )}
      </>
    );
  }

  return <QueryView query={useBatches()}>{renderBatches}</QueryView>;
}
