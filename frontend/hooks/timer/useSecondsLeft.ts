import { useEffect, useState } from 'react';
import { SECOND } from '@foredue/core/time/units';
import { useIsForeground } from '../device/useIsForeground';

/** Redraws its component as each second passes. The time always comes from the clock, never a count. */
export function useSecondsLeft(msLeftAt: (now: number) => number): number {
  const [now, setNow] = useState(Date.now);
  const isForeground = useIsForeground();
  const msLeft = Math.max(0, msLeftAt(now));

  useEffect(() => {
    const nextChange = now + (msLeft % SECOND || SECOND);
    const isCounting = Math.max(0, msLeftAt(Infinity)) < msLeft;
    if (!isCounting || !isForeground) return undefined;
    const timer = setTimeout(() => setNow(Math.max(Date.now(), now + 1)), nextChange - Date.now());
    return () => clearTimeout(timer);
  }, [isForeground, msLeft, msLeftAt, now]);

  return Math.ceil(msLeft / SECOND);
}
