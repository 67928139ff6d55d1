import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

export interface HttpProcess {
  process: ChildProcess;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Listens on a free loopback port and returns it. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new Error(`no TCP port in address ${address}`);
  return address.port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

function isHealthy(healthUrl: string): Promise<boolean> {
  return fetch(healthUrl).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts a program and resolves once `healthUrl` answers. */
export async function startHttpProcess(
  command: string,
  args: string[],
  { healthUrl, ...options }: SpawnOptions & { healthUrl: string },
): Promise<HttpProcess> {
  const child = spawn(command, args, { cwd: PROJECT_ROOT, ...options });

  async function stopProcess(signal?: NodeJS.Signals): Promise<void> {
    if (!isRunning(child)) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(healthUrl))) {
    if (!isRunning(child) || Date.now() > deadline) {
      await stopProcess();
      throw new Error(`${path.basename(command)} did not answer at ${healthUrl}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { process: child, stop: stopProcess };
}
