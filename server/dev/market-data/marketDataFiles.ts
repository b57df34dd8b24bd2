import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import type {IndexSeries, Sale} from '../../src/data-sources/dataSources.js';
import {formatSaleAddress} from '../../src/data-sources/formatSaleAddress.js';
import {getColumnIndex, readCsvFile} from '../../src/data-sources/parseCsv.js';
import {parsePriceIndexFile} from '../../src/data-sources/parsePriceIndexFile.js';
import type {PropertyType} from '../../src/properties/endpoints.js';

export interface FloorAreaRecord {
  floorAreaM2: number;
  registrationDate: string;
}

const CSV_FILE_PATTERN = /\.csv(\.gz)?$/;
const PRICE_INDEX_FILE_PATTERN = /^UK-HPI-full-file-\d{4}-\d\d\.csv(\.gz)?$/;
const PRICE_PAID_COLUMN_COUNT = 16;
const PROPERTY_TYPE_BY_CODE: Record<string, PropertyType> = {
  F: 'flat',
  T: 'terraced',
  S: 'semi',
  D: 'detached',
};

async function listFiles(directory: string, namePattern: RegExp): Promise<string[]> {
  const fileNames = (await readdir(directory)).filter(name => namePattern.test(name)).sort();
  if (fileNames.length === 0) {
    throw new Error(`No file matches ${namePattern}: directory=${directory}`);
  }
  return fileNames.map(fileName => join(directory, fileName));
}

function removeBraces(transactionId: string): string {
  return transactionId.replace(/[{}]/g, '');
}

/** Reads `price-paid/*.csv[.gz]`, in the bulk layout. A later row replaces or deletes its sale. */
export async function readSales(dataDirectory: string): Promise<Sale[]> {
  const salesById = new Map<string, Sale>();
  for (const path of await listFiles(join(dataDirectory, 'price-paid'), CSV_FILE_PATTERN)) {
    for await (const row of readCsvFile(path)) {
      const [
        id = '',
        price,
        date = '',
        postcode,
        typeCode = '',
        ,
        ,
        paon = '',
        saon = '',
        street = '',
      ] = row;
      const [category, recordStatus] = row.slice(-2);
      if (row.length !== PRICE_PAID_COLUMN_COUNT || !(Number(price) > 0)) {
        throw new Error(`Row is not in the Price Paid bulk layout: path=${path}, id=${id}`);
      }
      const transactionId = removeBraces(id);
      const type = PROPERTY_TYPE_BY_CODE[typeCode];
      if (postcode && type && category === 'A' && recordStatus !== 'D') {
        const address = formatSaleAddress(saon, paon, street);
        const sale = {
          transactionId,
          postcode,
          address,
          type,
          date: date.slice(0, 10),
          price: Number(price),
        };
        salesById.set(transactionId, sale);
      } else {
        salesById.delete(transactionId);
      }
    }
  }
  return [...salesById.values()];
}

/** Reads the newest `hpi/UK-HPI-full-file-YYYY-MM.csv[.gz]`. */
export async function readPriceIndex(dataDirectory: string): Promise<IndexSeries[]> {
  const paths = await listFiles(join(dataDirectory, 'hpi'), PRICE_INDEX_FILE_PATTERN);
  return parsePriceIndexFile(readCsvFile(paths.at(-1) ?? ''));
}

/** Reads `epc/*.csv[.gz]`, which have the certificate floor area of each sale, by transaction id. */
export async function readFloorAreas(dataDirectory: string): Promise<Map<string, FloorAreaRecord>> {
  const floorAreas = new Map<string, FloorAreaRecord>();
  for (const path of await listFiles(join(dataDirectory, 'epc'), CSV_FILE_PATTERN)) {
    let columnIndexes: number[] | undefined;
    for await (const row of readCsvFile(path)) {
      if (!columnIndexes) {
        const namePatterns = [/^transaction_id$/, /^total_floor_area_m2$/, /^lodgement_date$/];
        columnIndexes = namePatterns.map(namePattern => getColumnIndex(row, namePattern));
        continue;
      }
      const [id = '', floorAreaM2, registrationDate = ''] = columnIndexes.map(index => row[index]);
      floorAreas.set(removeBraces(id), {floorAreaM2: Number(floorAreaM2), registrationDate});
    }
  }
  return floorAreas;
}
