import { wallTimeOf, type WallTime } from '../time/wallTime';
import { spanOf, type Phrase } from './line';

interface TimeForm {
  pattern: RegExp;
  isAmbiguous: boolean;
  read: (hour: string, minute: string, half?: string) => WallTime;
}

const LAST_MINUTE = '23:59';

function at(hour: number, minute: string): WallTime {
  return wallTimeOf(hour * 60 + Number(minute));
}

/** Nothing is due at five in the morning, and "11:59" is always the night's. */
function likeliestTime(hour: string, minute: string): WallTime {
  const isLate = /^[1-6]$/.test(hour) || `${hour}:${minute}` === '11:59';
  return at(Number(hour) + (isLate ? 12 : 0), minute);
}

const FORMS: TimeForm[] = [
  {
    pattern: /(?<![\w:.])(0?[1-9]|1[0-2])(?:[:.]?([0-5]\d))?\s?([ap])(?:m\b|\.m\.?)/g,
    isAmbiguous: false,
    read: (hour, minute, half) => at((Number(hour) % 12) + (half === 'p' ? 12 : 0), minute),
  },
  {
    pattern: /(?<=(?:night|evening) (?:at |by )?)([7-9]|1[01])(?::([0-5]\d))?\b/g,
    isAmbiguous: true,
    read: (hour, minute) => at(Number(hour) + 12, minute),
  },
  { pattern: /(?<![\w:.])([01]?\d|2[0-3]):([0-5]\d)\b/g, isAmbiguous: true, read: likeliestTime },
  {
    pattern: /(?<=\bat |@ ?)([01]?\d|2[0-3])(?:\.([0-5]\d))?\b/g,
    isAmbiguous: true,
    read: likeliestTime,
  },
  { pattern: /\b([1-9]|1[0-2]) ?o['’]? ?clock\b/g, isAmbiguous: true, read: likeliestTime },
  { pattern: /\b(?:12 ?)?(?:noon|midday)\b/g, isAmbiguous: true, read: () => '12:00' },
  // "Friday midnight" is the end of Friday, where chrono would give its start.
  {
    pattern: /\b(?:midnight|eod|end of (?:the )?day)\b/g,
    isAmbiguous: true,
    read: () => LAST_MINUTE,
  },
];

/** "At 10 tonight" is 22:00, and so is "at 10 today" once the morning's has passed. */
export function timeOnDay(
  time: WallTime,
  words: { time: string; day: string },
  now: WallTime,
): WallTime {
  const isAtNight = /night|nite|evening/.test(words.day);
  if (isAtNight && /^(?:00|12):00/.test(time)) return LAST_MINUTE;
  const mayBeLater = time < '12:00' && !/(?<![:.\d])0\d|\d\s?a/.test(words.time);
  const isLater = mayBeLater && (isAtNight || (words.day.includes('today') && time <= now));
  return isLater ? at(Number(time.slice(0, 2)) + 12, time.slice(3)) : time;
}

export function findTimes(line: string): Phrase<WallTime>[] {
  return FORMS.flatMap(({ pattern, isAmbiguous, read }) =>
    [...line.matchAll(pattern)].map((match) => {
      const [, hour = '', minute = '00', half] = match;
      return { ...spanOf(match), value: read(hour, minute, half), isAmbiguous };
    }),
  );
}
