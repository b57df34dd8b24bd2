export interface Coordinates {
  lat: number;
  lng: number;
}

/** The centre of the view, and a Web Mercator zoom level as Mapbox defines it. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapViewport {
  camera: MapCamera;
  size: Size;
}

export interface Padding {
  top: number;
  bottom: number;
  horizontal: number;
}

const WORLD_SIZE_AT_ZOOM_ZERO = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const UK_CAMERA: MapCamera = {lat: 54.6, lng: -3.4, zoom: 3.8};

/** Returns the position in points from the north-west corner of the world. */
export function projectToWorld({lat, lng}: Coordinates, zoom: number): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
  return {
    x: worldSize * (0.5 + lng / 360),
    y: worldSize * (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)),
  };
}

function unprojectFromWorld({x, y}: Point, zoom: number): Coordinates {
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the position in points from the top left corner of a view of `size`. */
export function projectToView(coordinates: Coordinates, camera: MapCamera, size: Size): Point {
  const point = projectToWorld(coordinates, camera.zoom);
  const centre = projectToWorld(camera, camera.zoom);
  return {x: point.x - centre.x + size.width / 2, y: point.y - centre.y + size.height / 2};
}

/** Returns the closest camera, up to `maxZoom`, that shows every location inside `padding`. */
export function fitCamera(
  locations: readonly Coordinates[],
  {size, padding, maxZoom}: {size: Size; padding: Padding; maxZoom: number},
): MapCamera {
  if (locations.length === 0) {
    return UK_CAMERA;
  }
  const lats = locations.map(location => location.lat);
  const lngs = locations.map(location => location.lng);
  const northWest = projectToWorld({lat: Math.max(...lats), lng: Math.min(...lngs)}, 0);
  const southEast = projectToWorld({lat: Math.min(...lats), lng: Math.max(...lngs)}, 0);

  const availableWidth = Math.max(1, size.width - 2 * padding.horizontal);
  const availableHeight = Math.max(1, size.height - padding.top - padding.bottom);
  const scale = Math.min(
    availableWidth / (southEast.x - northWest.x),
    availableHeight / (southEast.y - northWest.y),
    2 ** maxZoom,
  );
  const centre = {
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2 - (padding.top - padding.bottom) / 2 / scale,
  };
  return {...unprojectFromWorld(centre, 0), zoom: Math.log2(scale)};
}
