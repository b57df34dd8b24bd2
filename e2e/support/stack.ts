import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createDatabaseUrl, dropDatabase, REPOSITORY_ROOT, startApi} from './devApi';

interface Stack {
  previewUrl: string;
  stopStack(): Promise<void>;
}

/** Starts the dev API and a production build of the preview, both on loopback. */
export async function startStack(): Promise<Stack> {
  const databaseUrl = createDatabaseUrl('quoin_e2e');
  const {build, preview} = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'quoin-preview-'));
  const viteConfig = {
    configFile: path.join(REPOSITORY_ROOT, 'dev/vite.config.mts'),
    logLevel: 'error',
    build: {outDir: outputDirectory},
  } as const;
  await build(viteConfig);

  const api = await startApi(databaseUrl);
  process.env.PORT = new URL(api.url).port;
  const previewServer = await preview({...viteConfig, preview: {port: 0}});

  return {
    previewUrl: previewServer.resolvedUrls?.local[0] ?? '',
    async stopStack() {
      await previewServer.close();
      await api.stop();
      await dropDatabase(databaseUrl);
      await rm(outputDirectory, {recursive: true});
    },
  };
}
