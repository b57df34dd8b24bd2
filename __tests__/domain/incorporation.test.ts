import {
  calculateIncorporation,
  type IncorporationResult,
  type IncorporationTerms,
} from '../../src/domain/incorporation';
import type {Holding} from '../../src/domain/portfolio';
import {buildHolding, TODAY} from '../../test/builders';
import {RATES_2026} from '../../test/rateTables';

const FREE_TERMS = {rateIncreasePct: 0, annualAccountancyCost: 0, feesPerProperty: 0};
const PURCHASE = {purchasePrice: 180_000, purchaseCosts: 0};
/** Rent £24,000, costs £4,000 and interest £10,000 a year. */
const GEARED_HOLDING = buildHolding({...PURCHASE, monthlyRent: 2_000, monthlyCosts: 4_000 / 12}, [
  {balance: 200_000, ratePct: 5},
]);

function calculateTransfer(
  ownedHoldings: Holding[],
  terms: Partial<IncorporationTerms> = {},
): IncorporationResult {
  return calculateIncorporation(
    {...FREE_TERMS, ...terms},
    {ownedHoldings, taxpayer: {otherIncome: 60_000}, rateTable: RATES_2026, transferDate: TODAY},
  );
}

describe('calculateIncorporation', () => {
  it('divides the transfer cost by the annual saving', () => {
    expect(calculateTransfer([GEARED_HOLDING])).toMatchObject({
      transferCost: 31_080,
      annualSaving: 1_383,
      breakEvenYears: expect.closeTo(22.47),
    });
  });

  it('charges SDLT on the total of three linked £250,000 properties', () => {
    const {lines} = calculateTransfer([buildHolding(), buildHolding(), buildHolding()]);

    expect(lines).toContainEqual({name: 'sdlt', amount: 65_000});
  });

  it('links properties in England and Northern Ireland', () => {
    const {lines} = calculateTransfer([buildHolding(), buildHolding({country: 'northernIreland'})]);

    expect(lines).toContainEqual({name: 'sdlt', amount: 40_000});
  });

  it("charges each country's purchase tax separately", () => {
    const {lines} = calculateTransfer([
      buildHolding({ownValue: 300_000, country: 'scotland'}),
      buildHolding({ownValue: 300_000, country: null, postcode: 'CF10 1AA'}),
    ]);

    expect(lines.slice(1, -2)).toEqual([
      {name: 'lbtt', amount: 28_600},
      {name: 'ltt', amount: 19_950},
    ]);
  });

  it('nets gains against losses and uses one exempt amount', () => {
    const {lines} = calculateTransfer([
      buildHolding(PURCHASE),
      buildHolding({...PURCHASE, ownValue: 160_000}),
    ]);

    expect(lines).toContainEqual({name: 'capitalGainsTax', amount: 11_280});
  });

  it('includes early repayment charges', () => {
    const holding = buildHolding({}, [{fixEnd: '2027-06-01', ercPctByYear: [2]}]);

    expect(calculateTransfer([holding]).lines).toContainEqual({name: 'erc', amount: 3_000});
  });

  it('charges fees for personally owned properties only', () => {
    const holdings = [buildHolding(), buildHolding(), buildHolding({ownership: 'company'})];

    const {lines} = calculateTransfer(holdings, {feesPerProperty: 1_500});

    expect(lines).toContainEqual({name: 'fees', amount: 3_000});
  });

  it('deducts accountancy from the saving, after tax relief', () => {
    const {annualSaving} = calculateTransfer([GEARED_HOLDING], {annualAccountancyCost: 1_000});

    expect(annualSaving).toBe(863);
  });

  it('never breaks even when dearer mortgages outweigh the tax saved', () => {
    const result = calculateTransfer([GEARED_HOLDING], {rateIncreasePct: 2});

    expect(result).toMatchObject({annualSaving: -699, breakEvenYears: null});
  });
});
