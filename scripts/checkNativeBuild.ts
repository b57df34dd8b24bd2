// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAutolinking} from './native-build/checkAutolinking';
import {checkBundle} from './native-build/checkBundle';
import {checkCodegen} from './native-build/checkCodegen';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'quoin-native-'));

try {
  for (const platform of ['ios', 'android'] as const) {
    console.log(`${platform} autolinking: ${checkAutolinking(platform)}`);
    console.log(`${platform} codegen: ${checkCodegen(platform, outputDirectory)}`);
    console.log(`${platform} bundle: ${checkBundle(platform, outputDirectory)}`);
  }
} finally {
  rmSync(outputDirectory, {recursive: true});
}
