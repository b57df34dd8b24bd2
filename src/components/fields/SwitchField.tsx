import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Switch} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {AppText} from '../AppText';
import {Caption} from '../Caption';
import {Row} from '../layout/Row';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The label extends the switch's touch target. */
export function SwitchField({label, hint, value, onChange}: SwitchFieldProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.text}>
        <AppText aria-hidden variant="bodyLarge">
          {label}
        </AppText>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </Pressable>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{true: colors.brand, false: colors.neutral}}
        thumbColor={colors.onHero}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
