import {screen} from '@testing-library/react-native';
import type {Property} from '../../../src/domain/types';
import {buildMortgage, buildProperty} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';

async function openPropertyDetail(overrides: Partial<Property>): Promise<void> {
  const {user} = await renderApp({
    properties: [buildProperty({ownValue: 250_000, ...overrides})],
    mortgages: [buildMortgage()],
  });
  await user.press(screen.getByRole('button', {name: /14 Albion Street/}));
}

describe('the property equity card', () => {
  it("charts the whole property's equity from the deposit, whatever the user's share", async () => {
    await openPropertyDetail({ownershipSharePct: 50});

    expect(
      screen.getByRole('adjustable', {
        name: 'Equity chart: £43,000 in June 2018 and £100,000 today',
      }),
    ).toBeOnTheScreen();
  });

  it('explains that a purchase in the current month has no chart yet', async () => {
    await openPropertyDetail({purchaseDate: '2027-01-04'});

    expect(
      screen.getByText('You bought this month, so the chart starts next month.'),
    ).toBeOnTheScreen();
  });
});
