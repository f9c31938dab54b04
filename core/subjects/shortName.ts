// Scripts without spaces wrap between any two letters, so they always fit.
const WRAPS_ANYWHERE = /[\u3000-\u9fff\uac00-\ud7af]/;
const ABBREVIATION_LENGTH = 4;

/** A name for a narrow cell: words too long for a line are shortened, as "Chem" or "Phys Educ". */
export function shortName(subject: string, lettersPerLine: number): string {
  const length = Math.max(2, Math.min(ABBREVIATION_LENGTH, lettersPerLine));
  return subject
    .split(/\s+/)
    .map((word) =>
      [...word].length <= lettersPerLine || WRAPS_ANYWHERE.test(word)
        ? word
        : [...word].slice(0, length).join(''),
    )
    .join(' ');
}
