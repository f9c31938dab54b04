/** What an event says of its work. `closes` is the deadline only of work that is never `due`. */
export type Milestone = 'due' | 'closes' | 'other';

/** Moodle and Brightspace wrap the name of the work (`*`) in these, in the teacher's language. */
const PHRASES: Record<Milestone, string[]> = {
  other: [
    '* (?:opens|opens for submissions|opens for assessment|is due to be graded)',
    '* \\((?:quiz )?opens\\)',
    '* [-–] (?:available|availability starts|disponible|beschikbaar|disponível)',
    "* (?:öffnet|beginnt|opent|s[’']ouvre|abre|apre|开放|啟用|開始)",
    '(?:se abre|ouverture de|início de) *',
  ],
  due: [
    '* is due(?: \\(extension\\))?',
    '* [-–] (?:due|échéance|à rendre|vencimiento|prazo)',
    '* (?:ist fällig|doit être rendu|est dû|moet worden ingeleverd|jatuh tempo|已到期|は期限です。)',
    '* está marcado\\(a\\) para esta data',
    'vencimiento de *',
  ],
  closes: [
    '* (?:closes|should be completed)',
    '* \\((?:quiz )?closes\\)',
    '* [-–] (?:availability ends|fin de la disponibilité|la disponibilidad finaliza)',
    '* (?:schließt|endet|sluit|se ferme|se termine|cierra|chiude|关闭|關閉|終了)',
    '(?:se cierra|fermeture de|término de) *',
  ],
};

const PATTERNS = Object.entries(PHRASES).flatMap(([milestone, phrases]) =>
  phrases.map((phrase) => ({
    milestone: milestone as Milestone,
    pattern: new RegExp(`^${phrase.replace('*', '(.+)')}\\.?$`, 'i'),
  })),
);

/** "Essay is due" is the `due` milestone of "Essay". A plain title has no milestone. */
export function readSummary(summary: string): { title: string; milestone?: Milestone } {
  for (const { milestone, pattern } of PATTERNS) {
    const title = pattern.exec(summary)?.[1];
    if (title !== undefined) return { title, milestone };
  }
  return { title: summary };
}
