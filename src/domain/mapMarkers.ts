import {projectToView, type Coordinates, type MapViewport, type Point} from './mapCamera';
import {MARKER_SIZE, selectVisibleClusters, type Cluster} from './mapClusters';

const MAX_EXPANDED_COUNT = 3;

export interface Marker<Location> {
  cluster: Cluster<Location>;
  /** Whether the marker shows each location side by side, instead of their count. */
  isExpanded: boolean;
}

/** The centre and width of a marker, in points. */
interface MarkerBox extends Point {
  width: number;
}

function isOverlapping(first: MarkerBox, second: MarkerBox): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < MARKER_SIZE.height
  );
}

/** Returns the markers in view. A small cluster expands if it then fits and overlaps no other. */
export function layOutMarkers<Location extends Coordinates>(
  clusters: Cluster<Location>[],
  {camera, size}: MapViewport,
): Marker<Location>[] {
  const markers = selectVisibleClusters(clusters, camera, size).map(cluster => ({
    cluster,
    isExpanded: cluster.length === 1,
    box: {...projectToView(cluster[0], camera, size), width: MARKER_SIZE.width},
  }));

  for (const marker of markers) {
    const box = {...marker.box, width: marker.cluster.length * MARKER_SIZE.width};
    const canExpand =
      marker.cluster.length <= MAX_EXPANDED_COUNT &&
      Math.min(box.x, size.width - box.x) >= box.width / 2 &&
      !markers.some(other => other !== marker && isOverlapping(box, other.box));
    if (canExpand) {
      marker.isExpanded = true;
      marker.box = box;
    }
  }
  return markers.map(({cluster, isExpanded}) => ({cluster, isExpanded}));
}
