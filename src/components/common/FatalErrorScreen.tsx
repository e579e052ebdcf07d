import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Vessel } from '../illustrations/Vessel';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface FatalErrorScreenProps {
  reason: 'failed' | 'newer' | 'crash';
  onRetry(): void;
}

/** Needs no app provider, so it can render when start-up fails. */
export function FatalErrorScreen({ reason, onRetry }: FatalErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.actions.retry')} onPress={onRetry} />}>
      <EmptyState
        illustration={<Vessel wineStyle="other" height={180} level="low" />}
        title={t(`common.startup.${reason}Title`)}
        message={t(`common.startup.${reason}Message`)}
      />
    </Screen>
  );
}
