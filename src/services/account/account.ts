import {createStore, type StoreApi} from 'zustand/vanilla';
import {createAccountApi} from '../api/accountApi';
import type {HttpClient} from '../api/httpClient';
import type {Services} from '../interfaces';
import {createAccountActions} from './accountActions';
import {deriveAccountState, EMPTY_ACCOUNT_STATE} from './accountState';
import type {LocalStore} from './localStore';
import {requeueLimitRefusals} from './refusals';
import type {SyncContext, SyncNotice} from './syncContext';
import {createSyncEngine} from './syncEngine';
import {SINGLETON_ID} from './tables';
import type {AccountActions, AccountState} from './types';

export interface Account {
  state: StoreApi<AccountState>;
  actions: AccountActions;
  /** Stops syncing, and resolves once nothing more can be written to the device. */
  close(): Promise<void>;
}

interface AccountOptions {
  services: Pick<Services, 'getCurrentTime' | 'networkMonitor'>;
  store: LocalStore;
  client: HttpClient;
  onNotice(notice: SyncNotice): void;
}

/** Publishes the stored data at once, then syncs whenever the network is available. */
export function startAccount({services, store, client, onNotice}: AccountOptions): Account {
  const {tables} = store;
  const state = createStore(() => deriveAccountState(tables, EMPTY_ACCOUNT_STATE));
  const context: SyncContext = {
    store,
    api: createAccountApi(client),
    getCurrentTime: () => services.getCurrentTime(),
    getClockOffsetMs: () =>
      client.getClockOffsetMs() ?? tables.lastPull.entries.get(SINGLETON_ID)?.clockOffsetMs ?? 0,
    onNotice,
    async retryLimitRefusals() {
      if (await store.runTransaction(transaction => requeueLimitRefusals(tables, transaction))) {
        void engine.requestCycle();
      }
    },
  };
  const engine = createSyncEngine(context, state.setState);

  const unsubscribeFromStore = store.subscribe(() =>
    state.setState(previous => deriveAccountState(tables, previous)),
  );
  const unsubscribeFromNetwork = services.networkMonitor.subscribe(engine.setNetworkConnected);

  return {
    state,
    actions: createAccountActions(context, engine),
    async close() {
      engine.stop();
      unsubscribeFromNetwork();
      await store.close();
      unsubscribeFromStore();
    },
  };
}
