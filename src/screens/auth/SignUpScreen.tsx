import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {LegalLinks} from '../../components/LegalLinks';
import {useSession} from '../../contexts/SessionContext';
import type {ScreenProps} from '../../navigation/routeTypes';
import {ApiError} from '../../services/api/ApiError';
import {EmailField, PasswordField} from './AuthFields';
import {AuthLayout} from './AuthLayout';
import {AuthPrompt} from './AuthPrompt';
import {signUpSchema} from './authSchemas';
import {PlatformSignInSection} from './PlatformSignInSection';
import {useAuthErrorToast} from './useAuthErrorToast';

export function SignUpScreen({navigation}: ScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const {signUp} = useSession();
  const showAuthError = useAuthErrorToast();
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {email: '', password: ''},
  });
  const submitForm = handleSubmit(async ({email, password}) => {
    try {
      await signUp(email, password);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'email_taken') {
        setError('email', {message: t('auth.fieldErrors.emailTaken')});
      } else {
        showAuthError(error);
      }
    }
  });

  return (
    <AuthLayout title={t('auth.signUp.title')} onBack={navigation.goBack}>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('auth.signUp.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <PlatformSignInSection />
      <View>
        <AuthPrompt
          question={t('auth.signUp.existingUser')}
          actionLabel={t('auth.signIn.title')}
          onPress={navigation.goBack}
        />
        <LegalLinks prefix={t('auth.signUp.agreement')} />
      </View>
    </AuthLayout>
  );
}
