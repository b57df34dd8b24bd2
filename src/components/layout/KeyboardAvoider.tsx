import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext, type PropsWithChildren, type ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';

/** Shrinks a screen above the keyboard. Edge-to-edge Android does not resize the window either. */
export function KeyboardAvoider({children}: PropsWithChildren): ReactElement {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.container}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
