interface Tap {
  pageX: number;
  pageY: number;
  /** A browser's own count of the taps, at the speed that the student has set. */
  detail?: number;
}

interface Press {
  currentTarget: unknown;
  /** Absent when a browser's keyboard made the press. */
  nativeEvent?: Tap;
}

const DOUBLE_TAP = { ms: 350, points: 24 };

let last: (Tap & { control: unknown; time: number }) | undefined;

/** Whether this is the second half of a double tap whose first put another control under the finger. */
export function isStrayTap({ currentTarget: control, nativeEvent }: Press): boolean {
  if (!nativeEvent) return false;
  const { pageX, pageY, detail } = nativeEvent;
  const previous = last;
  last = { control, time: Date.now(), pageX, pageY };
  if (!previous || previous.control === control) return false;
  if (detail !== undefined) return detail === 2;
  const distance = Math.hypot(pageX - previous.pageX, pageY - previous.pageY);
  return last.time - previous.time < DOUBLE_TAP.ms && distance < DOUBLE_TAP.points;
}
