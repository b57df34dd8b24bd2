import axios, {type AxiosAdapter, type AxiosResponse} from 'axios';
import {EventEmitter, once} from 'node:events';
import {createDatabaseUrl, dropDatabase, startApi, type ApiProcess} from './devApi';

const RESPONSE_TIMEOUT_MS = 60_000;

/** Two API processes on one database, behind a round-robin load balancer. */
export interface Cluster {
  httpAdapter: AxiosAdapter;
  /** Each 2xx and 304 response that a client received, oldest first. Bodies are unparsed. */
  responses: AxiosResponse<string>[];
  /** Resolves when the next entry joins `responses`. */
  waitForResponse(): Promise<unknown>;
  killFirstProcess(): Promise<void>;
  /** Ends every connection to the cluster's database with `pg_terminate_backend`. */
  terminateConnections(): Promise<void>;
}

export async function runWithCluster(callback: (cluster: Cluster) => Promise<void>): Promise<void> {
  const {terminateConnections} = await import('../../server/test/support/terminateConnections');
  const databaseUrl = createDatabaseUrl('quoin_e2e_cluster');
  const sendRequest = axios.getAdapter('http');
  const processes: ApiProcess[] = [];
  const responses: AxiosResponse<string>[] = [];
  const events = new EventEmitter();
  let requestCount = 0;

  try {
    processes.push(await startApi(databaseUrl));
    // This entry takes over a dead process's jobs after three seconds instead of ten minutes.
    processes.push(await startApi(databaseUrl, 'test/faults/replica.ts'));
    await callback({
      async httpAdapter(config) {
        requestCount += 1;
        const baseURL = processes[requestCount % processes.length]?.url;
        const response = await sendRequest({...config, baseURL, proxy: false});
        responses.push({...response});
        events.emit('response');
        return response;
      },
      responses,
      waitForResponse: () =>
        once(events, 'response', {signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS)}),
      async killFirstProcess() {
        await processes.shift()?.stop('SIGKILL');
      },
      async terminateConnections() {
        await terminateConnections(databaseUrl);
      },
    });
  } finally {
    await Promise.all(processes.map(({stop}) => stop('SIGKILL')));
    await dropDatabase(databaseUrl);
  }
}
