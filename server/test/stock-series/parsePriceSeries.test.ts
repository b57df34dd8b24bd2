import {describe, expect, it} from 'vitest';
import {parsePriceSeries} from '../../src/stock-series/parsePriceSeries.js';

const HEADER = 'symbol,date,adjClose';
const FIRST_ROW = 'GLOBAL,2026-03-02,100';
const EXPECTED_SERIES = {
  symbol: 'GLOBAL',
  dates: ['2026-03-02', '2026-03-03'],
  adjCloses: [100, 101.5],
};

describe('parsePriceSeries', () => {
  it.each([
    [
      'the standard format',
      'symbol,date,adjClose\nGLOBAL,2026-03-02,100\nGLOBAL,2026-03-03,101.5\n',
    ],
    [
      'a byte order mark and CRLF',
      '\uFEFFsymbol,date,adjClose\r\nGLOBAL,2026-03-02,100\r\nGLOBAL,2026-03-03,101.5',
    ],
    ['mixed line endings', 'date,close\r\n2026-03-02,100\n2026-03-03,101.5\r\n'],
    ['quoted and padded fields', '"date", "adj_close"\n"2026-03-02", 100\n"2026-03-03", "101.5"'],
    [
      'blank lines and empty spreadsheet rows',
      'date,close\n\n2026-03-02,100\n2026-03-03,101.5\n,\n',
    ],
    ['the newest row first', 'date,close\n2026-03-03,101.5\n2026-03-02,100'],
    [
      'Adj Close in preference to Close',
      'Date,Close,Adj Close\n2026-03-02,120,100\n2026-03-03,121,101.5',
    ],
    [
      'a Yahoo export with a null day',
      'Date,Adj Close\n2026-03-01,null\n2026-03-02,100\n2026-03-03,101.5',
    ],
    [
      'the three header lines of yfinance',
      'Price,Close,High\nTicker,X,X\nDate,,\n2026-03-02,100,102\n2026-03-03,101.5,103',
    ],
  ])('reads %s', (_description, text) => {
    expect(parsePriceSeries(text, 'GLOBAL')).toEqual([EXPECTED_SERIES]);
  });

  it('separates interleaved symbols', () => {
    const text = [
      HEADER,
      FIRST_ROW,
      'SP500,2026-03-02,900',
      'GLOBAL,2026-03-03,101.5',
      'SP500,2026-03-03,910',
    ].join('\n');

    expect(parsePriceSeries(text)).toEqual([
      EXPECTED_SERIES,
      {symbol: 'SP500', dates: ['2026-03-02', '2026-03-03'], adjCloses: [900, 910]},
    ]);
  });

  it('accepts a daily move of exactly 25%', () => {
    const [series] = parsePriceSeries(`${HEADER}\n${FIRST_ROW}\nGLOBAL,2026-03-03,125`);

    expect(series?.adjCloses).toEqual([100, 125]);
  });

  it.each([
    ['an unknown symbol', 'NIKKEI,2026-03-03,101', 'Line 3: symbol="NIKKEI"'],
    ['a date that does not exist', 'GLOBAL,2026-02-30,101', 'Line 3: date="2026-02-30"'],
    ['a date in a spreadsheet format', 'GLOBAL,03/03/2026,101', 'Line 3: date="03/03/2026"'],
    [
      'a duplicate date',
      'GLOBAL,2026-03-02,101',
      'Line 3: symbol=GLOBAL date=2026-03-02 duplicates line 2',
    ],
    ['a price of zero', 'GLOBAL,2026-03-03,0', 'Line 3: adjClose="0"'],
    ['a negative price', 'GLOBAL,2026-03-03,-101', 'Line 3: adjClose="-101"'],
    ['an empty price', 'GLOBAL,2026-03-03,', 'Line 3: adjClose=""'],
    ['a decimal comma', 'GLOBAL,2026-03-03,"101,5"', 'Line 3: adjClose="101,5"'],
    [
      'a rise above 25%',
      'GLOBAL,2026-03-03,126',
      'Line 3: symbol=GLOBAL date=2026-03-03 moves 26.0%',
    ],
    ['a change from pence to pounds', 'GLOBAL,2026-03-03,1', 'moves -99.0% from line 2'],
    ['monthly prices', 'GLOBAL,2026-04-02,101', 'is 31 days after line 2'],
    ['a truncated row', 'GLOBAL,2026-03', 'expect 3, got 2 on line 3'],
  ])('rejects %s and names the line', (_description, row, expectedMessage) => {
    expect(() => parsePriceSeries(`${HEADER}\n${FIRST_ROW}\n${row}`)).toThrow(expectedMessage);
  });

  it.each([
    ['an empty file', '', 'The file is empty'],
    ['a header without rows', HEADER, 'The file has a header and no prices'],
    ['a single price', `${HEADER}\n${FIRST_ROW}`, 'symbol=GLOBAL has 1 price'],
    [
      'semicolon delimiters',
      'date;close\n2026-03-02;100',
      'Line 1: no date column in header "date;close"',
    ],
    ['a file without a symbol', 'date,close\n2026-03-02,100', 'pass --symbol'],
  ])('rejects %s', (_description, text, expectedMessage) => {
    expect(() => parsePriceSeries(text)).toThrow(expectedMessage);
  });

  it('rejects a symbol other than expectedSymbol', () => {
    expect(() => parsePriceSeries(`${HEADER}\n${FIRST_ROW}`, 'SP500')).toThrow(
      'Line 2: symbol="GLOBAL"; expected SP500',
    );
  });
});
