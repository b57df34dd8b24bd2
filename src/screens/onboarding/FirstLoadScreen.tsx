import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ErrorState} from '../../components/ErrorState';
import {StandaloneScreen} from '../../components/layout/StandaloneScreen';
import {SkeletonRows} from '../../components/Skeleton';
import {TextButton} from '../../components/TextButton';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';
import {useSignOut} from '../../hooks/useSignOut';

/** Shown until this device has pulled the account once. */
export function FirstLoadScreen(): ReactElement {
  const {t} = useTranslation();
  const signOut = useSignOut();
  const {synchronise} = useAccountActions();
  const connection = useAccountState(state => state.connection);
  const isSyncing = useAccountState(state => state.isSyncing);

  if (connection === 'online') {
    return (
      <StandaloneScreen>
        <AppText role="heading" variant="title">
          {t('onboarding.firstLoad.loading')}
        </AppText>
        <SkeletonRows rowCount={2} />
        <SkeletonRows rowCount={4} />
      </StandaloneScreen>
    );
  }
  return (
    <StandaloneScreen>
      <ErrorState
        title={t('onboarding.firstLoad.failed')}
        message={t(`onboarding.firstLoad.${connection}`)}
        isRetrying={isSyncing}
        onRetry={synchronise}
      />
      <TextButton label={t('settings.signOut.title')} onPress={signOut} />
    </StandaloneScreen>
  );
}
