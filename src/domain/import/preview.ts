import {normalisePostcode} from '../parsing';
import type {IsoDate, MortgageFields, PropertyFields} from '../types';
import {getAddressKey} from './rowGroups';
import type {ImportEntry} from './types';

/** `excluded` and `overLimit` entries are complete, but the user or the plan leaves them out. */
export type EntryStatus = 'ready' | 'incomplete' | 'duplicate' | 'excluded' | 'overLimit';

export interface PreviewItem {
  entry: ImportEntry;
  status: EntryStatus;
}

export interface PreviewOptions {
  savedProperties: readonly Pick<PropertyFields, 'addressLine' | 'postcode'>[];
  /** The plan's limit, which `savedProperties` count towards. */
  propertyLimit: number;
  excludedRowNumbers: ReadonlySet<number>;
}

export interface ImportRecords {
  properties: (PropertyFields & {id: string})[];
  mortgages: (MortgageFields & {id: string})[];
}

function isComplete({property, mortgages, excessMortgageRowNumber}: ImportEntry): boolean {
  return (
    excessMortgageRowNumber === null &&
    [property, ...mortgages].every(draft => draft.fields !== null)
  );
}

/** Decides what an import would do with each entry. Earlier entries take the plan's free slots. */
export function previewImport(entries: ImportEntry[], options: PreviewOptions): PreviewItem[] {
  const addressKeys = new Set(options.savedProperties.map(getAddressKey));
  let propertyCount = options.savedProperties.length;

  function getStatus(entry: ImportEntry): EntryStatus {
    const {rowNumber, values} = entry.property;
    const addressKey = getAddressKey({
      addressLine: values.addressLine,
      postcode: normalisePostcode(values.postcode) ?? '',
    });
    if (addressKeys.has(addressKey)) {
      return 'duplicate';
    }
    if (!isComplete(entry)) {
      return 'incomplete';
    }
    if (options.excludedRowNumbers.has(rowNumber)) {
      return 'excluded';
    }
    addressKeys.add(addressKey);
    propertyCount += 1;
    return propertyCount > options.propertyLimit ? 'overLimit' : 'ready';
  }

  return entries.map(entry => ({entry, status: getStatus(entry)}));
}

export function countByStatus(items: readonly PreviewItem[]): Record<EntryStatus, number> {
  const counts = {ready: 0, incomplete: 0, duplicate: 0, excluded: 0, overLimit: 0};
  for (const {status} of items) {
    counts[status] += 1;
  }
  return counts;
}

/** Returns the records of the ready items. Balances are dated `today`. */
export function createImportRecords(
  items: readonly PreviewItem[],
  today: IsoDate,
  createId: () => string,
): ImportRecords {
  const records: ImportRecords = {properties: [], mortgages: []};
  for (const {entry, status} of items) {
    if (status !== 'ready' || entry.property.fields === null) {
      continue;
    }
    const propertyId = createId();
    records.properties.push({...entry.property.fields, id: propertyId});
    for (const terms of entry.mortgages.flatMap(draft => draft.fields ?? [])) {
      records.mortgages.push({...terms, id: createId(), propertyId, balanceDate: today});
    }
  }
  return records;
}
