import {
  projectToView,
  projectToWorld,
  type Coordinates,
  type MapCamera,
  type Point,
  type Size,
} from './mapCamera';

/** Locations that share one marker, which is drawn at the first of them. */
export type Cluster<Location> = [Location, ...Location[]];

/** The area that a marker reserves, in points. */
export const MARKER_SIZE: Size = {width: 72, height: 44};

const NEIGHBOUR_OFFSETS = [0, -1, 1].flatMap(x => [0, -1, 1].map(y => ({x, y})));

/** A cluster and its position, measured in markers. */
interface GridEntry<Location> extends Point {
  cluster: Cluster<Location>;
}

function getCellKey(x: number, y: number): string {
  return `${Math.floor(x)},${Math.floor(y)}`;
}

function findOverlappingEntry<Location>(
  grid: Map<string, GridEntry<Location>>,
  {x, y}: Point,
): GridEntry<Location> | undefined {
  for (const offset of NEIGHBOUR_OFFSETS) {
    const entry = grid.get(getCellKey(x + offset.x, y + offset.y));
    if (entry && Math.abs(entry.x - x) < 1 && Math.abs(entry.y - y) < 1) {
      return entry;
    }
  }
  return undefined;
}

/**
 * Groups `locations` so that no two markers overlap at `zoom`. A grid cell is the size of a marker
 * and so holds at most one cluster, which keeps the cost linear.
 */
export function clusterLocations<Location extends Coordinates>(
  locations: readonly Location[],
  zoom: number,
): Cluster<Location>[] {
  const grid = new Map<string, GridEntry<Location>>();
  for (const location of locations) {
    const point = projectToWorld(location, zoom);
    const x = point.x / MARKER_SIZE.width;
    const y = point.y / MARKER_SIZE.height;
    const entry = findOverlappingEntry(grid, {x, y});
    if (entry) {
      entry.cluster.push(location);
    } else {
      grid.set(getCellKey(x, y), {x, y, cluster: [location]});
    }
  }
  return Array.from(grid.values(), entry => entry.cluster);
}

/** The size of the view bounds the result, because markers do not overlap. */
export function selectVisibleClusters<Location extends Coordinates>(
  clusters: Cluster<Location>[],
  camera: MapCamera,
  size: Size,
): Cluster<Location>[] {
  return clusters.filter(([location]) => {
    const {x, y} = projectToView(location, camera, size);
    return (
      Math.abs(x - size.width / 2) <= (size.width + MARKER_SIZE.width) / 2 &&
      Math.abs(y - size.height / 2) <= (size.height + MARKER_SIZE.height) / 2
    );
  });
}
