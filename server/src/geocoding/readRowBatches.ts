import type {Readable} from 'node:stream';

function removeQuotes(field: string): string {
  return field.startsWith('"') && field.endsWith('"') ? field.slice(1, -1) : field;
}

/** Streams the complete lines of each chunk of `input`. */
async function* readLineBatches(input: Readable): AsyncIterable<string[]> {
  let partialLine = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines = `${partialLine}${chunk}`.split('\n');
    partialLine = lines.pop() ?? '';
    yield lines;
  }
  yield [partialLine];
}

/**
 * Streams the rows of a postcode file. Its fields are codes and numbers, without commas or quotes,
 * and splitting them is several times faster than a CSV parser. A row with a different field count
 * from the first is an error.
 */
export async function* readRowBatches(input: Readable): AsyncIterable<string[][]> {
  let expectedFieldCount: number | undefined;
  for await (const lines of readLineBatches(input)) {
    const rows = lines
      .map(line => line.trim())
      .filter(line => line !== '')
      .map(line => line.split(',').map(removeQuotes));
    expectedFieldCount ??= rows[0]?.length;
    const invalidRow = rows.find(row => row.length !== expectedFieldCount);
    if (invalidRow) {
      throw new Error(
        `Invalid row: fieldCount=${invalidRow.length}, expected=${expectedFieldCount}`,
      );
    }
    if (rows.length > 0) {
      yield rows;
    }
  }
}
