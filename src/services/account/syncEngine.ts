import type {MarketValuation, SourceStatus} from '../../domain/types';
import {ApiError} from '../api/ApiError';
import {pullAccount, pullStockSeries} from './pull';
import {pushChanges} from './push';
import {createRetryScheduler} from './retryScheduler';
import type {SyncContext} from './syncContext';
import {listValues} from './tables';
import type {AccountState} from './types';

// A record's maximum delay exceeds a cycle's, so one that keeps failing cannot block the queue.
const MAX_RECORD_DELAY_MS = 5 * 60_000;
const MAX_CYCLE_DELAY_MS = 60_000;

type SyncStatus = Pick<AccountState, 'isSyncing' | 'connection'>;

/** Decides when to sync. A cycle is a push and then a pull; cycles never overlap. */
export interface SyncEngine {
  /** Resolves after a cycle that began after the call. Records in backoff wait. Never rejects. */
  requestCycle(): Promise<void>;
  /** As `requestCycle`, but restarts the valuation poll and the backoff of `recordIds`. */
  requestCycleAfterEdit(recordIds: string[]): Promise<void>;
  /** As `requestCycle`, but ends every backoff first. */
  synchronise(): Promise<void>;
  setNetworkConnected(isConnected: boolean): void;
  stop(): void;
}

function hasSourceStatus({registry, epc}: MarketValuation, status: SourceStatus): boolean {
  return registry.status === status || epc.status === status;
}

export function createSyncEngine(
  context: SyncContext,
  setStatus: (status: Partial<SyncStatus>) => void,
): SyncEngine {
  const {tables} = context.store;
  const recordRetries = createRetryScheduler(MAX_RECORD_DELAY_MS, handleRetryDue);
  const cycleRetries = createRetryScheduler(MAX_CYCLE_DELAY_MS, handleRetryDue);
  let runningCycles: Promise<void> | null = null;
  let isCycleRequested = false;
  let isNetworkConnected = true;
  let hasBeenOffline = false;
  let isStopped = false;

  function handleRetryDue(): void {
    if (isNetworkConnected) {
      void requestCycle();
    }
  }

  function setOffline(): void {
    hasBeenOffline = true;
    setStatus({connection: 'offline'});
  }

  function resetRetries(): void {
    recordRetries.resetAllKeys();
    cycleRetries.resetAllKeys();
  }

  async function refreshFailedValuations(): Promise<void> {
    for (const valuation of listValues(tables.valuations)) {
      if (hasSourceStatus(valuation, 'failed')) {
        try {
          await context.api.refreshValuation(valuation.propertyId);
          isCycleRequested = true;
        } catch {
          // The valuation stays `failed`, and its card offers the same retry.
          return;
        }
      }
    }
  }

  function scheduleValuationPoll(): void {
    if (listValues(tables.valuations).some(valuation => hasSourceStatus(valuation, 'pending'))) {
      cycleRetries.scheduleRetry('valuationPoll');
    } else {
      cycleRetries.resetKey('valuationPoll');
    }
  }

  async function runCycle(): Promise<void> {
    const wasNetworkConnected = isNetworkConnected;
    try {
      await pushChanges({...context, recordRetries});
      await pullAccount(context);
      await pullStockSeries(context);
      if (wasNetworkConnected && !isNetworkConnected) {
        // The network dropped after the last response, so the status stays `offline`.
        return;
      }
      setStatus({connection: 'online'});
      cycleRetries.resetKey('failedCycle');
      if (hasBeenOffline) {
        hasBeenOffline = false;
        await refreshFailedValuations();
      }
      scheduleValuationPoll();
    } catch (error) {
      if (error instanceof ApiError && error.status === null) {
        setOffline();
      } else {
        setStatus({connection: 'serverError'});
      }
      cycleRetries.scheduleRetry('failedCycle');
    }
  }

  async function runRequestedCycles(): Promise<void> {
    setStatus({isSyncing: true});
    while (isCycleRequested && !isStopped) {
      isCycleRequested = false;
      await runCycle();
    }
    if (isStopped) {
      resetRetries();
    }
    runningCycles = null;
    setStatus({isSyncing: false});
  }

  async function requestCycle(): Promise<void> {
    if (!isStopped) {
      isCycleRequested = true;
      runningCycles ??= runRequestedCycles();
      await runningCycles;
    }
  }

  function synchronise(): Promise<void> {
    resetRetries();
    return requestCycle();
  }

  return {
    requestCycle,
    requestCycleAfterEdit(recordIds) {
      recordIds.forEach(recordRetries.resetKey);
      cycleRetries.resetKey('valuationPoll');
      return requestCycle();
    },
    synchronise,
    setNetworkConnected(isConnected) {
      isNetworkConnected = isConnected;
      if (isConnected) {
        void synchronise();
      } else {
        setOffline();
      }
    },
    stop() {
      isStopped = true;
      resetRetries();
    },
  };
}
