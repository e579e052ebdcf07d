import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import type { Batch } from '../../domain/records/batch';
import { useBatches } from '../../hooks/useBatches';
import { useBatchSearch } from '../../hooks/useBatchSearch';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { RowGroup } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { Vessel } from '../illustrations/Vessel';

const MAX_ROW_COUNT = 20;
const MIN_SEARCHABLE_COUNT = 8;

interface BatchChoiceProps {
  selectedBatchId?: string | null;
  excludedBatchId?: string;
  /** Adds a first row that selects no batch. */
  noneLabel?: string;
  /** Called after the sheet has closed, so it can navigate. */
  onSelect(batch: Batch | null): void;
}

interface BatchPickerSheetProps extends BatchChoiceProps {
  title: string;
  isVisible: boolean;
  onRequestClose(): void;
}

export function BatchPickerSheet({
  title,
  isVisible,
  onRequestClose,
  onSelect,
  ...choiceProps
}: BatchPickerSheetProps): ReactElement {
  // Undefined until the user makes a choice.
  const selection = useRef<Batch | null>(undefined);
  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      onRequestClose={onRequestClose}
      onClosed={() => {
        if (selection.current !== undefined) onSelect(selection.current);
        selection.current = undefined;
      }}
    >
      <BatchChoices
        {...choiceProps}
        onSelect={batch => {
          selection.current = batch;
          onRequestClose();
        }}
      />
    </BottomSheet>
  );
}

function BatchChoices({
  selectedBatchId,
  excludedBatchId,
  noneLabel,
  onSelect,
}: BatchChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const [searchQuery, setSearchQuery] = useState('');
  const batchesQuery = useBatches();
  const matches = useBatchSearch(batchesQuery.data, searchQuery).filter(
    ({ id }) => id !== excludedBatchId,
  );
  const renderCheckmark = (isSelected: boolean): ReactElement | null =>
    isSelected ? <Icon name="checkmark" color={colors.accent} /> : null;

  return (
    <QueryView query={batchesQuery}>
      {batches => (
        <>
          {batches.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField
              label={t('batches.cellar.search')}
              value={searchQuery}
              onChange={setSearchQuery}
            />
          )}
          {(matches.length > 0 || noneLabel) && (
            <RowGroup>
              {noneLabel && (
                <ListRow
                  icon="remove"
                  title={noneLabel}
                  trailing={renderCheckmark(!selectedBatchId)}
                  onPress={() => onSelect(null)}
                />
              )}
              {matches.slice(0, MAX_ROW_COUNT).map(batch => (
                <ListRow
                  key={batch.id}
                  leading={<Vessel wineStyle={batch.style} height={44} />}
                  title={batch.name}
                  description={joinCaption(
                    t(`batches.cellar.${batch.status}`),
                    formatFullDate(batch.startDate),
                  )}
                  trailing={renderCheckmark(batch.id === selectedBatchId)}
                  onPress={() => onSelect(batch)}
                />
              ))}
            </RowGroup>
          )}
          {matches.length === 0 && (
            <EmptyState
              icon={searchQuery ? 'search' : 'demijohn-outline'}
              title={t(searchQuery ? 'batches.cellar.noMatchTitle' : 'batches.picker.emptyTitle')}
              message={t(
                searchQuery ? 'batches.cellar.noMatchMessage' : 'batches.picker.emptyMessage',
              )}
            />
          )}
          {matches.length > MAX_ROW_COUNT && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t('batches.picker.more', { count: matches.length - MAX_ROW_COUNT })}
            </AppText>
          )}
        </>
      )}
    </QueryView>
  );
}
