import { useMemo, useState } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { searchSubmissions, type Search } from '@foredue/core/submissions/search';
import { useAppSelector } from '@/store/hooks';
import { selectDoneSubmissions, selectOpenSubmissions } from '@/store/records/selectors';

export interface HomeList {
  submissions: Submission[];
  status: Submission['status'];
  setStatus: (status: Submission['status']) => void;
  /** Null while search is closed. */
  search: Search | null;
  setSearch: (search: Search | null) => void;
}

export function useHomeList(): HomeList {
  const [status, setStatus] = useState<Submission['status']>('open');
  const [search, setSearch] = useState<Search | null>(null);
  const all = useAppSelector(status === 'open' ? selectOpenSubmissions : selectDoneSubmissions);
  const submissions = useMemo(() => (search ? searchSubmissions(all, search) : all), [all, search]);
  return { submissions, status, setStatus, search, setSearch };
}
