import {useEffect, useMemo, useState, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FadeIn} from '../components/layout/FadeIn';
import {Notice} from '../components/Notice';
import {radii, spacing, TONE_COLORS, type Tone} from '../constants/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useAppTheme} from '../hooks/useAppTheme';
import {createRequiredContext} from './createRequiredContext';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  tone: Tone;
}

interface ToastActions {
  showToast(message: string, tone?: Tone): void;
}

const [ToastContext, useToast] = createRequiredContext<ToastActions>('Toast');
export {useToast};

/** Covers the header, where it hides no figure and neither the keyboard nor a footer hides it. */
function ToastBanner({message, tone}: Toast): ReactElement {
  const {colors} = useAppTheme();
  useAnnouncement(message);
  const top = useSafeAreaInsets().top + spacing.xs;
  const frameColors = {
    backgroundColor: colors[TONE_COLORS[tone].container],
    borderColor: colors[TONE_COLORS[tone].foreground],
    boxShadow: `0 4px 16px -4px ${colors.backdrop}`,
  };
  return (
    <FadeIn style={[styles.banner, {top}]}>
      <View accessible role="alert" style={[styles.frame, frameColors]}>
        <Notice message={message} tone={tone} />
      </View>
    </FadeIn>
  );
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({showToast: (message, tone = 'neutral') => setToast({message, tone})}),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <ToastBanner key={toast.message} {...toast} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  banner: {position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'none'},
  frame: {paddingVertical: spacing.xs, borderRadius: radii.input, borderWidth: 1},
});
