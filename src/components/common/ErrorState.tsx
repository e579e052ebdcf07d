import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry(): void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('common.states.loadFailedTitle')}
      message={message ?? t('common.states.loadFailedMessage')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.actions.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
