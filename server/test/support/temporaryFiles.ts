import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {onTestFinished} from 'vitest';

/** Writes files into a directory that is removed after the test, and returns that directory. */
export async function writeTemporaryFiles(
  contentsByPath: Record<string, string | Uint8Array>,
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'quoin-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  for (const [path, contents] of Object.entries(contentsByPath)) {
    await mkdir(dirname(join(directory, path)), {recursive: true});
    await writeFile(join(directory, path), contents);
  }
  return directory;
}
