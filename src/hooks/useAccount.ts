import {createStore, useStore} from 'zustand';
import {useSessionAccount} from '../contexts/SessionContext';
import {EMPTY_ACCOUNT_STATE} from '../services/account/accountState';
import type {AccountActions, AccountState} from '../services/account/types';

function rejectSignedOut(): Promise<never> {
  return Promise.reject(new Error('Account actions require a signed-in user'));
}

// A screen can render once more while it leaves after a sign-out.
const SIGNED_OUT_STATE = createStore(() => EMPTY_ACCOUNT_STATE);
const SIGNED_OUT_ACTIONS: AccountActions = {
  saveProperty: rejectSignedOut,
  deleteProperty: rejectSignedOut,
  saveMortgage: rejectSignedOut,
  deleteMortgage: rejectSignedOut,
  importRecords: rejectSignedOut,
  updateProfile: rejectSignedOut,
  updatePreferences: rejectSignedOut,
  discardChange: rejectSignedOut,
  createExport: () => {
    throw new Error('createExport requires a signed-in user');
  },
  synchronise: () => Promise.resolve(),
  verifyReceipt: rejectSignedOut,
  refreshValuation: rejectSignedOut,
  fetchComparables: rejectSignedOut,
};

/**
 * Re-renders when the selected value changes. `selector` must return a primitive or part of the
 * state, never a new array or object: derive those with `useMemo`.
 */
export function useAccountState<Selected>(selector: (state: AccountState) => Selected): Selected {
  return useStore(useSessionAccount()?.state ?? SIGNED_OUT_STATE, selector);
}

/** The result keeps its identity while the same user is signed in. */
export function useAccountActions(): AccountActions {
  return useSessionAccount()?.actions ?? SIGNED_OUT_ACTIONS;
}
