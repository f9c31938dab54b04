/** Outside text as one storable line of at most `maxLength`, cut between words where it can be. */
export function shorten(text: string, maxLength: number): string {
  const line = text
    .normalize()
    .replace(/[\s\p{Control}\p{Surrogate}]+/gu, ' ')
    .trim();
  if (line.length <= maxLength) return line;

  const lastSpace = line.lastIndexOf(' ', maxLength - 1);
  const kept = line.slice(0, lastSpace > maxLength / 2 ? lastSpace : maxLength - 1);
  return `${kept.replace(/[\s,:;&([–—\u200d\p{Surrogate}-]{1,4}$/u, '')}…`;
}
