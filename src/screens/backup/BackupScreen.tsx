import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackupOverview } from '../../components/backup/BackupOverview';
import { BackupProgress } from '../../components/backup/BackupProgress';
import { RestoreReview } from '../../components/backup/RestoreReview';
import { useBackupFlow } from '../../hooks/useBackupFlow';

export function BackupScreen(): ReactElement {
  const { state, startSave, startRestore, confirmRestore, cancel } = useBackupFlow();

  // Back returns to the overview first, so an operation never ends without its result being shown.
  usePreventRemove(state.step !== 'overview', cancel);

  switch (state.step) {
    case 'overview':
      return <BackupOverview outcome={state.outcome} onSave={startSave} onRestore={startRestore} />;
    case 'working':
      return (
        <BackupProgress operation={state.operation} percent={state.percent} onCancel={cancel} />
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
