import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countRecords, hasOpenQuestion, type CsvAnswers } from '../../domain/csv/csvTypes';
import type { Batch } from '../../domain/records/batch';
import type { CsvPreview } from '../../services/csvImport';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { IssueList } from './IssueList';
import { PreviewSummary } from './PreviewSummary';
import { QuestionCard } from './QuestionCard';

interface PreviewContentProps {
  preview: CsvPreview;
  batch: Batch;
  answers: CsvAnswers;
  onAnswer(answer: CsvAnswers): void;
}

export function PreviewContent({
  preview,
  batch,
  answers,
  onAnswer,
}: PreviewContentProps): ReactElement {
  const { t } = useTranslation();
  const { failure, questions, duplicateCount } = preview;

  if (failure) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={
          failure.reason === 'noHeader'
            ? t('csv.errors.noHeaderTitle')
            : t('csv.errors.invalidQuotesTitle', { row: failure.rowNumber })
        }
        message={t(`csv.errors.${failure.reason}Message`)}
      />
    );
  }

  const hasRecords = countRecords(preview) > 0;
  const emptyReason = duplicateCount > 0 ? 'nothingNew' : 'nothingValid';
  return (
    <>
      {questions.map(question => (
        <QuestionCard
          key={question.kind}
          question={question}
          answers={answers}
          onAnswer={onAnswer}
        />
      ))}
      {hasRecords && <PreviewSummary preview={preview} batch={batch} />}
      {!hasRecords && !hasOpenQuestion(preview) && (
        <EmptyState
          icon={duplicateCount > 0 ? 'checkmark-done' : 'document-outline'}
          tone={duplicateCount > 0 ? 'success' : 'warning'}
          title={t(`csv.preview.${emptyReason}Title`)}
          message={t(`csv.preview.${emptyReason}Message`)}
        />
      )}
      <IssueList title={t('csv.issues.skippedTitle')} issues={preview.skippedRows} />
      <IssueList title={t('csv.issues.ignoredTitle')} issues={preview.ignoredValues} />
      {preview.unusedHeaders.length > 0 && (
        <Notice
          tone="neutral"
          message={t('csv.preview.unusedColumns', { names: preview.unusedHeaders.join(', ') })}
        />
      )}
    </>
  );
}
