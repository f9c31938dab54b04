/** A stretch of time, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** What is left of `spans` once each of `taken` is cut out, with a margin on both its sides. */
export function subtract(
  spans: readonly Span[],
  taken: readonly Span[],
  margin: number,
): readonly Span[] {
  return taken.reduce((left, { start, end }) => {
    const cut = { start: start - margin, end: end + margin };
    if (!left.some((span) => overlaps(span, cut))) return left;
    return left
      .flatMap((span) => [
        { start: span.start, end: Math.min(span.end, cut.start) },
        { start: Math.max(span.start, cut.end), end: span.end },
      ])
      .filter((span) => span.start < span.end);
  }, spans);
}
