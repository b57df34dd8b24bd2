import {
  calculateConsensus,
  calculateIndexedPrice,
  calculateValuation,
  selectCurrentEvidence,
} from '../../src/domain/valuation';
import {buildMarketValuation, buildPriceIndexSeries, buildProperty} from '../../test/builders';

describe('calculateConsensus', () => {
  it('weights three sources 0.45, 0.35 and 0.20', () => {
    expect(
      calculateConsensus({registryValue: 200_000, epcValue: 210_000, ownValue: 220_000})?.consensus,
    ).toBeCloseTo(207_500);
  });

  it('extends the range by the spread in both directions', () => {
    expect(
      calculateConsensus({registryValue: 240_000, epcValue: 260_000, ownValue: null}),
    ).toMatchObject({low: expect.closeTo(228_750), high: expect.closeTo(268_750)});
  });

  it('extends the range by at least 5%', () => {
    expect(
      calculateConsensus({registryValue: 200_000, epcValue: null, ownValue: null}),
    ).toMatchObject({low: 190_000, high: 210_000});
  });

  it('keeps the low end at zero when the spread exceeds 100%', () => {
    expect(
      calculateConsensus({registryValue: 100_000, epcValue: null, ownValue: 900_000})?.low,
    ).toBe(0);
  });

  it.each([
    ['high', 200_000, 205_000, 210_000],
    ['medium', 200_000, 205_000, 240_000],
    ['medium', 200_000, 200_000, null],
    ['low', null, null, 200_000],
  ])('has %s confidence for %p, %p and %p', (expected, registryValue, epcValue, ownValue) => {
    expect(calculateConsensus({registryValue, epcValue, ownValue})?.confidence).toBe(expected);
  });
});

describe('calculateIndexedPrice', () => {
  const series = buildPriceIndexSeries({startMonth: '2018-06', values: [100, 110, 125]});

  it('moves the price to the latest month', () => {
    expect(calculateIndexedPrice(200_000, '2018-06-12', series)?.value).toBe(250_000);
  });

  it('keeps a price that is newer than the series', () => {
    expect(calculateIndexedPrice(200_000, '2019-01-01', series)?.value).toBe(200_000);
  });

  it('returns null for a price that is older than the series', () => {
    expect(calculateIndexedPrice(200_000, '2018-05-31', series)).toBeNull();
  });
});

describe('calculateValuation', () => {
  const property = buildProperty({purchasePrice: 200_000});

  it('uses the indexed purchase price when there is no source', () => {
    expect(calculateValuation(property, null, buildPriceIndexSeries())).toMatchObject({
      method: 'indexedPurchasePrice',
      consensus: 250_000,
      confidence: 'low',
    });
  });

  it('uses the purchase price when there is no source and no index', () => {
    expect(calculateValuation(property, null, null)).toMatchObject({
      method: 'purchasePrice',
      consensus: 200_000,
      confidence: 'low',
    });
  });

  it('leaves the indexed purchase price out of the consensus', () => {
    const market = buildMarketValuation(property, {registryValue: 300_000});

    expect(calculateValuation(property, market, buildPriceIndexSeries()).consensus).toBe(300_000);
  });
});

describe('selectCurrentEvidence', () => {
  const property = buildProperty();
  const market = buildMarketValuation(property, {registryValue: 240_000, epcValue: 260_000});

  it.each([{postcode: 'M20 2AA'}, {type: 'flat' as const}])(
    'drops all evidence after the edit %j',
    edit => {
      expect(selectCurrentEvidence({...property, ...edit}, market)).toBeNull();
    },
  );

  it.each([{floorAreaM2: 120}, {addressLine: '16 Albion Street'}])(
    'drops only the EPC value after the edit %j',
    edit => {
      expect(selectCurrentEvidence({...property, ...edit}, market)).toMatchObject({
        registryValue: 240_000,
        epcValue: null,
      });
    },
  );
});
