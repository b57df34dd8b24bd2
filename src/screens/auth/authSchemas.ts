import {z} from 'zod';
import {i18n} from '../../locales/i18n';
import {LIMITS} from '../../services/generated/limits';

const TOO_LONG = {
  error: () => i18n.t('auth.fieldErrors.tooLong', {maxLength: LIMITS.maxTextLength}),
};

const emailSchema = z
  .string()
  .trim()
  .max(LIMITS.maxTextLength, TOO_LONG)
  .pipe(z.email({error: () => i18n.t('auth.fieldErrors.emailInvalid')}));

const passwordSchema = z.string().max(LIMITS.maxTextLength, TOO_LONG);

const newPasswordSchema = passwordSchema.min(LIMITS.minPasswordLength, {
  error: () => i18n.t('auth.fieldErrors.passwordTooShort', {minLength: LIMITS.minPasswordLength}),
});

/** A code that is pasted from an e-mail can contain spaces. */
const resetCodeSchema = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(/^\d{8}$/, {error: () => i18n.t('auth.fieldErrors.codeInvalid')});

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, {error: () => i18n.t('auth.fieldErrors.passwordRequired')}),
});
export const signUpSchema = z.object({email: emailSchema, password: newPasswordSchema});
export const resetRequestSchema = z.object({email: emailSchema});
export const resetConfirmSchema = z.object({code: resetCodeSchema, password: newPasswordSchema});
