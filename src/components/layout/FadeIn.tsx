import {useEffect, useState, type PropsWithChildren, type ReactElement} from 'react';
import {Animated, type StyleProp, type ViewStyle} from 'react-native';

const FADE_DURATION_MS = 220;

export function FadeIn({
  style,
  children,
}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return <Animated.View style={[style, {opacity}]}>{children}</Animated.View>;
}
