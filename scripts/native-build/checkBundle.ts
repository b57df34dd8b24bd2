import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import type {Receipt} from '../../src/services/interfaces';
import {findNonProductionSources} from './bundleSources';
import {runCommand, runReactNativeCli} from './runCommand';
import {SAMPLE_BUILD_SETTINGS} from './sampleBuildSettings';

const HERMES_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function compileBytecode(bundlePath: string): string {
  const hermesDirectory = HERMES_DIRECTORIES[process.platform];
  assert(hermesDirectory, `No Hermes compiler: platform=${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(path.resolve('node_modules/hermes-compiler/hermesc', hermesDirectory, 'hermesc'), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

/** Builds the release bundle and its Hermes bytecode, and returns a summary. */
export function checkBundle(platform: Receipt['platform'], outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assert(sources.includes(path.resolve('index.js')), `No index.js in ${sourceMapPath}`);
  const forbiddenSources = findNonProductionSources(sources, process.cwd());
  assert(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains non-production code: ${forbiddenSources.join(', ')}`,
  );

  const bundle = readFileSync(bundlePath, 'utf8');
  for (const [name, value] of Object.entries(SAMPLE_BUILD_SETTINGS)) {
    assert(bundle.includes(value), `Babel did not inline ${name} in the ${platform} bundle`);
  }

  const bytecodePath = compileBytecode(bundlePath);
  return `${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`;
}
