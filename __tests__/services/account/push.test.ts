import {buildId, buildMortgage, buildProperties, buildProperty} from '../../../test/builders';
import {flushPromises} from '../../../test/device';
import {getRents, getSyncStatuses, saveProperty, startScenario} from '../../../test/syncScenario';

const PUT_PROPERTY = `PUT /properties/${buildId(1)}`;
const mortgage = buildMortgage();

describe('sending an edit', () => {
  it('sends it without waiting for another trigger', async () => {
    const {device, account} = await startScenario();

    await saveProperty(device, {monthlyRent: 1100});

    expect(getRents(account)).toEqual([1100]);
    expect(getSyncStatuses(device)).toEqual([]);
  });

  it('sends a profile edit like any record', async () => {
    const {device, account} = await startScenario();
    await device.setConnected(false);
    await device.actions.updateProfile({otherIncome: 48_000});

    await device.setConnected(true);

    expect(account.profile.otherIncome).toBe(48_000);
  });

  it('sends only the latest of several offline edits', async () => {
    const {device, server} = await startScenario();
    await device.setConnected(false);
    await saveProperty(device, {monthlyRent: 1100});
    await saveProperty(device, {monthlyRent: 1200});

    await device.setConnected(true);

    expect(server.getRequests('PUT')).toMatchObject([{body: {monthlyRent: 1200}}]);
  });

  it('sends a property before its mortgage', async () => {
    const {device, server} = await startScenario({properties: []});
    await device.actions.importRecords({properties: [buildProperty()], mortgages: [mortgage]});

    await flushPromises();

    expect(server.getRequests('PUT').map(({requestLine}) => requestLine)).toEqual([
      PUT_PROPERTY,
      `PUT /mortgages/${mortgage.id}`,
    ]);
  });

  it('holds a mortgage back while its property is in backoff', async () => {
    const {device, server} = await startScenario({properties: []});
    server.injectFault({request: PUT_PROPERTY, status: 500});
    await device.actions.importRecords({properties: [buildProperty()], mortgages: [mortgage]});

    await flushPromises();

    expect(server.getRequests('PUT /mortgages')).toEqual([]);
  });

  it('keeps a second edit that is made while the first is in flight', async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: PUT_PROPERTY, delayMs: 3000, count: 2});
    await saveProperty(device, {monthlyRent: 1100});
    await saveProperty(device, {monthlyRent: 1200});

    await jest.advanceTimersByTimeAsync(3000);

    expect(getRents(device)).toEqual([1200]);
    expect(getSyncStatuses(device)).toEqual(['pending']);
    expect(getRents(account)).toEqual([1200]);
  });

  it('does not apply the refusal of a first edit to a second', async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: PUT_PROPERTY, status: 400, delayMs: 3000});
    await saveProperty(device, {monthlyRent: 1100});
    await saveProperty(device, {monthlyRent: 1200});

    await jest.advanceTimersByTimeAsync(3000);

    expect(getRents(account)).toEqual([1200]);
  });

  it('resends an edit whose response was lost, without a notice', async () => {
    const {device, server} = await startScenario();
    server.injectFault({request: PUT_PROPERTY, dropResponse: true});
    await saveProperty(device, {monthlyRent: 1100});

    await jest.advanceTimersByTimeAsync(1000);

    expect(getSyncStatuses(device)).toEqual([]);
    expect(device.notices).toEqual([]);
  });
});

describe('backoff', () => {
  it.each([409, 429, 500, 503])(
    'keeps an edit queued after a %i and sends it a second later',
    async status => {
      const {device, server, account} = await startScenario();
      server.injectFault({request: PUT_PROPERTY, status});
      await saveProperty(device, {monthlyRent: 1100});
      expect(getSyncStatuses(device)).toEqual(['pending']);

      await jest.advanceTimersByTimeAsync(1000);

      expect(getRents(account)).toEqual([1100]);
    },
  );

  it('keeps an edit queued after a timeout', async () => {
    const {device, server} = await startScenario();
    server.injectFault({request: PUT_PROPERTY, delayMs: 10_001});
    await saveProperty(device, {monthlyRent: 1100});

    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.state.connection).toBe('offline');
    expect(getSyncStatuses(device)).toEqual(['pending']);
  });

  it('doubles the delay: attempts at 0, 1, 3, 7 and 15 seconds', async () => {
    const {device, server} = await startScenario();
    server.injectFault({request: PUT_PROPERTY, status: 500, count: Infinity});
    await saveProperty(device, {monthlyRent: 1100});

    await jest.advanceTimersByTimeAsync(30_000);

    expect(server.getRequests('PUT')).toHaveLength(5);
  });

  it('sends another record while one is in backoff', async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: PUT_PROPERTY, status: 500, count: Infinity});
    await saveProperty(device, {monthlyRent: 1100});

    await saveProperty(device, {id: buildId(2), monthlyRent: 900});

    expect(getRents(account)).toEqual([1000, 900]);
    expect(server.getRequests(PUT_PROPERTY)).toHaveLength(1);
  });

  it('sends later records although the first always times out', async () => {
    const {device, server, account} = await startScenario({properties: []});
    server.injectFault({request: PUT_PROPERTY, status: 504, count: Infinity});
    await device.actions.importRecords({
      properties: [buildProperty(), buildProperty({id: buildId(2), monthlyRent: 900})],
      mortgages: [],
    });

    await jest.advanceTimersByTimeAsync(300_000);

    expect(getRents(account)).toEqual([900]);
  });

  it('stops the push at the first 503', async () => {
    const {device, server} = await startScenario({properties: []});
    server.injectFault({status: 503, count: Infinity});
    await device.actions.importRecords({
      properties: buildProperties(2),
      mortgages: [],
    });

    await flushPromises();

    expect(server.requests).toHaveLength(1);
  });

  it('ends on a manual sync', async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: PUT_PROPERTY, status: 500});
    await saveProperty(device, {monthlyRent: 1100});

    await device.actions.synchronise();

    expect(getRents(account)).toEqual([1100]);
  });
});
