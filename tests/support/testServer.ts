/** Runs the real server on a temporary database for the duration of a test run. */
import { spawn } from 'node:child_process';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { waitUntil } from './waitUntil';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const LOG_PATH = path.join(ROOT_DIRECTORY, 'build/test-server.log');
const STARTUP_TIMEOUT_MS = 240_000;

export function getServerUrls(): {
  apiUrl: string;
  inboxUrl: string;
  paypalUrl: string;
} {
  // startTestServer sets the variable before any test runs.
  return JSON.parse(process.env.TEST_SERVER_URLS!);
}

/** Starts a server, unless TEST_SERVER_URLS names one that is already running. */
export async function startTestServer(
  serverOptions: string[] = [],
): Promise<void> {
  if (process.env.TEST_SERVER_URLS) {
    return;
  }
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const logFile = openSync(LOG_PATH, 'w');
  const server = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev', '--temporary', ...serverOptions],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      stdio: ['ignore', logFile, logFile],
    },
  );
  process.env.TEST_SERVER_PID = String(server.pid);
  process.env.TEST_SERVER_URLS = await waitUntil(() => {
    const log = readFileSync(LOG_PATH, 'utf8');
    if (server.exitCode !== null) {
      throw new Error(
        `the server exited with code ${server.exitCode}:\n${log}`,
      );
    }
    return /^Fanfold is ready: (.+)$/m.exec(log)?.[1];
  }, STARTUP_TIMEOUT_MS);
}

export function stopTestServer(): void {
  if (process.env.TEST_SERVER_PID) {
    process.kill(Number(process.env.TEST_SERVER_PID));
  }
}
