import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {FieldFrame, FieldMessage, type FieldProps} from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  icon: IconName;
  onPress(): void;
}

/** A field that opens a picker. It is a button named `<label>: <value>`. */
export function PickerField({
  valueText,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const displayedText = valueText ?? t('common.choose');
  return (
    <View>
      <Touchable
        aria-label={`${fieldProps.label}: ${displayedText}`}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}>
        <FieldFrame
          {...fieldProps}
          accessory={<Icon name={icon} size={20} color="textSecondary" />}>
          <AppText
            variant="bodyLarge"
            color={valueText === null ? 'textSecondary' : 'text'}
            style={styles.value}>
            {displayedText}
          </AppText>
        </FieldFrame>
      </Touchable>
      <FieldMessage {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: {paddingVertical: 1},
});
