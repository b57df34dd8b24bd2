import {convertGridReference} from './nationalGrid.js';
import {getPostcodeSector, type PostcodeRecord} from './postcode.js';
import type {SectorCentroid} from './sectorCentroids.js';

interface AuthorityTotals {
  authorityCode: string;
  regionCode: string | null;
  postcodeCount: number;
  eastingSum: number;
  northingSum: number;
}

function computeCentroid(sector: string, authorities: AuthorityTotals[]): SectorCentroid {
  const sumField = (field: 'postcodeCount' | 'eastingSum' | 'northingSum'): number =>
    authorities.reduce((sum, totals) => sum + totals[field], 0);
  const {authorityCode, regionCode} = authorities.reduce((largest, totals) =>
    totals.postcodeCount > largest.postcodeCount ? totals : largest,
  );
  const coordinates = convertGridReference(
    sumField('eastingSum') / sumField('postcodeCount'),
    sumField('northingSum') / sumField('postcodeCount'),
  );
  return {sector, ...coordinates, authorityCode, regionCode};
}

/** Averages, for each sector, the postcodes that have coordinates and a local authority. */
export function computeSectorCentroids(records: PostcodeRecord[]): SectorCentroid[] {
  const authoritiesBySector = new Map<string, AuthorityTotals[]>();
  for (const {postcode, authorityCode, regionCode, easting, northing} of records) {
    if (authorityCode === null || easting === null || northing === null) {
      continue;
    }
    const sector = getPostcodeSector(postcode);
    const authorities = authoritiesBySector.get(sector) ?? [];
    let totals = authorities.find(candidate => candidate.authorityCode === authorityCode);
    if (!totals) {
      totals = {authorityCode, regionCode, postcodeCount: 0, eastingSum: 0, northingSum: 0};
      authoritiesBySector.set(sector, [...authorities, totals]);
    }
    totals.postcodeCount += 1;
    totals.eastingSum += easting;
    totals.northingSum += northing;
  }
  return [...authoritiesBySector].map(([sector, authorities]) =>
    computeCentroid(sector, authorities),
  );
}
