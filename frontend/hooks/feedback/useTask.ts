import { useState } from 'react';
import { showFailure } from '@/store/feedback/thunks';
import { useAppDispatch } from '@/store/hooks';

export interface Task<Args extends unknown[] = []> {
  run: (...args: Args) => Promise<void>;
  isBusy: boolean;
}

/** Work that a button waits for. If it throws, the student sees why in a toast. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Task<Args> {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    async run(...args) {
      setIsBusy(true);
      try {
        await work(...args);
      } catch (error) {
        dispatch(showFailure(error));
      } finally {
        setIsBusy(false);
      }
    },
  };
}
