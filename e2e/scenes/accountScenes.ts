import {buildCsv} from '../../test/importFixtures';
import {ACCOUNTS} from './accounts';
import {
  chooseFile,
  configureStore,
  denyNotifications,
  enterText,
  goBack,
  launchApp,
  openTab,
  press,
  selectOption,
  signInToNewAccount,
  stubSubscription,
  toggleSwitch,
} from './steps';
import type {SceneSequences} from './types';

export const ACCOUNT_SCENES: SceneSequences = {
  settings: [
    {
      name: 'analysis',
      steps: [signInToNewAccount(ACCOUNTS.oneProperty), openTab('Analysis')],
      expectedText: 'Personal or limited company?',
    },
    {name: 'settings', steps: [openTab('Settings')], expectedText: 'Pro plan'},
    {
      name: 'reminders-off',
      steps: [press(/^Fix-end reminders/)],
      expectedText: 'Remind me before a fix ends',
    },
    {
      name: 'reminders-on',
      steps: [toggleSwitch('Remind me before a fix ends')],
      expectedText: 'Coming up',
    },
    {
      name: 'reminders-denied',
      steps: [goBack, denyNotifications, press(/^Fix-end reminders/)],
      expectedText: 'Notifications are off',
    },
    {
      name: 'sync-status',
      steps: [goBack, press('Sync status')],
      expectedText: 'Everything is saved',
    },
    {
      name: 'data-sources',
      steps: [goBack, press('Data sources')],
      expectedText: 'Energy certificates',
    },
    {name: 'legal', steps: [goBack, press('Disclaimer and privacy')], expectedText: 'Your privacy'},
    {
      name: 'delete-account',
      steps: [goBack, press('Delete account')],
      expectedText: "This can't be undone",
    },
    {
      name: 'store-unavailable',
      steps: [goBack, configureStore({isStoreAvailable: false}), press('Change plan')],
      expectedText: "We can't load the plans",
    },
    {
      name: 'account-deleted',
      steps: [
        press('Close'),
        press('Delete account'),
        enterText('Type DELETE to confirm', 'DELETE'),
        press('Delete my account'),
      ],
      expectedText: 'have been deleted',
    },
  ],
  locked: [
    {name: 'dashboard', steps: [signInToNewAccount(ACCOUNTS.starter)], expectedText: '· valued'},
    {
      name: 'limit-dialog',
      steps: [press('Add property')],
      expectedText: 'Upgrade to add another property',
    },
    {name: 'upgrade', steps: [press('See plans')], expectedText: 'Current plan'},
    {
      name: 'property-detail',
      steps: [press('Close'), press(/^14 Albion Street/)],
      expectedText: 'Equity chart and insights',
    },
    {name: 'analysis', steps: [goBack, openTab('Analysis')], expectedText: 'The same deposits'},
  ],
  downgraded: [
    {
      name: 'settings',
      steps: [
        stubSubscription('starter', 'grace'),
        signInToNewAccount(ACCOUNTS.varied),
        openTab('Settings'),
      ],
      expectedText: 'read-only',
    },
    {
      name: 'read-only-property',
      steps: [openTab('Dashboard'), press(/^27 Orchard Road/)],
      expectedText: 'This property is read-only',
    },
    {
      name: 'import-over-limit',
      steps: [
        goBack,
        openTab('Settings'),
        press('Import a spreadsheet'),
        chooseFile('portfolio.csv', buildCsv([{Address: '3 Elm Road'}])),
      ],
      expectedText: 'Over plan limit',
    },
    {
      name: 'lapsed-plan',
      steps: [stubSubscription('none', 'expired'), launchApp, selectOption(/^Starter/)],
      expectedText: 'You have no active plan',
    },
  ],
};
