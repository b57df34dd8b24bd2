import {useWindowDimensions} from 'react-native';

/** Returns the window's width divided by the font scale: large text has the effect of a narrow phone. */
export function useTextScaledWidth(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}
