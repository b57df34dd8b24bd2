import {screen} from '@testing-library/react-native';
import type {ComparableSale, MarketValuation, SourceStatus} from '../../../src/domain/types';
import {buildMarketValuation, buildPriceIndexSeries, buildProperty} from '../../../test/builders';
import {advanceTime, renderApp, type RenderAppOptions} from '../../../test/renderApp';
import {openProperty, pressButton} from '../../../test/screenActions';

const property = buildProperty({purchasePrice: 200_000});
const series = buildPriceIndexSeries({values: [100, 125]});
const sale: ComparableSale = {
  transactionId: 'A1',
  address: '3 Hyde Terrace',
  postcode: 'LS6 1AD',
  type: 'terraced',
  date: '2026-03-02',
  price: 230_000,
  priceToday: 236_500,
  floorAreaM2: null,
};

function buildSource(status: SourceStatus, saleCount = 0, dataFetchedAt: string | null = null) {
  return {status, saleCount, dataFetchedAt, floorAreaM2: null, pricePerM2: null};
}

async function renderCard(
  overrides: Partial<MarketValuation> = {},
  options: RenderAppOptions = {},
) {
  const marketValuation = buildMarketValuation(property, {
    priceIndexSeriesId: series.id,
    ...overrides,
  });
  const app = await renderApp({
    properties: [property],
    marketValuations: [marketValuation],
    priceIndexSeries: [series],
    comparables: [sale],
    ...options,
  });
  await openProperty();
  return app;
}

describe('ValuationCard', () => {
  it('values a Scottish property by its indexed purchase price, and says why', async () => {
    await renderCard({
      registryValue: null,
      registry: buildSource('notCovered'),
      epc: buildSource('notCovered'),
    });

    expect(screen.getByLabelText('Purchase price with local growth: £250,000')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Sold prices: Only published for England and Wales'),
    ).toBeOnTheScreen();
  });

  it('explains a sector with two sales', async () => {
    await renderCard({registryValue: null, registry: buildSource('insufficientData', 2)});

    expect(
      screen.getByText('Only 2 terraced sales nearby in two years. We need 3'),
    ).toBeOnTheScreen();
  });

  it('marks a failed source and uses the other', async () => {
    await renderCard({registryValue: 240_000, epc: buildSource('failed')});

    expect(screen.getByLabelText('Estimated value: £240,000')).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Floor area: The source isn't responding, so it's left out"),
    ).toBeOnTheScreen();
  });

  it('shows "Valuing…" while a source is pending', async () => {
    await renderCard({registryValue: null, registry: buildSource('pending')});

    expect(screen.getByText('Valuing…')).toBeOnTheScreen();
  });

  it('shows a pending value once the server has it, without a user action', async () => {
    const app = await renderCard({registryValue: null, registry: buildSource('pending')});
    app.account.valuations.set(
      property.id,
      buildMarketValuation(property, {registryValue: 240_000}),
    );

    await advanceTime(60_000);

    expect(screen.getByLabelText(/^Sold prices: £240,000/)).toBeOnTheScreen();
  });

  it('shows the age of stale data', async () => {
    await renderCard(
      {registry: buildSource('available', 23, '2026-12-21T12:00:00.000Z')},
      {now: '2027-01-10T13:00:00.000Z'},
    );

    expect(screen.getByText('Updated 20 days ago')).toBeOnTheScreen();
  });

  it('says when the sources disagree', async () => {
    await renderCard({registryValue: 150_000, epcValue: 300_000});

    expect(screen.getByText(/The sources disagree/)).toBeOnTheScreen();
  });

  it('offers the indexed purchase price as the own figure', async () => {
    await renderCard();

    await pressButton('Add your figure');

    expect(screen.getByLabelText('Your own valuation')).toHaveDisplayValue('£250,000');
  });
});

describe('ComparablesScreen', () => {
  it("lists each sale with today's price", async () => {
    await renderCard();

    await pressButton('See the sales');

    expect(await screen.findByText('£236,500')).toBeOnTheScreen();
  });

  it('offers a retry when the device is offline', async () => {
    await renderCard({}, {isOnline: false});

    await pressButton('See the sales');

    expect(await screen.findByText("We couldn't load the sales")).toBeOnTheScreen();
  });
});
