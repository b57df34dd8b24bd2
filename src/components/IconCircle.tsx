import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, TONE_COLORS, type Tone} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {Icon, type IconName} from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({icon, tone = 'positive', size = 44}: IconCircleProps): ReactElement {
  const {colors} = useAppTheme();
  const {foreground, container} = TONE_COLORS[tone];
  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor: colors[container]}]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.round},
});
