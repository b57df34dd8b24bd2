import {createFakeReceipt} from '../../../dev/fakes/billing';
import type {MarketValuation, SourceStatus, StockSeries} from '../../../src/domain/types';
import {buildId, buildMarketValuation, buildMortgage, buildProperty} from '../../../test/builders';
import {flushPromises} from '../../../test/device';
import {deleteProperty} from '../../../test/server/serverState';
import {getRents, saveProperty, startScenario} from '../../../test/syncScenario';

const STOCK_SERIES: StockSeries = {
  symbol: 'GLOBAL',
  sourceName: 'Sample data',
  dates: ['2027-01-08'],
  adjCloses: [100],
};

function buildValuationWithStatus(status: SourceStatus): MarketValuation {
  return buildMarketValuation(buildProperty(), {
    registry: {status, dataFetchedAt: null, saleCount: 0},
  });
}

describe('a pull', () => {
  it('applies an edit from another device', async () => {
    const {device, addDevice} = await startScenario();
    await saveProperty(await addDevice(), {monthlyRent: 1100});

    await device.actions.synchronise();

    expect(getRents(device)).toEqual([1100]);
  });

  it('removes a property deleted elsewhere, and its mortgages, without a notice', async () => {
    const {device, account} = await startScenario({mortgages: [buildMortgage()]});
    deleteProperty(account, buildId(1));

    await device.actions.synchronise();

    expect(device.state).toMatchObject({properties: [], mortgages: [], marketValuations: []});
    expect(device.notices).toEqual([]);
  });

  it('does not overwrite a pending edit', async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: 'PUT', status: 500});
    account.properties.set(buildId(1), buildProperty({monthlyRent: 1050}));

    await saveProperty(device, {monthlyRent: 1100});

    expect(getRents(device)).toEqual([1100]);
  });

  it('does not overwrite an edit that was made after it began', async () => {
    const {device, server, account} = await startScenario();
    account.properties.set(buildId(1), buildProperty({monthlyRent: 1050}));
    server.injectFault({request: 'GET /properties', delayMs: 3000});
    void device.actions.synchronise();
    await flushPromises();
    await saveProperty(device, {monthlyRent: 1100});
    const shownRents = new Set<number>();
    device.account.state.subscribe(() => getRents(device).forEach(rent => shownRents.add(rent)));

    await jest.advanceTimersByTimeAsync(3000);

    expect([...shownRents]).toEqual([1100]);
  });

  it('does not overwrite a subscription that was verified after it began', async () => {
    const {device, server} = await startScenario({tier: 'none'});
    server.injectFault({request: 'GET /subscription', delayMs: 3000, count: 2});
    void device.actions.synchronise();
    await flushPromises();
    await device.actions.verifyReceipt(createFakeReceipt('pro'));

    await jest.advanceTimersByTimeAsync(3000);

    expect(device.state.subscription?.tier).toBe('pro');
  });

  it('takes eight requests on Pro, each answered 304 when nothing changed, also after a restart', async () => {
    const {device, server} = await startScenario();

    await device.restart();

    expect(server.requests.map(({status}) => status)).toEqual(Array(8).fill(304));
  });

  it('notices a delete that returns the list to its previously pulled content', async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: 'GET /properties', status: 500});
    await saveProperty(device, {id: buildId(2), monthlyRent: 900});
    deleteProperty(account, buildId(2));

    await device.actions.synchronise();

    expect(getRents(device)).toEqual([1000]);
  });

  it('renews the confirmation of an unchanged subscription', async () => {
    const {device} = await startScenario();
    await jest.advanceTimersByTimeAsync(3_600_000);

    await device.actions.synchronise();

    expect(device.state.subscriptionConfirmedAt).toBe('2027-01-10T13:00:00.000Z');
  });

  it('shows no new property when its mortgages fail to load', async () => {
    const {device, server, account} = await startScenario({properties: []});
    account.properties.set(buildId(1), buildProperty());
    server.injectFault({request: 'GET /mortgages', status: 500});

    await device.actions.synchronise();

    expect(device.state).toMatchObject({properties: [], connection: 'serverError'});
  });

  it('shows a mortgage that arrived one pull before its property', async () => {
    const {device, account} = await startScenario({properties: [], mortgages: [buildMortgage()]});
    account.properties.set(buildId(1), buildProperty());

    await device.actions.synchronise();

    expect(device.state.mortgages).toMatchObject([{lender: 'Example Bank'}]);
  });

  it('applies the records and keeps the cached valuations when only those fail', async () => {
    const {device, server, account} = await startScenario({
      marketValuations: [buildMarketValuation(buildProperty())],
    });
    account.properties.set(buildId(1), buildProperty({monthlyRent: 1050}));
    server.injectFault({request: 'GET /valuations', status: 500});

    await device.actions.synchronise();

    expect(device.state).toMatchObject({
      properties: [{monthlyRent: 1050}],
      marketValuations: [{registryValue: 250_000}],
      connection: 'serverError',
    });
  });

  it('completes without a plan, so that the records can be exported', async () => {
    const {device} = await startScenario({tier: 'none'});

    expect(device.state).toMatchObject({
      connection: 'online',
      lastPulledAt: '2027-01-10T12:00:00.000Z',
      properties: [{id: buildId(1)}],
    });
  });

  it('is retried after a failure', async () => {
    const {device, server} = await startScenario();
    server.injectFault({request: 'GET /me', status: 500});
    await device.actions.synchronise();

    await jest.advanceTimersByTimeAsync(1000);

    expect(device.state.connection).toBe('online');
  });

  it.each([
    ['pro', 1],
    ['standard', 0],
  ] as const)('on %s requests the stock series %i time(s)', async (tier, expectedCount) => {
    const {device, server} = await startScenario({tier});
    server.state.stockSeries = [STOCK_SERIES];

    await device.actions.synchronise();

    expect(server.getRequests('GET /stock-series')).toHaveLength(expectedCount);
    expect(device.state.stockSeries).toHaveLength(expectedCount);
  });
});

