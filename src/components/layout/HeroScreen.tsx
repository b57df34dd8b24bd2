import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {DisclaimerFooter} from '../DisclaimerFooter';
import {SyncBanner} from '../sync/SyncBanner';
import {FadeIn} from './FadeIn';
import {HeroStatusBar} from './HeroStatusBar';
import {useBottomPadding} from './useBottomPadding';
import {useScrollProps} from './useScrollProps';

interface HeroScreenProps extends PropsWithChildren {
  /** Stays in view above the scrolling content. */
  toolbar?: ReactNode;
  hero: ReactNode;
}

/** A screen that starts with the dark green hero block instead of a header. */
export function HeroScreen({toolbar, hero, children}: HeroScreenProps): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollProps('onHero');
  const paddingBottom = useBottomPadding();
  const heroFill = {backgroundColor: colors.hero};
  return (
    <View style={styles.screen}>
      <HeroStatusBar />
      <View style={[styles.overscrollFill, heroFill]} />
      <View style={[heroFill, {paddingTop: insets.top}]}>{toolbar}</View>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[styles.growing, {backgroundColor: colors.background}]}>
        <View style={[styles.hero, heroFill]}>{hero}</View>
        <FadeIn style={[styles.growing, styles.body, {paddingBottom}]}>
          <SyncBanner />
          {children}
          <DisclaimerFooter />
        </FadeIn>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  overscrollFill: {position: 'absolute', top: 0, left: 0, right: 0, height: '50%'},
  growing: {flexGrow: 1},
  hero: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm},
  body: {gap: spacing.md, padding: spacing.lg},
});
