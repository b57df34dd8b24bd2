import type {Generated, Selectable} from 'kysely';
import type {Property} from './endpoints.js';

interface PropertiesTable extends Omit<Property, 'locationStatus' | 'createdAt' | 'updatedAt'> {
  userId: string;
  locationStatus: Generated<Property['locationStatus']>;
  createdAt: Date;
  updatedAt: Date;
}

export type PropertyRow = Selectable<PropertiesTable>;

export interface PropertyTables {
  properties: PropertiesTable;
}
