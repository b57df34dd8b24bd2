import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';

/** A screen that is shown outside the navigator and needs no session. */
export function StandaloneScreen({children}: PropsWithChildren): ReactElement {
  const {colors} = useAppTheme();
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.background}]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
