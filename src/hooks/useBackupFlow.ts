import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { BackupRejection } from '../domain/backup/format';
import type { RestoreSummary } from '../domain/backup/restorePlan';
import { applyRestore } from '../services/backup/applyRestore';
import { OperationAbortedError, type OperationOptions } from '../services/backup/operation';
import {
  discardRestore,
  prepareRestore,
  type PreparedRestore,
} from '../services/backup/prepareRestore';
import { requestReminderPermission } from '../services/backup/requestReminderPermission';
import { saveBackup } from '../services/backup/saveBackup';
import { useJournalMutation } from './useJournalMutation';

export type BackupOperation = 'save' | 'check' | 'restore';

export type BackupOutcome =
  | { type: 'saved'; omittedImageCount: number }
  | { type: 'restored'; summary: RestoreSummary }
  | { type: 'failed'; reason: `${BackupOperation}Failed` | 'journalTooLarge' | BackupRejection };

export type BackupState =
  | { step: 'overview'; outcome?: BackupOutcome }
  | { step: 'working'; operation: BackupOperation; percent: number; isCancelling?: boolean }
  | { step: 'review'; restore: PreparedRestore };

export interface BackupFlow {
  state: BackupState;
  startSave(): void;
  startRestore(): void;
  confirmRestore(restore: PreparedRestore): void;
  /** Aborts the running operation, or discards the backup under review. */
  cancel(): void;
}

const OVERVIEW: BackupState = { step: 'overview' };

export function useBackupFlow(): BackupFlow {
  const services = useServices();
  const [state, setState] = useState<BackupState>(OVERVIEW);
  const runningOperation = useRef<AbortController | null>(null);
  const applyMutation = useJournalMutation(
    async (appServices, input: { restore: PreparedRestore; options: OperationOptions }) => {
      const summary = await applyRestore(appServices, input.restore, input.options);
      if (summary.counts.tasks.toAdd > 0) await requestReminderPermission(appServices);
      return summary;
    },
    () => null,
  );

  useEffect(() => () => runningOperation.current?.abort(), []);

  function runOperation(
    operation: BackupOperation,
    getNextState: (options: OperationOptions) => Promise<BackupState>,
  ): void {
    if (runningOperation.current) return;
    const controller = new AbortController();
    runningOperation.current = controller;
    let shownPercent = 0;
    setState({ step: 'working', operation, percent: shownPercent });

    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) setState({ step: 'working', operation, percent });
      shownPercent = percent;
    }

    void getNextState({ signal: controller.signal, onProgress })
      .catch(error =>
        error instanceof OperationAbortedError
          ? OVERVIEW
          : createOutcomeState({ type: 'failed', reason: `${operation}Failed` }),
      )
      .then(nextState => {
        runningOperation.current = null;
        setState(nextState);
      });
  }

  return {
    state,
    startSave: () =>
      runOperation('save', async options => {
        const result = await saveBackup(services, options);
        if (result.status === 'saved') {
          services.haptics.playLightImpact();
          return createOutcomeState({ type: 'saved', omittedImageCount: result.omittedImageCount });
        }
        if (result.status === 'cancelled') return OVERVIEW;
        return createOutcomeState({ type: 'failed', reason: 'journalTooLarge' });
      }),
    startRestore: () =>
      runOperation('check', async options => {
        const result = await prepareRestore(services, options);
        if (result.status === 'prepared') return { step: 'review', restore: result.restore };
        if (result.status === 'cancelled') return OVERVIEW;
        return createOutcomeState({ type: 'failed', reason: result.status });
      }),
    confirmRestore: restore =>
      runOperation('restore', async options => {
        const summary = await applyMutation({ restore, options });
        services.haptics.playLightImpact();
        return createOutcomeState({ type: 'restored', summary });
      }),
    cancel: () => {
      if (runningOperation.current) {
        runningOperation.current.abort();
        setState(current =>
          current.step === 'working' ? { ...current, isCancelling: true } : current,
        );
      } else if (state.step === 'review') {
        void discardRestore(services, state.restore);
        setState(OVERVIEW);
      }
    },
  };
}

function createOutcomeState(outcome: BackupOutcome): BackupState {
  return { step: 'overview', outcome };
}
