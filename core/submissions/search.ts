import { perRecord } from '../records/perRecord';
import type { Submission } from '../records/submission';
import { subjectKey } from '../subjects/subjectKey';

export interface Search {
  query: string;
  subject: string | null;
}

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const KATAKANA_TO_HIRAGANA = -0x60;

/** Drops case, accents, width and the kind of kana. Japanese voicing marks stay: they change the word. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}

const searchable = perRecord(({ title, subject, notes }: Submission) => ({
  text: fold([title, subject, notes].join('\n')),
  subject: subjectKey(subject ?? ''),
}));

/** The submissions in the subject that hold every word of the query, in their given order. */
export function searchSubmissions(
  submissions: readonly Submission[],
  { query, subject }: Search,
): Submission[] {
  const words = fold(query).split(/\s+/);
  const wantedSubject = subject === null ? null : subjectKey(subject);
  return submissions.filter((submission) => {
    const found = searchable(submission);
    return (
      (wantedSubject ?? found.subject) === found.subject &&
      words.every((word) => found.text.includes(word))
    );
  });
}
