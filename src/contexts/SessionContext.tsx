import type {TFunction} from 'i18next';
import {useEffect, useMemo, useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import type {Account} from '../services/account/account';
import {
  createSession,
  type SessionActions,
  type SessionNotice,
  type SessionState,
} from '../services/session/session';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';
import {useToast} from './ToastContext';

const [SessionContext, useSessionContext] = createRequiredContext<SessionActions & SessionState>(
  'Session',
);

export function useSession(): SessionActions & Pick<SessionState, 'status'> {
  return useSessionContext();
}

/** Screens use `useAccountState` and `useAccountActions` instead. */
export function useSessionAccount(): Account | null {
  return useSessionContext().account;
}

function formatNotice(t: TFunction, notice: SessionNotice): string {
  if ('labels' in notice) {
    const label = notice.labels[0] || t('sync.profileLabel');
    return t(`sync.notices.${notice.type}`, {count: notice.labels.length, label});
  }
  return t(`sync.notices.${notice.type}`);
}

/** Restores the stored session on mount. Syncs on each return to the foreground. */
export function SessionProvider({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const services = useServices();
  const [session] = useState(() =>
    createSession(services, notice => showToast(formatNotice(t, notice))),
  );
  const {status, account} = useStore(session.state);

  useEffect(() => {
    void session.actions.retryRestore();
    return () => void session.close();
  }, [session]);

  useEffect(() => {
    if (account === null) {
      return undefined;
    }
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void account.actions.synchronise();
      }
    });
    return () => appStateSubscription.remove();
  }, [account]);

  const value = useMemo(() => ({...session.actions, status, account}), [session, status, account]);
  return <SessionContext value={value}>{children}</SessionContext>;
}
