import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {onTestFinished} from 'vitest';
import {waitUntil} from './waitUntil.js';

export interface ServerProcess {
  child: ChildProcess;
  /** Returns stdout and stderr so far. */
  getOutput(): string;
  /** Resolves to the exit code. */
  exited: Promise<number | null>;
}

/** Runs a TypeScript entry with only `environment`, and kills it when the test ends. */
export function spawnServer(entryPath: string, environment: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../../', import.meta.url),
    env: environment,
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exited = once(child, 'close').then(() => child.exitCode);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  return {child, exited, getOutput: () => output};
}

/** Resolves to the URL that the process prints once it listens. */
export function waitForUrl({getOutput}: ServerProcess): Promise<string> {
  return waitUntil(() => {
    const url = /API: (\S+)\n/.exec(getOutput())?.[1];
    if (url === undefined) {
      throw new Error(`The server has not started: output=${getOutput()}`);
    }
    return url;
  });
}
