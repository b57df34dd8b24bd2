import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Caption} from '../../components/Caption';
import {Stack} from '../../components/layout/Stack';
import {useServices} from '../../contexts/ServicesContext';
import {useSession} from '../../contexts/SessionContext';
import {useAuthErrorToast} from './useAuthErrorToast';

export function PlatformSignInSection(): ReactElement {
  const {t} = useTranslation();
  const {platformSignIn} = useServices();
  const {signInWithPlatform} = useSession();
  const showAuthError = useAuthErrorToast('auth.errors.platform');
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function startSignIn(): Promise<void> {
    setIsSigningIn(true);
    try {
      const credential = await platformSignIn.requestCredential();
      if (credential !== null) {
        await signInWithPlatform(credential);
      }
    } catch (error) {
      showAuthError(error);
    } finally {
      setIsSigningIn(false);
    }
  }

  return (
    <Stack>
      <Caption align="center">{t('auth.or')}</Caption>
      <Button
        variant="platform"
        icon={platformSignIn.provider}
        label={t(`auth.platform.${platformSignIn.provider}`)}
        isLoading={isSigningIn}
        onPress={startSignIn}
      />
    </Stack>
  );
}
