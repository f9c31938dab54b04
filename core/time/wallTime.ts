/** A time as the clock on the wall shows it, from `00:00` to `23:59`. It sorts as text. */
export type WallTime = string;

export function isWallTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function minutesIntoDay(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function wallTimeOf(minutesIntoDay: number): WallTime {
  return [Math.floor(minutesIntoDay / 60), minutesIntoDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
