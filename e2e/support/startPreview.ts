import { startExpo } from '@/dev/scripts/expo';
import { findFreePort } from '@/dev/scripts/processes';
import { buildServer } from '@/dev/scripts/server';
import { startTestBackend } from '@/dev/scripts/testBackend';

/** Makes Metro compile the bundle now, so that the first test does not time out waiting. */
async function compileBundle(previewUrl: string) {
  const page = await (await fetch(previewUrl)).text();
  const response = await fetch(previewUrl + page.match(/<script src="([^"]+)"/)?.[1]);
  const body = await response.text();
  if (!response.ok) console.error(`Metro failed to bundle the preview: ${body}`);
}

export default async function startPreview() {
  await buildServer();
  const backend = await startTestBackend();
  const port = await findFreePort();
  // Metro neither watches files nor opens a debugger with these set.
  Object.assign(process.env, { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' });
  const expo = await startExpo({ apiUrl: backend.server.url, port, stdio: 'ignore' });

  process.env.API_URL = backend.server.url;
  process.env.PREVIEW_URL = `http://localhost:${port}`;
  await compileBundle(process.env.PREVIEW_URL);

  return () => Promise.all([expo.stop(), backend.stop()]);
}
