import {screen} from '@testing-library/react-native';
import {createFakeMap} from '../../dev/fakes/map';
import {buildProperty} from '../../test/builders';
import {advanceTime, renderApp} from '../../test/renderApp';
import {openTab, pressButton} from '../../test/screenActions';

async function throwDuringRender(): Promise<void> {
  const map = createFakeMap();
  map.fault = 'renderError';
  await renderApp({
    properties: [buildProperty()],
    services: {PropertyMapView: map.PropertyMapView},
  });
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await openTab('Map');
  consoleError.mockRestore();
}

describe('ErrorBoundary', () => {
  it('replaces the app after a render error', async () => {
    await throwDuringRender();

    expect(screen.getByRole('heading', {name: 'Something went wrong'})).toBeOnTheScreen();
  });

  it('returns to the saved portfolio on retry', async () => {
    await throwDuringRender();

    await pressButton('Try again');
    await advanceTime();

    expect(screen.getByLabelText('Monthly rent: £1,000')).toBeOnTheScreen();
  });
});
