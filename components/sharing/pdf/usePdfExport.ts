import { useEffect, useEffectEvent, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { createPdf, type PdfFile } from '@/services/sharing/pdf/createPdf';
import type { PdfDocument } from '@/services/sharing/pdf/pdfDocument';

type ExportState =
  | { status: 'running'; completedCount: number }
  | { status: 'failed' }
  | { status: 'ready'; file: PdfFile };

const INITIAL_STATE: ExportState = { status: 'running', completedCount: 0 };

/** Starts the export on mount and cancels it on unmount. */
export function usePdfExport(document: PdfDocument): {
  state: ExportState;
  retryExport: () => void;
} {
  const services = useServices();
  const formatter = useFormatter();
  const [state, setState] = useState(INITIAL_STATE);
  const isRunning = state.status === 'running';

  const startExport = useEffectEvent((signal: AbortSignal) => {
    createPdf(services, {
      document,
      formatter,
      signal,
      onProgress: (completedCount) => setState({ status: 'running', completedCount }),
    }).then(
      (file) => setState({ status: 'ready', file }),
      (error: unknown) => {
        if (signal.aborted) return;
        services.crashReporter.reportError(error);
        setState({ status: 'failed' });
      },
    );
  });

  useEffect(() => {
    if (!isRunning) return;
    const controller = new AbortController();
    startExport(controller.signal);
    return () => controller.abort();
  }, [isRunning]);

  return { state, retryExport: () => setState(INITIAL_STATE) };
}
