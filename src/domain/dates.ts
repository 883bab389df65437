import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

/** Returns "5 Jan", with the year if it is not the current one. Accepts a date or a timestamp. */
export function formatShortDate(isoText: string): string {
  const date = parseISO(isoText);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'HH:mm');
}

export function formatDateTime(timestamp: string): string {
  return `${formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns "Just now", "4 min ago", "3 h ago", "Yesterday" or the date. */
export function formatElapsedTime(timestamp: string): string {
  const date = parseISO(timestamp);
  const ageMinutes = differenceInMinutes(Date.now(), date);
  if (ageMinutes < 1) {
    return 'Just now';
  }
  if (ageMinutes < 60) {
    return `${ageMinutes} min ago`;
  }
  if (isToday(date)) {
    return `${Math.floor(ageMinutes / 60)} h ago`;
  }
  return isYesterday(date) ? 'Yesterday' : formatShortDate(timestamp);
}
