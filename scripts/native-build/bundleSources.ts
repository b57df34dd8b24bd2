import path from 'node:path';

const PRODUCTION_ENTRIES = new Set([
  'App.tsx',
  'app.json',
  'index.js',
  'node_modules',
  'package.json',
  'src',
]);

/** Returns the files in `sourcePaths` that are not production code, relative to `rootDirectory`. */
export function findNonProductionSources(sourcePaths: string[], rootDirectory: string): string[] {
  return (
    sourcePaths
      // Metro's generated modules, such as `__prelude__`, have no absolute path.
      .filter(sourcePath => path.isAbsolute(sourcePath))
      .map(sourcePath => path.relative(rootDirectory, sourcePath))
      .filter(relativePath => !PRODUCTION_ENTRIES.has(relativePath.split(path.sep)[0] ?? ''))
  );
}
