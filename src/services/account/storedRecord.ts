import type {IsoTimestamp} from '../../domain/types';
import type {ProblemCode} from '../api/ApiError';

export interface RecordValue {
  id: string;
  updatedAt: IsoTimestamp;
}

interface SyncedRecord<Value> {
  syncStatus: 'synced';
  value: Value;
}

export interface UnsyncedRecord<Value> {
  syncStatus: 'pending' | 'refused';
  operation: 'save' | 'delete';
  refusalCode: ProblemCode | null;
  value: Value;
  /** What discarding the change reverts to. `null` if the server is not known to have the record. */
  serverValue: Value | null;
}

export type StoredRecord<Value> = SyncedRecord<Value> | UnsyncedRecord<Value>;

export function isUnsynced<Value>(record?: StoredRecord<Value>): record is UnsyncedRecord<Value> {
  return record !== undefined && record.syncStatus !== 'synced';
}

export function isDeleted(record?: StoredRecord<unknown>): boolean {
  return isUnsynced(record) && record.operation === 'delete';
}

export function hasUnsyncedSave(record?: StoredRecord<unknown>): boolean {
  return isUnsynced(record) && record.operation === 'save';
}

export function getServerValue<Value>(record?: StoredRecord<Value>): Value | null {
  return isUnsynced(record) ? record.serverValue : (record?.value ?? null);
}

export function createPendingRecord<Value>(
  operation: 'save' | 'delete',
  value: Value,
  previousRecord?: StoredRecord<Value>,
): UnsyncedRecord<Value> {
  const serverValue = getServerValue(previousRecord);
  return {syncStatus: 'pending', operation, refusalCode: null, value, serverValue};
}

/** Adopts `serverValue`, unless `record` holds a change that the server has not accepted. */
export function mergeServerValue<Value>(
  record: StoredRecord<Value> | undefined,
  serverValue: Value,
): StoredRecord<Value> {
  return isUnsynced(record) ? {...record, serverValue} : {syncStatus: 'synced', value: serverValue};
}
