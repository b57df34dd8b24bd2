import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeNotificationScheduler} from '../../dev/fakes/notificationScheduler';
import {buildId, buildMarketValuation, buildMortgage, buildProperty} from '../../test/builders';
import {renderApp} from '../../test/renderApp';
import {openProperty, openTab, pressButton} from '../../test/screenActions';

const property = buildProperty();

it('acceptance check 1: Empty dashboard', async () => {
  await renderApp({tier: 'starter'});

  expect(screen.getByRole('button', {name: 'Add your first property'})).toBeOnTheScreen();
});

it('acceptance check 2: Starter limit', async () => {
  await renderApp({
    tier: 'starter',
    properties: [property, buildProperty({id: buildId(2)})],
  });

  await pressButton('Add property');

  expect(screen.getByText('Upgrade to add another property')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Postcode')).not.toBeOnTheScreen();
});

it('acceptance check 3: Equity and LTV', async () => {
  await renderApp({
    properties: [property],
    mortgages: [buildMortgage({balance: 150_000})],
    marketValuations: [buildMarketValuation(property, {registryValue: 250_000})],
  });

  expect(screen.getByLabelText('Net equity: £100,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('LTV: 60%')).toBeOnTheScreen();
});

it('acceptance check 4: Valuation', async () => {
  await renderApp({
    properties: [property],
    marketValuations: [buildMarketValuation(property, {registryValue: 240_000, epcValue: 260_000})],
  });

  await openProperty();

  expect(screen.getByLabelText('Estimated value: £248,750')).toBeOnTheScreen();
  expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
});

it('acceptance check 5: Fix-end window', async () => {
  const notificationScheduler = createFakeNotificationScheduler({permission: 'granted'});
  await renderApp({
    properties: [property],
    mortgages: [buildMortgage({fixEnd: '2027-04-20'})],
    services: {notificationScheduler},
  });

  await openTab('Refinance');

  expect(screen.getByText('Window open')).toBeOnTheScreen();
  expect(notificationScheduler.scheduledNotifications[0]).toMatchObject({
    title: 'Fixed rate ends in 90 days',
    fireAt: new Date(2027, 0, 20, 9),
  });
});

it('acceptance check 6: Stress test', async () => {
  await renderApp({
    properties: [buildProperty({monthlyRent: 1_000})],
    mortgages: [buildMortgage({balance: 150_000, ratePct: 4})],
  });
  await pressButton('Stress test');

  fireEvent(screen.getByLabelText('Rates rise by'), 'valueChange', 0);
  expect(screen.getByLabelText(/^Interest cover: 2\.00×, from/)).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Rates rise by'), 'valueChange', 2);
  expect(screen.getByLabelText('Interest cover: 1.33×, from 2.00× today')).toBeOnTheScreen();
});
