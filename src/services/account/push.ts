import type {Tier} from '../../domain/types';
import {ApiError, type ProblemCode} from '../api/ApiError';
import {splitIntoBatches} from './batchedStorage';
import {
  getRecordCollections,
  listMortgageRecords,
  listPropertyRecords,
  type RecordCollection,
} from './recordCollections';
import type {RetryScheduler} from './retryScheduler';
import {
  isUnsynced,
  mergeServerValue,
  type RecordValue,
  type StoredRecord,
  type UnsyncedRecord,
} from './storedRecord';
import {getStoredTier, reportLostEdits, type SyncContext} from './syncContext';
import {listValues} from './tables';

// Each commit re-renders the portfolio, so a long queue commits in a bounded number of batches.
const MAX_BATCH_COUNT = 10;
const MIN_BATCH_SIZE = 25;
/** Failures that the next record would meet too. */
const INTERRUPTING_STATUSES = [null, 401, 429, 502, 503, 504];

interface PushContext extends SyncContext {
  recordRetries: RetryScheduler;
}

type Outcome<Value> = {sentRecord: UnsyncedRecord<Value>} & (
  | {type: 'stored'; serverValue: Value}
  | {type: 'deleted'}
  | {type: 'refused'; code: ProblemCode | null; sentTier: Tier | undefined}
);

interface Queue<Value extends RecordValue> {
  collection: RecordCollection<Value>;
  records: StoredRecord<Value>[];
  operation: 'save' | 'delete';
  /** Resolves to the stored record, or to `null` after a delete. */
  sendValue(value: Value): Promise<Value | null>;
}

/** Resolves to `null` when the record must be sent again later. */
async function sendRecord<Value extends RecordValue>(
  {store, recordRetries}: PushContext,
  queue: Queue<Value>,
  sentRecord: UnsyncedRecord<Value>,
): Promise<Outcome<Value> | null> {
  const sentTier = getStoredTier(store.tables);
  try {
    const serverValue = await queue.sendValue(sentRecord.value);
    return serverValue ? {sentRecord, type: 'stored', serverValue} : {sentRecord, type: 'deleted'};
  } catch (error) {
    if (!(error instanceof ApiError) || INTERRUPTING_STATUSES.includes(error.status)) {
      recordRetries.scheduleRetry(sentRecord.value.id);
      throw error;
    }
    const {code} = error;
    if (code === 'record_deleted') {
      return {sentRecord, type: 'deleted'};
    }
    if (error.isRefusal) {
      return {sentRecord, type: 'refused', code, sentTier};
    }
    recordRetries.scheduleRetry(sentRecord.value.id);
    return null;
  }
}

async function commitOutcomes<Value extends RecordValue>(
  context: PushContext,
  collection: RecordCollection<Value>,
  outcomes: Outcome<Value>[],
): Promise<void> {
  const {store, recordRetries} = context;
  const {table} = collection;
  const deletedIds: string[] = [];
  const supersededLabels: string[] = [];

  const deletedLabels = await store.runTransaction(transaction => {
    for (const outcome of outcomes) {
      const {sentRecord} = outcome;
      const {id, updatedAt} = sentRecord.value;
      const currentRecord = table.entries.get(id);
      if (outcome.type === 'deleted') {
        deletedIds.push(id);
      } else if (currentRecord !== sentRecord) {
        // The user changed the record after the request began, and that change stays queued.
        if (outcome.type === 'stored' && isUnsynced(currentRecord)) {
          transaction.setEntry(table, id, mergeServerValue(currentRecord, outcome.serverValue));
        }
      } else if (outcome.type === 'stored') {
        transaction.setEntry(table, id, {syncStatus: 'synced', value: outcome.serverValue});
        if (outcome.serverValue.updatedAt > updatedAt) {
          supersededLabels.push(collection.getLabel(sentRecord.value));
        }
      } else if (outcome.sentTier === getStoredTier(store.tables)) {
        // After a purchase during the request, the record stays pending for the next cycle.
        const refusalCode = outcome.code;
        transaction.setEntry(table, id, {...sentRecord, syncStatus: 'refused', refusalCode});
      }
      transaction.setEntry(store.tables.etags, collection.pullPath, null);
    }
    return collection.removeRecords(transaction, deletedIds);
  });

  outcomes.forEach(({sentRecord}) => recordRetries.resetKey(sentRecord.value.id));
  reportLostEdits(context, {type: 'editedElsewhere', labels: supersededLabels});
  reportLostEdits(context, {type: 'deletedElsewhere', labels: deletedLabels});
  if (deletedIds.length > 0) {
    await context.retryLimitRefusals();
  }
}

async function pushQueue<Value extends RecordValue>(
  context: PushContext,
  queue: Queue<Value>,
): Promise<void> {
  const dueRecords = queue.records
    .filter(isUnsynced)
    .filter(record => record.syncStatus === 'pending' && record.operation === queue.operation)
    .filter(record => !context.recordRetries.isWaiting(record.value.id));
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(dueRecords.length / MAX_BATCH_COUNT));

  for (const batch of splitIntoBatches(dueRecords, batchSize)) {
    const outcomes: Outcome<Value>[] = [];
    try {
      for (const record of batch) {
        const isCurrent = queue.collection.table.entries.get(record.value.id) === record;
        const outcome = isCurrent ? await sendRecord(context, queue, record) : null;
        if (outcome) {
          outcomes.push(outcome);
        }
      }
    } finally {
      await commitOutcomes(context, queue.collection, outcomes);
    }
  }
}

/**
 * Sends the pending records that are not in backoff, one at a time. Deletes go first because they
 * free plan slots. Rejects at the first failure that is not particular to one record.
 */
export async function pushChanges(context: PushContext): Promise<void> {
  const {api} = context;
  const {tables} = context.store;
  const collections = getRecordCollections(tables);

  await pushQueue(context, {
    collection: collections.property,
    records: listPropertyRecords(tables),
    operation: 'delete',
    sendValue: ({id}) => api.deleteProperty(id).then(() => null),
  });
  await pushQueue(context, {
    collection: collections.mortgage,
    records: listMortgageRecords(tables),
    operation: 'delete',
    sendValue: ({id}) => api.deleteMortgage(id).then(() => null),
  });
  await pushQueue(context, {
    collection: collections.profile,
    records: listValues(tables.profile),
    operation: 'save',
    sendValue: api.putProfile,
  });
  await pushQueue(context, {
    collection: collections.property,
    records: listPropertyRecords(tables),
    operation: 'save',
    sendValue: api.putProperty,
  });
  await pushQueue(context, {
    collection: collections.mortgage,
    records: listMortgageRecords(tables).filter(
      ({value}) => !isUnsynced(tables.properties.entries.get(value.propertyId)),
    ),
    operation: 'save',
    sendValue: api.putMortgage,
  });
}
