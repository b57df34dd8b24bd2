import {toIsoDate} from '../../domain/dates';
import {deriveAccountState, EMPTY_ACCOUNT_STATE} from '../account/accountState';
import {getRecordCollections, type RecordCollection} from '../account/recordCollections';
import {isUnsynced, type RecordValue} from '../account/storedRecord';
import {listValues, type Tables} from '../account/tables';
import type {ExportedFile} from '../interfaces';

/** Increment when a field is removed, renamed or changes its meaning. */
const FORMAT_VERSION = 1;

/** Holds both versions of each record, and also the records that screens hide. */
function listUnsyncedRecords(tables: Tables): object[] {
  const collections: RecordCollection<RecordValue>[] = Object.values(getRecordCollections(tables));
  return collections.flatMap(({recordType, table}) =>
    listValues(table)
      .filter(isUnsynced)
      .map(record => ({recordType, ...record})),
  );
}

/** Exports the device's data, so it includes edits that the server has not received. */
export function createAccountExport(tables: Tables, now: Date): ExportedFile {
  const state = deriveAccountState(tables, EMPTY_ACCOUNT_STATE);
  // Neither the preferences nor an unreadable copy of them may disclose a receipt's store token.
  const {unconfirmedReceipt, ...preferences} = state.preferences;
  const unreadableEntries = listValues(tables.unreadableEntries).filter(
    ({key}) => !key.includes(`/${tables.preferences.name}/`),
  );
  const accountExport = {
    format: 'quoin-account-export',
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    currency: 'GBP',
    profile: state.profile,
    subscription: state.subscription,
    preferences,
    properties: state.properties,
    mortgages: state.mortgages,
    marketValuations: state.marketValuations,
    unsyncedChanges: listUnsyncedRecords(tables),
    unreadableEntries,
  };
  return {
    fileName: `quoin-export-${toIsoDate(now)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(accountExport, null, 2),
  };
}
