import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {AppText} from '../AppText';

interface ScreenHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({title, leading, trailing}: ScreenHeaderProps): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {backgroundColor: colors.surface, paddingTop: insets.top + spacing.xs},
      ]}>
      <View style={styles.slot}>{leading}</View>
      <AppText
        role="heading"
        variant="title"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  slot: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  title: {flex: 1, fontSize: 18},
});
