import {curveCatmullRomClosed, line} from 'd3-shape';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../src/components/AppText';
import {MapMarker} from '../../src/components/map/MapMarker';
import {useFittedCamera} from '../../src/components/map/useFittedCamera';
import {projectToView, type MapViewport, type Point} from '../../src/domain/mapCamera';
import {clusterLocations, MARKER_SIZE} from '../../src/domain/mapClusters';
import {layOutMarkers, type Marker} from '../../src/domain/mapMarkers';
import {useAppTheme} from '../../src/hooks/useAppTheme';
import type {MapPin, PropertyMapViewProps} from '../../src/services/interfaces';
import {CITIES, COASTLINES} from './ukOutline';

/** The outline has no detail to show at a closer zoom. */
const MAX_ZOOM = 5.8;
const ANCHOR_WIDTH = 300;
const LIGHT_PALETTE = {sea: '#D5E6EF', land: '#F2F5EC', coast: '#B9CCC8'};
const DARK_PALETTE = {sea: '#0B1A22', land: '#1F2F28', coast: '#35493F'};

const drawCoastline = line<Point>(
  point => point.x,
  point => point.y,
).curve(curveCatmullRomClosed);

/** Draws the app's real markers on an outline of the UK. It has no tiles and no gestures. */
export function FakePropertyMapView({
  pins,
  onPinPress,
  onClusterPress,
}: PropertyMapViewProps): ReactElement {
  const {viewport, onLayout} = useFittedCamera(pins, MAX_ZOOM);
  const markers = viewport
    ? layOutMarkers(clusterLocations(pins, viewport.camera.zoom), viewport)
    : [];
  return (
    <View onLayout={onLayout} style={styles.map}>
      {viewport && (
        <>
          <Outline {...viewport} />
          <CityLabels {...viewport} markers={markers} />
          {markers.map(marker => (
            <Anchor
              key={marker.cluster[0].id}
              point={projectToView(marker.cluster[0], viewport.camera, viewport.size)}>
              <MapMarker marker={marker} onPinPress={onPinPress} onClusterPress={onClusterPress} />
            </Anchor>
          ))}
        </>
      )}
    </View>
  );
}

function Outline({camera, size}: MapViewport): ReactElement {
  const palette = useAppTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const pathData = COASTLINES.map(coastline =>
    drawCoastline(coastline.map(location => projectToView(location, camera, size))),
  ).join('');
  return (
    <Svg aria-hidden {...size} style={[styles.outline, {backgroundColor: palette.sea}]}>
      <Path d={pathData} fill={palette.land} stroke={palette.coast} />
    </Svg>
  );
}

/** Labels the cities that are clear of the edges, of the markers and of each other. */
function CityLabels({
  camera,
  size,
  markers,
}: MapViewport & {markers: Marker<MapPin>[]}): ReactElement[] {
  function isClear(point: Point): boolean {
    const isCovered = markers.some(({cluster, isExpanded}) => {
      const {x, y} = projectToView(cluster[0], camera, size);
      const width = (isExpanded ? cluster.length : 1) * MARKER_SIZE.width;
      return (
        Math.abs(x - point.x) < (width + MARKER_SIZE.width) / 2 &&
        Math.abs(y - point.y) < MARKER_SIZE.height / 1.5
      );
    });
    return !isCovered && Math.min(point.x, size.width - point.x, point.y) > MARKER_SIZE.width / 2;
  }

  const cities = CITIES.filter(city => isClear(projectToView(city, camera, size)));
  return clusterLocations(cities, camera.zoom).map(([city]) => (
    <Anchor key={city.name} point={projectToView(city, camera, size)}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {city.name}
      </AppText>
    </Anchor>
  ));
}

/** Centres its child on `point`. */
function Anchor({point, children}: PropsWithChildren<{point: Point}>): ReactElement {
  const position = {left: point.x - ANCHOR_WIDTH / 2, top: point.y - MARKER_SIZE.height / 2};
  return <View style={[styles.anchor, position]}>{children}</View>;
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  outline: {position: 'absolute'},
  anchor: {
    position: 'absolute',
    width: ANCHOR_WIDTH,
    height: MARKER_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
