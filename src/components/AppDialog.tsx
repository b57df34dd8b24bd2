import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {radii, spacing} from '../constants/theme';
import {AppText} from './AppText';

interface AppDialogProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
}

/** Shown while mounted. `children` render in a portal, without the screen's navigation context. */
export function AppDialog({title, onDismiss, children}: AppDialogProps): ReactElement {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-label={title}
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {maxHeight: '85%', borderRadius: radii.sheet},
  // Dialog gives its first child a top margin, which the content's padding replaces.
  scrollView: {marginTop: 0},
  content: {gap: spacing.md, padding: spacing.xl},
});
