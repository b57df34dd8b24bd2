import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces `message` to screen readers when it changes. `aria-live` has no effect on iOS. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
