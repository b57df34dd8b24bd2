import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');

interface Stack {
  previewUrl: string;
  stopStack(): Promise<void>;
}

/** Returns the environment of a dev API on a free port, with fake sources and a database of its own. */
function createApiEnvironment(): NodeJS.ProcessEnv {
  const envFile = path.join(REPOSITORY_ROOT, '.env');
  if (existsSync(envFile)) {
    process.loadEnvFile(envFile);
  }
  if (!process.env.DATABASE_URL) {
    throw new Error('Set DATABASE_URL, in the environment or in .env');
  }
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname = `quoin_e2e_${process.pid}`;
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    PORT: '0',
    MARKET_DATA_DIRECTORY: '',
    MARKET_DATA_SOURCE: '',
  };
}

function waitForApiPort(api: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    api.once('exit', exitCode => reject(new Error(`The dev API exited: exitCode=${exitCode}`)));
    api.stdout?.on('data', chunk => {
      const port = /API: http:\/\/[\d.]+:(\d+)/.exec(String(chunk))?.[1];
      if (port) {
        resolve(port);
      }
    });
  });
}

/** Starts the dev API and a production build of the preview, both on loopback. */
export async function startStack(): Promise<Stack> {
  const apiOptions = {cwd: SERVER_DIRECTORY, env: createApiEnvironment()};
  const {build, preview} = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'quoin-preview-'));
  const viteConfig = {
    configFile: path.join(REPOSITORY_ROOT, 'dev/vite.config.mts'),
    logLevel: 'error',
    build: {outDir: outputDirectory},
  } as const;
  await build(viteConfig);

  const api = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    ...apiOptions,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const apiExit = once(api, 'exit');
  process.env.PORT = await waitForApiPort(api);
  const previewServer = await preview({...viteConfig, preview: {port: 0}});

  return {
    previewUrl: previewServer.resolvedUrls?.local[0] ?? '',
    async stopStack() {
      await previewServer.close();
      api.kill();
      await apiExit;
      execFileSync(process.execPath, ['--import', 'tsx', 'dev/dropDevDatabase.ts'], apiOptions);
      await rm(outputDirectory, {recursive: true});
    },
  };
}
