import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../components/ErrorState';
import {StandaloneScreen} from '../components/layout/StandaloneScreen';
import {TextButton} from '../components/TextButton';
import {useSession} from '../contexts/SessionContext';
import {useAppTheme} from '../hooks/useAppTheme';
import {DisclaimerScreen} from '../screens/onboarding/DisclaimerScreen';
import {useDisclaimerAcceptance} from '../screens/onboarding/useDisclaimerAcceptance';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const {t} = useTranslation();
  const {navigationTheme} = useAppTheme();
  const {status, retryRestore, discardTokens} = useSession();
  const {isAccepted, acceptDisclaimer} = useDisclaimerAcceptance();

  if (status === 'restoring' || isAccepted === null) {
    return <StandaloneScreen />;
  }
  if (status === 'storageError') {
    return (
      <StandaloneScreen>
        <ErrorState
          title={t('onboarding.storageError.title')}
          message={t('onboarding.storageError.message')}
          onRetry={retryRestore}
        />
        <TextButton label={t('onboarding.storageError.signInAgain')} onPress={discardTokens} />
      </StandaloneScreen>
    );
  }
  if (!isAccepted) {
    return <DisclaimerScreen onAccept={acceptDisclaimer} />;
  }
  return (
    <NavigationContainer key={status} theme={navigationTheme}>
      {status === 'signedIn' ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
