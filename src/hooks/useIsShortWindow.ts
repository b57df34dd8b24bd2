import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** Whether a screen must drop secondary content to keep its main action in view. */
export function useIsShortWindow(): boolean {
  const {height, fontScale} = useWindowDimensions();
  // About half of a screen's height is text.
  return height < (MIN_TALL_WINDOW_HEIGHT * (1 + fontScale)) / 2;
}
