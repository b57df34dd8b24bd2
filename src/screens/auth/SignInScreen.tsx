import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {TextButton} from '../../components/TextButton';
import {spacing} from '../../constants/theme';
import {useSession} from '../../contexts/SessionContext';
import type {ScreenProps} from '../../navigation/routeTypes';
import {EmailField, PasswordField} from './AuthFields';
import {AuthLayout} from './AuthLayout';
import {AuthPrompt} from './AuthPrompt';
import {signInSchema} from './authSchemas';
import {PlatformSignInSection} from './PlatformSignInSection';
import {useAuthErrorToast} from './useAuthErrorToast';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {signIn} = useSession();
  const showAuthError = useAuthErrorToast();
  const {control, formState, getValues, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });
  const submitForm = handleSubmit(({email, password}) =>
    signIn(email, password).catch(showAuthError),
  );

  return (
    <AuthLayout title={t('auth.signIn.title')}>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={() => submitForm()}
      />
      <TextButton
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', {email: getValues('email')})}
        style={styles.forgotPassword}
      />
      <Button
        label={t('auth.signIn.title')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <PlatformSignInSection />
      <AuthPrompt
        question={t('auth.signIn.newUser')}
        actionLabel={t('auth.signIn.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {alignSelf: 'flex-end', marginVertical: -spacing.md},
});
