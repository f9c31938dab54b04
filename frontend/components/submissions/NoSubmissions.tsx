import type { ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { selectAwaitsPast, selectSignedIn } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';
import { selectSubmissions } from '@/store/records/selectors';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loading';

export function NoSubmissions({
  status,
  isSearching,
}: {
  status: Submission['status'];
  isSearching: boolean;
}): ReactNode {
  const hasAny = useAppSelector((state) => selectSubmissions(state).length > 0);
  const awaitsFirstSync = useAppSelector(
    (state) =>
      selectSignedIn(state) !== null && state.sync.syncedAt === null && !state.sync.isOffline,
  );

  if (useAppSelector(selectAwaitsPast)) return null;
  if (isSearching) {
    const detail = `Try other words, or look under ${status === 'open' ? 'Done' : 'Open'}.`;
    return <EmptyState icon="search" title="Nothing matches" detail={detail} />;
  }
  if (awaitsFirstSync) return <Loading name="Fetching your work" />;
  if (status === 'done')
    return (
      <EmptyState
        icon="checkmark-done"
        title="Nothing done yet"
        detail="Work that you tick off is kept here."
      />
    );
  if (hasAny)
    return (
      <EmptyState
        icon="sunny-outline"
        title="All done"
        detail="Nothing is due. Enjoy the free time."
      />
    );
  return <EmptyState icon="document-text-outline" title="No submissions yet – tap + to add one" />;
}
