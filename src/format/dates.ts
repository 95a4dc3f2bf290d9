import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Formats a timestamp for notes: "08 Jan 2027 08:15". */
export function formatDateTime(timeMs: number): string {
  return format(timeMs, 'dd MMM yyyy HH:mm');
}

/** Formats a recent timestamp: "today 08:14", "yesterday 19:40" or "5 Jan 08:14". */
export function formatRecentTime(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0) return format(timeMs, "'today' HH:mm");
  if (dayCount === 1) return format(timeMs, "'yesterday' HH:mm");
  return format(timeMs, 'd MMM HH:mm');
}