describe('a pending valuation', () => {
  const marketValuations = [buildValuationWithStatus('pending')];

  it('resolves without user action', async () => {
    const {device, account} = await startScenario({marketValuations});
    account.valuations.set(buildId(1), buildValuationWithStatus('available'));

    await jest.advanceTimersByTimeAsync(1000);

    expect(device.state.marketValuations[0]?.registry.status).toBe('available');
  });

  it('is no longer polled once it has resolved', async () => {
    const {server, account} = await startScenario({marketValuations});
    account.valuations.set(buildId(1), buildValuationWithStatus('available'));

    await jest.advanceTimersByTimeAsync(600_000);

    expect(server.getRequests('GET /valuations')).toHaveLength(1);
  });

  it('is polled once a minute after the delay has grown', async () => {
    const {server} = await startScenario({marketValuations});
    await jest.advanceTimersByTimeAsync(63_000);
    server.requests.length = 0;

    await jest.advanceTimersByTimeAsync(600_000);

    expect(server.getRequests('GET /valuations')).toHaveLength(10);
  });

  it('results from refreshValuation', async () => {
    const {device} = await startScenario();

    await device.actions.refreshValuation(buildId(1));

    expect(device.state.marketValuations[0]?.registry.status).toBe('pending');
  });
});

describe('a failed valuation', () => {
  const marketValuations = [buildValuationWithStatus('failed')];

  it('is refreshed on reconnect', async () => {
    const {device} = await startScenario({marketValuations});
    await device.setConnected(false);

    await device.setConnected(true);

    expect(device.state.marketValuations[0]?.registry.status).toBe('pending');
  });

  it('is not refreshed by an ordinary sync', async () => {
    const {device, server} = await startScenario({marketValuations});

    await device.actions.synchronise();

    expect(server.getRequests('POST')).toEqual([]);
  });
});
