import {
  formatAge,
  formatAmountInput,
  formatCompactPounds,
  formatDate,
  formatPercent,
  formatPounds,
  formatSignedPounds,
} from '../../src/utils/format';

describe('amounts', () => {
  it.each([
    [248_750.4, '£248,750'],
    [-48, '−£48'],
    [-0.3, '£0'],
    [12_345_678, '£12,345,678'],
  ])('formatPounds(%d) is %s', (amount, expected) => {
    expect(formatPounds(amount)).toBe(expected);
  });

  it.each([
    [520, '+£520'],
    [0.2, '£0'],
  ])('formatSignedPounds(%d) is %s', (amount, expected) => {
    expect(formatSignedPounds(amount)).toBe(expected);
  });

  it.each([
    [1250, '£1,250'],
    [1250.5, '£1,250.50'],
  ])('formatAmountInput(%d) is %s', (amount, expected) => {
    expect(formatAmountInput(amount)).toBe(expected);
  });

  it.each([
    [950, '£950'],
    [400_000, '£400k'],
    [999_900, '£1m'],
    [-1_250_000, '−£1.25m'],
  ])('formatCompactPounds(%d) is %s', (amount, expected) => {
    expect(formatCompactPounds(amount)).toBe(expected);
  });

  it('omits the sign of a percentage that rounds to zero', () => {
    expect(formatPercent(-0.0001, 1)).toBe('0.0%');
  });
});

describe('dates', () => {
  it('formats a date with the day first', () => {
    expect(formatDate('2027-04-20')).toBe('20\u00a0Apr\u00a02027');
  });

  it('rounds an age down', () => {
    expect(formatAge('2027-01-10T09:00:00Z', new Date('2027-01-10T11:50:00Z'))).toBe('2 hours ago');
  });

  it('has no age for a timestamp in the future', () => {
    expect(formatAge('2027-01-10T12:00:00Z', new Date('2027-01-10T11:00:00Z'))).toBeNull();
  });
});
