import isEqual from 'fast-deep-equal';

/**
 * What a form changed since it opened. Saving only that keeps whatever another device changed in
 * the other fields meanwhile.
 */
export function changedFields<Fields extends object>(
  opened: Partial<Fields> | undefined,
  saved: Fields,
): Partial<Fields> {
  const changed = Object.entries(saved).filter(
    ([name, value]) => !isEqual(value, opened?.[name as keyof Fields]),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
