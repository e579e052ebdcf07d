import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { CsvAnswers, CsvRecords } from '../domain/csv/csvTypes';
import { describeRecordCounts } from '../i18n/csvText';
import {
  importCsvRecords,
  pickCsvFile,
  previewCsvImport,
  type CsvFile,
  type CsvPreview,
} from '../services/csvImport';
import { useJournalMutation } from './useJournalMutation';

interface CsvFileChoice {
  /** `key` is different for each pick, even of the same file. */
  file: (CsvFile & { key: number }) | null;
  error: 'tooLarge' | 'unreadable' | null;
  isPicking: boolean;
  pickFile(): void;
}

/** Cancelling the picker keeps the current file. */
export function useCsvFileChoice(): CsvFileChoice {
  const services = useServices();
  const [choice, setChoice] = useState<Pick<CsvFileChoice, 'file' | 'error'>>({
    file: null,
    error: null,
  });
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    try {
      const result = await pickCsvFile(services);
      if (result.status === 'tooLarge') setChoice({ file: null, error: 'tooLarge' });
      if (result.status === 'picked') {
        setChoice({ file: { ...result.file, key: (choice.file?.key ?? 0) + 1 }, error: null });
      }
    } catch {
      setChoice({ file: null, error: 'unreadable' });
    } finally {
      setIsPicking(false);
    }
  }

  return { ...choice, isPicking, pickFile: () => void pickFile() };
}

interface CsvPreviewState {
  query: UseQueryResult<CsvPreview>;
  progress: number;
  answers: CsvAnswers;
  answerQuestion(answer: CsvAnswers): void;
}

/** Parses `file` again after each answer. Mount it once for each file. */
export function useCsvPreview(batchId: string, file: CsvFile): CsvPreviewState {
  const services = useServices();
  const previewId = useId();
  const [answers, setAnswers] = useState<CsvAnswers>({});
  const [progress, setProgress] = useState(0);

  const query = useQuery({
    // Not a journal key: the import itself must not trigger another parse.
    queryKey: ['csvPreview', previewId, answers],
    queryFn: ({ signal }) =>
      previewCsvImport(services, {
        batchId,
        text: file.text,
        answers,
        signal,
        onProgress: setProgress,
      }),
    placeholderData: keepPreviousData,
    // A preview can hold 100,000 records, so it is neither retained nor deep-compared.
    gcTime: 0,
    structuralSharing: false,
  });

  return {
    query,
    progress,
    answers,
    answerQuestion: answer => setAnswers(previous => ({ ...previous, ...answer })),
  };
}

interface CsvImportState {
  /** Null unless an import is in progress. */
  progress: number | null;
  hasFailed: boolean;
  /** Closes the screen once the records are saved. */
  importRecords(records: CsvRecords): void;
}

export function useCsvImport(batchId: string): CsvImportState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const writeRecords = useJournalMutation(importCsvRecords, request => request.batchId);
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isLocked = useRef(false);

  async function importRecords(records: CsvRecords): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setHasFailed(false);
    setProgress(0);
    try {
      const counts = await writeRecords({ batchId, records, onProgress: setProgress });
      haptics.playLightImpact();
      showToast({ message: t('csv.import.done', { records: describeRecordCounts(counts) }) });
      // The user can leave during a long import, which then completes in the background.
      if (navigation.isFocused()) navigation.goBack();
    } catch {
      isLocked.current = false;
      setProgress(null);
      setHasFailed(true);
      if (!navigation.isFocused()) showToast({ message: t('csv.import.failed'), isError: true });
    }
  }

  return { progress, hasFailed, importRecords: records => void importRecords(records) };
}
