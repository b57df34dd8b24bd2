import {Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {StyleSheet, View} from 'react-native';
import {LIGHT_THEME} from '../../src/constants/theme';
import '../../src/locales/i18n';
import {createPropertyMapView} from '../../src/native/PropertyMapView';
import type {MapPin} from '../../src/services/interfaces';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  StyleURL: {Light: 'light', Dark: 'dark'},
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

function buildPin(id: string, overrides: Partial<MapPin> = {}): MapPin {
  return {
    id,
    lat: 53.8,
    lng: -1.55,
    label: '+£520',
    accessibilityLabel: id,
    tone: 'positive',
    ...overrides,
  };
}

const LEEDS = buildPin('Leeds');
const BRADFORD = buildPin('Bradford', {lng: -1.75});
const BRISTOL = buildPin('Bristol', {lat: 51.45, lng: -2.59, label: '−£48', tone: 'negative'});

const FLATS = ['1', '2', '3', '4', '5'].map(id => buildPin(id));

const handlers = {onPinPress: jest.fn(), onClusterPress: jest.fn(), onLoadError: jest.fn()};
const PropertyMapView = createPropertyMapView('pk.token');

async function renderMap(pins: MapPin[], MapComponent = PropertyMapView): Promise<void> {
  render(<MapComponent pins={pins} {...handlers} />);
  await act(async () =>
    fireEvent(screen.getByTestId('property-map'), 'layout', {
      nativeEvent: {layout: {width: 390, height: 420}},
    }),
  );
}

function emitMapEvent(eventName: string, payload?: object): void {
  fireEvent(screen.UNSAFE_getByType(MapView), eventName, payload);
}

function getMarkerLabels(): string[] {
  return screen.getAllByRole('button').map(marker => marker.props.accessibilityLabel);
}

beforeEach(() => jest.clearAllMocks());

describe('start-up', () => {
  it('sets the access token', async () => {
    await renderMap([]);

    expect(setAccessToken).toHaveBeenCalledWith('pk.token');
  });

  it('turns telemetry off', async () => {
    await renderMap([]);

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('reports a load error, and creates no map, without a token', async () => {
    await renderMap([LEEDS], createPropertyMapView(undefined));

    expect(handlers.onLoadError).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it('reports a style that fails to load', async () => {
    await renderMap([LEEDS]);

    emitMapEvent('mapLoadingError');

    expect(handlers.onLoadError).toHaveBeenCalledTimes(1);
  });

  it('ignores a missing tile once the style has loaded', async () => {
    await renderMap([LEEDS]);

    emitMapEvent('didFinishLoadingStyle');
    emitMapEvent('mapLoadingError');

    expect(handlers.onLoadError).not.toHaveBeenCalled();
  });
});

describe('pins', () => {
  it('places each pin at its longitude and latitude', async () => {
    await renderMap([LEEDS, BRISTOL]);

    expect(screen.UNSAFE_getAllByType(MarkerView).map(marker => marker.props.coordinate)).toEqual([
      [-1.55, 53.8],
      [-2.59, 51.45],
    ]);
  });

  it.each([
    ['Leeds', LIGHT_THEME.colors.primary],
    ['Bristol', LIGHT_THEME.colors.negative],
  ])('colours the %s pin by its cashflow', async (name, backgroundColor) => {
    await renderMap([LEEDS, BRISTOL]);

    const pill = within(screen.getByRole('button', {name})).UNSAFE_getAllByType(View).at(-1);

    expect(StyleSheet.flatten(pill?.props.style)).toMatchObject({backgroundColor});
  });

  it('reports a pressed pin', async () => {
    await renderMap([LEEDS, BRISTOL]);

    fireEvent.press(screen.getByText('−£48'));

    expect(handlers.onPinPress).toHaveBeenCalledWith('Bristol');
  });

  it('shows both of two pins at one position', async () => {
    await renderMap([LEEDS, buildPin('Upstairs')]);

    expect(getMarkerLabels()).toEqual(['Leeds', 'Upstairs']);
  });

  it('reports every pin of a pressed cluster', async () => {
    await renderMap([...FLATS, BRISTOL]);

    fireEvent.press(screen.getByRole('button', {name: '5 properties in this area'}));

    expect(handlers.onClusterPress).toHaveBeenCalledWith(['1', '2', '3', '4', '5']);
  });

  it('splits a cluster after the user zooms in', async () => {
    await renderMap([...FLATS, BRADFORD, BRISTOL]);

    emitMapEvent('mapIdle', {properties: {center: [-1.65, 53.8], zoom: 10}});

    expect(getMarkerLabels()).toEqual(['5 properties in this area', 'Bradford']);
  });

  it('mounts fewer than 100 markers for 2,000 properties', async () => {
    const pins = Array.from({length: 2000}, (_, index) =>
      buildPin(String(index), {lat: 51 + (index % 40) / 10, lng: -5 + index / 300}),
    );

    await renderMap(pins);

    expect(screen.UNSAFE_getAllByType(MarkerView).length).toBeLessThan(100);
  });
});

describe('camera', () => {
  it('opens on a single property at street level', async () => {
    await renderMap([LEEDS]);

    expect(screen.UNSAFE_getByType(Camera).props.defaultSettings).toEqual({
      centerCoordinate: [expect.closeTo(-1.55), expect.closeTo(53.8)],
      zoomLevel: 14,
    });
  });

  it("keeps the user's view when only a pin's label changes", async () => {
    await renderMap([LEEDS]);
    const {centerCoordinate} = screen.UNSAFE_getByType(Camera).props;

    screen.rerender(<PropertyMapView pins={[{...LEEDS, label: '+£600'}]} {...handlers} />);

    expect(screen.UNSAFE_getByType(Camera).props.centerCoordinate).toBe(centerCoordinate);
  });

  it('shows the new pins after a refit, before the map is idle', async () => {
    await renderMap([LEEDS]);
    emitMapEvent('mapIdle', {properties: {center: [-1.55, 53.8], zoom: 14}});

    screen.rerender(<PropertyMapView pins={[LEEDS, BRISTOL]} {...handlers} />);

    expect(screen.getByRole('button', {name: 'Bristol'})).toBeOnTheScreen();
  });
});
