import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ProgressBar } from '../../components/common/ProgressBar';
import { QueryScreen } from '../../components/common/QueryScreen';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ImportIntro } from '../../components/csv/ImportIntro';
import { PreviewContent } from '../../components/csv/PreviewContent';
import { countRecords, hasOpenQuestion, MAX_CSV_MEGABYTES } from '../../domain/csv/csvTypes';
import type { Batch } from '../../domain/records/batch';
import { useBatchHistory } from '../../hooks/useBatches';
import { useCsvFileChoice, useCsvImport, useCsvPreview } from '../../hooks/useCsvImport';
import { describeRecordCounts } from '../../i18n/csvText';
import type { ScreenProps } from '../../navigation/types';
import type { CsvFile } from '../../services/csvImport';

export function ImportReadingsScreen({ route }: ScreenProps<'ImportReadings'>): ReactElement {
  const { t } = useTranslation();
  const { file, error, isPicking, pickFile } = useCsvFileChoice();
  const pickButton = (
    <Button
      icon="folder-open-outline"
      label={t(error ? 'csv.chooseAnother' : 'csv.chooseFile')}
      isBusy={isPicking}
      onPress={pickFile}
    />
  );

  return (
    <QueryScreen title={t('csv.title')} query={useBatchHistory(route.params.batchId)}>
      {({ batch }) =>
        file ? (
          <FilePreview key={file.key} batch={batch} file={file} onPickFile={pickFile} />
        ) : (
          <Screen header={<ScreenHeader title={t('csv.title')} isModal />} footer={pickButton}>
            {error ? (
              <EmptyState
                icon="alert-circle-outline"
                tone="danger"
                title={t(`csv.errors.${error}Title`)}
                message={t(`csv.errors.${error}Message`, { limit: MAX_CSV_MEGABYTES })}
              />
            ) : (
              <ImportIntro batch={batch} />
            )}
          </Screen>
        )
      }
    </QueryScreen>
  );
}

interface FilePreviewProps {
  batch: Batch;
  file: CsvFile;
  onPickFile(): void;
}

function FilePreview({ batch, file, onPickFile }: FilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { query, progress, answers, answerQuestion } = useCsvPreview(batch.id, file);
  const csvImport = useCsvImport(batch.id);
  const isImporting = csvImport.progress !== null;

  function renderProgress(label: string, fraction: number): ReactElement {
    return (
      <>
        <ProgressBar label={label} fraction={fraction} />
        <Button label={label} isBusy onPress={() => undefined} />
      </>
    );
  }

  function renderFooter(): ReactElement {
    const preview = query.data;
    if (csvImport.progress !== null)
      return renderProgress(t('csv.import.saving'), csvImport.progress);
    if (query.isFetching) return renderProgress(t('csv.preview.reading'), progress);
    if (preview && hasOpenQuestion(preview)) {
      return <Button label={t('csv.import.answerFirst')} isDisabled onPress={() => undefined} />;
    }
    if (!preview || countRecords(preview) === 0) {
      return (
        <Button icon="folder-open-outline" label={t('csv.chooseAnother')} onPress={onPickFile} />
      );
    }
    const records = describeRecordCounts({
      readingCount: preview.readings.length,
      labTestCount: preview.labTests.length,
    });
    return (
      <>
        {csvImport.hasFailed && <Notice tone="danger" message={t('csv.import.failed')} />}
        <Button
          label={t('csv.import.action', { records })}
          onPress={() => csvImport.importRecords(preview)}
        />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('csv.title')} isModal />} footer={renderFooter()}>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          description={t('csv.preview.into', { name: batch.name })}
          trailing={
            <IconButton
              icon="swap-horizontal"
              label={t('csv.changeFile')}
              isDisabled={isImporting}
              onPress={onPickFile}
            />
          }
        />
      </RowGroup>
      <QueryView query={query}>
        {preview => (
          <PreviewContent
            preview={preview}
            batch={batch}
            answers={answers}
            onAnswer={answer => !isImporting && answerQuestion(answer)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
