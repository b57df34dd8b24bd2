import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');

export interface ApiProcess {
  url: string;
  /** Resolves once the process has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Returns the URL of a database that no other run uses. The dev API creates it. */
export function createDatabaseUrl(namePrefix: string): string {
  const envFile = path.join(REPOSITORY_ROOT, '.env');
  if (existsSync(envFile)) {
    process.loadEnvFile(envFile);
  }
  if (!process.env.DATABASE_URL) {
    throw new Error('Set DATABASE_URL, in the environment or in .env');
  }
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname = `${namePrefix}_${process.pid}`;
  return databaseUrl.href;
}

/** Selects a free port and the fake market data sources. */
function getProcessOptions(databaseUrl: string): {cwd: string; env: NodeJS.ProcessEnv} {
  return {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      MARKET_DATA_DIRECTORY: '',
      MARKET_DATA_SOURCE: '',
    },
  };
}

/** Resolves once the API listens on loopback. `entryPath` is relative to the server's directory. */
export async function startApi(
  databaseUrl: string,
  entryPath = 'dev/main.ts',
): Promise<ApiProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    ...getProcessOptions(databaseUrl),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', exitCode => reject(new Error(`The API exited: exitCode=${exitCode}`)));
    child.stdout.on('data', chunk => {
      const printedUrl = /API: (\S+)\n/.exec(String(chunk))?.[1];
      if (printedUrl) {
        resolve(printedUrl);
      }
    });
  });
  return {
    url,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/dropDevDatabase.ts'],
    getProcessOptions(databaseUrl),
  );
}
