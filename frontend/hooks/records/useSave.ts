import { useCallback } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { save } from '@/store/records/thunks';

export function useSave(): (...args: Parameters<typeof save>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback((...args) => dispatch(save(...args)), [dispatch]);
}
