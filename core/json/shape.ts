export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

/** A check for before parsing: megabytes of nothing but brackets would take seconds, and gigabytes. */
export function hasMoreBracketsThan(limit: number, json: string): boolean {
  return json.length > limit && json.split(/[[{]/, limit + 2).length > limit + 1;
}
