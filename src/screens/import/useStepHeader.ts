import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';

/** Shows `title` and a back button in the header while the caller is mounted. */
export function useStepHeader(title: string): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({title, headerBackVisible: true});
    return () =>
      navigation.setOptions({title: t('common.screens.Import'), headerBackVisible: false});
  }, [navigation, t, title]);
}
