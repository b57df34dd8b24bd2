import {calculateSale, type SaleResult, type SaleTerms} from '../../src/domain/sale';
import {calculateRentalPools} from '../../src/domain/tax/portfolioTax';
import type {Taxpayer} from '../../src/domain/tax/types';
import type {Mortgage, Property} from '../../src/domain/types';
import {buildId, buildMortgage, buildPortfolio, buildProperty, TODAY} from '../../test/builders';
import {RATES_2026} from '../../test/rateTables';

interface Scenario {
  property?: Partial<Property>;
  mortgages?: Partial<Mortgage>[];
  terms?: Partial<SaleTerms>;
  taxpayer?: Taxpayer | null;
}

const STEPPED_ERC = {fixEnd: '2029-04-20', ercPctByYear: [3, 2, 1]};

function calculateScenario(scenario: Scenario): SaleResult {
  const {property, mortgages = [{}], terms, taxpayer = {otherIncome: 60_000}} = scenario;
  const {ownedHoldings} = buildPortfolio({
    properties: [buildProperty({purchasePrice: 170_000, purchaseCosts: 6_000, ...property})],
    mortgages: mortgages.map((fields, index) => buildMortgage({id: buildId(index), ...fields})),
  });
  const [ownedHolding] = ownedHoldings;
  if (!ownedHolding) {
    throw new Error('Portfolio has no holding');
  }
  return calculateSale(
    {salePrice: 250_000, agentFeePct: 1.2, legalCosts: 1_000, saleDate: TODAY, ...terms},
    {ownedHolding, pools: calculateRentalPools(ownedHoldings), taxpayer, rateTable: RATES_2026},
  );
}

function getLineAmounts({lines}: SaleResult): Record<string, number> {
  return Object.fromEntries(lines.map(({name, amount}) => [name, amount]));
}

describe('calculateSale', () => {
  it('lists every deduction from a personal sale', () => {
    const result = calculateScenario({mortgages: [STEPPED_ERC]});

    expect(getLineAmounts(result)).toEqual({
      salePrice: 250_000,
      agentFee: -3_000,
      legalCosts: -1_000,
      erc: -4_500,
      redemption: -150_000,
      capitalGainsTax: -16_080,
    });
  });

  it('returns the price less the deductions as netCash', () => {
    expect(calculateScenario({mortgages: [STEPPED_ERC]}).netCash).toBe(75_420);
  });

  it("counts the portfolio's rental profit towards the basic band", () => {
    const {tax} = calculateScenario({taxpayer: {otherIncome: 30_000}});

    expect(tax).toMatchObject({gainAtLowerRate: 10_670, gainAtHigherRate: 56_330});
  });

  it('deducts improvement costs from the gain', () => {
    const {tax} = calculateScenario({property: {improvementCosts: 25_000}});

    expect(tax).toMatchObject({gain: 45_000});
  });

  it('sets the payment deadline 60 days after the sale', () => {
    expect(calculateScenario({}).tax).toMatchObject({paymentDeadline: '2027-03-11'});
  });

  it('omits capital gains tax until there is a taxpayer', () => {
    const result = calculateScenario({taxpayer: null});

    expect(result).toMatchObject({tax: {kind: 'incomeRequired'}, netCash: 96_000});
  });

  it('keeps corporation tax out of the net of a company sale', () => {
    const result = calculateScenario({property: {ownership: 'company'}});

    // Profit 3,600 + gain 70,000 pays 15,754, against 684 without the sale.
    expect(result).toMatchObject({
      netCash: 96_000,
      tax: {kind: 'corporationTax', incrementalCorporationTax: expect.closeTo(15_070)},
    });
  });

  it('taxes half of the gain with one whole exempt amount for a 50% share', () => {
    const {tax} = calculateScenario({property: {ownershipSharePct: 50}});

    expect(tax).toMatchObject({gain: 35_000, taxableGain: 32_000, capitalGainsTax: 7_680});
  });

  it('halves every cash line for a 50% share', () => {
    const result = calculateScenario({property: {ownershipSharePct: 50}, mortgages: [STEPPED_ERC]});

    expect(getLineAmounts(result)).toMatchObject({
      salePrice: 125_000,
      agentFee: -1_500,
      legalCosts: -500,
      erc: -2_250,
      redemption: -75_000,
    });
  });

  it('redeems the balance that a repayment loan has on the sale date', () => {
    const result = calculateScenario({
      mortgages: [{repayment: true, balance: 120_000, ratePct: 0, termEnd: '2037-01-10'}],
      terms: {saleDate: '2028-01-10'},
    });

    expect(getLineAmounts(result).redemption).toBe(-108_000);
  });

  it('charges the early repayment rate of the sale date', () => {
    const result = calculateScenario({mortgages: [STEPPED_ERC], terms: {saleDate: '2027-04-21'}});

    expect(getLineAmounts(result).erc).toBe(-3_000);
  });

  it('returns a negative net for a shortfall', () => {
    expect(calculateScenario({terms: {salePrice: 100_000}}).netCash).toBe(-52_200);
  });

  it('names no single ercPct when mortgages differ', () => {
    expect(calculateScenario({mortgages: [STEPPED_ERC, {}]}).ercPct).toBeNull();
  });
});

describe('ercReduction', () => {
  it('reports the next step of the schedule', () => {
    expect(calculateScenario({mortgages: [STEPPED_ERC]}).ercReduction).toEqual({
      lastDate: '2027-04-20',
      reducedErc: 3_000,
    });
  });

  it('skips years with the same rate', () => {
    const mortgages = [{...STEPPED_ERC, ercPctByYear: [2, 2, 2]}];

    expect(calculateScenario({mortgages}).ercReduction).toEqual({
      lastDate: '2029-04-20',
      reducedErc: 0,
    });
  });

  it('reports the earliest step of several mortgages', () => {
    const mortgages = [STEPPED_ERC, {balance: 10_000, fixEnd: '2027-02-01', ercPctByYear: [5]}];

    expect(calculateScenario({mortgages}).ercReduction).toEqual({
      lastDate: '2027-02-01',
      reducedErc: 4_500,
    });
  });

  it('is null after the fix ends', () => {
    const result = calculateScenario({mortgages: [STEPPED_ERC], terms: {saleDate: '2029-04-21'}});

    expect(result.ercReduction).toBeNull();
  });
});
