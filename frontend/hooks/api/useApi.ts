import { useCallback } from 'react';
import type { Api } from '@/services/api/api';
import { sessionApi } from '@/store/account/sessionApi';
import { useAppDispatch } from '@/store/hooks';

export function useApi(): Api {
  const dispatch = useAppDispatch();
  return useCallback((request) => dispatch(sessionApi())(request), [dispatch]);
}
