import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Row} from './layout/Row';

/** A section title. `children`, such as a TextButton or a Badge, appear at the end of its line. */
export function SectionHeader({title, children}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <Row isWrapping style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: MIN_TOUCH_SIZE, alignContent: 'center', marginBottom: -spacing.xs},
  title: {flexShrink: 1},
});
