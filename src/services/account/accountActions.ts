import {createAccountExport} from '../export/accountExport';
import {
  assertPropertyExists,
  revertChange,
  writeDeletion,
  writeMortgage,
  writeProfile,
  writeProperty,
  type EditContext,
} from './edits';
import {writeSubscription} from './pull';
import {requeueLimitRefusals} from './refusals';
import type {SyncContext} from './syncContext';
import type {SyncEngine} from './syncEngine';
import {SINGLETON_ID} from './tables';
import type {AccountActions} from './types';

export function createAccountActions(context: SyncContext, engine: SyncEngine): AccountActions {
  const {api} = context;
  const {tables, runTransaction} = context.store;

  /** Resolves once the edit is on the device, without waiting for the network. */
  async function runEdit(recordIds: string[], write: (edit: EditContext) => void): Promise<void> {
    const serverTimeMs = context.getCurrentTime().getTime() + context.getClockOffsetMs();
    await runTransaction(transaction => write({tables, transaction, serverTimeMs}));
    void engine.requestCycleAfterEdit(recordIds);
  }

  return {
    saveProperty: (id, fields) => runEdit([id], edit => writeProperty(edit, id, fields)),
    deleteProperty: id => runEdit([id], edit => writeDeletion(edit, tables.properties, id)),
    saveMortgage: (id, fields) =>
      runEdit([id], edit => {
        assertPropertyExists(tables, fields.propertyId);
        writeMortgage(edit, id, fields);
      }),
    deleteMortgage: id => runEdit([id], edit => writeDeletion(edit, tables.mortgages, id)),
    importRecords: ({properties, mortgages}) =>
      runEdit([], edit => {
        // Mortgages stay hidden without their property, so an import cut short understates no debt.
        mortgages.forEach(({id, ...fields}) => writeMortgage(edit, id, fields));
        // One millisecond apart and ending now, so that `createdAt` keeps the order of the file.
        properties.forEach(({id, ...fields}, index) => {
          const serverTimeMs = edit.serverTimeMs - (properties.length - 1 - index);
          writeProperty({...edit, serverTimeMs}, id, fields);
        });
      }),
    updateProfile: fields =>
      runEdit([...tables.profile.entries.keys()], edit => writeProfile(edit, fields)),
    updatePreferences: preferences =>
      runTransaction(transaction => {
        const storedPreferences = tables.preferences.entries.get(SINGLETON_ID);
        transaction.setEntry(tables.preferences, SINGLETON_ID, {
          ...storedPreferences,
          ...preferences,
        });
      }),
    discardChange: change => runEdit([change.recordId], edit => revertChange(edit, change)),
    createExport: () => createAccountExport(tables, context.getCurrentTime()),
    synchronise: engine.synchronise,
    async verifyReceipt(receipt) {
      const subscription = await api.verifyReceipt(receipt);
      await runTransaction(transaction => {
        writeSubscription(context, transaction, subscription);
        requeueLimitRefusals(tables, transaction);
        transaction.setEntry(tables.etags, '/subscription', null);
      });
      void engine.synchronise();
      return subscription;
    },
    async refreshValuation(propertyId) {
      await api.refreshValuation(propertyId);
      await engine.synchronise();
    },
    fetchComparables: api.fetchComparables,
  };
}
