import {normalisePostcode, parseAmount, parseDecimal} from '../../src/domain/parsing';

describe('parseAmount', () => {
  it.each([
    ['£250,000', 250_000],
    ['250000', 250_000],
    ['250 000', 250_000],
    ['250\u00a0000', 250_000],
    ['£1,055.50 ', 1055.5],
    ['850,50', 850.5],
    ['4,5', 4.5],
    ['1,250,000', 1_250_000],
    ['-£48', -48],
    ['0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', '£', 'abc', '1.234', '25,0000', '1,250,00', '0,500', '1e5', '12 34', '250k'])(
    'rejects %j',
    text => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});

describe('parseDecimal', () => {
  it.each([
    ['4.5%', 4.5],
    ['4,5', 4.5],
    ['4,125', 4.125],
    [' .5 ', 0.5],
    ['4.', 4],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '%', '.', '4.5.1', 'Infinity'])('rejects %j', text => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('normalisePostcode', () => {
  it.each([
    ['ls61ab', 'LS6 1AB'],
    [' sw1a  1aa ', 'SW1A 1AA'],
    ['M 1 1AE', 'M1 1AE'],
  ])('normalises %j to %j', (text, expected) => {
    expect(normalisePostcode(text)).toBe(expected);
  });

  it.each(['ABC', 'LS6', 'LS6 1A', '123 456'])('rejects %j', text => {
    expect(normalisePostcode(text)).toBeNull();
  });
});
