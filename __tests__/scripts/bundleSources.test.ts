import {findNonProductionSources} from '../../scripts/native-build/bundleSources';

describe('findNonProductionSources', () => {
  it.each(['dev/fakes/billing.ts', 'test/builders.ts', 'server/src/app.ts'])(
    'reports %s',
    relativePath => {
      expect(findNonProductionSources([`/quoin/${relativePath}`], '/quoin')).toEqual([
        relativePath,
      ]);
    },
  );

  it.each([
    '/dev/quoin/index.js',
    '/dev/quoin/src/domain/dates.ts',
    '/dev/quoin/node_modules/library/dev/index.js',
    '__prelude__',
  ])('accepts %s', sourcePath => {
    expect(findNonProductionSources([sourcePath], '/dev/quoin')).toEqual([]);
  });
});
