import {COUNTRY_CODES, UNITED_KINGDOM_CODE} from '../geocoding/resolveLocation.js';
import {formatMonthIndex, toMonthIndex} from '../price-index/months.js';
import {getSeriesId, type SeriesType} from '../price-index/series.js';
import type {IndexSeries} from './dataSources.js';
import {getColumnIndex} from './parseCsv.js';

interface SeriesPoints {
  regionName: string;
  valuesByMonthIndex: Map<number, number>;
}

type PointsBySeriesId = Map<string, SeriesPoints>;

const INDEX_COLUMNS: {type: SeriesType; namePattern: RegExp}[] = [
  {type: 'all', namePattern: /^Index$/},
  {type: 'flat', namePattern: /^FlatIndex$/},
  {type: 'terraced', namePattern: /^TerracedIndex$/},
  {type: 'semi', namePattern: /^SemiDetachedIndex$/},
  {type: 'detached', namePattern: /^DetachedIndex$/},
];
const DATE_PATTERN = /^\d\d\/(0[1-9]|1[0-2])\/(\d{4})$/;
const ENGLISH_REGION_CODES = Array.from({length: 9}, (_, index) => `E1200000${index + 1}`);
/** The file is sorted by name and ends with a region, so these also detect truncation. */
export const REQUIRED_AREA_CODES = [
  UNITED_KINGDOM_CODE,
  ...Object.values(COUNTRY_CODES),
  ...ENGLISH_REGION_CODES,
];

function createRowReader(header: string[], points: PointsBySeriesId): (row: string[]) => void {
  const dateIndex = getColumnIndex(header, /^Date$/);
  const regionNameIndex = getColumnIndex(header, /^RegionName$/);
  const areaCodeIndex = getColumnIndex(header, /^AreaCode$/);
  const valueColumns = INDEX_COLUMNS.map(({type, namePattern}) => ({
    type,
    columnIndex: getColumnIndex(header, namePattern),
  }));

  return row => {
    const date = row[dateIndex] ?? '';
    if (!DATE_PATTERN.test(date)) {
      throw new Error(`Invalid date in the price index: Date=${date}`);
    }
    const monthIndex = toMonthIndex(date.replace(DATE_PATTERN, '$2-$1'));
    for (const {type, columnIndex} of valueColumns.filter(column => row[column.columnIndex])) {
      const id = getSeriesId(row[areaCodeIndex] ?? '', type);
      const value = Number(row[columnIndex]);
      if (!Number.isFinite(value) || value <= 0) {
        throw new Error(
          `Invalid index value: series=${id}, Date=${date}, value=${row[columnIndex]}`,
        );
      }
      const seriesPoints = points.get(id) ?? {
        regionName: (row[regionNameIndex] ?? '').trim(),
        valuesByMonthIndex: new Map<number, number>(),
      };
      seriesPoints.valuesByMonthIndex.set(monthIndex, value);
      points.set(id, seriesPoints);
    }
  };
}

/** Omits a series that has a gap or ends early, so that its properties use a broader one. */
function selectCompleteSeries(points: PointsBySeriesId): IndexSeries[] {
  const latestMonthIndex = Math.max(
    ...[...points.values()].map(({valuesByMonthIndex}) => Math.max(...valuesByMonthIndex.keys())),
  );
  return [...points].flatMap(([id, {regionName, valuesByMonthIndex}]) => {
    const startMonthIndex = Math.min(...valuesByMonthIndex.keys());
    if (valuesByMonthIndex.size !== latestMonthIndex - startMonthIndex + 1) {
      return [];
    }
    const values = [...valuesByMonthIndex]
      .sort(([firstMonth], [secondMonth]) => firstMonth - secondMonth)
      .map(([, value]) => value);
    return {id, regionName, startMonth: formatMonthIndex(startMonthIndex), values};
  });
}

/** Parses the UK House Price Index "full file", and rejects one that is incomplete. */
export async function parsePriceIndexFile(rows: AsyncIterable<string[]>): Promise<IndexSeries[]> {
  const points: PointsBySeriesId = new Map();
  let readRow: ((row: string[]) => void) | undefined;
  for await (const row of rows) {
    if (readRow) {
      readRow(row);
    } else {
      readRow = createRowReader(row, points);
    }
  }

  const allSeries = selectCompleteSeries(points);
  const missingAreaCodes = REQUIRED_AREA_CODES.filter(
    areaCode => !allSeries.some(({id}) => id === getSeriesId(areaCode, 'all')),
  );
  if (missingAreaCodes.length > 0) {
    throw new Error(`The price index is incomplete: missingAreaCodes=${missingAreaCodes.join()}`);
  }
  return allSeries;
}
