import path from 'node:path';
import {parseArgs} from 'node:util';
import {format} from 'date-fns';
import {stockSymbolSchema} from '../src/stock-series/endpoints.js';
import {importStockSeries} from '../src/stock-series/importStockSeries.js';
import {DEFAULT_STOCK_SERIES_DIRECTORY} from '../src/stock-series/seriesFiles.js';

const USAGE = `Usage: npm run import:stock-series --prefix server -- <file.csv> [--symbol ${stockSymbolSchema.options.join('|')}] [--directory <output directory>]`;

/** npm runs scripts in `server/`, and sets `INIT_CWD` to the directory that it was invoked in. */
function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}

async function runImport(): Promise<void> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      symbol: {type: 'string'},
      directory: {type: 'string', default: DEFAULT_STOCK_SERIES_DIRECTORY},
    },
  });
  const [filePath, ...extraArguments] = positionals;
  const symbol = stockSymbolSchema.optional().safeParse(values.symbol);
  if (filePath === undefined || extraArguments.length > 0 || !symbol.success) {
    throw new Error(USAGE);
  }

  const outputDirectory = resolveArgumentPath(values.directory);
  const importedSeries = await importStockSeries({
    filePath: resolveArgumentPath(filePath),
    symbol: symbol.data,
    outputDirectory,
    today: format(new Date(), 'yyyy-MM-dd'),
  });
  for (const {symbol: importedSymbol, dates} of importedSeries) {
    console.log(`${importedSymbol}: ${dates.length} prices, ${dates[0]} to ${dates.at(-1)}`);
  }
  console.log(`Written to ${outputDirectory}. Restart the server to serve them.`);
}

try {
  await runImport();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
