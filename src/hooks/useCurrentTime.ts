import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../contexts/ServicesContext';

const TICK_INTERVAL_MS = 60_000;

/** Returns the current time, and renders again each minute and on return to the foreground. */
export function useCurrentTime(): Date {
  const {getCurrentTime} = useServices();
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const interval = setInterval(incrementTickCount, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', incrementTickCount);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return getCurrentTime();
}
