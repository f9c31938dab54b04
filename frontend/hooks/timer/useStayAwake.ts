import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useIsForeground } from '../device/useIsForeground';

export function useStayAwake(isWanted: boolean): void {
  // A browser drops the lock when the page is hidden, so it is taken again on each return.
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isWanted || !isForeground) return undefined;
    // A device that is saving its battery may refuse, and the timer is right regardless.
    const lock = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void lock.then((isHeld) => (isHeld ? deactivateKeepAwake() : undefined));
  }, [isWanted, isForeground]);
}
