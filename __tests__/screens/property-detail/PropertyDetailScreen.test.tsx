import {screen} from '@testing-library/react-native';
import {buildId, buildMortgage, buildProperty} from '../../../test/builders';
import {renderApp, type RenderAppOptions} from '../../../test/renderApp';
import {openProperty, pressButton} from '../../../test/screenActions';

const property = buildProperty({ownValue: 250_000});

async function renderDetail(options: RenderAppOptions = {}) {
  const app = await renderApp({properties: [property], mortgages: [buildMortgage()], ...options});
  await openProperty();
  return app;
}

describe('PropertyDetailScreen', () => {
  it('shows both covers of a repayment loan', async () => {
    await renderDetail({mortgages: [buildMortgage({repayment: true})]});

    expect(screen.getByLabelText('Interest cover: 1.10×')).toBeOnTheScreen();
    expect(screen.getByLabelText('On interest alone, as lenders test it: 2.00×')).toBeOnTheScreen();
  });

  it('shows whole-property amounts for a shared property', async () => {
    await renderDetail({properties: [{...property, ownershipSharePct: 50}]});

    expect(screen.getByLabelText('Equity: £100,000')).toBeOnTheScreen();
    expect(screen.getByText(/Your 50% share of the equity is £50,000/)).toBeOnTheScreen();
  });

  it.each([
    'Gross yield: 4.8%',
    'Net yield, after running costs: 3.8%',
    'Return on equity, after interest: 3.6%',
  ])('shows "%s"', async expectedLabel => {
    await renderDetail();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('deletes the property after confirmation', async () => {
    const app = await renderDetail();

    await pressButton('Delete property');
    await pressButton('Delete');

    expect(app.account.properties.size).toBe(0);
  });

  it('keeps the property when the deletion is cancelled', async () => {
    const app = await renderDetail();

    await pressButton('Delete property');
    await pressButton('Cancel');

    expect(app.account.properties.size).toBe(1);
  });

  it('disables editing of a property beyond the plan limit', async () => {
    const olderProperties = [2, 3].map(sequenceNumber =>
      buildProperty({
        id: buildId(sequenceNumber),
        addressLine: 'Mill Wharf',
        createdAt: '2026-01-01T00:00:00.000Z',
      }),
    );

    await renderDetail({tier: 'starter', properties: [...olderProperties, property]});

    expect(screen.getByRole('button', {name: 'Edit property'})).toBeDisabled();
  });

  it('says so when another device deletes the property', async () => {
    const app = await renderDetail();
    app.account.properties.clear();

    await app.returnToForeground();

    expect(screen.getByText('This property has been deleted')).toBeOnTheScreen();
  });

  it('opens Refinance from a fix-end insight', async () => {
    await renderDetail({mortgages: [buildMortgage({fixEnd: '2027-04-20'})]});

    await pressButton(/Your deal ends on 20 Apr 2027/);

    expect(screen.getByLabelText('Market rate')).toBeOnTheScreen();
  });

  it('locks the chart and the insights on Standard', async () => {
    await renderDetail({tier: 'standard'});

    expect(screen.getByRole('button', {name: 'Equity chart and insights'})).toHaveTextContent(
      /Pro$/,
    );
    expect(screen.queryByText('Insights')).not.toBeOnTheScreen();
  });
});
