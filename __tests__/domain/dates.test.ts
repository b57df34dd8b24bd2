import {
  addDaysToDate,
  countDaysBetween,
  countStartedMonths,
  countWholeMonths,
  getFirstDateOfMonth,
  getMonthIndex,
  toIsoDate,
  toLocalDate,
} from '../../src/domain/dates';

describe('calendar dates', () => {
  it('keeps a summer date through a local Date and back', () => {
    expect(toIsoDate(toLocalDate('2026-07-01'))).toBe('2026-07-01');
  });

  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2027-01-10', '2027-04-20')).toBe(100);
  });

  it('adds days across a leap day', () => {
    expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('rounds a partial month down in countWholeMonths', () => {
    expect(countWholeMonths('2027-01-10', '2027-03-09')).toBe(1);
  });

  it('rounds a partial month up in countStartedMonths', () => {
    expect(countStartedMonths('2027-01-10', '2027-03-11')).toBe(3);
  });

  it('converts a month index back to the first of its month', () => {
    expect(getFirstDateOfMonth(getMonthIndex('2026-12-25'))).toBe('2026-12-01');
  });
});
