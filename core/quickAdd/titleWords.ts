import { TIME_UNIT } from './durations';
import { fold, spanOf, type Span } from './line';

const LABELS = `p pp pg page ch chap chapter ex exercise q qu qn question problem no number unit
  section part act scene verse line task slide room period level grade module`.split(/\s+/);
const MONTHS = `jan january feb february mar march apr april may jun june jul july aug august sep
  sept september oct october nov november dec december`.split(/\s+/);

const LABEL = String.raw`(?:\b(?:${LABELS.join('|')})s?\.?|[#§])\s?`;
const NUMBERS = String.raw`\d+[a-z]?(?:[-–/.:,&]\d+[a-z]?)*\b`;
// In "questions 45m" and "slides 20 jan" the number is not the label's; in "ch 3 jan 20" it is.
const HAS_UNIT = String.raw`[\d:.]+\s?(?:m\b|${TIME_UNIT})`;
const HAS_MONTH = String.raw`\d+\s(?:${MONTHS.join('|')})\b(?!\s\d\d?(?:st|nd|rd|th)?(?:\s|$))`;
const OWN_NUMBERS = `(?!${HAS_UNIT}|${HAS_MONTH})${NUMBERS}`;
const NUMBERED = `(?:${LABEL}|(?<!next )\\blesson )${OWN_NUMBERS}(?: (?:and|&) ${OWN_NUMBERS})*`;
const QUOTED = '["“][^"”]*["”]';
const WEB_ADDRESS = String.raw`\b(?:https?://|www\.)\S+`;

const ORDINAL = String.raw`\b\d\d?(?:st|nd|rd|th) (?:period|hour|block|lesson|draft|grade|century)\b`;

const TITLE_WORDS = new RegExp([QUOTED, WEB_ADDRESS, ORDINAL, NUMBERED].join('|'), 'g');
// Only their case tells these from a weekday, and from the subjects IT and RE.
const CASED_WORDS = /\bSAT\b|\b(?:Bloody|Black|Palm|Cyber) [A-Z][a-z]+day\b|(?<= )it\b|\b[Rr]e-/g;

/** What always stays in the title: page and exercise numbers, quotations and web addresses. */
export function findTitleWords(typed: string): Span[] {
  return [...fold(typed).matchAll(TITLE_WORDS), ...typed.matchAll(CASED_WORDS)].map(spanOf);
}
