import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';

/** Holds a screen's main action below its scrolling content. */
export function FooterBar({children}: PropsWithChildren): ReactElement {
  const {colors} = useAppTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.surface, borderColor: colors.border, paddingBottom},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1},
});
