import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { isRequestError } from '@/services/api/errors';
import {
  storedCigarReportSchema,
  type ReportedCigar,
  type StoredCigarReport,
} from '@/services/catalogue/cigarReport';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistedStore';

export interface CigarReportStore extends PersistedStore<{ reports: StoredCigarReport[] }> {
  /** Resolves once the report is stored, without waiting for the network. */
  queueReport: (cigar: ReportedCigar) => Promise<void>;
  sendPendingReports: () => Promise<void>;
}

export function createCigarReportStore(services: Services): CigarReportStore {
  const { api, clock, createId, crashReporter } = services;
  const store = createPersistedStore(services, {
    key: 'cigarReports',
    schema: z.object({ reports: z.array(storedCigarReportSchema) }),
    defaultState: { reports: [] },
  });
  const sendMutex = new Mutex();

  async function sendReport({ id, name, brand, country }: StoredCigarReport): Promise<void> {
    try {
      await api.createCigarReport({ id, name, brand, country });
    } catch (error) {
      // The report stays pending. The server deduplicates by id, so sending it again is safe.
      if (isRequestError(error)) return;
      throw error;
    }
    await store.update(({ reports }) => ({
      reports: reports.map((report) => (report.id === id ? { ...report, status: 'sent' } : report)),
    }));
  }

  function sendPendingReports(): Promise<void> {
    return sendMutex.runExclusive(async () => {
      for (const report of store.getState().reports) {
        if (report.status === 'pending') await sendReport(report);
      }
    });
  }

  return {
    ...store,
    sendPendingReports,

    async queueReport(cigar) {
      const submittedAt = clock.now().toISOString();
      const report: StoredCigarReport = {
        ...cigar,
        id: createId(),
        submittedAt,
        status: 'pending',
      };
      await store.update(({ reports }) => ({ reports: [...reports, report] }));
      sendPendingReports().catch(crashReporter.reportError);
    },
  };
}
