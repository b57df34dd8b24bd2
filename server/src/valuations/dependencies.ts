import type {Logger} from 'pino';
import type {Clock} from '../clock.js';
import type {DataSources} from '../data-sources/dataSources.js';
import type {Database} from '../database/database.js';

export interface ValuationTaskDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  dataSources: DataSources;
}
