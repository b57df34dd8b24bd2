import {replaceEqualDeep} from '@tanstack/react-query';
import {shallow} from 'zustand/vanilla/shallow';
import {
  getRecordCollections,
  listMortgageRecords,
  listPropertyRecords,
  sortByKey,
  type RecordCollection,
} from './recordCollections';
import {isDeleted, isUnsynced, type RecordValue, type StoredRecord} from './storedRecord';
import {listValues, SINGLETON_ID, type Table, type Tables} from './tables';
import type {AccountState, UnsyncedChange} from './types';

export const EMPTY_ACCOUNT_STATE: AccountState = {
  profile: null,
  subscription: null,
  subscriptionConfirmedAt: null,
  properties: [],
  mortgages: [],
  marketValuations: [],
  priceIndexSeries: [],
  rateTables: [],
  stockSeries: [],
  preferences: {
    marketRatePct: 4.5,
    targetLtvPct: 75,
    areRemindersEnabled: true,
    unconfirmedReceipt: null,
  },
  unsyncedChanges: [],
  lastPulledAt: null,
  isSyncing: false,
  connection: 'online',
};

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

function listVisibleValues<Value>(records: StoredRecord<Value>[]): Value[] {
  return records.filter(record => !isDeleted(record)).map(record => record.value);
}

function listValuesById<Value>(table: Table<Value>): Value[] {
  return sortByKey([...table.entries], ([id]) => id).map(([, value]) => value);
}

function listChanges<Value extends RecordValue>(
  collection: RecordCollection<Value>,
  records: StoredRecord<Value>[],
): UnsyncedChange[] {
  return records
    .filter(isUnsynced)
    .map(({value, serverValue, operation, syncStatus, refusalCode}) => ({
      recordType: collection.recordType,
      recordId: value.id,
      label: collection.getLabel(value),
      operation,
      isNew: serverValue === null,
      syncStatus,
      refusalCode,
    }));
}

/** Derives what screens read from `tables`. A field equal to that of `previous` keeps its identity. */
export function deriveAccountState(tables: Tables, previous: AccountState): AccountState {
  const collections = getRecordCollections(tables);
  const profileRecords = listValues(tables.profile);
  const propertyRecords = listPropertyRecords(tables);
  const mortgageRecords = listMortgageRecords(tables);
  const subscription = tables.subscription.entries.get(SINGLETON_ID);

  return {
    ...previous,
    profile: profileRecords[0]?.value ?? null,
    subscription: subscription?.value ?? null,
    subscriptionConfirmedAt: subscription?.confirmedAt ?? null,
    properties: reuseIfEqual(previous.properties, listVisibleValues(propertyRecords)),
    mortgages: reuseIfEqual(previous.mortgages, listVisibleValues(mortgageRecords)),
    marketValuations: reuseIfEqual(previous.marketValuations, listValuesById(tables.valuations)),
    priceIndexSeries: reuseIfEqual(
      previous.priceIndexSeries,
      listValuesById(tables.priceIndexSeries),
    ),
    rateTables: reuseIfEqual(previous.rateTables, listValuesById(tables.rateTables)),
    stockSeries: reuseIfEqual(previous.stockSeries, listValuesById(tables.stockSeries)),
    preferences: reuseIfEqual(previous.preferences, {
      ...EMPTY_ACCOUNT_STATE.preferences,
      ...tables.preferences.entries.get(SINGLETON_ID),
    }),
    unsyncedChanges: replaceEqualDeep(previous.unsyncedChanges, [
      ...listChanges(collections.profile, profileRecords),
      ...listChanges(collections.property, propertyRecords),
      ...listChanges(collections.mortgage, mortgageRecords),
    ]),
    lastPulledAt: tables.lastPull.entries.get(SINGLETON_ID)?.completedAt ?? null,
  };
}
