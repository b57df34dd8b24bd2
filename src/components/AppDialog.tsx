import type {PropsWithChildren, ReactElement} from 'react';
import {Modal, ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Dialog} from 'react-native-paper';
import {radii, spacing} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {AppText} from './AppText';

const MAX_HEIGHT_FRACTION = 0.85;

interface AppDialogProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
}

/** Shown while mounted. Unlike a portal, the modal keeps screen readers out of the screen below. */
export function AppDialog({title, onDismiss, children}: AppDialogProps): ReactElement {
  const {colors} = useAppTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, {maxHeight, borderColor: colors.border}]}>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {borderRadius: radii.sheet, borderWidth: 1},
  // Dialog gives its first child a top margin, which the content's padding replaces.
  scrollView: {marginTop: 0},
  content: {gap: spacing.md, padding: spacing.xl},
});
