import { MINUTES_PER_HOUR } from '../../domain/time';

export const SECONDS_PER_MINUTE = 60;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `totalSeconds` like "09:05", or like "1:09:05" from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = padTwoDigits(totalMinutes % MINUTES_PER_HOUR);
  const seconds = padTwoDigits(totalSeconds % SECONDS_PER_MINUTE);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes}:${seconds}`;
}
