import {toIsoDate} from '../../../src/domain/dates';
import {formatDate} from '../../../src/utils/format';
import {saveProperty, startScenario} from '../../../test/syncScenario';
import {runInTimeZone} from '../../../test/timeZone';

describe('a calendar date', () => {
  it('entered during British Summer Time reads the same in New York', async () => {
    const {device, addDevice} = await startScenario();
    // A date picker returns local midnight, which is the previous day in UTC and in New York.
    const pickedInstant = new Date('2026-06-12T00:00:00+01:00');
    await runInTimeZone('Europe/London', () =>
      saveProperty(device, {purchaseDate: toIsoDate(pickedInstant)}),
    );

    const displayed = await runInTimeZone('America/New_York', async () => {
      const {state} = await addDevice();
      return {
        dates: state.properties.map(({purchaseDate}) => formatDate(purchaseDate)),
        utcOffsetMinutes: -pickedInstant.getTimezoneOffset(),
      };
    });

    expect(displayed).toEqual({
      dates: [expect.stringMatching(/^12\sJun\s2026$/)],
      utcOffsetMinutes: -240,
    });
  });
});
