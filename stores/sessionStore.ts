import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { reportUnexpectedError } from '@/services/api/errors';
import type { SignInRequest, SignUpRequest, User, UserSession } from '@/services/api/schema.gen';
import type { SessionClient } from '@/services/api/sessionClient';
import type { Services } from '@/services/services';

import { createPersistedStore } from './persistedStore';
import type { ReadonlyStore } from './readonlyStore';

const storedUserSchema = z.object({
  user: z.object({ id: z.string(), email: z.string(), nickname: z.string() }).nullable(),
});

export interface Session {
  user: User;
  client: SessionClient;
}

interface SessionState {
  session: Session | null;
  /** Whether the server ended the last session, as opposed to the user. */
  hasExpired: boolean;
}

export interface SessionStore extends ReadonlyStore<SessionState> {
  load: () => Promise<void>;
  signUp: (request: SignUpRequest) => Promise<void>;
  signIn: (request: SignInRequest) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: (password: string) => Promise<void>;
}

export function createSessionStore(services: Services): SessionStore {
  const { api, tokenStorage, crashReporter } = services;
  const store = createStore<SessionState>(() => ({ session: null, hasExpired: false }));
  const storedUser = createPersistedStore(services, {
    key: 'user',
    schema: storedUserSchema,
    defaultState: { user: null },
  });

  function activateSession({ token, user }: UserSession): void {
    const client = api.createSessionClient({
      token,
      onUnauthorized() {
        // A late 401 for an earlier token must not end the current session.
        if (store.getState().session?.client !== client) return;
        void endSession({ hasExpired: true });
      },
    });
    crashReporter.setUserId(user.id);
    store.setState({ session: { user, client }, hasExpired: false });
  }

  async function startSession(userSession: UserSession): Promise<void> {
    // Cleared first, so that an interruption cannot pair this token with a previous user.
    await storedUser.update(() => ({ user: null }));
    await tokenStorage.writeToken(userSession.token);
    await storedUser.update(() => ({ user: userSession.user }));
    activateSession(userSession);
  }

  async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    store.setState({ session: null, hasExpired });
    crashReporter.setUserId(null);
    // Resuming needs both the token and the user, so either removal ends the session.
    await tokenStorage.clearToken().catch(crashReporter.reportError);
    await storedUser.update(() => ({ user: null })).catch(crashReporter.reportError);
  }

  async function resumeSession(user: User | null): Promise<void> {
    // iOS keeps the keychain across a reinstall, so a token without its user is stale.
    if (!user) return tokenStorage.clearToken();
    const token = await tokenStorage.readToken();
    // A backup restores the user but not the token.
    if (!token) return endSession({ hasExpired: true });
    activateSession({ token, user });
  }

  return {
    ...store,

    async load() {
      await storedUser.load();
      // The journal opens even if the keychain fails.
      await resumeSession(storedUser.getState().user).catch(crashReporter.reportError);
    },

    signUp: async (request) => startSession(await api.signUp(request)),

    signIn: async (request) => startSession(await api.signIn(request)),

    async signOut() {
      const { session } = store.getState();
      await endSession({ hasExpired: false });
      // Not awaited: signing out works offline, and the token is already gone from this phone.
      session?.client.signOut().catch((error: unknown) => {
        reportUnexpectedError(crashReporter, error);
      });
    },

    async deleteAccount(password) {
      await store.getState().session?.client.deleteAccount(password);
      await endSession({ hasExpired: false });
    },
  };
}
