import {readProblems} from '../../../test/importFixtures';

describe('markImplausibleAmounts', () => {
  it('reports an annual amount under the header Rent', () => {
    expect(readProblems({Rent: '£12,660', Costs: undefined})).toMatchObject([
      {code: 'periodAmbiguous', field: 'monthlyRent', cellText: '£12,660'},
    ]);
  });

  it('reports the costs beside an annual rent', () => {
    expect(readProblems({Rent: '£12,660', Costs: '£2,400'})).toMatchObject([
      {code: 'periodAmbiguous', field: 'monthlyRent'},
      {code: 'periodAmbiguous', field: 'monthlyCosts'},
    ]);
  });

  it('reports costs above the rent', () => {
    expect(readProblems({Costs: '£7,900'})).toMatchObject([
      {code: 'periodAmbiguous', field: 'monthlyCosts'},
    ]);
  });

  it('reports a deposit of five weeks of rent', () => {
    expect(readProblems({Deposit: '£1,217'})).toMatchObject([{code: 'depositMayBeTenancy'}]);
  });

  it.each([
    ['a high rent under a monthly header', {Rent: undefined, 'Rent PCM': '£12,660'}],
    ['high costs under a monthly header', {Costs: undefined, 'Monthly Costs': '£1,200'}],
    ['a high rent on a high value', {Rent: '£6,000', Value: '£900,000'}],
    ['an ordinary rent on a low price', {'Purchase Price': '£20,000', Deposit: '£5,000'}],
    ['the costs of an empty property', {Rent: '0'}],
    ['a deposit of 0', {Deposit: '0'}],
  ])('accepts %s', (_description, cells) => {
    expect(readProblems(cells)).toEqual([]);
  });
});
