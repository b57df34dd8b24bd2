import {useMemo, useState, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {createRequiredContext} from './createRequiredContext';

const TOAST_DURATION_MS = 5000;
const HEADER_CLEARANCE = 52;

interface Toast {
  showToast(message: string): void;
}

const [ToastContext, useToast] = createRequiredContext<Toast>('Toast');
export {useToast};

/** Shows toasts at the top of the screen, where neither the keyboard nor a footer covers them. */
export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);
  const toast = useMemo(() => ({showToast: setMessage}), []);

  return (
    <ToastContext value={toast}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          role="alert"
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(null)}
          elevation={4}
          style={[styles.toast, {borderColor: colors.neutral}]}
          wrapperStyle={[styles.wrapper, {top: insets.top + HEADER_CLEARANCE}]}>
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {bottom: 'auto'},
  toast: {borderRadius: radii.button, borderWidth: 1, pointerEvents: 'none'},
});
