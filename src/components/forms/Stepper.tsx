import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Row} from '../layout/Row';

interface StepperProps {
  label: string;
  /** `null` until the user sets it. */
  count: number | null;
  maximumCount: number;
  onChange(count: number): void;
}

export function Stepper({label, count, maximumCount, onChange}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const stepTo = (nextCount: number): void =>
    onChange(Math.min(maximumCount, Math.max(0, nextCount)));
  return (
    <Row isWrapping>
      <AppText aria-hidden variant="bodyLarge">
        {label}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={t('forms.decrease', {label})}
          color="positive"
          backgroundColor="positiveContainer"
          disabled={count === 0}
          onPress={() => stepTo((count ?? 0) - 1)}
        />
        <View
          accessible
          role="group"
          aria-live="polite"
          aria-label={`${label}: ${count ?? t('forms.notSet')}`}
          style={styles.count}>
          <AppText variant="title" align="center">
            {count ?? '–'}
          </AppText>
        </View>
        <IconButton
          icon="plus"
          label={t('forms.increase', {label})}
          color="positive"
          backgroundColor="positiveContainer"
          disabled={count === maximumCount}
          onPress={() => stepTo((count ?? 0) + 1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  count: {minWidth: spacing.xxl},
});
