import { parseISO } from 'date-fns/parseISO';

/** `clockOffsetMs` is the server's clock minus the device's, which may be set wrong. */
export type WithClockOffset<Response> = Response & { clockOffsetMs: number };

/** Call it when `response` arrives. Latency makes a countdown end late, never early. */
export function addClockOffset<Response extends { serverTime: string }>(
  response: Response,
): WithClockOffset<Response> {
  const clockOffsetMs = parseISO(response.serverTime).getTime() - Date.now();
  return { ...response, clockOffsetMs };
}

/** Returns the time of the device's clock at which the server's clock reaches `timestamp`. */
export function convertToDeviceTimeMs(
  timestamp: string,
  clockOffsetMs: number,
): number {
  return parseISO(timestamp).getTime() - clockOffsetMs;
}

/** Returns the two largest units: "2 d 4 h", "3 h 12 min" or "4 min 9 s". */
export function formatCountdown(totalSeconds: number): string {
  const totalMinutes = Math.floor(totalSeconds / 60);
  const totalHours = Math.floor(totalMinutes / 60);
  const totalDays = Math.floor(totalHours / 24);
  if (totalDays > 0) {
    return `${totalDays} d ${totalHours % 24} h`;
  }
  if (totalHours > 0) {
    return `${totalHours} h ${totalMinutes % 60} min`;
  }
  return totalMinutes > 0
    ? `${totalMinutes} min ${totalSeconds % 60} s`
    : `${totalSeconds} s`;
}
