import type {AccountOptions} from '../support/api';
import {ACCOUNTS} from './accounts';
import {
  enterText,
  goBack,
  openTab,
  press,
  pressFirst,
  selectOption,
  signInToNewAccount,
  toggleSwitch,
  waitForText,
} from './steps';
import type {Scene, SceneSequences} from './types';

/** The screens whose layout depends on the size of the portfolio and of its figures. */
function listFigureScenes(buildAccount: () => AccountOptions): Scene[] {
  return [
    {
      name: 'tax',
      steps: [
        signInToNewAccount(buildAccount),
        waitForText('· valued'),
        press('Tax'),
        enterText('Other income', '60000'),
        toggleSwitch("I'm considering a company"),
      ],
      expectedText: 'Time to break even',
    },
    {name: 'dashboard', steps: [goBack], expectedText: 'Net equity'},
    {name: 'stress-test', steps: [press('Stress test')], expectedText: 'By property'},
    {name: 'stocks', steps: [goBack, press('vs Stocks')], expectedText: 'put in since'},
    {name: 'property-list', steps: [goBack, press('See all')], expectedText: 'Sort by'},
    {
      name: 'property-detail',
      steps: [pressFirst(/LTV.* a month/)],
      expectedText: 'Returns and purchase',
    },
    {name: 'sale', steps: [press('Sale calculator')], expectedText: 'Net cash'},
    {
      name: 'refinance',
      steps: [goBack, goBack, goBack, openTab('Refinance')],
      expectedText: 'Saving a year',
    },
    {name: 'map', steps: [openTab('Map')], expectedText: 'LTV'},
    {
      name: 'schedule',
      steps: [openTab('Analysis'), press(/^Portfolio schedule/)],
      expectedText: 'Share as CSV',
    },
  ];
}

export const PORTFOLIO_SCENES: SceneSequences = {
  'one-property': listFigureScenes(ACCOUNTS.oneProperty),
  '200-properties': [
    ...listFigureScenes(ACCOUNTS.twoHundredProperties),
    {
      name: 'map-cluster',
      steps: [goBack, openTab('Map'), pressFirst(/in this area/)],
      expectedText: 'Show all',
    },
  ],
  oversized: listFigureScenes(ACCOUNTS.oversized),
  varied: [
    {name: 'dashboard', steps: [signInToNewAccount(ACCOUNTS.varied)], expectedText: '· valued'},
    {
      name: 'chart-options',
      steps: [press(/^Show on the chart/)],
      expectedText: 'Show on the chart',
    },
    {
      name: 'scottish-property',
      steps: [selectOption('Debt'), press(/^9 Leith Walk/)],
      expectedText: 'England and Wales',
    },
    {
      name: 'joint-share',
      steps: [goBack, press(/^27 Orchard Road/)],
      expectedText: 'Your 50% share',
    },
    {name: 'sales-nearby', steps: [press('See the sales')], expectedText: 'sold for'},
    {
      name: 'tax-income-required',
      steps: [goBack, goBack, press('Tax')],
      expectedText: 'Start with your other income',
    },
    {
      name: 'tax-explained',
      steps: [
        selectOption('Higher'),
        toggleSwitch('I pay Scottish income tax'),
        press('How we worked this out'),
      ],
      expectedText: 'Not included',
    },
    {name: 'sale-chooser', steps: [goBack, press('Sell')], expectedText: 'Which property'},
    {
      name: 'sale-by-company',
      steps: [press(/^2 Foundry Mews/)],
      expectedText: 'your company would receive',
    },
    {
      name: 'sale-field-error',
      steps: [enterText('Sale price', '0')],
      expectedText: 'Check the details',
    },
    {
      name: 'search-without-matches',
      steps: [goBack, goBack, press('See all'), enterText('Search', 'Baker')],
      expectedText: 'No properties match',
    },
    {name: 'refinance', steps: [goBack, openTab('Refinance')], expectedText: 'Expired'},
    {
      name: 'refinance-field-error',
      steps: [enterText('Target LTV', '120')],
      expectedText: 'Enter a market rate',
    },
    {name: 'map-not-located', steps: [openTab('Map')], expectedText: 'Not located'},
  ],
};
