import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Receipt} from '../../src/services/interfaces';
import {runCommand} from './runCommand';

const BILLING_MODULES = {
  ios: {
    specFileName: 'QuoinSpecs.h',
    specMethodPattern: /- \(void\)(\w+):[^;]*RCTPromiseResolveBlock/g,
    implementationPath: 'ios/Quoin/Billing/StoreBillingModule.mm',
    declarationPrefix: '- (void)',
  },
  android: {
    specFileName: 'NativeStoreBillingSpec.java',
    specMethodPattern: /public abstract void (\w+)\(/g,
    implementationPath: 'android/app/src/main/java/uk/quoin/app/billing/StoreBillingModule.kt',
    declarationPrefix: 'override fun ',
  },
};

function readGeneratedFile(directory: string, fileName: string): string {
  const relativePath = readdirSync(directory, {recursive: true, encoding: 'utf8'}).find(
    entry => path.basename(entry) === fileName,
  );
  assert(relativePath, `Codegen did not generate ${fileName}`);
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

/** Runs codegen, checks that the billing module declares each method, and returns a summary. */
export function checkCodegen(platform: Receipt['platform'], outputDirectory: string): string {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);

  const {specFileName, specMethodPattern, implementationPath, declarationPrefix} =
    BILLING_MODULES[platform];
  const spec = readGeneratedFile(codegenDirectory, specFileName);
  const methodNames = Array.from(spec.matchAll(specMethodPattern), match => match[1]);
  assert(methodNames.length > 0, `No method found in ${specFileName}`);

  const implementation = readFileSync(implementationPath, 'utf8');
  for (const methodName of methodNames) {
    assert(
      implementation.includes(`${declarationPrefix}${methodName}`),
      `${implementationPath} does not implement ${methodName}`,
    );
  }
  return `${methodNames.length} billing methods generated and declared`;
}
