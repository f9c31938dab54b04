/** A stretch of the typed line. Every step keeps the line's length, so that spans stay valid. */
export interface Span {
  start: number;
  end: number;
}

/** Words that may give a day, a time or an estimate. */
export interface Phrase<Value = unknown> extends Span {
  value: Value;
  /** Titles use these words too ("sat prep", "5 minute talk"), so no title word may follow them. */
  isAmbiguous: boolean;
}

/** Stands in for text that no later step may read, or read across. */
export const HIDDEN = '\uFFFC';

const PUNCTUATION = String.raw`\s,;:\-–—、。`;
const WORD = new RegExp(`[^${PUNCTUATION}.!?()]`);
const CUT = `${HIDDEN}[${HIDDEN}${PUNCTUATION}]*`;
const GAP = new RegExp(`[${PUNCTUATION}]*(?:\\(${CUT}\\)|${CUT})[.!?]*`, 'g');

/** Lower case, without accents or full-width forms. */
export function fold(text: string): string {
  return text.replace(/[^a-z0-9 ]/g, (char) => {
    const plain = char
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .normalize()
      .toLowerCase();
    return plain.length === 1 ? plain : char;
  });
}

export function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function cover(line: string, spans: readonly Span[], filler: string): string {
  return spans.reduce(
    (text, { start, end }) => text.slice(0, start) + filler.repeat(end - start) + text.slice(end),
    line,
  );
}

export function hasWords(text: string): boolean {
  return WORD.test(text);
}

/** The text that these spans leave, without the punctuation that set them apart. */
export function without(text: string, spans: readonly Span[]): string {
  return cover(text, spans, HIDDEN).replace(GAP, ' ').replace(/\s+/g, ' ').trim();
}
