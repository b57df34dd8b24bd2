import {screen} from '@testing-library/react-native';
import {buildProperty} from '../../../test/builders';
import {createFakeFilePicker} from '../../../test/fakes/files';
import {buildCsv, buildNumberedRows} from '../../../test/importFixtures';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {chooseDate, fillFields, pressButton, pressControl} from '../../../test/screenActions';
import {importFile} from '../../../test/screenSetup';

describe('choosing a file', () => {
  it('shares a template', async () => {
    const {fakes} = await renderApp();
    await pressButton('Import a spreadsheet');

    await pressButton('Get a blank template');

    expect(fakes.fileExporter.sharedFiles[0]?.content).toMatch(/^\uFEFFAddress,Postcode,/);
  });

  it('opens one picker on a double tap', async () => {
    const pickFile = jest.fn(() => new Promise<null>(() => undefined));
    await importFile('', {services: {filePicker: {pickFile}}});

    await pressButton('Choose a CSV file');

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('shows no error when the picker is cancelled', async () => {
    await importFile('', {services: {filePicker: createFakeFilePicker()}});

    expect(screen.getByText('Bring your whole portfolio')).toBeOnTheScreen();
  });

  it.each([
    ['portfolio.xlsx', 100, /save or export it as CSV UTF-8/],
    ['portfolio.csv', 6_000_000, /larger than 5 MB/],
    ['portfolio.csv', 100, /couldn't be opened as text/],
  ])('says what to do with the unreadable %s of %d bytes', async (fileName, byteCount, message) => {
    const readText = () => Promise.reject(new Error('Invalid UTF-8'));
    const filePicker = {pickFile: async () => ({fileName, byteCount, readText})};

    await importFile('', {services: {filePicker}});

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('states the row limit', async () => {
    await importFile(`Address,Rent${'\nFlat 1,900'.repeat(5001)}`);

    expect(screen.getByText(/more than 5,000 rows/)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('saves nothing before confirmation', async () => {
    const {account} = await importFile(buildCsv());

    expect(screen.getByText('Ready')).toBeOnTheScreen();
    expect(account.properties.size).toBe(0);
  });

  it('names the row and column of a problem', async () => {
    await importFile(buildCsv([{'Purchase Date': '31/02/2004'}]));

    expect(
      screen.getByText(/^Row 2, Purchase Date \(“31\/02\/2004”\): Enter a real/),
    ).toBeOnTheScreen();
  });

  it('shows a past fix end as Expired', async () => {
    await importFile(buildCsv([{'Product End': '31/01/2025'}]));

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('states the values that it assumed', async () => {
    await importFile(buildCsv([{Deposit: undefined}]));

    expect(screen.getByText(/we've assumed: a £43,000 deposit/)).toBeOnTheScreen();
  });

  it('offers no duplicate', async () => {
    await importFile(buildCsv(), {properties: [buildProperty()]});

    expect(screen.getByText('Duplicate')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Nothing to import yet'})).toBeDisabled();
  });

  it('filters the list to incomplete rows', async () => {
    await importFile(buildCsv([{}, {Address: '2 Mill Lane', Type: 'HMO'}]));

    await pressControl('To complete', 'radio');

    expect(screen.queryByText('14 Albion Street')).toBeNull();
  });

  it('asks before leaving incomplete rows out', async () => {
    await importFile(buildCsv([{}, {Address: '2 Mill Lane', Type: 'HMO'}]));

    await pressButton('Import 1 property');

    expect(screen.getByText('Leave out 1 incomplete property?')).toBeOnTheScreen();
  });

  it('imports the properties that the user picks within the plan limit', async () => {
    const {account} = await importFile(buildCsv(buildNumberedRows(4)), {tier: 'starter'});

    await pressButton('Leave out 1 Albion Street');
    await pressButton('Import 2 properties');

    expect([...account.properties.values()].map(({addressLine}) => addressLine).sort()).toEqual([
      '2 Albion Street',
      '3 Albion Street',
    ]);
  });
});

describe('completing a row', () => {
  it('imports a property with the values that the user adds', async () => {
    const {account} = await importFile(buildCsv([{'Purchase Date': undefined, Type: 'HMO'}]));

    await pressButton('Fill in Property details, row 2');
    await pressControl('Semi', 'radio');
    await chooseDate('Purchase date', '2004-09-01');
    await pressButton('Done');
    await pressButton('Import 1 property');

    expect([...account.properties.values()]).toMatchObject([
      {type: 'semi', purchaseDate: '2004-09-01', monthlyRent: 1055},
    ]);
  });

  it('imports an expired fix once it has a follow-on rate', async () => {
    const {account} = await importFile(buildCsv([{'Product End': '31/01/2025', SVR: ''}]));

    await pressButton('Fill in Example Bank, row 2');
    await fillFields({'Follow-on rate': '8.24'});
    await pressButton('Done');
    await pressButton('Import 1 property');

    expect([...account.mortgages.values()]).toMatchObject([
      {fixEnd: '2025-01-31', followOnRatePct: 8.24},
    ]);
  });

  it('imports a property without a mortgage that the user removes', async () => {
    const {account} = await importFile(buildCsv([{Lender: 'Old Bank', Balance: ''}]));

    await pressButton('Fill in Old Bank, row 2');
    await pressButton('Import without this mortgage');
    await pressButton('Import 1 property');

    expect([account.properties.size, account.mortgages.size]).toEqual([1, 0]);
  });

  it('returns to the preview when the editor is closed', async () => {
    await importFile(buildCsv([{Type: 'HMO'}]));
    await pressButton('Fill in Property details, row 2');

    await pressButton('Back');

    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  });

  it('asks before completed rows are abandoned', async () => {
    await importFile(buildCsv([{Type: 'HMO'}]));
    await pressButton('Fill in Property details, row 2');
    await pressControl('Semi', 'radio');
    await pressButton('Done');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('matching columns', () => {
  it('imports a column that the user matches', async () => {
    const {account} = await importFile(buildCsv([{Rent: undefined, Income: '12000'}]));

    await pressButton(/19 columns matched/);
    await pressButton('Income: Not imported');
    await pressControl('Annual rent', 'radio');
    await pressButton('Use these columns');
    await pressButton('Import 1 property');

    expect([...account.properties.values()]).toMatchObject([{monthlyRent: 1000}]);
  });

  it('asks which of two value columns to import', async () => {
    await importFile(buildCsv([{Value: '200000', 'Est Value': '250000'}]));

    expect(screen.getByText(/^More than one column could be: Your own/)).toBeOnTheScreen();
  });

  it('needs an address column', async () => {
    await importFile(buildCsv([{Address: undefined, House: '14 Albion Street'}]));

    expect(screen.getByRole('button', {name: 'Use these columns'})).toBeDisabled();
  });
});

describe('importing', () => {
  it('syncs a 200-row file', async () => {
    const {account} = await importFile(buildCsv(buildNumberedRows(200)));

    await pressButton('Import 200 properties');
    await advanceTime(5000);

    expect(screen.getByLabelText('Properties and mortgages sent: 400 of 400')).toBeOnTheScreen();
    expect([account.properties.size, account.mortgages.size]).toEqual([200, 200]);
  });

  it('shows progress while a record is still queued', async () => {
    const {server} = await importFile(buildCsv(buildNumberedRows(3)));
    server.injectFault({request: 'PUT /mortgages', status: 409});

    await pressButton('Import 3 properties');

    expect(screen.getByLabelText('Properties and mortgages sent: 5 of 6')).toBeOnTheScreen();
  });

  it('says that an offline import is saved on the phone', async () => {
    await importFile(buildCsv(), {isOnline: false});

    await pressButton('Import 1 property');

    expect(screen.getByText(/We'll send it to your account as soon as we can/)).toBeOnTheScreen();
  });

  it('keeps the preview after a failed save', async () => {
    const {device} = await importFile(buildCsv());
    device.keyValueStorage.remainingWriteCount = 0;

    await pressButton('Import 1 property');

    expect(screen.getByText(/^We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Import 1 property'})).toBeEnabled();
  });

  it('ends on the Dashboard', async () => {
    await importFile(buildCsv());
    await pressButton('Import 1 property');

    await pressButton('See your portfolio');

    expect(screen.getByText('14 Albion Street')).toBeOnTheScreen();
  });
});
