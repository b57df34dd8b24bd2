import {ACCOUNTS} from './accounts';
import {
  configureStore,
  enterText,
  failApi,
  failStorageReads,
  goBack,
  launchApp,
  openTab,
  press,
  setOffline,
  signInToNewAccount,
  stallApi,
} from './steps';
import type {SceneSequences} from './types';

export const ONBOARDING_SCENES: SceneSequences = {
  'signed-out': [
    {name: 'disclaimer', steps: [launchApp], expectedText: 'Before you start'},
    {name: 'sign-in', steps: [press('I understand')], expectedText: 'Forgot password?'},
    {name: 'sign-in-field-errors', steps: [press('Sign in')], expectedText: 'Enter your password'},
    {
      name: 'reset-request',
      steps: [press('Forgot password?')],
      expectedText: 'Reset your password',
    },
    {
      name: 'reset-code',
      steps: [enterText('Email', 'nobody@example.com'), press('Send code')],
      expectedText: 'Check your email',
    },
    {name: 'sign-up', steps: [goBack, press('Create an account')], expectedText: 'By continuing'},
    {
      name: 'sign-in-refused',
      steps: [
        goBack,
        enterText('Email', 'nobody@example.com'),
        enterText('Password', 'wrong password'),
        press('Sign in'),
      ],
      expectedText: "That email or password isn't right",
    },
  ],
  paywall: [
    {
      name: 'plans',
      steps: [signInToNewAccount(ACCOUNTS.noPlan)],
      expectedText: 'Subscribe for £9.99',
    },
    {name: 'settings-without-plan', steps: [press('Settings')], expectedText: 'No plan'},
    {
      name: 'purchase-failed',
      steps: [goBack, configureStore({purchaseOutcome: 'failed'}), press(/^Subscribe/)],
      expectedText: "didn't go through",
    },
    {
      name: 'purchase-pending',
      steps: [configureStore({purchaseOutcome: 'pending'}), press(/^Subscribe/)],
      expectedText: 'waiting for approval',
    },
    {
      name: 'confirming',
      steps: [
        configureStore({purchaseOutcome: 'purchased'}),
        failApi('/subscription/verify'),
        press(/^Subscribe/),
      ],
      expectedText: 'Confirming…',
    },
  ],
  'first-load': [
    {
      name: 'loading',
      steps: [stallApi('/properties'), signInToNewAccount(ACCOUNTS.empty)],
      expectedText: 'Loading your portfolio',
    },
    {
      name: 'failed',
      steps: [failApi('/properties'), launchApp],
      expectedText: "We couldn't load your portfolio",
    },
    {
      name: 'storage-error',
      steps: [failStorageReads, launchApp],
      expectedText: "We couldn't open your saved data",
    },
  ],
  empty: [
    {
      name: 'dashboard',
      steps: [signInToNewAccount(ACCOUNTS.empty)],
      expectedText: 'See it all in one place',
    },
    {name: 'refinance', steps: [openTab('Refinance')], expectedText: 'Never miss a remortgage'},
    {name: 'map', steps: [openTab('Map')], expectedText: 'Your properties on a map'},
    {
      name: 'tax',
      steps: [openTab('Analysis'), press(/^Tax & structure/)],
      expectedText: 'No properties to tax yet',
    },
    {
      name: 'stress-test',
      steps: [goBack, press(/^Stress test/)],
      expectedText: 'Nothing to test yet',
    },
    {
      name: 'sale',
      steps: [goBack, press(/^Sale calculator/)],
      expectedText: 'No properties to sell yet',
    },
    {
      name: 'stocks',
      steps: [goBack, press(/^Property vs stocks/)],
      expectedText: 'Property or shares?',
    },
    {
      name: 'schedule',
      steps: [goBack, press(/^Portfolio schedule/)],
      expectedText: 'Your schedule starts',
    },
    {
      name: 'dashboard-offline',
      steps: [goBack, openTab('Dashboard'), setOffline(true)],
      expectedText: "You're offline",
    },
  ],
};
