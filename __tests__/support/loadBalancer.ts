import { createProxyMiddleware } from 'http-proxy-middleware';
import { createServer } from 'node:http';

import { listenOnFreePort } from '@/dev/scripts/processes';

/** A reverse proxy that sends each request to the next of `serverUrls`. */
export async function startLoadBalancer(serverUrls: string[]) {
  let requestCount = 0;
  const router = () => serverUrls[requestCount++ % serverUrls.length];
  const server = createServer(createProxyMiddleware({ router }));
  const port = await listenOnFreePort(server);

  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
