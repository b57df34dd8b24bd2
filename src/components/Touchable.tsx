import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while pressed. Its role is `button` unless `role` is set. */
export function Touchable({style, ...pressableProps}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
