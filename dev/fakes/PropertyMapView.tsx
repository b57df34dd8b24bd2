import {curveCatmullRomClosed, line} from 'd3-shape';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../src/components/AppText';
import {MapMarker} from '../../src/components/map/MapMarker';
import {useFittedCamera} from '../../src/components/map/useFittedCamera';
import {projectToView, type MapCamera, type Point, type Size} from '../../src/domain/mapCamera';
import {clusterLocations, MARKER_SIZE, selectVisibleClusters} from '../../src/domain/mapClusters';
import {useAppTheme} from '../../src/hooks/useAppTheme';
import type {PropertyMapViewProps} from '../../src/services/interfaces';
import {CITIES, COASTLINES} from './ukOutline';

/** The outline has no detail to show at a closer zoom. */
const MAX_ZOOM = 6.5;
const ANCHOR_WIDTH = 160;
const LIGHT_PALETTE = {sea: '#D5E6EF', land: '#F2F5EC', coast: '#B9CCC8'};
const DARK_PALETTE = {sea: '#0B1A22', land: '#1F2F28', coast: '#35493F'};

const drawCoastline = line<Point>(
  point => point.x,
  point => point.y,
).curve(curveCatmullRomClosed);

interface MapViewport {
  camera: MapCamera;
  size: Size;
}

/** Draws the app's real markers on an outline of the UK. It has no tiles and no gestures. */
export function FakePropertyMapView({
  pins,
  onPinPress,
  onClusterPress,
}: PropertyMapViewProps): ReactElement {
  const {view, onLayout} = useFittedCamera(pins, MAX_ZOOM);
  return (
    <View onLayout={onLayout} style={styles.map}>
      {view && (
        <>
          <Outline {...view} />
          <CityLabels {...view} pins={pins} />
          {clusterLocations(pins, view.camera.zoom).map(cluster => (
            <Anchor key={cluster[0].id} point={projectToView(cluster[0], view.camera, view.size)}>
              <MapMarker
                cluster={cluster}
                onPinPress={onPinPress}
                onClusterPress={onClusterPress}
              />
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

/** Clustering the cities after the pins drops each label that a marker or another label covers. */
function CityLabels({
  camera,
  size,
  pins,
}: MapViewport & Pick<PropertyMapViewProps, 'pins'>): ReactElement[] {
  const clusters = clusterLocations([...pins, ...CITIES], camera.zoom);
  return selectVisibleClusters(clusters, camera, size).flatMap(([location]) =>
    'name' in location ? (
      <Anchor key={location.name} point={projectToView(location, camera, size)}>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {location.name}
        </AppText>
      </Anchor>
    ) : (
      []
    ),
  );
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
