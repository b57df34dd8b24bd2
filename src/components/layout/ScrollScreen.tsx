import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';
import {DisclaimerFooter} from '../DisclaimerFooter';
import {SyncBanner} from '../sync/SyncBanner';
import {KeyboardAvoider} from './KeyboardAvoider';
import {useBottomPadding} from './useBottomPadding';
import {useScrollProps} from './useScrollProps';

/** The body of a signed-in screen: the sync banner, then spaced cards, with pull to refresh. */
export function ScrollScreen({
  hasDisclaimer = false,
  children,
}: PropsWithChildren<{hasDisclaimer?: boolean}>): ReactElement {
  const scrollProps = useScrollProps();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoider>
      <ScrollView {...scrollProps} contentContainerStyle={[styles.content, {paddingBottom}]}>
        <SyncBanner />
        {children}
        {hasDisclaimer && <DisclaimerFooter />}
      </ScrollView>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
