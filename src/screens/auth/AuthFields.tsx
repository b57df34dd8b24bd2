import {useState, type ReactElement} from 'react';
import {useController, type Control, type FieldValues, type Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../../components/fields/TextField';
import {IconButton} from '../../components/IconButton';
import {LIMITS} from '../../services/generated/limits';

interface AuthFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values>;
  name: Path<Values>;
}

export function AuthField<Values extends FieldValues>({
  control,
  name,
  onSubmitEditing,
  ...fieldProps
}: AuthFieldProps<Values> & {label: string}): ReactElement {
  const {field, fieldState, formState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={formState.isSubmitting ? undefined : onSubmitEditing}
      {...fieldProps}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  fieldProps: AuthFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <AuthField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      keyboardType="email-address"
      autoComplete="email"
      // Password managers pair a password with a field of this type.
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: AuthFieldProps<Values> & {label: string; isNew?: boolean}): ReactElement {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <AuthField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      hint={isNew ? t('auth.passwordHint', {minLength: LIMITS.minPasswordLength}) : undefined}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
