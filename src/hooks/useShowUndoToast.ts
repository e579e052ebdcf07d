import { useTranslation } from 'react-i18next';
import { useShowToast } from '../context/ToastContext';
import { useReportFailure } from './useReportFailure';

/** Returns a function that shows `message` with an Undo action, and reports a rejection of `undo`. */
export function useShowUndoToast(): (message: string, undo: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();
  return (message, undo) =>
    showToast({
      message,
      action: { label: t('common.actions.undo'), onPress: () => void undo().catch(reportFailure) },
    });
}
