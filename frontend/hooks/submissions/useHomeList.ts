import { useState } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { searchSubmissions, type Search } from '@foredue/core/submissions/search';
import { selectDoneSubmissions, selectOpenSubmissions } from '@/store/records/selectors';
import { useWhileInView } from '../records/useWhileInView';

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
  const all =
    useWhileInView(status === 'open' ? selectOpenSubmissions : selectDoneSubmissions) ?? [];
  const submissions = search ? searchSubmissions(all, search) : all;
  return { submissions, status, setStatus, search, setSearch };
}
