/** "45 min", "2 h", "1 h 30 min". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "04:59", or "1:30:00" from an hour up. */
export function formatCountdown(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(seconds >= 3600 ? 12 : 14, 19);
}
