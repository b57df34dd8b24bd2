import notifee, {EventType, type Event} from '@notifee/react-native';
import type {NotificationScheduler} from '../services/interfaces';

/**
 * Notifee reports a press in one of three ways, depending on the app's state, and possibly before
 * a screen has subscribed. Call this once at start-up; an early press waits for the first listener.
 */
export function observeNotificationPresses(): NotificationScheduler['subscribeToPresses'] {
  const listeners = new Set<() => void>();
  let hasUndeliveredPress = false;

  function deliverPress(): void {
    hasUndeliveredPress = listeners.size === 0;
    listeners.forEach(listener => listener());
  }

  function handleEvent({type}: Event): void {
    if (type === EventType.PRESS) {
      deliverPress();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.getInitialNotification().then(notification => {
    if (notification) {
      deliverPress();
    }
  }, console.warn);

  return listener => {
    listeners.add(listener);
    if (hasUndeliveredPress) {
      deliverPress();
    }
    return () => listeners.delete(listener);
  };
}
