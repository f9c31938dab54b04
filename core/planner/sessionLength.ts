/** Anything shorter is a scrap, which is planned only when it is all that is left. */
export const SHORTEST_SESSION = 15;

export function upToFive(minutes: number): number {
  return Math.ceil(minutes / 5) * 5;
}

/**
 * How many of the minutes `left` to take as one session: as near to `wanted` as `room` allows,
 * without being a scrap or leaving one. Zero when there is no such length.
 */
export function sessionLength(left: number, wanted: number, room: number): number {
  const canSplit = left >= 2 * SHORTEST_SESSION;
  if (left <= room && (left <= wanted || !canSplit)) return left;
  const length = Math.min(wanted, room, left - SHORTEST_SESSION);
  return length >= SHORTEST_SESSION ? length : 0;
}

/** The round length that splits work evenly: 90 minutes are 45 and 45, not 60 and 30. */
export function evenLength(left: number, longest: number): number {
  const share = left / Math.ceil(left / longest);
  return Math.min(longest, Math.max(SHORTEST_SESSION, upToFive(share)));
}

export function firstSessionLength(left: number, longest: number): number {
  return sessionLength(left, evenLength(left, longest), Infinity);
}
