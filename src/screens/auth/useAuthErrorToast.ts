import type {ParseKeys} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useToast} from '../../contexts/ToastContext';
import {ApiError} from '../../services/api/ApiError';

function getMessageKey(error: unknown, fallbackKey: ParseKeys): ParseKeys {
  if (!(error instanceof ApiError)) {
    return fallbackKey;
  }
  switch (error.code) {
    case 'invalid_credentials':
      return 'auth.errors.invalidCredentials';
    case 'rate_limited':
      return 'auth.errors.rateLimited';
    default:
      return error.status === null ? 'auth.errors.offline' : fallbackKey;
  }
}

/** Returns a function that reports a failed auth request. `fallbackKey` covers unknown errors. */
export function useAuthErrorToast(
  fallbackKey: ParseKeys = 'auth.errors.server',
): (error: unknown) => void {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {showToast} = useToast();
  return error => {
    haptics.trigger('error');
    showToast(t(getMessageKey(error, fallbackKey)), 'negative');
  };
}
