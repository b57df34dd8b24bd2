import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {MIN_TOUCH_SIZE} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {AppText} from '../AppText';
import {Row} from '../layout/Row';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchField({label, hint, value, onChange}: SwitchFieldProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Row style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyLarge">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <Switch aria-label={label} value={value} onValueChange={onChange} color={colors.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE},
  text: {flex: 1},
});
