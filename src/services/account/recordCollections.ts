import type {Mortgage, Profile, Property} from '../../domain/types';
import type {PullPath} from '../api/accountApi';
import type {Transaction} from './localStore';
import {
  getServerValue,
  hasUnsyncedSave,
  isDeleted,
  type RecordValue,
  type StoredRecord,
} from './storedRecord';
import {listValues, type Table, type Tables} from './tables';
import type {UnsyncedChange} from './types';

/** What differs between the three types of record that a user edits. */
export interface RecordCollection<Value extends RecordValue> {
  recordType: UnsyncedChange['recordType'];
  table: Table<StoredRecord<Value>>;
  pullPath: PullPath;
  getLabel(value: Value): string;
  /** Removes records and their dependants. Returns the labels of those that held an unsent edit. */
  removeRecords(transaction: Transaction, ids: string[]): string[];
}

interface RecordCollections {
  profile: RecordCollection<Profile>;
  property: RecordCollection<Property>;
  mortgage: RecordCollection<Mortgage>;
}

function removeProperties(tables: Tables, transaction: Transaction, ids: string[]): string[] {
  ids.forEach(id => transaction.removeEntry(tables.properties, id));

  const removedIds = new Set(ids);
  const idsWithEditedMortgage = new Set<string>();
  for (const mortgage of listValues(tables.mortgages)) {
    if (removedIds.has(mortgage.value.propertyId)) {
      transaction.removeEntry(tables.mortgages, mortgage.value.id);
      if (hasUnsyncedSave(mortgage)) {
        idsWithEditedMortgage.add(mortgage.value.propertyId);
      }
    }
  }

  return ids.flatMap(id => {
    const property = tables.properties.entries.get(id);
    const hadEdit = hasUnsyncedSave(property) || idsWithEditedMortgage.has(id);
    return property && hadEdit && !isDeleted(property) ? [property.value.addressLine] : [];
  });
}

function removeMortgages(tables: Tables, transaction: Transaction, ids: string[]): string[] {
  return ids.flatMap(id => {
    const mortgage = tables.mortgages.entries.get(id);
    transaction.removeEntry(tables.mortgages, id);
    return mortgage && hasUnsyncedSave(mortgage) ? [mortgage.value.lender] : [];
  });
}

export function getRecordCollections(tables: Tables): RecordCollections {
  return {
    profile: {
      recordType: 'profile',
      table: tables.profile,
      pullPath: '/me',
      getLabel: () => '',
      // The profile is removed only with the whole account.
      removeRecords: () => [],
    },
    property: {
      recordType: 'property',
      table: tables.properties,
      pullPath: '/properties',
      getLabel: property => property.addressLine,
      removeRecords: (transaction, ids) => removeProperties(tables, transaction, ids),
    },
    mortgage: {
      recordType: 'mortgage',
      table: tables.mortgages,
      pullPath: '/mortgages',
      getLabel: mortgage => mortgage.lender,
      removeRecords: (transaction, ids) => removeMortgages(tables, transaction, ids),
    },
  };
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Storage returns keys in no defined order, so every list is sorted before use. */
export function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({item}) => item);
}

/** Oldest first, as the server ranks them for the plan limit: those that it lacks come last. */
export function listPropertyRecords(tables: Tables): StoredRecord<Property>[] {
  return sortByKey(listValues(tables.properties), record => {
    const serverValue = getServerValue(record);
    const {createdAt, id} = serverValue ?? record.value;
    return `${serverValue ? 0 : 1} ${createdAt} ${id}`;
  });
}

/** Omits the mortgages of a deleted property, and gives unsent ones their property's refusal. */
export function listMortgageRecords(tables: Tables): StoredRecord<Mortgage>[] {
  return sortByKey(listValues(tables.mortgages), ({value}) => value.id).flatMap(mortgage => {
    const property = tables.properties.entries.get(mortgage.value.propertyId);
    if (property === undefined || isDeleted(property)) {
      return [];
    }
    const isPendingSave = mortgage.syncStatus === 'pending' && mortgage.operation === 'save';
    return isPendingSave && property.syncStatus === 'refused'
      ? {...mortgage, syncStatus: 'refused', refusalCode: property.refusalCode}
      : mortgage;
  });
}
