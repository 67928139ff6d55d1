import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import { deserializeValue, serializeValue } from '@/services/storage/serialization';

import type { ReadonlyStore } from './readonlyStore';

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Resolves to false if the stored value is invalid, which leaves the default state in use. */
  load: () => Promise<boolean>;
  /** The state changes once the write has succeeded. Rejects if it fails. */
  update: (getChanges: (state: State) => Partial<State>) => Promise<void>;
}

interface PersistedStoreOptions<State> {
  key: string;
  schema: z.ZodType<State>;
  defaultState: NoInfer<State>;
}

/** A small state kept under one storage key. Records that grow in number use `createRecordStore`. */
export function createPersistedStore<State extends object>(
  { storage, crashReporter }: Services,
  { key, schema, defaultState }: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = createStore<State>(() => defaultState);
  const writeMutex = new Mutex();

  return {
    ...store,

    async load() {
      const text = await storage.getItem(key);
      try {
        if (text !== null) store.setState(deserializeValue(key, text, schema));
        return true;
      } catch (error) {
        crashReporter.reportError(error);
        return false;
      }
    },

    update: (getChanges) =>
      writeMutex.runExclusive(async () => {
        const state = { ...store.getState(), ...getChanges(store.getState()) };
        await storage.setItem(key, serializeValue(key, state, schema));
        store.setState(state);
      }),
  };
}
