import {spawnSync} from 'node:child_process';
import {SAMPLE_BUILD_SETTINGS} from './sampleBuildSettings';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. Throws, with the output, on a non-zero exit code. */
export function runCommand(executablePath: string, commandArguments: string[]): string {
  const {error, status, stdout, stderr} = spawnSync(executablePath, commandArguments, {
    encoding: 'utf8',
    env: {...process.env, ...SAMPLE_BUILD_SETTINGS},
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const command = [executablePath, ...commandArguments].join(' ');
    throw new Error(`Command failed: status=${status}, command=${command}\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNativeCli(commandArguments: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...commandArguments]);
}
