import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from './TextField';

export function PropertySearchField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('property.list.search')}
      placeholder={t('property.list.searchPlaceholder')}
      fillColor="surface"
      autoCorrect={false}
      returnKeyType="search"

      {...props}
    />
  );
}
