import {fireEvent, screen} from '@testing-library/react-native';
import type {Property, StockSeries} from '../../../src/domain/types';
import {buildId, buildProperty} from '../../../test/builders';
import {advanceTime, renderApp, type RenderAppOptions, type TestApp} from '../../../test/renderApp';

const DATES = ['2025-01-10', '2025-01-13', '2026-01-30', '2027-01-08'];
const STOCK_SERIES: StockSeries[] = [
  {symbol: 'GLOBAL', sourceName: 'Example Data', dates: DATES, adjCloses: [100, 110, 115, 121]},
  {symbol: 'SP500', sourceName: 'Example Data', dates: DATES, adjCloses: [100, 100, 130, 169]},
];

/** A cash purchase that invests £100,000, earns nothing and is worth £144,000 two years later. */
function buildPurchase(overrides: Partial<Property> = {}): Property {
  return buildProperty({
    purchaseDate: '2025-01-10',
    purchasePrice: 96_000,
    deposit: 96_000,
    purchaseCosts: 4_000,
    ownValue: 144_000,
    monthlyRent: 0,
    monthlyCosts: 0,
    ...overrides,
  });
}

function buildSecondPurchase(purchaseDate: string): Property {
  return buildPurchase({id: buildId(2), addressLine: '2 Mill Lane', purchaseDate});
}

async function openStocks(options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({
    properties: [buildPurchase()],
    stockSeries: STOCK_SERIES,
    ...options,
  });
  await app.user.press(screen.getByLabelText(/^Analysis/));
  await app.user.press(screen.getByRole('button', {name: /Property vs stocks/}));
  return app;
}

describe('the Property vs stocks screen', () => {
  it('states how far the property is ahead', async () => {
    await openStocks();

    expect(screen.getByText('Your property is ahead by')).toBeOnTheScreen();
    expect(screen.getByText('£23,000')).toBeOnTheScreen();
  });

  it('states when the chosen index is ahead', async () => {
    const {user} = await openStocks();

    await user.press(screen.getByRole('radio', {name: 'S&P 500'}));

    expect(screen.getByText('The S&P 500 is ahead by')).toBeOnTheScreen();
    expect(screen.getByText('£25,000')).toBeOnTheScreen();
  });

  it('shows the total and annual return of both sides', async () => {
    await openStocks();

    expect(screen.getByLabelText('Property: £144,000, 20.0% a year')).toBeOnTheScreen();
    expect(screen.getByLabelText('Global index: £121,000, 10.0% a year')).toBeOnTheScreen();
  });

  it("shows the totals of the marker's month", async () => {
    await openStocks();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(screen.getByLabelText('Global index: £115,000, December 2026')).toBeOnTheScreen();
  });

  it("compares the user's share", async () => {
    await openStocks({properties: [buildPurchase({ownershipSharePct: 50})]});

    expect(screen.getByText('on £50,000 put in since January 2025')).toBeOnTheScreen();
  });

  it('shows the date and source of the prices', async () => {
    await openStocks();

    expect(screen.getByText(/Index prices to 8 Jan 2027/)).toBeOnTheScreen();
    expect(screen.getByText('Index prices: Example Data')).toBeOnTheScreen();
  });

  it('warns about stale prices', async () => {
    await openStocks({now: '2027-02-17T12:00:00'});

    expect(screen.getByText(/Index prices are 40 days old/)).toBeOnTheScreen();
  });

  it('names the trading day used for a Saturday purchase', async () => {
    await openStocks({properties: [buildPurchase({purchaseDate: '2025-01-11'})]});

    expect(
      screen.getByText('Index bought on 13 Jan 2025, the next trading day.'),
    ).toBeOnTheScreen();
  });

  it('discloses the rate assumed for a loan without a mortgage record', async () => {
    await openStocks({properties: [buildPurchase({deposit: 24_000})]});

    expect(screen.getByText(/we assume the original loan cost 4%/)).toBeOnTheScreen();
  });

  it.each([
    ['2024-12-02', /Bought on 2 Dec 2024, before this index's prices begin/],
    ['2027-01-09', /Bought on 9 Jan 2027, after the latest index price/],
  ])('explains why a purchase on %s is left out', async (purchaseDate, expectedReason) => {
    await openStocks({properties: [buildPurchase(), buildSecondPurchase(purchaseDate)]});

    expect(screen.getByText(/^2 Mill Lane is left out of both sides/)).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('explains when every purchase is left out', async () => {
    await openStocks({properties: [buildSecondPurchase('1998-05-01')]});

    expect(screen.getByRole('heading', {name: 'Nothing to compare yet'})).toBeOnTheScreen();
  });

  it('gives no annual return for a purchase in the current month', async () => {
    await openStocks({properties: [buildPurchase({purchaseDate: '2027-01-08'})]});

    expect(screen.getByLabelText('Global index: £100,000, Held under a year')).toBeOnTheScreen();
  });

  it('offers to add a property when there is none', async () => {
    await openStocks({properties: []});

    expect(screen.getByRole('heading', {name: 'Property or shares?'})).toBeOnTheScreen();
  });

  it('works offline from cached prices', async () => {
    await openStocks({isOnline: false});

    expect(screen.getByText('£23,000')).toBeOnTheScreen();
  });

  it('asks for a connection when no prices are cached', async () => {
    await openStocks({stockSeries: [], isOnline: false});

    expect(screen.getByRole('heading', {name: 'Connect to get index prices'})).toBeOnTheScreen();
  });

  it('shows a skeleton during the first download', async () => {
    await openStocks({
      hasCache: false,
      beforeLaunch: ({server}) =>
        server.injectFault({request: 'GET /stock-series', delayMs: 8_000}),
    });

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  });

  it('loads the prices on a retry after a server error', async () => {
    const {server, user} = await openStocks({
      hasCache: false,
      beforeLaunch: app =>
        app.server.injectFault({request: 'GET /stock-series', status: 500, count: Infinity}),
    });
    expect(screen.getByRole('heading', {name: "We couldn't load index prices"})).toBeOnTheScreen();
    server.clearFaults();

    await user.press(screen.getByRole('button', {name: 'Try again'}));
    await advanceTime();

    expect(screen.getByText('£23,000')).toBeOnTheScreen();
  });

  it('is refused to the Standard plan', async () => {
    await openStocks({tier: 'standard'});

    expect(screen.queryByRole('radio', {name: 'FTSE 100'})).not.toBeOnTheScreen();
  });
});
