import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useSession} from '../../contexts/SessionContext';
import {EmailField} from './AuthFields';
import {resetRequestSchema} from './authSchemas';
import {useAuthErrorToast} from './useAuthErrorToast';

interface ResetRequestFormProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function ResetRequestForm({initialEmail, onCodeSent}: ResetRequestFormProps): ReactElement {
  const {t} = useTranslation();
  const {requestPasswordReset} = useSession();
  const showAuthError = useAuthErrorToast();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: {email: initialEmail},
  });
  const submitForm = handleSubmit(({email}) =>
    requestPasswordReset(email).then(() => onCodeSent(email), showAuthError),
  );

  return (
    <>
      <AppText color="textSecondary">{t('auth.reset.intro')}</AppText>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('auth.reset.sendCode')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
