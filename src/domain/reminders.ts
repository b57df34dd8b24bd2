import {toIsoDate, toLocalDate} from './dates';
import type {Holding} from './portfolio';
import {listUpcomingFixEnds, type UpcomingFixEnd} from './refinance';

const REMINDER_DAY_COUNTS = [180, 90, 30];
const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications, and Notifee on Android 50. */
const MAX_REMINDER_COUNT = 50;

export interface Reminder {
  id: string;
  upcomingFixEnd: UpcomingFixEnd;
  daysBeforeFixEnd: number;
  fireAt: Date;
}

function createReminders(upcomingFixEnd: UpcomingFixEnd): Reminder[] {
  const fixEnd = toLocalDate(upcomingFixEnd.fixEnd);
  return REMINDER_DAY_COUNTS.map(daysBeforeFixEnd => ({
    id: `${upcomingFixEnd.mortgage.id}:${daysBeforeFixEnd}`,
    upcomingFixEnd,
    daysBeforeFixEnd,
    fireAt: new Date(
      fixEnd.getFullYear(),
      fixEnd.getMonth(),
      fixEnd.getDate() - daysBeforeFixEnd,
      REMINDER_HOUR,
    ),
  }));
}

/** Returns the earliest reminders that fire after `now`, earliest first. */
export function listReminders(holdings: readonly Holding[], now: Date): Reminder[] {
  return listUpcomingFixEnds(holdings, toIsoDate(now))
    .flatMap(createReminders)
    .filter(reminder => reminder.fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
