import type {Database} from '../database/database.js';
import {resolveLocation, type Location} from './resolveLocation.js';

export async function geocodePostcode(database: Database, postcode: string): Promise<Location> {
  const importedPostcode = await database
    .selectFrom('postcodes')
    .selectAll()
    .where('postcode', '=', postcode)
    .executeTakeFirst();
  return resolveLocation(postcode, importedPostcode);
}
