import { submissionEntity } from '../records/submission';
import type { PlainDate } from '../time/plainDate';
import { DAY, MINUTE } from '../time/units';
import type { WallTime } from '../time/wallTime';
import { todayOf, wallTimeAt, type Clock } from '../time/zone';
import { findDays } from './days';
import { findDurations } from './durations';
import { cover, hasWords, HIDDEN, spanOf, type Phrase, type Span } from './line';
import { findTimes } from './times';

export const NEXT_CLASS = Symbol('next class');

export interface Phrases {
  day?: Phrase<PlainDate | typeof NEXT_CLASS>;
  time?: Phrase<WallTime>;
  estimate?: Phrase<number>;
}

type Kind = keyof Phrases;
type Candidates = { [K in Kind]-?: NonNullable<Phrases[K]>[] };

const NEXT_CLASS_WORDS = /\bnext +(?:class|lesson|lecture)\b/g;
const DUE_LEAD_IN =
  /(?:\b(?:due|deadline):? )?(?:\b(?:by|on|for|at|before|until|till) |@ ?)?(?:\bthe )?$/;
const LEAD_INS: Record<Kind, RegExp> = {
  day: DUE_LEAD_IN,
  time: DUE_LEAD_IN,
  estimate: /(?:\b(?:takes|for|est) )?(?:\b(?:about|around|approx) |~ ?)?$/,
};

/** "The sun", "notes from Monday", "Friday's quiz", "1/2 + 3/4". */
function isTitleDay(line: string, { start, end }: Span): boolean {
  return (
    /\bthe s(?:un|at)$/.test(line.slice(0, end)) ||
    /(?:\b(?:from|of|about|since|every|x) |[+=×÷*] ?)$/.test(line.slice(0, start)) ||
    /^['’-][a-z]/.test(line.slice(end))
  );
}

function findCandidates(line: string, clock: Clock, isDayFirst: boolean): Candidates {
  const times = findTimes(line);
  const durations = findDurations(line);
  const isDelay = ({ start }: Span): boolean => /\bin $/.test(line.slice(0, start));
  const delays = durations.filter((phrase) => isDelay(phrase) && phrase.value * MINUTE < DAY);
  // A bare number stays readable, since the "20" of "at 20 jan" is not a time after all.
  const clockTimes = times.filter(({ start, end }) => /\D/.test(line.slice(start, end)));
  const rest = cover(line, [...clockTimes, ...durations], HIDDEN);

  return {
    day: [
      ...findDays(rest, todayOf(clock), isDayFirst).filter((day) => !isTitleDay(line, day)),
      ...[...line.matchAll(NEXT_CLASS_WORDS)].map((match): Phrase<typeof NEXT_CLASS> => ({
        ...spanOf(match),
        value: NEXT_CLASS,
        isAmbiguous: false,
      })),
    ],
    time: [
      ...times,
      ...delays.map((delay) => ({
        ...delay,
        start: delay.start - 'in '.length,
        value: wallTimeAt(clock.now + delay.value * MINUTE, clock.zone),
      })),
    ],
    estimate: durations.filter(
      (phrase) =>
        !isDelay(phrase) && submissionEntity.fields.estimateMinutes.isValidSync(phrase.value),
    ),
  };
}

/** Reads from the right, since the title comes first: of each kind, the last phrase counts. */
export function findPhrases(line: string, clock: Clock, isDayFirst: boolean): Phrases {
  const candidates = Object.entries<Phrase[]>(findCandidates(line, clock, isDayFirst))
    .flatMap(([kind, phrases]) => phrases.map((phrase) => ({ ...phrase, kind: kind as Kind })))
    .sort((a, b) => b.end - a.end || a.start - b.start);

  const chosen: Partial<Record<Kind, Phrase>> = {};
  let unreadEnd = line.length;
  for (const { kind, ...phrase } of candidates) {
    if (chosen[kind] || phrase.end > unreadEnd) continue;
    const [leadIn = ''] = LEAD_INS[kind].exec(line.slice(0, phrase.start)) ?? [];
    const isInTitle = phrase.isAmbiguous && hasWords(line.slice(phrase.end, unreadEnd));
    if (isInTitle && !leadIn.startsWith('due')) continue;
    unreadEnd = phrase.start - leadIn.length;
    chosen[kind] = { ...phrase, start: unreadEnd };
  }
  return chosen as Phrases;
}
