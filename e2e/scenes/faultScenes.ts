import {ACCOUNTS} from './accounts';
import {
  advanceClock,
  enterText,
  failApi,
  goBack,
  injectMapFault,
  launchApp,
  openTab,
  press,
  setOffline,
  signInToNewAccount,
  stubApi,
  stubValuations,
  waitForText,
} from './steps';
import type {SceneSequences} from './types';

const PENDING_SOURCE = {status: 'pending', dataFetchedAt: null, saleCount: 0} as const;
const FAILED_SOURCE = {...PENDING_SOURCE, status: 'failed'} as const;

export const FAULT_SCENES: SceneSequences = {
  sync: [
    {
      name: 'offline',
      steps: [
        signInToNewAccount(ACCOUNTS.oneProperty),
        waitForText('· valued'),
        setOffline(true),
        openTab('Settings'),
        press('Sync status'),
        press('Sync now'),
        goBack,
        openTab('Dashboard'),
      ],
      expectedText: "You're offline",
    },
    {
      name: 'pending-property',
      steps: [
        press(/^14 Albion Street/),
        press('Edit property'),
        enterText('Monthly rent', '1300'),
        press('Save property'),
      ],
      expectedText: 'Waiting to sync',
    },
    {
      name: 'pending-changes',
      steps: [press(/See changes/)],
      expectedText: '1 change is waiting to sync',
    },
    {
      name: 'sign-out-dialog',
      steps: [goBack, goBack, openTab('Settings'), press('Sign out')],
      expectedText: 'Sign out and lose changes?',
    },
    {
      name: 'refused-dashboard',
      steps: [
        press('Stay signed in'),
        openTab('Dashboard'),
        failApi('/properties/*', 403, 'property_read_only'),
        setOffline(false),
      ],
      expectedText: '1 change is not saved',
    },
    {name: 'refused-changes', steps: [press(/Review/)], expectedText: 'needs your attention'},
  ],
  'market-data': [
    {
      name: 'sales-failed',
      steps: [
        failApi('/properties/*/comparables'),
        signInToNewAccount(ACCOUNTS.oneProperty),
        press(/^14 Albion Street/),
        press('See the sales'),
      ],
      expectedText: "We couldn't load the sales",
    },
    {
      name: 'valuation-pending',
      steps: [
        stubValuations({
          computedAt: null,
          registryValue: null,
          epcValue: null,
          registry: PENDING_SOURCE,
          epc: {...PENDING_SOURCE, floorAreaM2: null, pricePerM2: null},
        }),
        launchApp,
        press(/^14 Albion Street/),
      ],
      expectedText: 'Looking this up',
    },
    {
      name: 'source-failed',
      steps: [
        stubValuations({registryValue: null, registry: FAILED_SOURCE}),
        launchApp,
        press(/^14 Albion Street/),
      ],
      expectedText: "The source isn't responding",
    },
    {
      name: 'stale-dashboard',
      steps: [failApi('/properties'), advanceClock(3), launchApp],
      expectedText: 'updated 3 days ago',
    },
  ],
  'map-faults': [
    {
      name: 'map-failed',
      steps: [
        signInToNewAccount(ACCOUNTS.varied),
        waitForText('· valued'),
        injectMapFault('loadError'),
        openTab('Map'),
      ],
      expectedText: "The map didn't load",
    },
    {
      name: 'crash',
      steps: [injectMapFault('renderError'), press('Try again')],
      expectedText: 'Something went wrong',
    },
  ],
  'missing-reference-data': [
    {
      name: 'tax',
      steps: [
        stubApi('/rate-tables', []),
        stubApi('/stock-series', []),
        signInToNewAccount(ACCOUNTS.oneProperty),
        press('Tax'),
      ],
      expectedText: "We couldn't load the tax rates",
    },
    {
      name: 'stocks',
      steps: [goBack, press('vs Stocks')],
      expectedText: "We couldn't load index prices",
    },
  ],
};
