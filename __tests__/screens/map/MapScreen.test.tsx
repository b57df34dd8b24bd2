import {fireEvent, screen, within} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Button, View} from 'react-native';
import {MapMarker} from '../../../src/components/map/MapMarker';
import {clusterLocations} from '../../../src/domain/mapClusters';
import type {Property} from '../../../src/domain/types';
import type {PropertyMapViewProps} from '../../../src/services/interfaces';
import {buildId, buildProperty} from '../../../test/builders';
import {advanceTime, renderApp, type RenderAppOptions} from '../../../test/renderApp';

const NOT_FOUND = {locationStatus: 'notFound', lat: null, lng: null} as const;
const ALBION_STREET = buildProperty();
const UPSTAIRS_FLAT = buildProperty({
  id: buildId(2),
  addressLine: '14a Albion Street',
  monthlyRent: 152,
});
const MILL_WHARF = buildProperty({
  id: buildId(3),
  addressLine: 'Mill Wharf',
  lat: 53.48,
  lng: -2.22,
});
const FOUNDRY_MEWS = buildProperty({
  id: buildId(4),
  addressLine: '2 Foundry Mews',
  postcode: 'B1 9ZZ',
  ...NOT_FOUND,
});

/** Needs no layout, collapses every cluster, and can fail on demand. */
function TestMapView({pins, onLoadError, ...pressHandlers}: PropertyMapViewProps): ReactElement {
  return (
    <View testID="map">
      {clusterLocations(pins, 8).map(cluster => (
        <MapMarker
          key={cluster[0].id}
          marker={{cluster, isExpanded: cluster.length === 1}}
          {...pressHandlers}
        />
      ))}
      <Button title="Fail to load" onPress={() => onLoadError()} />
    </View>
  );
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
}

async function openMap(properties: Property[], options: RenderAppOptions = {}): Promise<void> {
  await renderApp({properties, services: {PropertyMapView: TestMapView}, ...options});
  fireEvent.press(screen.getByLabelText('Map'));
  await advanceTime();
}

describe('pins', () => {
  it.each([
    ['a profit', {monthlyRent: 720}, '+£520'],
    ['a loss', {monthlyRent: 152}, '−£48'],
    ["the user's share", {ownershipSharePct: 50}, '+£400'],
    ['a large amount', {monthlyRent: 12_700}, '+£12.5k'],
  ])('labels %s', async (_name, overrides, expectedLabel) => {
    await openMap([buildProperty(overrides)]);

    expect(within(screen.getByTestId('map')).getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens Property detail', async () => {
    await openMap([ALBION_STREET]);

    await pressButton('14 Albion Street, +£800 a month');

    expect(screen.getByRole('button', {name: /^Edit/})).toBeOnTheScreen();
  });
});

describe('properties that share a position', () => {
  const CLUSTER_LABEL = '2 properties in this area, 1 losing money';

  it('lists only those properties after a press on their marker', async () => {
    await openMap([ALBION_STREET, UPSTAIRS_FLAT, MILL_WHARF]);

    await pressButton(CLUSTER_LABEL);

    expect(screen.getByText('14 Albion Street')).toBeOnTheScreen();
    expect(screen.getByText('14a Albion Street')).toBeOnTheScreen();
    expect(screen.queryByText('Mill Wharf')).toBeNull();
  });

  it('returns to the whole portfolio', async () => {
    await openMap([ALBION_STREET, UPSTAIRS_FLAT, MILL_WHARF]);
    await pressButton(CLUSTER_LABEL);

    await pressButton('Show all');

    expect(screen.getByText('Mill Wharf')).toBeOnTheScreen();
  });
});

describe('Not located', () => {
  it('is absent when every property has a pin', async () => {
    await openMap([ALBION_STREET]);

    expect(screen.queryByRole('heading', {name: 'Not located'})).toBeNull();
  });

  it('explains that a Northern Ireland postcode is not mapped', async () => {
    await openMap([{...FOUNDRY_MEWS, postcode: 'BT7 1QA', country: 'northernIreland'}]);

    expect(screen.getByText("The map doesn't cover Northern Ireland")).toBeOnTheScreen();
  });

  it('opens the form to correct a postcode that was not found', async () => {
    await openMap([ALBION_STREET, FOUNDRY_MEWS]);

    await pressButton(/We couldn't find B1 9ZZ/);

    expect(screen.getByDisplayValue('B1 9ZZ')).toBeOnTheScreen();
  });

  it('offers no correction for a read-only property', async () => {
    await openMap([ALBION_STREET, MILL_WHARF, FOUNDRY_MEWS], {tier: 'starter'});

    expect(screen.getByRole('button', {name: /We couldn't find/})).not.toHaveTextContent(/Check/);
  });

  it.each([
    [true, 'Finding B1 9ZZ…'],
    [false, "We'll find B1 9ZZ when you're back online"],
  ])('explains a pending lookup when isOnline=%s', async (isOnline, expectedText) => {
    await openMap([{...FOUNDRY_MEWS, locationStatus: 'pending'}], {isOnline});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a large portfolio', () => {
  const properties = Array.from({length: 200}, (_, index) =>
    buildProperty({id: buildId(100 + index), addressLine: `${index} Long Lane`}),
  );

  it('mounts only the first rows', async () => {
    await openMap(properties);

    expect(screen.getAllByText(/Long Lane/).length).toBeLessThan(30);
  });

  it('lists "Not located" first', async () => {
    await openMap([...properties, FOUNDRY_MEWS]);

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

    expect(headings).toEqual(['Not located', 'On the map']);
  });
});

describe('without a map', () => {
  it('still lists the properties', async () => {
    await openMap([ALBION_STREET]);

    await pressButton('Fail to load');

    expect(screen.getByText(/The map didn't load/)).toBeOnTheScreen();
    expect(screen.getByText('14 Albion Street')).toBeOnTheScreen();
  });

  it('loads the map again on request', async () => {
    await openMap([ALBION_STREET]);
    await pressButton('Fail to load');

    await pressButton('Try again');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('an empty portfolio', () => {
  it('offers to add a property', async () => {
    await openMap([]);

    expect(screen.getByRole('heading', {name: 'Your properties on a map'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add your first property'})).toBeOnTheScreen();
  });
});
