import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routeTypes';
import {AuthLayout} from './AuthLayout';
import {ResetCodeForm} from './ResetCodeForm';
import {ResetRequestForm} from './ResetRequestForm';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const {t} = useTranslation();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <AuthLayout
      title={t(isCodeSent ? 'auth.reset.codeTitle' : 'auth.reset.title')}
      onBack={navigation.goBack}>
      {isCodeSent ? (
        <ResetCodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <ResetRequestForm initialEmail={email} onCodeSent={showCodeForm} />
      )}
    </AuthLayout>
  );
}
