import {exitWithError} from '../src/environment.js';
import {dropDatabase, loadDatabaseUrl} from './databaseServer.js';

await dropDatabase(loadDatabaseUrl()).catch(exitWithError);
