import cors from 'cors';
import { createProxyMiddleware } from 'http-proxy-middleware';
import type { StdioOptions } from 'node:child_process';
import { createServer, type Server } from 'node:http';

import { listenOnFreePort, startHttpProcess, type HttpProcess } from './processes';

interface ExpoOptions {
  apiUrl: string;
  port: number;
  stdio: StdioOptions;
}

/** Adds the CORS headers that only the browser preview needs, so that the server has none. */
function createPreviewProxy(apiUrl: string, previewPort: number): Server {
  const addCorsHeaders = cors({
    origin: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
    exposedHeaders: ['ETag', 'Retry-After'],
  });
  const forwardRequest = createProxyMiddleware({ target: apiUrl });
  return createServer((request, response) =>
    addCorsHeaders(request, response, () => forwardRequest(request, response)),
  );
}

/** Serves the dev entry point to phones and to the browser preview. */
export async function startExpo({ apiUrl, port, stdio }: ExpoOptions): Promise<HttpProcess> {
  const proxyPort = await listenOnFreePort(createPreviewProxy(apiUrl, port).unref());

  return startHttpProcess(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(port)],
    {
      healthUrl: `http://localhost:${port}/status`,
      stdio,
      env: {
        ...process.env,
        EXPO_PUBLIC_API_PORT: new URL(apiUrl).port,
        EXPO_PUBLIC_PREVIEW_PROXY_URL: `http://127.0.0.1:${proxyPort}`,
        // The dev entry point needs no Expo account or service.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}
