import Papa from 'papaparse';
import type {Holding} from '../../../src/domain/portfolio';
import {calculateSchedule} from '../../../src/domain/schedule/schedule';
import {writeScheduleCsv} from '../../../src/domain/schedule/scheduleCsv';
import {buildHolding, buildId, TODAY} from '../../../test/builders';
import {readCsv} from '../../../test/importFixtures';

function writeCsv(holdings: Holding[]): string {
  return writeScheduleCsv(calculateSchedule(holdings), TODAY);
}

function writeRows(...holdings: Holding[]): Record<string, string>[] {
  const text = writeCsv(holdings);
  return Papa.parse<Record<string, string>>(text, {header: true, skipEmptyLines: true}).data;
}

describe('writeScheduleCsv', () => {
  it('starts with a byte order mark', () => {
    expect(writeCsv([buildHolding()]).charCodeAt(0)).toBe(0xfeff);
  });

  it('writes a mortgaged property at its whole amounts, with the share', () => {
    expect(writeRows(buildHolding({ownershipSharePct: 50}, [{fixEnd: '2029-06-30'}]))[0]).toEqual({
      Address: '14 Albion Street',
      Postcode: 'LS6 1AB',
      Ownership: 'Personal',
      Share: '50%',
      'Property Type': 'Terraced',
      Bedrooms: '3',
      'Purchase Date': '2018-06-12',
      'Purchase Price': '172000',
      'Current Market Value': '250000',
      'Value Date': '2027-01-10',
      'Monthly Rent': '1000',
      Lender: 'Example Bank',
      'Outstanding Mortgage': '150000',
      'Interest Rate': '4%',
      'Rate Type': 'Fixed',
      'Repayment Type': 'Interest only',
      'Fixed Rate End Date': '2029-06-30',
      'Follow-on Rate': '7.49%',
      'Term End': '2047-01-10',
      'Rate Paid Today': '4%',
      'Monthly Payment': '500',
      LTV: '60.0%',
      'Interest Cover': '2',
      'Gross Yield': '4.80%',
    });
  });

  it('counts a property with two mortgages once in the totals', () => {
    const rows = writeRows(
      buildHolding({}, [{}, {balance: 30_000}]),
      buildHolding({id: buildId(2), addressLine: '2 Mill Lane'}),
    );

    expect(rows).toMatchObject([
      {'Current Market Value': '250000', 'Outstanding Mortgage': '150000'},
      {'Current Market Value': '', 'Outstanding Mortgage': '30000'},
      {'Current Market Value': '250000', 'Outstanding Mortgage': '0'},
      {
        Address: 'Total',
        'Current Market Value': '500000',
        'Outstanding Mortgage': '180000',
        'Monthly Rent': '2000',
        LTV: '36.0%',
        'Interest Cover': '3.33',
      },
    ]);
  });

  it('measures cover on interest alone for a repayment loan', () => {
    expect(writeRows(buildHolding({}, [{repayment: true}]))[0]).toMatchObject({
      'Monthly Payment': '908.97',
      'Interest Cover': '2',
    });
  });

  it('states the rate paid after an expired fix', () => {
    const [row] = writeRows(buildHolding({}, [{fixEnd: '2026-01-31'}]));

    expect(row?.['Rate Paid Today']).toBe('7.49%');
  });

  it.each(['=1+1', '+44 Mill Lane', '-2 Mill Lane', '@SUM(A1)', '=1\n+1'])(
    'keeps the address %j as text',
    addressLine => {
      expect(writeRows(buildHolding({addressLine}))[0]?.Address).toBe(`'${addressLine}`);
    },
  );
});

describe('importing a schedule', () => {
  it.each(['Flat 2, "Tŷ Gwyn"', '=1+1', "'=1+1"])('restores the property %j', addressLine => {
    const holding = buildHolding({addressLine, monthlyRent: 1250.5, ownershipSharePct: 0.5});

    const {entries} = readCsv(writeCsv([holding]));

    expect(entries.map(entry => entry.property.fields)).toMatchObject([
      {
        addressLine,
        postcode: 'LS6 1AB',
        type: 'terraced',
        bedrooms: 3,
        ownership: 'personal',
        ownershipSharePct: 0.5,
        purchaseDate: '2018-06-12',
        purchasePrice: 172_000,
        ownValue: 250_000,
        monthlyRent: 1250.5,
      },
    ]);
  });

  it('restores each mortgage of a property', () => {
    const holding = buildHolding({}, [
      {fixEnd: '2026-01-31'},
      {balance: 20_000.5, ratePct: 0.1, rateType: 'variable', followOnRatePct: null},
    ]);

    const {entries} = readCsv(writeCsv([holding]));

    expect(entries[0]?.mortgages.map(mortgage => mortgage.fields)).toMatchObject([
      {balance: 150_000, ratePct: 4, fixEnd: '2026-01-31', followOnRatePct: 7.49},
      {balance: 20_000.5, ratePct: 0.1, rateType: 'variable', fixEnd: null},
    ]);
  });
});
