import type {Clock} from '../../src/clock.js';
import type {PriceIndexDataSource} from '../../src/data-sources/dataSources.js';
import {toMonthIndex} from '../../src/price-index/months.js';
import {getSeriesId, type SeriesType} from '../../src/price-index/series.js';
import {getSeededNumber} from './seededRandom.js';

export interface FakeArea {
  areaCode: string;
  regionName: string;
  /** In the base month. */
  pricePerM2: number;
  /** Added to the national annual growth from 2016 on, in percentage points. */
  recentGrowthPct: number;
}

export const FAKE_AREAS: FakeArea[] = [
  {areaCode: 'E12000001', regionName: 'North East', pricePerM2: 1700, recentGrowthPct: 0},
  {areaCode: 'E12000002', regionName: 'North West', pricePerM2: 2550, recentGrowthPct: 1.2},
  {
    areaCode: 'E12000003',
    regionName: 'Yorkshire and The Humber',
    pricePerM2: 2450,
    recentGrowthPct: 0.7,
  },
  {areaCode: 'E12000004', regionName: 'East Midlands', pricePerM2: 2500, recentGrowthPct: 0.7},
  {areaCode: 'E12000005', regionName: 'West Midlands', pricePerM2: 2650, recentGrowthPct: 0.6},
  {areaCode: 'E12000006', regionName: 'East of England', pricePerM2: 3750, recentGrowthPct: -0.6},
  {areaCode: 'E12000007', regionName: 'London', pricePerM2: 7200, recentGrowthPct: -2},
  {areaCode: 'E12000008', regionName: 'South East', pricePerM2: 4300, recentGrowthPct: -1},
  {areaCode: 'E12000009', regionName: 'South West', pricePerM2: 3550, recentGrowthPct: -0.2},
  {areaCode: 'W92000004', regionName: 'Wales', pricePerM2: 2350, recentGrowthPct: 1},
  {areaCode: 'S92000003', regionName: 'Scotland', pricePerM2: 2200, recentGrowthPct: 0},
  {areaCode: 'N92000002', regionName: 'Northern Ireland', pricePerM2: 1700, recentGrowthPct: 1.5},
  {areaCode: 'K02000001', regionName: 'United Kingdom', pricePerM2: 3000, recentGrowthPct: 0},
];

const START_MONTH = '1995-01';
const BASE_MONTH_INDEX = toMonthIndex('2023-01');
const PUBLICATION_LAG_MONTHS = 3;
const SERIES_TYPES: SeriesType[] = ['all', 'flat', 'terraced', 'semi', 'detached'];
const RECENT_GROWTH_PCT_BY_TYPE = {all: 0, flat: -1.3, terraced: 0.2, semi: 0.3, detached: 0.1};
/** The rough shape of the UK market: annual growth in percent, from the year given. */
const GROWTH_PERIODS = [
  {startYear: 1995, growthPct: 3},
  {startYear: 1997, growthPct: 10},
  {startYear: 2002, growthPct: 18},
  {startYear: 2005, growthPct: 7.5},
  {startYear: 2008, growthPct: -15},
  {startYear: 2009, growthPct: 4},
  {startYear: 2010, growthPct: 0},
  {startYear: 2013, growthPct: 6.5},
  {startYear: 2017, growthPct: 3.5},
  {startYear: 2019, growthPct: 1},
  {startYear: 2020, growthPct: 7.5},
  {startYear: 2023, growthPct: -2},
  {startYear: 2024, growthPct: 2.8},
];

/** Returns the price level in a month, relative to the base month. */
export function getPriceLevel(area: FakeArea, type: SeriesType, monthIndex: number): number {
  const getLogLevel = (year: number): number =>
    GROWTH_PERIODS.reduce(
      (sum, {startYear, growthPct}, periodIndex) => {
        const endYear = GROWTH_PERIODS[periodIndex + 1]?.startYear ?? Infinity;
        return sum + (Math.max(0, Math.min(year, endYear) - startYear) * growthPct) / 100;
      },
      (Math.max(0, year - 2016) * (area.recentGrowthPct + RECENT_GROWTH_PCT_BY_TYPE[type])) / 100,
    );
  return Math.exp(getLogLevel(monthIndex / 12) - getLogLevel(BASE_MONTH_INDEX / 12));
}

export function createFakePriceIndexSource(clock: Clock): PriceIndexDataSource {
  return {
    async fetchPriceIndex() {
      const startMonthIndex = toMonthIndex(START_MONTH);
      const endMonthIndex = toMonthIndex(clock().toISOString()) - PUBLICATION_LAG_MONTHS;
      const monthlyVariations = Array.from(
        {length: endMonthIndex - startMonthIndex + 1},
        (_, offset) => getSeededNumber(`index:${offset}`, 0.997, 1.003),
      );
      return FAKE_AREAS.flatMap(area =>
        SERIES_TYPES.map(type => ({
          id: getSeriesId(area.areaCode, type),
          regionName: area.regionName,
          startMonth: START_MONTH,
          values: monthlyVariations.map(
            (variation, offset) =>
              Math.round(getPriceLevel(area, type, startMonthIndex + offset) * variation * 1000) /
              10,
          ),
        })),
      );
    },
  };
}
