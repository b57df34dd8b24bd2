import {screen} from '@testing-library/react-native';
import {buildMortgage} from '../../test/builders';
import {LET_PROPERTY, openCalculator} from '../../test/screenSetup';

describe('acceptance check 7: Tax gating', () => {
  it('shows the comparison to a Standard user', async () => {
    await openCalculator('Tax & structure', {tier: 'standard'});

    expect(screen.getByLabelText('You keep: Personal £7,440, Company £7,673')).toBeOnTheScreen();
  });

  it('shows the paywall to a Starter user', async () => {
    await openCalculator('Tax & structure', {tier: 'starter'});

    expect(await screen.findByText('Change your plan')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^You keep/)).not.toBeOnTheScreen();
  });
});

it('acceptance check 8: Sale calculator', async () => {
  await openCalculator('Sale calculator', {
    properties: [{...LET_PROPERTY, ownership: 'company'}],
    mortgages: [buildMortgage({fixEnd: '2027-04-20', ercPctByYear: [1]})],
  });

  expect(screen.queryByText(/capital gains tax/i)).not.toBeOnTheScreen();
  for (const line of [
    'Sale price: £250,000',
    'Agent fee: −£3,000',
    'Legal costs: −£1,000',
    'Early repayment charge, 1%: −£1,500',
    'Mortgage redemption: −£150,000',
    'Net cash: £94,500',
  ]) {
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  }
});
