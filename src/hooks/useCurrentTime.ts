import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns Unix time in ms, refreshed every minute and when the app returns to the foreground. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const refreshTime = (): void => setNowMs(Date.now());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return nowMs;
}
