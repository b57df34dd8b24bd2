import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../constants/theme';
import {useServices} from '../../contexts/ServicesContext';
import {useAppTheme} from '../../hooks/useAppTheme';
import {AppText} from '../AppText';
import {Caption} from '../Caption';
import {Row} from '../layout/Row';
import {ProgressBar} from '../ProgressBar';

const THUMB_SIZE = 26;

interface SliderFieldProps {
  label: string;
  value: number;
  valueText: string;
  maximum: number;
  step: number;
  onChange(value: number): void;
}

/** A slider from 0 to `maximum`, with a haptic tick at each step. */
export function SliderField({
  label,
  value,
  valueText,
  maximum,
  step,
  onChange,
}: SliderFieldProps): ReactElement {
  const {colors} = useAppTheme();
  const {haptics} = useServices();

  function changeValue(nextValue: number): void {
    if (nextValue !== value) {
      haptics.trigger('selection');
      onChange(nextValue);
    }
  }

  return (
    <View>
      <Row isWrapping>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="title">{valueText}</AppText>
      </Row>
      <View style={styles.control}>
        <View style={styles.track}>
          <ProgressBar fraction={value / maximum} />
        </View>
        <Slider
          // The native slider ignores the `aria-` props.
          accessibilityLabel={label}
          accessibilityValue={{min: 0, max: maximum / step, now: value / step, text: valueText}}
          value={value}
          maximumValue={maximum}
          step={step}
          tapToSeek
          onValueChange={changeValue}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.primary}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
        />
      </View>
      <Row style={styles.scale}>
        <Caption aria-hidden>0</Caption>
        <Caption aria-hidden>{maximum}</Caption>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {justifyContent: 'center'},
  track: {position: 'absolute', left: 0, right: 0},
  slider: {height: MIN_TOUCH_SIZE},
  scale: {marginTop: -spacing.sm, marginBottom: spacing.xs, pointerEvents: 'none'},
});
