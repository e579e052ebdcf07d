import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackupOverview } from '../../components/backup/BackupOverview';
import { BackupProgress } from '../../components/backup/BackupProgress';
import { RestoreReview } from '../../components/backup/RestoreReview';
import { useBackupFlow } from '../../hooks/useBackupFlow';

export function BackupScreen(): ReactElement {
  const { state, startSave, startRestore, confirmRestore, cancel } = useBackupFlow();

  // Back acts as Cancel. A second Back leaves while a system call delays the cancellation.
  const isCancelling = state.step === 'working' && state.isCancelling === true;
  usePreventRemove(state.step !== 'overview' && !isCancelling, cancel);

  switch (state.step) {
    case 'overview':
      return <BackupOverview outcome={state.outcome} onSave={startSave} onRestore={startRestore} />;
    case 'working':
      return (
        <BackupProgress
          operation={state.operation}
          percent={state.percent}
          isCancelling={isCancelling}
          onCancel={cancel}
        />
      );
    case 'review':
      return (
        <RestoreReview
          restore={state.restore}
          onConfirm={() => confirmRestore(state.restore)}
          onCancel={cancel}
        />
      );
  }
}
