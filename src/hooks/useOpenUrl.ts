import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToast} from '../contexts/ToastContext';

/** Returns a function that opens a page outside the app, or shows a toast if it cannot. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {showToast} = useToast();
  return url => {
    Linking.openURL(url).catch(() => showToast(t('auth.links.openFailed'), 'negative'));
  };
}
