import {checkFile, readSheet} from '../../../src/domain/import/sheet';
import {buildCsv, readCsv} from '../../../test/importFixtures';

const ROWS = [{}, {Address: 'Flat 3, Mill Wharf', Postcode: 'M4 6DE'}];
const CLEAN_FILE = buildCsv(ROWS);

function readRecords(text: string): unknown[] {
  return readCsv(text).entries.map(({property, mortgages}) => [
    property.fields?.addressLine,
    property.fields?.monthlyRent,
    mortgages.map(mortgage => mortgage.fields?.termEnd),
  ]);
}

describe('readSheet', () => {
  it.each([
    ['nothing unusual', CLEAN_FILE],
    ['semicolons', buildCsv(ROWS, ';')],
    ['tabs', buildCsv(ROWS, '\t')],
    ['CRLF', CLEAN_FILE.replace(/\n/g, '\r\n')],
    ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['title rows', `My portfolio\nUpdated 10 January, 2027\n\n${CLEAN_FILE}`],
    ['title rows and semicolons', `Rent, value, and loans\n\n${buildCsv(ROWS, ';')}`],
    ['empty rows', `${CLEAN_FILE.replace(/\n/g, '\n\n,,,\n')}\n\n`],
    ['100,000 trailing empty rows', `${CLEAN_FILE}${'\n,,,'.repeat(100_000)}`],
    ['a last cell that ends in a line break', CLEAN_FILE.replace(/[^,]+$/, '"$&\n"')],
    ['a totals row', `${CLEAN_FILE}\nTotal,,,,,,344000,,,2110,,,258000`],
    ['an unlabelled totals row', `${CLEAN_FILE}\n,,,,,,344000,,,2110,,,258000`],
    ['a repeated header', `${CLEAN_FILE}\n${CLEAN_FILE.split('\n')[0]}`],
  ])('reads a file with %s', (_description, text) => {
    expect(readRecords(text)).toEqual([
      ['14 Albion Street', 1055, ['2043-06-12']],
      ['Flat 3, Mill Wharf', 1055, ['2043-06-12']],
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const {sheet} = readSheet('Title\n\nAddress,Rent\n"Flat 1\nMill Wharf",900\n\nFlat 2,950');

    expect(sheet?.rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  it.each([
    ['an empty file', '', {code: 'noRows'}],
    ['a header alone', 'Address,Rent\n', {code: 'noRows'}],
    ['prose', 'Dear landlord\nYour statement is attached', {code: 'notTable'}],
    ['a renamed workbook', 'PK\u0003\u0004\uFFFD', {code: 'workbook'}],
    ['a Windows-1252 pound sign', 'Address,Rent\nFlat 1,\uFFFD900', {code: 'notUtf8'}],
    ['UTF-16', 'A\0d\0d\0', {code: 'notUtf8'}],
    ['an unclosed quote', 'Address,Rent\n"Flat 1,900', {code: 'unclosedQuote', rowNumber: 2}],
    ['5,001 rows', `Address,Rent${'\nFlat 1,900'.repeat(5001)}`, {code: 'tooManyRows'}],
    ['data in row 20,001', `Address,Rent${'\n'.repeat(20_000)}Flat 1,900`, {code: 'tooManyRows'}],
    [
      'a line of 100,000 characters',
      `Address,Rent\n${'a'.repeat(100_000)}`,
      {code: 'tooManyColumns'},
    ],
    ['201 columns', `Address,Rent${',Notes'.repeat(199)}\nFlat 1`, {code: 'tooManyColumns'}],
  ])('refuses %s', (_description, text, error) => {
    expect(readSheet(text).error).toEqual(error);
  });

  it('accepts 5,000 rows', () => {
    expect(readSheet(`Address,Rent${'\nFlat 1,900'.repeat(5000)}`).sheet?.rows).toHaveLength(5000);
  });
});

describe('checkFile', () => {
  it.each([
    ['Portfolio.XLSX', 100, {code: 'workbook'}],
    ['portfolio.csv', 5_242_881, {code: 'tooLarge'}],
    ['portfolio.csv', 5_242_880, null],
  ])('returns for %s of %d bytes: %j', (fileName, byteCount, error) => {
    expect(checkFile({fileName, byteCount})).toEqual(error);
  });
});
