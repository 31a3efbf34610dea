import { getCalendarDate, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../app-dependencies';
import { useMembership } from '../session/membership-context';

const POLL_INTERVAL_MILLISECONDS = 15_000;

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, POLL_INTERVAL_MILLISECONDS);
  // Timers do not run while the app is in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the date in the business's time zone, and re-renders only when that date changes. */
export function useToday(): CalendarDate {
  const { getCurrentTime } = useDependencies();
  const { timeZone } = useMembership().business;
  return useSyncExternalStore(subscribeToClock, () => getCalendarDate(getCurrentTime(), timeZone));
}
