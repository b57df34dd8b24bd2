import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/screenActions';
import {LET_PROPERTY, openCalculator} from '../../../test/screenSetup';

describe('ScheduleScreen', () => {
  it('shows whole-property amounts and names the share', async () => {
    await openCalculator('Portfolio schedule', {
      properties: [{...LET_PROPERTY, ownershipSharePct: 50}],
    });

    expect(screen.getByLabelText('Value: £250,000')).toBeOnTheScreen();
    expect(screen.getByText(/· 50% share$/)).toBeOnTheScreen();
  });

  it('shares the schedule as a dated CSV file', async () => {
    const {fakes} = await openCalculator('Portfolio schedule');

    await pressButton('Share as CSV');

    expect(fakes.fileExporter.sharedFiles).toEqual([
      {
        fileName: 'portfolio-schedule-2027-01-10.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('14 Albion Street,LS6 1AB,Personal,100%'),
      },
    ]);
  });

  it('reports a file that could not be shared', async () => {
    const fileExporter = {shareFile: () => Promise.reject(new Error('ENOSPC'))};
    await openCalculator('Portfolio schedule', {services: {fileExporter}});

    await pressButton('Share as CSV');

    expect(screen.getByText(/^We couldn't share the file/)).toBeOnTheScreen();
  });

  it('offers to add a property when there is none', async () => {
    await openCalculator('Portfolio schedule', {properties: [], mortgages: []});

    expect(screen.getByText('Your schedule starts with a property')).toBeOnTheScreen();
  });
});
