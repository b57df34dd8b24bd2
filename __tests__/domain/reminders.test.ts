import {addDaysToDate} from '../../src/domain/dates';
import {listReminders} from '../../src/domain/reminders';
import {buildHolding} from '../../test/builders';

const NOW = new Date(2027, 0, 10, 12);

describe('listReminders', () => {
  it('fires at 09:00 local time, 180, 90 and 30 days before fixEnd', () => {
    const reminders = listReminders([buildHolding({}, [{fixEnd: '2027-12-31'}])], NOW);

    expect(reminders.map(reminder => reminder.fireAt)).toEqual([
      new Date(2027, 6, 4, 9),
      new Date(2027, 9, 2, 9),
      new Date(2027, 11, 1, 9),
    ]);
  });

  it('skips a reminder whose time has passed today', () => {
    const reminders = listReminders([buildHolding({}, [{fixEnd: '2027-04-10'}])], NOW);

    expect(reminders.map(reminder => reminder.daysBeforeFixEnd)).toEqual([30]);
  });

  it('skips a mortgage that has been repaid', () => {
    expect(listReminders([buildHolding({}, [{fixEnd: '2027-12-31', balance: 0}])], NOW)).toEqual(
      [],
    );
  });

  it('keeps only the earliest 50 reminders of 25 mortgages', () => {
    const holdings = Array.from({length: 25}, (_, index) =>
      buildHolding({id: `property-${index}`}, [{fixEnd: addDaysToDate('2028-01-01', index)}]),
    );

    const dayCounts = listReminders(holdings, NOW).map(reminder => reminder.daysBeforeFixEnd);

    expect(dayCounts).toEqual([...Array(25).fill(180), ...Array(25).fill(90)]);
  });
});
