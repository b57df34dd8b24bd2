import {writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {computeSectorCentroids} from '../src/geocoding/computeSectorCentroids.js';
import {readPostcodeFile} from '../src/geocoding/readPostcodeFile.js';
import {formatSectorCentroids, SECTOR_CENTROIDS_FILE} from '../src/geocoding/sectorCentroids.js';

const [inputPath] = process.argv.slice(2);
if (!inputPath) {
  console.error('Usage: npm run generate:sector-centroids --prefix server -- <codepo_gb.zip>');
  process.exit(1);
}

const batches = [];
for await (const records of readPostcodeFile(resolve(process.env.INIT_CWD ?? '.', inputPath))) {
  batches.push(records);
}
const centroids = computeSectorCentroids(batches.flat());
await writeFile(SECTOR_CENTROIDS_FILE, formatSectorCentroids(centroids));
console.log(`Wrote ${centroids.length} sectors to ${SECTOR_CENTROIDS_FILE.pathname}`);
