/** Typed text as an optional field stores it: trimmed, and null when nothing is left. */
export function nullIfBlank(typed: string | null): string | null {
  return typed?.trim() || null;
}
