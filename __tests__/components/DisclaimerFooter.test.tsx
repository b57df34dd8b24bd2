import {screen} from '@testing-library/react-native';
import {buildProperty} from '../../test/builders';
import {renderApp} from '../../test/renderApp';
import {openTab} from '../../test/screenActions';
import {openCalculator, openPropertyDetail} from '../../test/screenSetup';

const DISCLAIMER = /^Estimates only\. Not financial, tax or/;

describe('DisclaimerFooter', () => {
  it.each(['Dashboard', 'Refinance', 'Map'])('is on the %s tab', async tabName => {
    await renderApp({properties: [buildProperty()]});

    await openTab(tabName);

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it.each([
    'Tax & structure',
    'Stress test',
    'Sale calculator',
    'Property vs stocks',
    'Portfolio schedule',
  ])('is on %s', async screenName => {
    await openCalculator(screenName);

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it('is on Property detail', async () => {
    await openPropertyDetail();

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });
});
