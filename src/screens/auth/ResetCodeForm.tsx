import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Row} from '../../components/layout/Row';
import {TextButton} from '../../components/TextButton';
import {useSession} from '../../contexts/SessionContext';
import {useToast} from '../../contexts/ToastContext';
import {ApiError} from '../../services/api/ApiError';
import {AuthField, PasswordField} from './AuthFields';
import {resetConfirmSchema} from './authSchemas';
import {useAuthErrorToast} from './useAuthErrorToast';

interface ResetCodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export function ResetCodeForm({email, onChangeEmail}: ResetCodeFormProps): ReactElement {
  const {t} = useTranslation();
  const {confirmPasswordReset, requestPasswordReset} = useSession();
  const {showToast} = useToast();
  const showAuthError = useAuthErrorToast();
  const [isResending, setIsResending] = useState(false);
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(resetConfirmSchema),
    defaultValues: {code: '', password: ''},
  });
  const submitForm = handleSubmit(async ({code, password}) => {
    try {
      await confirmPasswordReset({email, code, password});
    } catch (error) {
      if (error instanceof ApiError && error.code === 'invalid_reset_code') {
        setError('code', {message: t('auth.fieldErrors.codeRefused')});
      } else {
        showAuthError(error);
      }
    }
  });

  async function resendCode(): Promise<void> {
    setIsResending(true);
    await requestPasswordReset(email).then(
      () => showToast(t('auth.reset.codeResent'), 'positive'),
      showAuthError,
    );
    setIsResending(false);
  }

  return (
    <>
      <AppText color="textSecondary">{t('auth.reset.codeSent', {email})}</AppText>
      <AuthField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.reset.newPassword')}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('auth.reset.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Row isWrapping>
        <TextButton
          label={t('auth.reset.resendCode')}
          disabled={isResending}
          onPress={resendCode}
        />
        <TextButton label={t('auth.reset.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </>
  );
}
