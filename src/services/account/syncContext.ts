import type {Tier} from '../../domain/types';
import type {AccountApi} from '../api/accountApi';
import type {LocalStore} from './localStore';
import {SINGLETON_ID, type Tables} from './tables';

/** Local edits that lost to another device. `labels` are as in `UnsyncedChange`. */
export interface SyncNotice {
  type: 'deletedElsewhere' | 'editedElsewhere';
  labels: string[];
}

export interface SyncContext {
  store: LocalStore;
  api: AccountApi;
  getCurrentTime(): Date;
  getClockOffsetMs(): number;
  onNotice(notice: SyncNotice): void;
  /** Queues the changes that a limit refused, and requests a cycle to send them. */
  retryLimitRefusals(): Promise<void>;
}

export function reportLostEdits(context: SyncContext, notice: SyncNotice): void {
  if (notice.labels.length > 0) {
    context.onNotice(notice);
  }
}

export function getStoredTier(tables: Tables): Tier | undefined {
  return tables.subscription.entries.get(SINGLETON_ID)?.value.tier;
}
