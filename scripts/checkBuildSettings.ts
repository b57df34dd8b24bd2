// Gradle and Xcode run this before they bundle a release, so that a bad setting fails the build.
import {existsSync} from 'node:fs';
import {getBuildEnvironment, parseBuildSettings} from '../src/native/buildSettings';

if (existsSync('.env')) {
  process.loadEnvFile();
}

parseBuildSettings(getBuildEnvironment());
console.log('The build settings are valid.');
