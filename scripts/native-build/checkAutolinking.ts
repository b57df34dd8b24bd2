import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import type {Receipt} from '../../src/services/interfaces';
import {runReactNativeCli} from './runCommand';

type Platform = Receipt['platform'];

interface CliConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, {platforms: Partial<Record<Platform, object | null>>}>;
}

/** The sign-in library of the other platform, which react-native.config.js unlinks. */
const UNLINKED_PACKAGES: Record<Platform, string> = {
  ios: '@react-native-google-signin/google-signin',
  android: '@invertase/react-native-apple-authentication',
};

/** Checks that every dependency with native code is linked, and returns a summary. */
export function checkAutolinking(platform: Platform): string {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config', `--platform=${platform}`]));
  assert(config.project[platform], `The React Native CLI found no ${platform} project`);

  const packageNames = Object.keys(dependencies);
  const linkedPackages = packageNames.filter(
    name => config.dependencies[name]?.platforms[platform],
  );
  const expectedPackages = packageNames.filter(
    name =>
      name !== UNLINKED_PACKAGES[platform] &&
      existsSync(path.join('node_modules', name, 'android', 'build.gradle')),
  );
  assert.deepEqual(linkedPackages, expectedPackages);
  return `${linkedPackages.length} packages linked`;
}
