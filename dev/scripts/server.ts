import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ROOT, startHttpProcess, type HttpProcess } from './processes';

const BINARY_PATH = path.join(PROJECT_ROOT, 'build/tercio');
export const JWT_SECRET = 'for-development-and-tests-only-0123456789';

const executeFile = promisify(execFile);

interface ServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** Empty for all network interfaces. */
  host: string;
  port: number;
  /** Null turns e-mail off. */
  smtpPort: number | null;
}

export interface RunningServer extends HttpProcess {
  url: string;
}

export async function buildServer(): Promise<void> {
  const outputDirectory = path.dirname(BINARY_PATH) + path.sep;
  await executeFile('go', ['-C', 'server', 'build', '-o', outputDirectory, './cmd/tercio'], {
    cwd: PROJECT_ROOT,
  });
}

/** Runs a staff command such as `catalogue publish` and returns what it printed. */
export async function runStaffCommand(databaseUrl: string, args: string[]): Promise<string> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { stdout } = await executeFile(BINARY_PATH, args, { cwd: PROJECT_ROOT, env });
  return stdout;
}

export async function startServer(
  options: ServerOptions,
  logOutput: 'inherit' | 'ignore',
): Promise<RunningServer> {
  const url = `http://127.0.0.1:${options.port}`;
  const server = await startHttpProcess(BINARY_PATH, ['serve'], {
    healthUrl: `${url}/healthz`,
    stdio: ['ignore', logOutput, logOutput],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      JWT_SECRET,
      MEDIA_DIRECTORY: options.mediaDirectory,
      LISTEN_ADDRESS: `${options.host}:${options.port}`,
      PUBLIC_URL: url,
      SMTP_URL: options.smtpPort === null ? '' : `smtp://127.0.0.1:${options.smtpPort}`,
      MAIL_FROM: 'tercio@example.com',
      SUPPORT_EMAIL: 'support@example.com',
    },
  });
  return { ...server, url };
}
