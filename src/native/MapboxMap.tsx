import {Camera, MapView, MarkerView, StyleURL, type MapState} from '@rnmapbox/maps';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MapMarker} from '../components/map/MapMarker';
import {SHEET_OVERLAP} from '../components/map/useFittedCamera';
import {spacing} from '../constants/theme';
import type {MapCamera, MapViewport} from '../domain/mapCamera';
import {clusterLocations} from '../domain/mapClusters';
import {layOutMarkers, type Marker} from '../domain/mapMarkers';
import {useAppTheme} from '../hooks/useAppTheme';
import type {MapPin, PropertyMapViewProps} from '../services/interfaces';

const CAMERA_ANIMATION_MS = 400;
// Mapbox's terms require its logo and attribution to stay visible.
const LOGO_POSITION = {left: spacing.sm, bottom: SHEET_OVERLAP + spacing.xs};
const ATTRIBUTION_POSITION = {right: spacing.sm, bottom: SHEET_OVERLAP + spacing.xs};

interface MapboxMapProps extends PropertyMapViewProps {
  fittedViewport: MapViewport;
}

/** A marker that changes shape is remounted, so that Mapbox measures and anchors it again. */
function getMarkerKey({cluster, isExpanded}: Marker<MapPin>): string {
  return `${cluster[0].id}:${cluster.length}:${isExpanded}`;
}

export function MapboxMap({
  pins,
  fittedViewport,
  onLoadError,
  ...pressHandlers
}: MapboxMapProps): ReactElement {
  const {isDark} = useAppTheme();
  const {camera: fittedCamera, size} = fittedViewport;
  const hasStyleLoaded = useRef(false);
  const [lastIdle, setLastIdle] = useState<{camera: MapCamera; fittedCamera: MapCamera}>();

  // A new fit applies at once: without tiles the map may never become idle.
  const camera = lastIdle?.fittedCamera === fittedCamera ? lastIdle.camera : fittedCamera;
  const clusters = useMemo(() => clusterLocations(pins, camera.zoom), [pins, camera.zoom]);
  const cameraStop = useMemo(
    () => ({centerCoordinate: [fittedCamera.lng, fittedCamera.lat], zoomLevel: fittedCamera.zoom}),
    [fittedCamera],
  );

  function handleMapIdle({properties: {center, zoom}}: MapState): void {
    const [lng = camera.lng, lat = camera.lat] = center;
    setLastIdle({camera: {lat, lng, zoom}, fittedCamera});
  }

  function handleLoadingError(): void {
    // Mapbox also reports each missing tile, which leaves the map and its pins usable.
    if (!hasStyleLoaded.current) {
      onLoadError();
    }
  }

  return (
    <MapView
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Light}
      // Clustering assumes a flat, north-up Mercator view.
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // A SurfaceView draws outside the view hierarchy and flickers when the tab changes.
      surfaceView={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      onMapIdle={handleMapIdle}
      onMapLoadingError={handleLoadingError}
      onDidFinishLoadingStyle={() => {
        hasStyleLoaded.current = true;
      }}>
      <Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        animationDuration={CAMERA_ANIMATION_MS}
      />
      {layOutMarkers(clusters, {camera, size}).map(marker => (
        <MarkerView
          key={getMarkerKey(marker)}
          coordinate={[marker.cluster[0].lng, marker.cluster[0].lat]}
          allowOverlap>
          <MapMarker marker={marker} {...pressHandlers} />
        </MarkerView>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
});
