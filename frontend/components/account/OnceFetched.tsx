import type { ReactNode } from 'react';
import { selectSignedIn } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/state';
import { Loading } from '../ui/Loading';

function awaitsFirstRecords(state: RootState): boolean {
  const { sync, records } = state;
  const isFetching = selectSignedIn(state) !== null && sync.syncedAt === null && !sync.isOffline;
  return isFetching && records.submission.size + records.classSlot.size === 0;
}

/** Keeps a device that has just signed in from claiming that the account is empty. */
export function OnceFetched({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(awaitsFirstRecords) ? <Loading name="Fetching your work" /> : children;
}
