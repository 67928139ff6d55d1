import { createStore } from 'zustand/vanilla';

import bundledCatalogue from '@/assets/catalogue.json';
import { reportUnexpectedError } from '@/services/api/errors';
import type { Catalogue, CatalogueCigar } from '@/services/api/schema.gen';
import { parseCatalogue } from '@/services/catalogue/catalogueSchema';
import type { Services } from '@/services/services';

import type { ReadonlyStore } from './readonlyStore';

const CACHE_FILE_NAME = 'catalogue.json';

export interface IndexedCatalogue extends Catalogue {
  /** Accepts a record's `catalogueCigarId` as it is. */
  findCigar: (cigarId: string | null | undefined) => CatalogueCigar | undefined;
}

/** Neither function rejects: any failure silently keeps the catalogue that is in use. */
export interface CatalogueStore extends ReadonlyStore<IndexedCatalogue> {
  load: () => Promise<void>;
  refreshCatalogue: () => Promise<void>;
}

function indexCatalogue(catalogue: Catalogue): IndexedCatalogue {
  const cigarsById = new Map(catalogue.cigars.map((cigar) => [cigar.id, cigar]));
  return { ...catalogue, findCigar: (cigarId) => (cigarId ? cigarsById.get(cigarId) : undefined) };
}

export function createCatalogueStore({ api, files, crashReporter }: Services): CatalogueStore {
  const store = createStore(() => indexCatalogue(bundledCatalogue));

  function applyIfNewer(catalogue: Catalogue): void {
    if (catalogue.version > store.getState().version) store.setState(indexCatalogue(catalogue));
  }

  return {
    ...store,

    async load() {
      try {
        const text = await files.readDocument(CACHE_FILE_NAME);
        if (text !== null) applyIfNewer(parseCatalogue(text));
      } catch (error) {
        crashReporter.reportError(error);
      }
    },

    async refreshCatalogue() {
      const { version } = store.getState();
      try {
        const text = await api.getCatalogue(version);
        if (text === null) return;
        const catalogue = parseCatalogue(text);
        if (catalogue.version > version) await files.writeDocument(CACHE_FILE_NAME, text);
        applyIfNewer(catalogue);
      } catch (error) {
        reportUnexpectedError(crashReporter, error);
      }
    },
  };
}
