import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/layout/Row';
import {TextButton} from '../../components/TextButton';
import {spacing} from '../../constants/theme';

interface AuthPromptProps {
  question: string;
  actionLabel: string;
  onPress(): void;
}

/** A question and the link that leads to the other auth screen. */
export function AuthPrompt({question, actionLabel, onPress}: AuthPromptProps): ReactElement {
  return (
    <Row isWrapping style={styles.row}>
      <AppText color="textSecondary">{question}</AppText>
      <TextButton label={actionLabel} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center', columnGap: spacing.xs},
});
