import {buildCsv} from '../../test/importFixtures';
import {ACCOUNTS} from './accounts';
import {chooseFile, enterText, goBack, press, signInToNewAccount} from './steps';
import type {SceneSequences} from './types';

const IMPORT_CSV = buildCsv([
  {Notes: 'Boiler due'},
  {Address: '27 Orchard Road', 'Purchase Date': '', Rate: 'about 5'},
  {Address: 'Flat 3, Mill Wharf', Type: 'Flat', Deposit: '', 'Product End': '01/12/2020'},
]);

export const FORM_SCENES: SceneSequences = {
  forms: [
    {
      name: 'add-property',
      steps: [signInToNewAccount(ACCOUNTS.oneProperty), press('Add property')],
      expectedText: 'Save property',
    },
    {
      name: 'property-field-errors',
      steps: [enterText('Postcode', 'ABC'), press(/^Check:/)],
      expectedText: 'Enter the number and street',
    },
    {name: 'date-dialog', steps: [press(/^Purchase date/)], expectedText: 'Done'},
    {
      name: 'discard-dialog',
      steps: [press('Done'), press('Close')],
      expectedText: 'Discard your changes?',
    },
    {
      name: 'edit-property',
      steps: [press('Discard changes'), press(/^14 Albion Street/), press('Edit property')],
      expectedText: 'Save property',
    },
    {
      name: 'add-mortgage',
      steps: [press('Close'), press('Add mortgage')],
      expectedText: 'Save mortgage',
    },
    {
      name: 'mortgage-field-errors',
      steps: [press('Save mortgage')],
      expectedText: 'Enter what you owe',
    },
    {
      name: 'edit-mortgage',
      steps: [press('Close'), press(/Example Bank/)],
      expectedText: 'Delete mortgage',
    },
    {
      name: 'delete-dialog',
      steps: [press('Close'), press('Delete property')],
      expectedText: 'Delete 14 Albion Street?',
    },
    {name: 'deleted-toast', steps: [press('Delete')], expectedText: 'Property deleted'},
  ],
  import: [
    {
      name: 'start',
      steps: [signInToNewAccount(ACCOUNTS.empty), press('Import a spreadsheet')],
      expectedText: 'Bring your whole portfolio',
    },
    {
      name: 'file-error',
      steps: [chooseFile('portfolio.xlsx', '')],
      expectedText: "We couldn't import that file",
    },
    {
      name: 'preview',
      steps: [chooseFile('portfolio.csv', IMPORT_CSV)],
      expectedText: 'Ready to import',
    },
    {name: 'columns', steps: [press(/columns matched/)], expectedText: 'Match your columns'},
    {
      name: 'incomplete-property',
      steps: [press('Use these columns'), press(/^Fill in Property/)],
      expectedText: 'Choose the date',
    },
    {
      name: 'omission-dialog',
      steps: [goBack, press('Import 2 properties')],
      expectedText: 'Leave out 1 incomplete property?',
    },
    {
      name: 'finished',
      steps: [press('Import the rest')],
      expectedText: 'Everything is saved to your account',
    },
  ],
};
