import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import {
  createExportJob,
  type ExportErrorCode,
  type ExportJob,
  type ExportSelection,
} from '../../model/exportJob';
import { reportDiagnostics } from '../../store/diagnostics';
import {
  getExportErrorCode,
  renderExport,
} from '../../store/exports/renderExport';
import { useAppDispatch } from '../../store/hooks';

interface ExportControls {
  job: ExportJob | null;
  /** Renders the selection, unless job already has its files, and opens the share sheet. */
  exportFiles: (selection: ExportSelection) => Promise<void>;
  /** Cancels a running job, or discards the result of a finished one. */
  clearJob: () => void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExportJob(songId: string): ExportControls {
  const dispatch = useAppDispatch();
  const { createUuid, foregroundMonitor, shareSheet } = useServices();
  const [job, setJob] = useState<ExportJob | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  function cancelRendering(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
  }

  useEffect(() => cancelRendering, []);

  /** Drops the changes of a job that has been cleared. */
  function updateJob(id: string, changes: Partial<ExportJob>): void {
    setJob(current =>
      current?.id === id ? { ...current, ...changes } : current,
    );
  }

  function failJob(
    { id, format }: ExportJob,
    errorCode: ExportErrorCode,
  ): void {
    updateJob(id, { status: 'failed', errorCode });
    dispatch(reportDiagnostics('export_failed', { format, errorCode }));
  }

  async function shareJob(renderedJob: ExportJob): Promise<void> {
    const { id, outputUris } = renderedJob;
    updateJob(id, { status: 'done', errorCode: null, outputUris });
    // An app in the background cannot open the sheet; the Share button then does.
    if (foregroundMonitor.getValue()) {
      await shareSheet
        .shareFiles(outputUris)
        .catch(() => failJob(renderedJob, 'share_failed'));
    }
  }

  async function runJob(newJob: ExportJob): Promise<void> {
    const { id, format, items } = newJob;
    const controller = new AbortController();
    cancelRendering();
    controllerRef.current = controller;
    setJob(newJob);
    try {
      const outputUris = await dispatch(
        renderExport(newJob, controller, progress =>
          updateJob(id, { status: 'rendering', progress }),
        ),
      );
      if (controllerRef.current === controller) {
        dispatch(
          reportDiagnostics('export_finished', {
            format,
            fileCount: items.length,
          }),
        );
        await shareJob({ ...newJob, outputUris });
      }
    } catch (error) {
      if (controllerRef.current === controller) {
        failJob(newJob, getExportErrorCode(error));
      }
    }
  }

  return {
    job,
    exportFiles: selection =>
      job && job.outputUris.length > 0
        ? shareJob(job)
        : runJob(createExportJob(createUuid(), songId, selection)),
    clearJob() {
      cancelRendering();
      setJob(null);
    },
  };
}
