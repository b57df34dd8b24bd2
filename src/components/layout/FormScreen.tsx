import type {PropsWithChildren, ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';
import {FooterBar} from './FooterBar';
import {KeyboardAvoider} from './KeyboardAvoider';

interface FormScreenProps extends PropsWithChildren {
  /** The buttons that stay above the keyboard. */
  footer: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}

export function FormScreen({footer, scrollViewRef, children}: FormScreenProps): ReactElement {
  return (
    <KeyboardAvoider>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <FooterBar>{footer}</FooterBar>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});
