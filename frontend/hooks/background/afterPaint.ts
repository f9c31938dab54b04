const DELAY_MS = 150;

/** Runs upkeep once the change that called for it is on screen. Returns an effect's clean-up. */
export function afterPaint(upkeep: () => unknown): () => void {
  const timer = setTimeout(upkeep, DELAY_MS);
  return () => clearTimeout(timer);
}
