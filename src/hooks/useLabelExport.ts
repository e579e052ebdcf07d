import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { LabelDesign } from '../domain/labels/design';
import type { SheetOptions } from '../domain/labels/sheetLayout';
import { shareLabel } from '../services/labelExport';

interface ExportJob {
  design: LabelDesign;
  /** Null exports a single image. */
  sheet: SheetOptions | null;
}

interface LabelExporter {
  /** While it is set, the screen must render a `LabelCaptureView` for it. */
  job: ExportJob | null;
  /** Ignored while another job runs. */
  startJob(job: ExportJob): void;
  /** Captures `view` and shares the file. Only the first call for a job has an effect. */
  completeJob(view: RefObject<View | null>): void;
  failJob(): void;
}

export function useLabelExport(batchName: string): LabelExporter {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const [job, setJob] = useState<ExportJob | null>(null);
  const capturedJob = useRef<ExportJob | null>(null);

  function failJob(): void {
    setJob(null);
    showToast({ message: t('labels.export.failed'), isError: true });
  }

  return {
    job,
    startJob: nextJob => {
      Keyboard.dismiss();
      setJob(runningJob => runningJob ?? nextJob);
    },
    completeJob: view => {
      if (!job || capturedJob.current === job) return;
      capturedJob.current = job;
      const { design, sheet } = job;
      const title = t('labels.export.fileTitle', {
        name: design.title.trim() || batchName,
        context: sheet ? 'sheet' : undefined,
      });
      shareLabel(services, view, { title, sheet }).then(() => setJob(null), failJob);
    },
    failJob,
  };
}
