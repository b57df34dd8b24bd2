import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {useEffect, useEffectEvent, useState, type ComponentType, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFittedCamera} from '../components/map/useFittedCamera';
import type {PropertyMapViewProps} from '../services/interfaces';
import {MapboxMap} from './MapboxMap';

/** Close enough to separate neighbouring streets; a postcode locates a property no better. */
const MAX_FITTED_ZOOM = 14;

async function initialiseMapbox(accessToken: string | undefined): Promise<void> {
  if (!accessToken) {
    throw new Error('Mapbox has no access token: set QUOIN_MAPBOX_TOKEN');
  }
  await setAccessToken(accessToken);
  // After the token, because on Android this call creates a map view, which requires one.
  setTelemetryEnabled(false);
}

/** Mapbox starts when the Map tab first opens, so that it costs nothing at launch. */
export function createPropertyMapView(
  accessToken: string | undefined,
): ComponentType<PropertyMapViewProps> {
  return function PropertyMapView(props: PropertyMapViewProps): ReactElement {
    const [isInitialised, setIsInitialised] = useState(false);
    const {viewport, onLayout} = useFittedCamera(props.pins, MAX_FITTED_ZOOM);
    const reportLoadError = useEffectEvent(() => props.onLoadError());

    useEffect(() => {
      initialiseMapbox(accessToken).then(
        () => setIsInitialised(true),
        () => reportLoadError(),
      );
    }, []);

    return (
      <View testID="property-map" onLayout={onLayout} style={styles.container}>
        {isInitialised && viewport && <MapboxMap {...props} fittedViewport={viewport} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
