import {toIsoDate} from '../../domain/dates';
import type {AccountState} from '../account/types';
import type {ExportedFile} from '../interfaces';

/** Increment when a field is removed, renamed or changes its meaning. */
const FORMAT_VERSION = 1;

/** Exports the device's view of the account, so it includes edits that the server has not received. */
export function createAccountExport(state: AccountState, now: Date): ExportedFile {
  const {unconfirmedReceipt, ...preferences} = state.preferences;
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
    unsyncedChanges: state.unsyncedChanges,
  };
  return {
    fileName: `quoin-export-${toIsoDate(now)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(accountExport, null, 2),
  };
}
