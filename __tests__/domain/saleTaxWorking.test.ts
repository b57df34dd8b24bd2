import {listGainLines, listRateLines} from '../../src/domain/saleTaxWorking';
import {calculateCapitalGainsTax} from '../../src/domain/tax';
import {RATES_2026} from '../../test/rateTables';

describe('listGainLines', () => {
  it('rounds the non-zero lines so that they add up to the gain', () => {
    const lines = listGainLines({
      salePrice: 250_000,
      purchasePrice: 170_000,
      purchaseCosts: 6_000.4,
      improvementCosts: 0,
      saleCosts: 4_000.3,
    });

    expect(lines).toEqual([
      {name: 'salePrice', amount: 250_000},
      {name: 'purchasePrice', amount: -170_000},
      {name: 'purchaseCosts', amount: -6_001},
      {name: 'saleCosts', amount: -4_000},
    ]);
  });
});

describe('listRateLines', () => {
  function listLinesForIncome(totalIncome: number) {
    const inputs = {totalIncome, salePrice: 252_600, purchasePrice: 200_000};
    return listRateLines(calculateCapitalGainsTax(inputs, RATES_2026), RATES_2026);
  }

  it('lists the gain and the tax at each rate', () => {
    expect(listLinesForIncome(32_570)).toEqual([
      {name: 'lowerRate', gain: 17_700, ratePct: 18, amount: 3_186},
      {name: 'higherRate', gain: 31_900, ratePct: 24, amount: 7_656},
    ]);
  });

  it('omits a rate that no gain pays', () => {
    expect(listLinesForIncome(80_000).map(line => line.name)).toEqual(['higherRate']);
  });
});
