import type {PropsWithChildren, ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../constants/theme';

interface StackProps extends PropsWithChildren {
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

/** Spaces its children vertically. */
export function Stack({gap = spacing.md, style, children}: StackProps): ReactElement {
  return <View style={[{gap}, style]}>{children}</View>;
}
