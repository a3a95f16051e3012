import concurrently, { type ConcurrentlyCommandInput, type ConcurrentlyResult } from 'concurrently';
import { spawnSync } from 'node:child_process';
import type { Writable } from 'node:stream';

const SERVER_COMMAND = 'poetry -C server run python -m dev';
const SERVER_PROCESSES = ['api', 'live', 'worker', 'mail', 'storage'];
const READY_TIMEOUT_MS = 120_000;
const READY_POLL_INTERVAL_MS = 250;

/** Settings for a stack that shares nothing with `npm run dev`. It uses 6 ports from `portBase`. */
export const createIsolatedEnvironment = (name: string, portBase: number) => {
  const identifier = `evenwave_${name}_${portBase}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql+psycopg:///');
  const redisUrl = new URL(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379');
  databaseUrl.pathname = identifier;
  redisUrl.pathname = '2';
  return {
    PREVIEW_PORT: String(portBase),
    API_PORT: String(portBase + 1),
    LIVE_PORT: String(portBase + 2),
    SMTP_PORT: String(portBase + 3),
    MAIL_HTTP_PORT: String(portBase + 4),
    STORAGE_PORT: String(portBase + 5),
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    CELERY_QUEUE: identifier,
    SOCKET_CHANNEL: identifier,
    RATE_LIMIT_PER_CLIENT: '1000000/hour',
  };
};

/** Creates and migrates the database. On failure the server has printed why, and this exits. */
export const setUpServer = ({ shouldReset = false } = {}): void => {
  const command = `${SERVER_COMMAND} setup ${shouldReset ? '--reset' : ''}`;
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(1);
  }
};

/** Starts the server's processes and `otherCommands`. When one ends, the rest are stopped. */
export const startProcesses = (
  otherCommands: ConcurrentlyCommandInput[],
  outputStream: Writable = process.stdout,
): ConcurrentlyResult =>
  concurrently(
    [
      ...SERVER_PROCESSES.map(name => ({ name, command: `${SERVER_COMMAND} ${name}` })),
      ...otherCommands,
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true, outputStream },
  );

/** Resolves once `url` gives any HTTP response. */
export const waitForUrl = async (url: string): Promise<void> => {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))) {
    if (Date.now() > deadline) {
      throw new Error(`${url} did not respond within ${READY_TIMEOUT_MS} ms`);
    }
    await new Promise(resolve => setTimeout(resolve, READY_POLL_INTERVAL_MS));
  }
};
