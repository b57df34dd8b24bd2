import {shallow} from 'zustand/vanilla/shallow';
import type {Subscription} from '../../domain/types';
import type {PullBody, PullPath, Representation} from '../api/accountApi';
import type {Transaction} from './localStore';
import {getRecordCollections, type RecordCollection} from './recordCollections';
import {getServerValue, mergeServerValue, type RecordValue} from './storedRecord';
import {getStoredTier, reportLostEdits, type SyncContext} from './syncContext';
import {listValues, SINGLETON_ID, type Table} from './tables';

/** `null` leaves the local copy as it is. */
type Update<Body> = Representation<Body> | null;

function fetchUpdate<Path extends PullPath>(
  {api, store}: SyncContext,
  path: Path,
): Promise<Update<PullBody<Path>>> {
  return api.fetchIfChanged(path, store.tables.etags.entries.get(path) ?? null);
}

/** A failure leaves the cache as it is and joins `errors`. */
async function fetchMarketUpdate<Path extends PullPath>(
  context: SyncContext,
  path: Path,
  errors: unknown[],
): Promise<Update<PullBody<Path>>> {
  try {
    return await fetchUpdate(context, path);
  } catch (error) {
    errors.push(error);
    return null;
  }
}

function replaceEntries<Value>(
  transaction: Transaction,
  table: Table<Value>,
  update: Update<Value[]>,
  getId: (value: Value) => string,
): void {
  if (update) {
    table.entries.forEach((_value, id) => transaction.removeEntry(table, id));
    update.body.forEach(value => transaction.setEntry(table, getId(value), value));
  }
}

/** Returns the ids of the records that were deleted on another device. */
function mergeRecords<Value extends RecordValue>(
  transaction: Transaction,
  {table}: RecordCollection<Value>,
  serverValues: Value[] | undefined,
): string[] {
  if (serverValues === undefined) {
    return [];
  }
  for (const value of serverValues) {
    transaction.setEntry(table, value.id, mergeServerValue(table.entries.get(value.id), value));
  }
  const serverIds = new Set(serverValues.map(({id}) => id));
  return listValues(table)
    .filter(record => record.syncStatus !== 'pending' && getServerValue(record) !== null)
    .map(record => record.value.id)
    .filter(id => !serverIds.has(id));
}

function storeEtags(
  {store}: SyncContext,
  transaction: Transaction,
  updates: Update<unknown>[],
): void {
  for (const update of updates) {
    if (update) {
      transaction.setEntry(store.tables.etags, update.path, update.etag);
    }
  }
}

export function writeSubscription(
  {store, getCurrentTime}: SyncContext,
  transaction: Transaction,
  value: Subscription,
): void {
  const confirmedAt = getCurrentTime().toISOString();
  transaction.setEntry(store.tables.subscription, SINGLETON_ID, {value, confirmedAt});
}

/**
 * Fetches the account in seven conditional requests and commits it in one transaction, so that no
 * screen shows a property without its mortgages. A push never runs at the same time, so a response
 * cannot predate an acknowledgement or a refusal.
 */
export async function pullAccount(context: SyncContext): Promise<void> {
  const {tables, runTransaction} = context.store;
  const collections = getRecordCollections(tables);
  const previousSubscription = tables.subscription.entries.get(SINGLETON_ID);
  const marketErrors: unknown[] = [];
  const updates = await Promise.all([
    fetchUpdate(context, '/me'),
    fetchUpdate(context, '/properties'),
    fetchUpdate(context, '/mortgages'),
    fetchMarketUpdate(context, '/valuations', marketErrors),
    fetchMarketUpdate(context, '/price-index-series', marketErrors),
    fetchMarketUpdate(context, '/rate-tables', marketErrors),
    fetchUpdate(context, '/subscription'),
  ]);
  const [profile, properties, mortgages, valuations, priceIndexSeries, rateTables, subscription] =
    updates;

  // Any change counts, because a renewal may follow a lapse that no pull saw. This precedes the
  // commit, so that a kill in between cannot skip the retry.
  if (subscription && !shallow(subscription.body, previousSubscription?.value)) {
    await context.retryLimitRefusals();
  }

  const {labels, hasDeletions} = await runTransaction(transaction => {
    mergeRecords(transaction, collections.profile, profile ? [profile.body] : undefined);
    const mortgageIds = mergeRecords(transaction, collections.mortgage, mortgages?.body);
    const propertyIds = mergeRecords(transaction, collections.property, properties?.body);
    replaceEntries(transaction, tables.valuations, valuations, ({propertyId}) => propertyId);
    replaceEntries(transaction, tables.priceIndexSeries, priceIndexSeries, ({id}) => id);
    replaceEntries(transaction, tables.rateTables, rateTables, ({taxYear}) => taxYear);

    const subscriptionValue = subscription?.body ?? previousSubscription?.value;
    const wasVerifiedDuringPull =
      tables.subscription.entries.get(SINGLETON_ID) !== previousSubscription;
    if (subscriptionValue && !wasVerifiedDuringPull) {
      writeSubscription(context, transaction, subscriptionValue);
    }

    // After the data, so that a kill between two batches cannot leave an ETag without its body.
    storeEtags(context, transaction, updates);
    if (wasVerifiedDuringPull) {
      transaction.setEntry(tables.etags, '/subscription', null);
    }
    if (marketErrors.length === 0) {
      transaction.setEntry(tables.lastPull, SINGLETON_ID, {
        completedAt: context.getCurrentTime().toISOString(),
        clockOffsetMs: context.getClockOffsetMs(),
      });
    }
    return {
      hasDeletions: propertyIds.length + mortgageIds.length > 0,
      labels: [
        ...collections.property.removeRecords(transaction, propertyIds),
        ...collections.mortgage.removeRecords(transaction, mortgageIds),
      ],
    };
  });

  reportLostEdits(context, {type: 'deletedElsewhere', labels});
  if (hasDeletions) {
    await context.retryLimitRefusals();
  }
  if (marketErrors.length > 0) {
    throw marketErrors[0];
  }
}

/** Separate from `pullAccount`: it depends on the tier, and its size must not delay the portfolio. */
export async function pullStockSeries(context: SyncContext): Promise<void> {
  const {tables, runTransaction} = context.store;
  if (getStoredTier(tables) !== 'pro') {
    return;
  }
  const stockSeries = await fetchUpdate(context, '/stock-series');
  await runTransaction(transaction => {
    replaceEntries(transaction, tables.stockSeries, stockSeries, ({symbol}) => symbol);
    storeEtags(context, transaction, [stockSeries]);
  });
}
