import type {
  IsoTimestamp,
  MortgageFields,
  ProfileFields,
  Property,
  PropertyFields,
} from '../../domain/types';
import type {Transaction} from './localStore';
import {getRecordCollections, type RecordCollection} from './recordCollections';
import {
  createPendingRecord,
  getServerValue,
  isDeleted,
  isUnsynced,
  type RecordValue,
  type StoredRecord,
} from './storedRecord';
import {listValues, type Table, type Tables} from './tables';
import type {UnsyncedChange} from './types';

export interface EditContext {
  tables: Tables;
  transaction: Transaction;
  /** The device's time corrected by the last known server offset. */
  serverTimeMs: number;
}

const UNKNOWN_LOCATION = {locationStatus: 'pending', lat: null, lng: null, country: null} as const;

/** Later than every known version of `record`, whatever the clock says. */
function createTimestamp(serverTimeMs: number, record?: StoredRecord<RecordValue>): IsoTimestamp {
  const earliestTimesMs = [record?.value, getServerValue(record)].map(value =>
    value ? Date.parse(value.updatedAt) + 1 : 0,
  );
  return new Date(Math.max(serverTimeMs, ...earliestTimesMs)).toISOString();
}

function writeRecord<Value extends RecordValue>(
  {transaction}: EditContext,
  table: Table<StoredRecord<Value>>,
  value: Value,
): void {
  const previousRecord = table.entries.get(value.id);
  if (isDeleted(previousRecord)) {
    throw new Error(`Record is deleted: table=${table.name}, id=${value.id}`);
  }
  transaction.setEntry(table, value.id, createPendingRecord('save', value, previousRecord));
}

/** Keeps the fields that the server derives, unless the edit changes what they derive from. */
function getDerivedFields(
  fields: PropertyFields,
  previous?: Property,
): Pick<Property, keyof typeof UNKNOWN_LOCATION | 'epcBand'> {
  if (previous?.postcode !== fields.postcode) {
    return {...UNKNOWN_LOCATION, epcBand: null};
  }
  const {locationStatus, lat, lng, country} = previous;
  const epcBand = previous.addressLine === fields.addressLine ? previous.epcBand : null;
  return {locationStatus, lat, lng, country, epcBand};
}

export function writeProperty(context: EditContext, id: string, fields: PropertyFields): void {
  const {properties} = context.tables;
  const record = properties.entries.get(id);
  const updatedAt = createTimestamp(context.serverTimeMs, record);
  writeRecord(context, properties, {
    ...fields,
    ...getDerivedFields(fields, record?.value),
    id,
    // Provisional for a new property: the server's value replaces it.
    createdAt: record?.value.createdAt ?? updatedAt,
    updatedAt,
  });
}

export function writeMortgage(context: EditContext, id: string, fields: MortgageFields): void {
  const {mortgages} = context.tables;
  const updatedAt = createTimestamp(context.serverTimeMs, mortgages.entries.get(id));
  writeRecord(context, mortgages, {...fields, id, updatedAt});
}

export function assertPropertyExists(tables: Tables, propertyId: string): void {
  const record = tables.properties.entries.get(propertyId);
  if (record === undefined || isDeleted(record)) {
    throw new Error(`Property not found: propertyId=${propertyId}`);
  }
}

export function writeProfile(context: EditContext, fields: Partial<ProfileFields>): void {
  const [record] = listValues(context.tables.profile);
  if (record === undefined) {
    throw new Error('Profile cannot be edited before the first pull');
  }
  const updatedAt = createTimestamp(context.serverTimeMs, record);
  writeRecord(context, context.tables.profile, {...record.value, ...fields, updatedAt});
}

/** Also queued for a record that was never acknowledged, because only the response may be lost. */
export function writeDeletion<Value>(
  {transaction}: EditContext,
  table: Table<StoredRecord<Value>>,
  id: string,
): void {
  const record = table.entries.get(id);
  if (record !== undefined) {
    transaction.setEntry(table, id, createPendingRecord('delete', record.value, record));
  }
}

export function revertChange({tables, transaction}: EditContext, change: UnsyncedChange): void {
  const collection: RecordCollection<RecordValue> = getRecordCollections(tables)[change.recordType];
  const record = collection.table.entries.get(change.recordId);
  if (!isUnsynced(record)) {
    return;
  }
  if (record.serverValue === null) {
    collection.removeRecords(transaction, [change.recordId]);
  } else {
    const value = record.serverValue;
    transaction.setEntry(collection.table, change.recordId, {syncStatus: 'synced', value});
  }
  transaction.setEntry(tables.etags, collection.pullPath, null);
}
