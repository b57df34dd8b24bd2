import {useRef, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

/** Less than the distance at which either platform starts to scroll. */
const DRAG_THRESHOLD = 4;

interface HorizontalDragAreaProps extends PropsWithChildren {
  /** Called for a tap and during a drag, with x measured from the area's left edge. */
  onPoint(x: number): void;
}

/**
 * Reports taps and horizontal drags, and leaves vertical drags to the enclosing scroll view.
 * A view chooses whether to block native scrolling only when it becomes the responder. So the
 * inner view takes each touch without blocking, and the outer view takes over a horizontal drag.
 */
export function HorizontalDragArea({onPoint, children}: HorizontalDragAreaProps): ReactElement {
  const touchStart = useRef({pageX: 0, pageY: 0, locationX: 0});

  function recordTouchStart({nativeEvent: {pageX, pageY, locationX}}: GestureResponderEvent): void {
    touchStart.current = {pageX, pageY, locationX};
  }

  function isHorizontalDrag({nativeEvent}: GestureResponderEvent): boolean {
    const distanceX = Math.abs(nativeEvent.pageX - touchStart.current.pageX);
    const distanceY = Math.abs(nativeEvent.pageY - touchStart.current.pageY);
    return distanceX > DRAG_THRESHOLD && distanceX > distanceY;
  }

  // On Android, locationX changes its origin when the touch moves over another view.
  function reportPoint({nativeEvent}: GestureResponderEvent): void {
    onPoint(touchStart.current.locationX + nativeEvent.pageX - touchStart.current.pageX);
  }

  /** Returning `true` from `onResponderGrant` blocks native scrolling. */
  function startDrag(event: GestureResponderEvent): boolean {
    reportPoint(event);
    return true;
  }

  return (
    <View
      style={styles.area}
      onMoveShouldSetResponder={isHorizontalDrag}
      onResponderGrant={startDrag}
      onResponderMove={reportPoint}
      onResponderTerminationRequest={() => false}>
      <View
        style={styles.area}
        onStartShouldSetResponder={() => true}
        onResponderGrant={recordTouchStart}
        onResponderRelease={reportPoint}>
        <View style={[styles.area, styles.content]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  content: {pointerEvents: 'none'},
});
