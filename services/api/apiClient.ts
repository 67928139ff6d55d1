import { createHttpClient, isOkOrNotModified, TRANSFER_TIMEOUT_MS } from './httpClient';
import type { CigarReport, SignInRequest, SignUpRequest, UserSession } from './schema.gen';
import { createSessionClient, type SessionClient, type SessionOptions } from './sessionClient';

/** The calls that need no session. Each rejects with a `NetworkError` or an `ApiError`. */
export interface ApiClient {
  /** The address of the web portal, which the same server hosts. */
  portalUrl: string;
  /** Resolves to the unvalidated JSON text of a newer catalogue, or null if there is none. */
  getCatalogue: (currentVersion: number) => Promise<string | null>;
  createCigarReport: (report: CigarReport) => Promise<void>;
  signUp: (request: SignUpRequest) => Promise<UserSession>;
  signIn: (request: SignInRequest) => Promise<UserSession>;
  requestPasswordReset: (email: string, language: string) => Promise<void>;
  createSessionClient: (options: SessionOptions) => SessionClient;
}

export function createApiClient(baseUrl: string | undefined): ApiClient {
  const http = createHttpClient(baseUrl);

  return {
    portalUrl: http.getUri({ url: '/portal' }),

    async getCatalogue(currentVersion) {
      const response = await http.get<string>('/catalogue', {
        params: { version: currentVersion },
        responseType: 'text',
        timeout: TRANSFER_TIMEOUT_MS,
        validateStatus: isOkOrNotModified,
      });
      return response.status === 304 ? null : response.data;
    },

    async createCigarReport(report) {
      await http.post('/reports', report);
    },

    signUp: async (request) => (await http.post<UserSession>('/auth/signup', request)).data,

    signIn: async (request) => (await http.post<UserSession>('/auth/login', request)).data,

    async requestPasswordReset(email, language) {
      const headers = { 'Accept-Language': language };
      await http.post('/auth/password-reset', { email }, { headers });
    },

    createSessionClient: (options) => createSessionClient(baseUrl, options),
  };
}
