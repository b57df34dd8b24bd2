import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import type {Coordinates} from './nationalGrid.js';

export interface SectorCentroid extends Coordinates {
  sector: string;
  /** The local authority that contains most of the sector's postcodes. */
  authorityCode: string;
  /** Null outside England. */
  regionCode: string | null;
}

export const SECTOR_CENTROIDS_FILE = new URL(
  '../../data/postcodes/sector-centroids.csv',
  import.meta.url,
);

let centroidsBySector: Map<string, SectorCentroid> | undefined;

export function formatSectorCentroids(centroids: SectorCentroid[]): string {
  const lines = centroids.map(({sector, lat, lng, authorityCode, regionCode}) =>
    [sector, lat, lng, authorityCode, regionCode].join(','),
  );
  return ['sector,lat,lng,authorityCode,regionCode', ...lines, ''].join('\n');
}

function loadSectorCentroids(): Map<string, SectorCentroid> {
  const rows = parse(readFileSync(SECTOR_CENTROIDS_FILE), {fromLine: 2});
  return new Map(
    rows.map(([sector = '', lat, lng, authorityCode = '', regionCode]) => [
      sector,
      {sector, lat: Number(lat), lng: Number(lng), authorityCode, regionCode: regionCode || null},
    ]),
  );
}

export function findSectorCentroid(sector: string): SectorCentroid | undefined {
  centroidsBySector ??= loadSectorCentroids();
  return centroidsBySector.get(sector);
}
