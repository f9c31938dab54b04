import type { ClassSlot } from '../records/classSlot';
import { TIME_UNIT } from './durations';
import { fold, hasWords, spanOf, type Span } from './line';

export interface Mention extends Span {
  subject: string;
}

/** Each names the one subject that has a word beginning with it, or has it as its initials. */
const SHORT_NAMES =
  `alg algebra bio biology calc calculus chem chemistry comp cs dt econ economics eng
  english french geo geog geography german gov hist history lit math maths pe phil phys physics
  psych psychology rs sci science soc spanish stat stats`.split(/\s+/);
const SHORT_NAME = new RegExp(
  `\\b(art hist|${SHORT_NAMES.join('|')})(?: (?:sci|lit|lang))?\\b`,
  'g',
);

// With these, the name is part of the title's sentence: "history of jazz", "essay on art".
const JOINED_AFTER = /^(?:[^\s,:の]| (?:of|and|in|&) )/;
const JOINED_BEFORE = /(?:[^\s,(]|\b(?:of|on|in|into|to|and|about|the|from) )$/;
const TAG_BEFORE = /(?:#|\bfor )$/;

// "Spanish 1/20" and "English 10 mins" do not name Spanish 1 and English 10.
const NUMBER_SUFFIX = String.raw`(?<=\d)(?:[./:-]\d| ${TIME_UNIT})`;

function namePattern(subject: string): RegExp {
  const letters = [...fold(subject).replace(/\s/g, '')];
  const name = letters.map((letter) => letter.replace(/[$()*+.?[\\\]^{|}]/, '\\$&')).join(' *');
  return new RegExp(`(?<![a-z0-9])${name}(?!(?<=[a-z0-9])[a-z0-9]|${NUMBER_SUFFIX})`, 'g');
}

function answersTo(subject: string, shortName: string): boolean {
  const words = fold(subject)
    .split(/[^a-z]+/)
    .filter((word) => word !== '' && word !== 'and');
  if (shortName.length === 2) return words.map((word) => word[0]).join('') === shortName;
  const stems = shortName.replace(/\b(math|stat|psyc)\w+/, '$1').split(' ');
  return stems.every((stem) => words.some((word) => word.startsWith(stem)));
}

/** Returns the subject that `shortName` abbreviates, or undefined if it is unknown or ambiguous. */
function resolveShortName(
  shortName: string,
  subjects: readonly string[],
  classes: readonly ClassSlot[],
): string | undefined {
  const matches = subjects.filter((subject) => answersTo(subject, shortName));
  const timetabled = matches.filter((subject) => classes.some((slot) => slot.subject === subject));
  const candidates = timetabled.length > 0 ? timetabled : matches;
  if (candidates.length === 1) return candidates[0];
  // "hist" resolves to History, because Art History matches only by containing that word.
  return candidates.find((subject) =>
    candidates.every((other) => fold(other).split(' ').includes(fold(subject))),
  );
}

/** Where the line names one of the student's subjects, from the left; the longest name wins. */
export function findMentions(
  line: string,
  subjects: readonly string[],
  classes: readonly ClassSlot[],
): Mention[] {
  const inFull = subjects
    .filter(hasWords)
    .flatMap((subject) =>
      [...line.matchAll(namePattern(subject))].map((match) => ({ ...spanOf(match), subject })),
    );
  const inShort = [...line.matchAll(SHORT_NAME)].flatMap((match) => {
    const subject = resolveShortName(match[0], subjects, classes);
    return subject ? { ...spanOf(match), subject } : [];
  });
  return [...inFull, ...inShort]
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ start }, at, all) => all.slice(0, at).every(({ end }) => end <= start));
}

/**
 * The subject of a title. Its name is a `label`, to be cut out, when it is tagged or stands apart
 * at either end; inside a sentence it stays.
 */
export function chooseSubject(
  title: string,
  mentions: readonly Mention[],
): { subject: string; label?: Span } | undefined {
  const ranked = mentions.map(({ subject, start, end }) => {
    const [before, after] = [title.slice(0, start), title.slice(end)];
    const tag = TAG_BEFORE.exec(before);
    const label = { start: tag?.index ?? start, end: after.startsWith('の') ? end + 1 : end };
    if (tag && (tag[0] === '#' || !hasWords(after))) return { rank: 0, subject, label };
    if (!hasWords(before) && !JOINED_AFTER.test(after)) return { rank: 1, subject, label };
    if (!hasWords(after) && !JOINED_BEFORE.test(before)) return { rank: 2, subject, label };
    return { rank: 3, subject };
  });
  return ranked.sort((a, b) => a.rank - b.rank)[0];
}
