import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../context/ToastContext';

/** Returns the rejection handler for a write that happens outside a form. */
export function useReportFailure(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    () => showToast({ message: t('common.states.changeFailed'), isError: true }),
    [showToast, t],
  );
}
