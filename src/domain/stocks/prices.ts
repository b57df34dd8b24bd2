import {getFirstDateOfMonth} from '../dates';
import type {IsoDate, StockSeries} from '../types';

export interface DailyClose {
  date: IsoDate;
  adjClose: number;
}

/** Binary search: returns the number of `dates` that precede `date`. */
function countDatesBefore(dates: readonly IsoDate[], date: IsoDate): number {
  let low = 0;
  let high = dates.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((dates[middle] ?? date) < date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function getClose({dates, adjCloses}: StockSeries, index: number): DailyClose | null {
  const date = dates[index];
  const adjClose = adjCloses[index];
  return date === undefined || adjClose === undefined ? null : {date, adjClose};
}

export function findCloseOnOrAfter(series: StockSeries, date: IsoDate): DailyClose | null {
  return getClose(series, countDatesBefore(series.dates, date));
}

export function findCloseOnOrBefore(series: StockSeries, date: IsoDate): DailyClose | null {
  const index = countDatesBefore(series.dates, date);
  return getClose(series, series.dates[index] === date ? index : index - 1);
}

/** Returns the last close of the month, or of an earlier month if the series has ended. */
export function findMonthEndClose(series: StockSeries, monthIndex: number): DailyClose | null {
  return getClose(series, countDatesBefore(series.dates, getFirstDateOfMonth(monthIndex + 1)) - 1);
}
