import proj4 from 'proj4';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** EPSG:27700 with the Helmert transformation from OSGB36, which is accurate to a few metres. */
const NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m';
const DECIMAL_PLACES = 5;

const converter = proj4(NATIONAL_GRID, 'WGS84');

export function convertGridReference(easting: number, northing: number): Coordinates {
  const {x, y} = converter.forward({x: easting, y: northing});
  return {lat: Number(y.toFixed(DECIMAL_PLACES)), lng: Number(x.toFixed(DECIMAL_PLACES))};
}
